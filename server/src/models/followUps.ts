import type { Fault, FollowUpStatus } from '@emw/core/records/followUps';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { belongsTo, ordinal, recordKey } from './recordTable';
import { equipment } from './register';
import { requests } from './work';
import { members, workspaceColumn } from './workspaces';

export const followUpIsUnsettled = sql`status in ('open', 'quoted', 'planned')`;

export const followUps = pgTable(
  'follow_ups',
  {
    workspaceId: workspaceColumn(),
    id: uuid('id').notNull(),
    ordinal: ordinal(),
    /** Its unit, or its site where it concerns no one unit. */
    ownerId: uuid('owner_id').notNull(),
    equipmentId: uuid('equipment_id'),
    status: text('status').$type<FollowUpStatus>().notNull(),
    reasons: jsonb('reasons').$type<Fault[]>().notNull(),
    /** Those of its reasons. */
    visitIds: uuid('visit_ids').array().notNull(),
    repairRequestId: uuid('repair_request_id'),
    quoteDeclined: boolean('quote_declined').notNull(),
    dismissReason: text('dismiss_reason'),
    dismissedBy: uuid('dismissed_by'),
    createdAt: instant('created_at').notNull(),
    settledAt: instant('settled_at'),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.equipmentId, equipment),
    belongsTo(table, table.repairRequestId, requests),
    belongsTo(table, table.dismissedBy, members),
    uniqueIndex('follow_ups_one_at_a_time')
      .on(table.workspaceId, table.ownerId)
      .where(followUpIsUnsettled),
    index('follow_ups_by_arrival').on(table.workspaceId, table.ordinal),
    index('follow_ups_by_status').on(table.workspaceId, table.status, table.ordinal),
    index('follow_ups_by_owner').on(table.workspaceId, table.ownerId),
    index('follow_ups_by_repair').on(table.workspaceId, table.repairRequestId),
    index('follow_ups_by_visit').using('gin', table.visitIds).with({ fastupdate: false }),
  ],
);
export type FollowUpRow = Omit<typeof followUps.$inferSelect, 'ordinal'>;
