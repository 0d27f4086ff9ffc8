import type { EvidenceItem } from '@emw/core/business/evidence';
import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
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
