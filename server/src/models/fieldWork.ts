import type { ATTACHMENT_OWNERS } from '@emw/core/records/fieldWork';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from './columns';
import { belongsTo, ordinal, recordKey } from './recordTable';
import { equipment } from './register';
import { parts, visits } from './work';
import { workspaceColumn } from './workspaces';

export const entries = pgTable(
  'entries',
  {
    ...recordColumns(),
    id: text('id').notNull(),
    visitId: uuid('visit_id').notNull(),
    /** A unit, or the visit's site. */
    unitId: uuid('unit_id').notNull(),
    itemId: uuid('item_id').notNull(),
    value: text('value'),
    note: text('note'),
    /** A reading's unit of measure, '' if it has none; null for other kinds of item. */
    measure: text('measure'),
  },
  (table) => [
    recordKey(table),
    // No foreign key: checking one for each entry is a tenth of a sync, and the write path has checked.
    index('entries_by_visit').on(table.workspaceId, table.visitId),
  ],
);

const visitNotes = (name: string) =>
  pgTable(
    name,
    {
      ...recordColumns(),
      ordinal: ordinal(),
      visitId: uuid('visit_id').notNull(),
      equipmentId: uuid('equipment_id'),
      text: text('text'),
    },
    (table) => [
      recordKey(table),
      belongsTo(table, table.visitId, visits),
      belongsTo(table, table.equipmentId, equipment),
      index(`${name}_by_arrival`).on(table.workspaceId, table.ordinal, table.id),
      index(`${name}_by_visit`).on(table.workspaceId, table.visitId),
    ],
  );

export const findings = visitNotes('findings');
export const workItems = visitNotes('work_items');

export const usedParts = pgTable(
  'used_parts',
  {
    ...recordColumns(),
    ordinal: ordinal(),
    visitId: uuid('visit_id').notNull(),
    equipmentId: uuid('equipment_id'),
    name: text('name'),
    /** A decimal, with the digits that were typed. */
    qty: text('qty').notNull(),
    partId: uuid('part_id'),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.visitId, visits),
    belongsTo(table, table.equipmentId, equipment),
    belongsTo(table, table.partId, parts),
    index('used_parts_by_arrival').on(table.workspaceId, table.ordinal, table.id),
    index('used_parts_by_visit').on(table.workspaceId, table.visitId),
    index('used_parts_by_part').on(table.workspaceId, table.partId),
  ],
);

// No foreign key on the file: a change arrives before the file that it names.
const attachmentColumns = () => ({
  ...recordColumns(),
  workspaceId: workspaceColumn(),
  ordinal: ordinal(),
  ownerType: text('owner_type').$type<(typeof ATTACHMENT_OWNERS)[number]>().notNull(),
  ownerId: uuid('owner_id').notNull(),
  fileKey: text('file_key'),
  mime: text('mime'),
  caption: text('caption'),
  takenAt: instant('taken_at'),
});

export const photos = pgTable(
  'photos',
  { ...attachmentColumns(), equipmentId: uuid('equipment_id') },
  (table) => [
    recordKey(table),
    belongsTo(table, table.equipmentId, equipment),
    index('photos_by_owner').on(table.workspaceId, table.ownerId),
    index('photos_by_file').on(table.workspaceId, table.fileKey),
    index('photos_by_unit').on(table.workspaceId, table.equipmentId),
  ],
);

export const documents = pgTable('documents', attachmentColumns(), (table) => [
  recordKey(table),
  index('documents_by_file').on(table.workspaceId, table.fileKey),
  index('documents_by_owner').on(table.workspaceId, table.ownerId),
]);
