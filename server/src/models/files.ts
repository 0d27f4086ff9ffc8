import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { workspaceColumn } from './workspaces';

/** A row exists only once its bytes are safely on disk. */
export const files = pgTable(
  'files',
  {
    workspaceId: workspaceColumn(),
    key: text('key').notNull(),
    mime: text('mime').notNull(),
    size: integer('size').notNull(),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.key] })],
);
