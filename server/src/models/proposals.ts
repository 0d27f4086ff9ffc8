import type { ProposalLine, ProposalStatus } from '@emw/core/records/proposals';
import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from './columns';
import { belongsTo, recordKey, searchColumns, searchIndex } from './recordTable';
import { requests } from './work';

export const proposals = pgTable(
  'proposals',
  {
    ...recordColumns(),
    searchText: searchColumns().searchText,
    number: integer('number').notNull(),
    requestId: uuid('request_id').notNull(),
    /** The request's title when the proposal was last saved or sent. */
    title: text('title').notNull(),
    lines: jsonb('lines').$type<ProposalLine[]>().notNull(),
    currency: text('currency').notNull(),
    customerEmail: text('customer_email').notNull(),
    status: text('status').$type<ProposalStatus>().notNull(),
    total: text('total').notNull(),
    sentAt: instant('sent_at'),
    verifiedAt: instant('verified_at'),
    answeredAt: instant('answered_at'),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.requestId, requests),
    unique('proposals_by_number').on(table.workspaceId, table.number),
    searchIndex('proposals', table),
    index('proposals_by_request').on(table.workspaceId, table.requestId),
    index('proposals_by_status').on(table.workspaceId, table.status, table.number),
    index('proposals_by_sending').on(table.workspaceId, table.sentAt),
    index('proposals_by_answer').on(table.workspaceId, table.answeredAt),
  ],
);

/** The link in a sent proposal's email. Apart from the record, so that no list or export holds it. */
export const proposalLinks = pgTable(
  'proposal_links',
  {
    tokenHash: text('token_hash').primaryKey(),
    workspaceId: uuid('workspace_id').notNull(),
    proposalId: uuid('proposal_id').notNull(),
    /** Of the pass that the last right code earned. */
    passHash: text('pass_hash'),
    passExpiresAt: instant('pass_expires_at'),
  },
  (table) => [belongsTo(table, table.proposalId, proposals)],
);
