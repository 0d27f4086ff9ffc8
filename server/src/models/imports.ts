import type { ImportCounts, ImportStatus, UndoResult } from '@emw/core/records/registerFile';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { belongsTo, ordinal, recordKey } from './recordTable';
import { packedJson } from './sync';
import { members, workspaceColumn } from './workspaces';

export const imports = pgTable(
  'imports',
  {
    workspaceId: workspaceColumn(),
    id: uuid('id').notNull(),
    ordinal: ordinal(),
    fileName: text('file_name').notNull(),
    status: text('status').$type<ImportStatus>().notNull(),
    counts: jsonb('counts').$type<ImportCounts>().notNull(),
    percent: integer('percent').notNull(),
    /** Moves with every step, so an unfinished import whose server has stopped can be told. */
    activeAt: instant('active_at').notNull(),
    createdAt: instant('created_at').notNull(),
    createdBy: uuid('created_by').notNull(),
    undoneBy: uuid('undone_by'),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.createdBy, members),
    index('imports_in_order').on(table.workspaceId, table.ordinal),
  ],
);

/** What one transaction of an import wrote. */
export const importSteps = pgTable(
  'import_steps',
  {
    workspaceId: uuid('workspace_id').notNull(),
    importId: uuid('import_id').notNull(),
    number: integer('number').notNull(),
    changes: packedJson('changes').notNull(),
    /** Set once the step is undone, with the customers, sites and units that this removed. */
    undone: jsonb('undone').$type<UndoResult>(),
    removedIds: uuid('removed_ids').array(),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.importId, table.number] }),
    belongsTo(table, table.importId, imports),
  ],
);
