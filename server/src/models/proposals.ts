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
    /** The member who took the answer, if it was not given on the customer's page. */
    answerTakenBy: uuid('answer_taken_by'),
    answerNote: text('answer_note'),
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
  },
  (table) => [belongsTo(table, table.proposalId, proposals)],
);

/** One for each browser that has entered a right code. */
export const proposalPasses = pgTable(
  'proposal_passes',
  {
    passHash: text('pass_hash').primaryKey(),
    workspaceId: uuid('workspace_id').notNull(),
    proposalId: uuid('proposal_id').notNull(),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [belongsTo(table, table.proposalId, proposals)],
);
