import type { TemplateItem } from '@emw/core/records/templates';
import { integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { belongsTo, ordinal, recordKey, removedColumn } from './recordTable';
import { workspaceColumn } from './workspaces';

export const templates = pgTable(
  'templates',
  {
    workspaceId: workspaceColumn(),
    id: uuid('id').notNull(),
    ordinal: ordinal(),
    currentVersion: integer('current_version').notNull(),
    removed: removedColumn(),
  },
  (table) => [recordKey(table)],
);

/** Never updated: a visit keeps the version that it was planned with. */
export const templateVersions = pgTable(
  'template_versions',
  {
    workspaceId: uuid('workspace_id').notNull(),
    id: uuid('id').notNull(),
    templateId: uuid('template_id').notNull(),
    version: integer('version').notNull(),
    name: text('name').notNull(),
    items: jsonb('items').$type<TemplateItem[]>().notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.templateId, templates),
    unique('template_versions_in_order').on(table.workspaceId, table.templateId, table.version),
  ],
);
