import type { EvidenceItem } from '@emw/core/business/evidence';
import type { InvoicePackage, WorkLine, WorkTotals } from '@emw/core/business/invoicing';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { belongsTo, recordKey } from './recordTable';
import { equipment } from './register';
import { workspaceColumn } from './workspaces';

const numberedColumns = () => ({
  workspaceId: workspaceColumn(),
  id: uuid('id').notNull(),
  number: integer('number').notNull(),
  createdAt: instant('created_at').notNull(),
  createdBy: uuid('created_by').notNull(),
});

export const evidencePacks = pgTable(
  'evidence_packs',
  {
    ...numberedColumns(),
    equipmentId: uuid('equipment_id').notNull(),
    note: text('note'),
    items: jsonb('items').$type<EvidenceItem[]>().notNull(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.equipmentId, equipment),
    unique('evidence_packs_by_number').on(table.workspaceId, table.number),
    index('evidence_packs_by_unit').on(table.workspaceId, table.equipmentId),
  ],
);

export const invoicePackages = pgTable(
  'invoice_packages',
  {
    ...numberedColumns(),
    from: date('first_day').notNull(),
    to: date('last_day').notNull(),
    status: text('status').$type<InvoicePackage['status']>().notNull(),
    totals: jsonb('totals').$type<WorkTotals>().notNull(),
    reviewedAt: instant('reviewed_at'),
    reviewerName: text('reviewer_name'),
    exportedAt: instant('exported_at'),
  },
  (table) => [
    recordKey(table),
    unique('invoice_packages_by_number').on(table.workspaceId, table.number),
  ],
);

export const invoiceLines = pgTable(
  'invoice_lines',
  {
    workspaceId: uuid('workspace_id').notNull(),
    packageId: uuid('package_id').notNull(),
    position: integer('position').notNull(),
    /** The visit, part or proposal. */
    workId: uuid('work_id').notNull(),
    line: jsonb('line').$type<WorkLine>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.packageId, table.position] }),
    belongsTo(table, table.packageId, invoicePackages).onDelete('cascade'),
    index('invoice_lines_by_work').on(table.workspaceId, table.workId),
  ],
);
