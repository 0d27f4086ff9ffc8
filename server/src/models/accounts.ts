import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const users = pgTable('users', {
  id: uuid('id').primaryKey(),
  name: text('name').notNull(),
  email: text('email').notNull().unique(),
  /** Null after a restore, until a new one is set by emailed code. */
  passwordHash: text('password_hash'),
  verifiedAt: instant('verified_at'),
  createdAt: instant('created_at').notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    id: uuid('id').notNull().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    expiresAt: instant('expires_at').notNull(),
    createdAt: instant('created_at'),
    device: text('device'),
    /** The membership that it ended with. It is then kept only to tell its device so. */
    endedMemberId: uuid('ended_member_id'),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

/** Codes that were emailed, by what they prove, such as `verify:<user id>`. */
export const emailCodes = pgTable(
  'email_codes',
  {
    subject: text('subject').notNull(),
    codeHash: text('code_hash').primaryKey(),
    tries: integer('tries').notNull(),
    expiresAt: instant('expires_at').notNull(),
    usedBy: text('used_by'),
  },
  (table) => [index('email_codes_by_subject').on(table.subject)],
);
