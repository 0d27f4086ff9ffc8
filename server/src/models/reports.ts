import type { SigningOutcome } from '@emw/core/records/fieldWork';
import { canonicalFormOf } from '@emw/core/report/hash';
import type { OwnWork } from '@emw/core/report/work';
import { isNull, sql } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, recordColumns } from './columns';
import { belongsTo, ordinal, recordKey } from './recordTable';
import { visits } from './work';

/** Text, not `jsonb`, so that the string that was hashed is the string that is kept. */
const canonicalJson = customType<{ data: Record<string, unknown>; driverData: string }>({
  dataType: () => 'text',
  toDriver: canonicalFormOf,
  fromDriver: (stored) => JSON.parse(stored) as Record<string, unknown>,
});

export const reports = pgTable(
  'reports',
  {
    ...recordColumns(),
    ordinal: ordinal(),
    visitId: uuid('visit_id').notNull(),
    content: canonicalJson('content').notNull(),
    contentHash: text('content_hash').notNull(),
    correctionReason: text('correction_reason'),
    outcome: text('outcome').$type<SigningOutcome>().notNull(),
    outcomeNote: text('outcome_note'),
    version: integer('version').notNull(),
    pdfKey: text('pdf_key'),
    /** Only for another client's content, from which the work cannot be read. */
    workAtArrival: jsonb('work_at_arrival').$type<OwnWork>(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.visitId, visits),
    unique('reports_in_order').on(table.workspaceId, table.visitId, table.version),
    index('reports_corrections')
      .on(table.workspaceId, table.createdAt)
      .where(sql`${table.version} > 1`),
    index('reports_by_arrival').on(table.workspaceId, table.ordinal, table.id),
    index('reports_without_pdf').on(table.workspaceId).where(isNull(table.pdfKey)),
  ],
);

export const signatures = pgTable(
  'signatures',
  {
    ...recordColumns(),
    ordinal: ordinal(),
    reportVersionId: uuid('report_version_id').notNull(),
    contentHash: text('content_hash').notNull(),
    signerName: text('signer_name').notNull(),
    imageKey: text('image_key').notNull(),
    signedAt: instant('signed_at').notNull(),
    visitId: uuid('visit_id').notNull(),
    pdfKey: text('pdf_key'),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.reportVersionId, reports),
    belongsTo(table, table.visitId, visits),
    index('signatures_by_arrival').on(table.workspaceId, table.ordinal, table.id),
    index('signatures_by_visit').on(table.workspaceId, table.visitId),
    index('signatures_by_report').on(table.workspaceId, table.reportVersionId),
    index('signatures_without_pdf').on(table.workspaceId).where(isNull(table.pdfKey)),
  ],
);
