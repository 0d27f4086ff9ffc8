import type { NotificationKind, NotificationTarget } from '@emw/core/records/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { belongsTo, recordKey } from './recordTable';
import { members } from './workspaces';

export const notifications = pgTable(
  'notifications',
  {
    workspaceId: uuid('workspace_id').notNull(),
    id: uuid('id').notNull(),
    memberId: uuid('member_id').notNull(),
    kind: text('kind').$type<NotificationKind>().notNull(),
    targetType: text('target_type').$type<NotificationTarget>().notNull(),
    targetId: uuid('target_id').notNull(),
    /** What it tells of, which may be less than its target: one part of a request, say. */
    subjectId: uuid('subject_id').notNull(),
    message: text('message').notNull(),
    read: boolean('read').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.memberId, members),
    index('notifications_by_member').on(table.memberId, table.createdAt, table.id),
    uniqueIndex('notifications_unread_once')
      .on(table.memberId, table.kind, table.subjectId)
      .where(sql`not ${table.read}`),
  ],
);
