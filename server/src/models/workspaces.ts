import type { Role } from '@emw/core/records/define';
import type { SubscriptionStatus } from '@emw/core/records/stored';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { check, pgTable, primaryKey, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { instant, recordColumns } from './columns';

export const workspaces = pgTable(
  'workspaces',
  {
    ...recordColumns(),
    name: text('name').notNull(),
    currency: text('currency').notNull(),
    timeZone: text('time_zone').notNull(),
    addressText: text('address_text'),
    phone: text('phone'),
    email: text('email'),
    registration: text('registration'),
    trialEndsAt: instant('trial_ends_at').notNull(),
    subscriptionStatus: text('subscription_status').$type<SubscriptionStatus>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.id] }),
    unique('workspaces_id').on(table.id),
    check('workspaces_own_themselves', sql`${table.workspaceId} = ${table.id}`),
  ],
);

export const workspaceColumn = () =>
  uuid('workspace_id')
    .notNull()
    .references(() => workspaces.id);

export const members = pgTable(
  'members',
  {
    workspaceId: workspaceColumn(),
    id: uuid('id').notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    name: text('name').notNull(),
    email: text('email').notNull(),
    role: text('role').$type<Role>().notNull(),
    removedAt: instant('removed_at'),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.id] }),
    unique('members_by_user').on(table.userId, table.workspaceId),
    uniqueIndex('members_one_workspace_at_a_time').on(table.userId).where(isNull(table.removedAt)),
  ],
);

export const isCurrentOwner = and(eq(members.role, 'owner'), isNull(members.removedAt));

export const invitations = pgTable(
  'invitations',
  {
    workspaceId: workspaceColumn(),
    id: uuid('id').notNull(),
    email: text('email').notNull(),
    role: text('role').$type<Role>().notNull(),
    createdAt: instant('created_at').notNull(),
    declinedAt: instant('declined_at'),
  },
  (table) => [
    primaryKey({ columns: [table.workspaceId, table.id] }),
    unique('invitations_by_email').on(table.email, table.workspaceId),
  ],
);
