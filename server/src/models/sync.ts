import type { RecordType } from '@emw/core/records/registry';
import { sql } from 'drizzle-orm';
import { customType, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { gunzipSync, gzipSync } from 'node:zlib';
import { instant } from './columns';
import { belongsTo, ordinal, recordKey } from './recordTable';
import { visits } from './work';
import { members } from './workspaces';

/** Any field's value. As `jsonb`, the string "1.10" would be read back as the number 1.1. */
const jsonText = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (stored) => JSON.parse(stored) as unknown,
});

/** A day's outcome is 80 kB of ids that repeat. */
export const packedJson = customType<{ data: unknown; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => gzipSync(JSON.stringify(value), { level: 1 }).toString('base64'),
  fromDriver: (stored) =>
    JSON.parse(gunzipSync(Buffer.from(stored, 'base64')).toString()) as unknown,
});

const fieldAddress = () => ({
  workspaceId: uuid('workspace_id').notNull(),
  recordType: text('record_type').$type<RecordType>().notNull(),
  recordId: text('record_id').notNull(),
  field: text('field').notNull(),
});

export const takesFileOff = sql`field = 'fileKey' and outcome = 'applied' and old_value is not null`;

/** Append-only. An `unchanged` line records what a device last sent, and is shown only as a choice. */
export const history = pgTable(
  'history',
  {
    ...fieldAddress(),
    ordinal: ordinal(),
    /** The visit for its recorded work, else the record itself. */
    subjectId: uuid('subject_id').notNull(),
    outcome: text('outcome').$type<'applied' | 'unchanged' | 'held' | 'not_chosen'>().notNull(),
    oldValue: jsonText('old_value'),
    newValue: jsonText('new_value'),
    rev: text('rev'),
    /** The conflict in whose review this value was chosen. */
    conflictId: uuid('conflict_id'),
    memberId: uuid('member_id'),
    deviceId: uuid('device_id'),
    editedAt: instant('edited_at').notNull(),
    receivedAt: instant('received_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.subjectId, table.ordinal] }),
    index('history_of_removed_files').on(table.workspaceId, table.oldValue).where(takesFileOff),
  ],
);

/** Open conflicts only. What a closed one held stays in the history. */
export const conflicts = pgTable(
  'conflicts',
  {
    ...fieldAddress(),
    id: uuid('id').notNull(),
    ordinal: ordinal(),
    rev: text('rev').notNull(),
    subjectId: uuid('subject_id').notNull(),
    visitId: uuid('visit_id'),
    memberId: uuid('member_id').notNull(),
    deviceId: uuid('device_id').notNull(),
    baseRev: text('base_rev'),
    localValue: jsonText('local_value'),
    localAt: instant('local_at').notNull(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.memberId, members),
    belongsTo(table, table.visitId, visits),
    unique('conflicts_by_field').on(
      table.workspaceId,
      table.recordId,
      table.recordType,
      table.field,
      table.memberId,
      table.deviceId,
    ),
    index('conflicts_by_visit').on(table.workspaceId, table.visitId),
  ],
);

export type ConflictRow = Omit<typeof conflicts.$inferSelect, 'ordinal'>;

export const syncBatches = pgTable(
  'sync_batches',
  {
    workspaceId: uuid('workspace_id').notNull(),
    memberId: uuid('member_id').notNull(),
    deviceId: uuid('device_id').notNull(),
    id: uuid('id').notNull(),
    ordinal: ordinal(),
    previousId: uuid('previous_id'),
    receipt: text('receipt').notNull(),
    outcome: packedJson('outcome').notNull(),
    receivedAt: instant('received_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.deviceId, table.id] }),
    belongsTo(table, table.memberId, members),
    index('sync_batches_in_order').on(table.memberId, table.deviceId, table.ordinal),
  ],
);

/** The ids of trimmed batches. They tell a restored phone, which names one, from a restored server. */
export const oldBatches = pgTable(
  'old_batches',
  {
    workspaceId: uuid('workspace_id').notNull(),
    memberId: uuid('member_id').notNull(),
    deviceId: uuid('device_id').notNull(),
    ids: uuid('ids').array().notNull(),
  },
  (table) => [
    belongsTo(table, table.memberId, members),
    index('old_batches_by_device').on(table.memberId, table.deviceId),
  ],
);

/** The files that a visit's work names and the server lacks. */
export const awaitedFiles = pgTable(
  'awaited_files',
  {
    workspaceId: uuid('workspace_id').notNull(),
    visitId: uuid('visit_id').notNull(),
    recordId: uuid('record_id').notNull(),
    key: text('key').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.visitId, table.recordId, table.key] }),
    belongsTo(table, table.visitId, visits),
  ],
);
