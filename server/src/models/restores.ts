import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { recordKey } from './recordTable';
import { workspaceColumn } from './workspaces';

/** Each time that a workspace came back from a backup. */
export const restores = pgTable(
  'restores',
  {
    workspaceId: workspaceColumn(),
    backupAt: instant('backup_at').notNull(),
    restoredAt: instant('restored_at').notNull(),
    /** Any number up to this one may have been issued. */
    skippedTo: integer('skipped_to').notNull(),
    reviewedAt: instant('reviewed_at'),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.skippedTo] })],
);

/** The members, invitations, incident links and proposals that wait for an owner after a restore. */
export const unconfirmed = pgTable(
  'unconfirmed',
  { workspaceId: workspaceColumn(), id: uuid('id').notNull() },
  (table) => [recordKey(table)],
);
