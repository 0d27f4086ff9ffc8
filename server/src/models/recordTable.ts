import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  primaryKey,
  text,
  type ExtraConfigColumn,
  type PgColumn,
} from 'drizzle-orm/pg-core';

interface Keyed {
  workspaceId: PgColumn;
  id: PgColumn;
}

export const recordKey = ({ workspaceId, id }: Keyed) => primaryKey({ columns: [workspaceId, id] });

/** The workspace is part of every foreign key, so no row can point into another workspace. */
export const belongsTo = (table: { workspaceId: PgColumn }, column: PgColumn, parent: Keyed) =>
  foreignKey({
    name: `${column.name}_exists`,
    columns: [table.workspaceId, column],
    foreignColumns: [parent.workspaceId, parent.id],
  });

/** The order in which rows arrived. */
export const ordinal = () => bigint('ordinal', { mode: 'number' }).generatedAlwaysAsIdentity();

export const removedColumn = () => boolean('removed').notNull().default(false);

/** For a table whose rows own others: every list of those looks the removed owners up. */
export const removedIndex = (name: string, { workspaceId, id }: Keyed) =>
  index(`${name}_removed`)
    .on(workspaceId, id)
    .where(sql`removed`);

/**
 * Filled by the write path. The key is short because an index cannot hold a long text. Its migration
 * gives it the collation "C", which Drizzle cannot say, so that every database sorts as devices do.
 */
export const searchColumns = () => ({
  searchText: text('search_text').notNull(),
  sortKey: text('sort_key').notNull(),
});

/** Finds parts of words. New entries wait in a list that every search reads, so it is kept short. */
export const searchIndex = (name: string, { searchText }: { searchText: ExtraConfigColumn }) =>
  index(`${name}_by_text`)
    .using('gin', searchText.op('gin_trgm_ops'))
    .with({ gin_pending_list_limit: 256 });
