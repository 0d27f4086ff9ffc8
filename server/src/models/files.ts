import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { workspaceColumn } from './workspaces';

/** A row exists only once its bytes are safely on disk. */
export const files = pgTable(
  'files',
  {
    workspaceId: workspaceColumn(),
    key: text('key').notNull(),
    mime: text('mime').notNull(),
    size: integer('size').notNull(),
    /** When it was first found that nothing names it. */
    unnamedSince: instant('unnamed_since'),
  },
  (table) => [primaryKey({ columns: [table.workspaceId, table.key] })],
);
