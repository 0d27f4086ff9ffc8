import * as z from 'zod';
import { totalOf } from '../utils/money';
import { defineRecord, OFFICE_ROLES } from './define';
import * as field from './fields';
import { optional, required } from './fields';
import { typedDecimal } from './typedNumbers';

export const PROPOSAL_STATUSES = ['draft', 'sent', 'accepted', 'declined', 'withdrawn'] as const;
export type ProposalStatus = (typeof PROPOSAL_STATUSES)[number];

export const proposalAnswerForm = z.object({
  answer: z.enum(['accepted', 'declined'], 'Choose whether to accept or decline.'),
});
export type ProposalAnswer = z.output<typeof proposalAnswerForm>['answer'];

/** An answer that the customer gave to someone in the team, and not on their page. */
export const takenAnswerForm = z.object({
  answer: required('Answer', field.choice({ accepted: 'Accepted', declined: 'Declined' })),
  /** Whoever records it, unless given. */
  takenBy: optional('Taken by', field.id),
  note: optional('Note', field.text.meta({ hint: 'Such as who answered, or their order number.' })),
});
export type TakenAnswerForm = z.output<typeof takenAnswerForm>;

export const MOST_PROPOSAL_LINES = 200;

/** The reference that people quote for a proposal. */
export const proposalReferenceOf = (number: number): string =>
  `P-${String(number).padStart(4, '0')}`;

export const proposalLine = z.object(
  {
    text: required('Description', field.text),
    qty: required(
      'Quantity',
      typedDecimal.refine((qty) => !(Number(qty) <= 0), 'Enter a quantity above zero.'),
    ),
    // Below zero for a discount.
    unitPrice: required('Unit price', typedDecimal),
  },
  'Give each line a description, a quantity and a unit price.',
);
export type ProposalLine = z.output<typeof proposalLine>;

const linesText = (lines: ProposalLine[]): string =>
  lines.map(({ text, qty, unitPrice }) => `${text}: ${qty} × ${unitPrice}`).join('\n');

const proposalLines = z
  .array(proposalLine, 'Add at least one line.')
  .min(1, 'Add at least one line.')
  .max(MOST_PROPOSAL_LINES, `Use at most ${MOST_PROPOSAL_LINES} lines.`)
  .meta({ kind: 'rows', textOf: linesText });

export const proposal = defineRecord({
  collection: 'proposals',
  label: 'Proposal',
  fields: {
    requestId: required('Request', field.parentId),
    customerEmail: required(
      "Customer's email",
      field.email.meta({ hint: 'The link, and the code that opens it, go to this address.' }),
    ),
    currency: required('Currency', field.currency),
    lines: required('Lines', proposalLines),
  },
  references: { requestId: 'request' },
  fixed: ['requestId'],
  check: ({ lines, currency }) =>
    totalOf(lines, currency).startsWith('-') && { lines: 'The total cannot be below zero.' },
  readers: OFFICE_ROLES,
  writers: OFFICE_ROLES,
});
