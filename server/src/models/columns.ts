import type { Revs } from '@emw/core/sync/wire';
import { customType, jsonb, uuid } from 'drizzle-orm/pg-core';

/** PostgreSQL's text form of a `timestamptz`, as raw queries return it, in ISO 8601. */
export const toInstant = (stored: string): string => new Date(stored).toISOString();

export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: toInstant,
});

/** The columns of every table that the write path keeps. */
export const recordColumns = () => ({
  workspaceId: uuid('workspace_id').notNull(),
  id: uuid('id').notNull(),
  revs: jsonb('revs').$type<Revs>().notNull().default({}),
  createdAt: instant('created_at').notNull(),
  createdBy: uuid('created_by'),
});
