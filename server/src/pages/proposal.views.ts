import type { Delivery } from '@emw/core/records/emails';
import { proposalReferenceOf } from '@emw/core/records/proposals';
import { formatMoney, lineTotalOf } from '@emw/core/utils/money';
import { joined } from '@emw/core/utils/text';
import { html } from 'hono/html';
import { DateTime } from 'luxon';
import type { OpenedProposal } from '../services/proposals/answering';
import type { Proposal } from '../services/proposals/sending';
import { codeField, codeNewsOf, newsOf, type FormState } from './forms';
import { card, type Markup, type PageContent } from './layout';

/** Enough for its owner to know which mailbox to open. */
const masked = (email: string): string => email.replace(/^(.).*@/, '$1•••@');

export function gatePage(
  { firm, proposal }: OpenedProposal,
  path: string,
  state: FormState,
  /** Of the code that the page asks for. Without one, it offers to send one. */
  delivery: Delivery | null,
): PageContent {
  const address = html`<strong>${masked(proposal.customerEmail)}</strong>`;
  const forms = delivery
    ? html`<form class="card" method="post" action="${path}/verify">
          ${codeNewsOf(delivery, address)} ${codeField(state)}
          <button>Open proposal</button>
        </form>
        <form method="post" action="${path}/code">
          <button name="again" value="yes" class="secondary">Send a new code</button>
        </form>`
    : html`<form class="card" method="post" action="${path}/code">
        <p>
          ${firm.name} has sent you a proposal. To check that it is you, we first email a code to
          ${address}.
        </p>
        <button>Email me a code</button>
      </form>`;
  return { firm, title: 'Confirm your email', body: html`${newsOf(state)}${forms}` };
}

function linesOf({ lines, currency, total }: Proposal): Markup {
  const rows = lines.map(
    (line) =>
      html`<tr>
        <td>
          ${line.text}
          <p class="hint">${line.qty} × ${formatMoney(line.unitPrice, currency)}</p>
        </td>
        <td>${formatMoney(lineTotalOf(line, currency), currency)}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th scope="col">Item</th>
        <th scope="col">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
    <tfoot>
      <tr>
        <th scope="row">Total</th>
        <td>${formatMoney(total, currency)}</td>
      </tr>
    </tfoot>
  </table>`;
}

export function proposalPage(
  { firm, proposal, site }: OpenedProposal,
  path: string,
  state: FormState,
): PageContent {
  const { status, sentAt, answeredAt, answerTakenBy } = proposal;
  const dayOf = (instant: string): string =>
    DateTime.fromISO(instant, { zone: firm.timeZone, locale: 'en' }).toFormat('d LLLL yyyy');
  const outcome =
    answeredAt &&
    html`<p class="banner ${status === 'declined' ? 'neutral' : ''}" role="status">
      You ${status} this proposal ${answerTakenBy && 'by phone'} on ${dayOf(answeredAt)}.
      ${firm.name} has your answer.
    </p>`;
  const choice = html`<form method="post" action="${path}/answer">
    <p class="hint">You can answer once. This is not an invoice, and accepting takes no payment.</p>
    <button name="answer" value="accepted">Accept proposal</button>
    <button name="answer" value="declined" class="secondary">Decline proposal</button>
  </form>`;
  return {
    firm,
    title: `Proposal ${proposalReferenceOf(proposal.number)}`,
    subtitle: sentAt ? `Sent on ${dayOf(sentAt)}` : undefined,
    body: html`${newsOf({ ...state, message: state.message ?? state.errors.answer })} ${outcome}
    ${card(
      html`<h2>${proposal.title}</h2>
        ${site && html`<p class="hint">For ${joined([site.name, site.addressText], ', ')}</p>`}
        ${linesOf(proposal)}`,
    )}
    ${answeredAt ? '' : choice}`,
  };
}
