import type { DeliveryState } from '@emw/core/records/emails';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, recordColumns } from './columns';
import { belongsTo, ordinal, recordKey } from './recordTable';
import { reports, signatures } from './reports';
import { visits } from './work';
import { workspaces } from './workspaces';

const deliveryColumns = () => ({
  to: text('recipient').notNull(),
  status: text('status').$type<DeliveryState['status']>().notNull(),
  problem: text('problem'),
  sentAt: instant('sent_at'),
});

/** The outbox. It holds no secret: a code or a link is made when its email is tried. */
export const emails = pgTable(
  'emails',
  {
    id: uuid('id').primaryKey(),
    ordinal: ordinal(),
    /** Set for mail that a firm causes. */
    workspaceId: uuid('workspace_id').references(() => workspaces.id, { onDelete: 'cascade' }),
    kind: text('kind').notNull(),
    /** What it concerns, such as `proposal:<id>`. */
    about: text('about').notNull(),
    /** What its kind needs to write it. Emptied once it has gone or failed. */
    details: jsonb('details').$type<Record<string, unknown>>().notNull(),
    ...deliveryColumns(),
    failures: integer('failures').notNull(),
    createdAt: instant('created_at').notNull(),
    /** When it took its place among the firm's emails of a day. */
    countedAt: instant('counted_at'),
    nextTryAt: instant('next_try_at').notNull(),
    giveUpAt: instant('give_up_at').notNull(),
    /** While a server is sending it, no other may. */
    heldUntil: instant('held_until'),
  },
  (table) => [
    uniqueIndex('emails_waiting_once')
      .on(table.about, table.to)
      .where(sql`${table.status} = 'waiting'`),
    index('emails_due')
      .on(table.nextTryAt)
      .where(sql`${table.status} = 'waiting'`),
    index('emails_by_subject').on(table.about, table.ordinal),
    index('emails_counted').on(table.workspaceId, table.countedAt),
  ],
);

export type QueuedEmail = typeof emails.$inferSelect;

export const reportEmails = pgTable(
  'report_emails',
  {
    ...recordColumns(),
    ordinal: ordinal(),
    visitId: uuid('visit_id').notNull(),
    reportVersionId: uuid('report_version_id').notNull(),
    signatureId: uuid('signature_id'),
    ...deliveryColumns(),
    asLink: boolean('as_link').notNull(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.visitId, visits),
    belongsTo(table, table.reportVersionId, reports),
    belongsTo(table, table.signatureId, signatures),
    index('report_emails_by_arrival').on(table.workspaceId, table.ordinal, table.id),
    index('report_emails_by_visit').on(table.workspaceId, table.visitId),
  ],
);

/** The link in the email of a report that is too large to attach. */
export const reportLinks = pgTable(
  'report_links',
  {
    tokenHash: text('token_hash').primaryKey(),
    workspaceId: uuid('workspace_id').notNull(),
    reportEmailId: uuid('report_email_id').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [belongsTo(table, table.reportEmailId, reportEmails)],
);
