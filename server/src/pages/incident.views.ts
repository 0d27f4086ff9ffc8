import type { Delivery } from '@emw/core/records/emails';
import { MOST_INCIDENT_PHOTOS } from '@emw/core/records/incidents';
import { requestReferenceOf, unitNameOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import { html } from 'hono/html';
import { IMAGE_TYPES } from '../base/files/inspect';
import type { OpenedLink } from '../services/incidents/links';
import type { IncidentReport } from '../services/incidents/reports';
import { codeField, codeNewsOf, field, newsOf, type FormState } from './forms';
import { card, type Markup, type PageContent } from './layout';

const pageOf = ({ firm, site, unit }: OpenedLink, title: string, body: Markup): PageContent => ({
  firm,
  title,
  subtitle: joined([site.name, unit && unitNameOf(unit)]),
  body,
});

const emailField = (state: FormState, hint: string): Markup =>
  field(
    state,
    { name: 'contactEmail', label: 'Your email', hint },
    (attributes, value) =>
      html`<input ${attributes} value="${value}" type="email" autocomplete="email" />`,
  );

export function incidentFormPage(opened: OpenedLink, path: string, state: FormState): PageContent {
  // No page can put files back into a form.
  const photoHint =
    state.status === 200
      ? `Up to ${MOST_INCIDENT_PHOTOS}. A picture of the display or the rating plate helps.`
      : `If you had added photos, choose them again: up to ${MOST_INCIDENT_PHOTOS}.`;
  const fields = [
    field(
      state,
      { name: 'text', label: 'What is wrong?', hint: 'Say what you noticed, and since when.' },
      (attributes, value) => html`<textarea ${attributes} rows="5">${value}</textarea>`,
    ),
    field(
      state,
      { name: 'contactName', label: 'Your name', optional: true },
      (attributes, value) => html`<input ${attributes} value="${value}" autocomplete="name" />`,
    ),
    emailField(state, 'We email you a code, to confirm that the report is yours.'),
    // Last, so that the text has arrived by the time a photo is refused.
    field(
      state,
      { name: 'photos', label: 'Photos', optional: true, hint: photoHint },
      (attributes) =>
        html`<input ${attributes} type="file" accept="${IMAGE_TYPES.join()}" multiple />`,
    ),
  ];
  return pageOf(
    opened,
    'Report a problem',
    html`${newsOf(state)}
      <form class="card" method="post" action="${path}" enctype="multipart/form-data">
        ${fields}
        <button>Send report</button>
      </form>`,
  );
}

export function confirmationPage(
  opened: OpenedLink,
  path: string,
  { contactEmail }: IncidentReport,
  state: FormState,
  delivery: Delivery | null,
): PageContent {
  const address = { ...state, typed: { contactEmail, ...state.typed } };
  return pageOf(
    opened,
    'Confirm your report',
    html`${newsOf(state)}
      <form class="card" method="post" action="${path}">
        ${codeNewsOf(delivery, html`<strong>${contactEmail}</strong>`)}
        <p>Your report reaches ${opened.firm.name} once you enter the code.</p>
        ${codeField(state)}
        <button>Confirm report</button>
      </form>
      <details ${state.errors.contactEmail || delivery?.problem ? 'open' : ''}>
        <summary>No email, or the wrong address?</summary>
        <form class="card" method="post" action="${path}/code">
          ${emailField(address, 'Your report and its photos are kept meanwhile.')}
          <button class="secondary">Send a new code</button>
        </form>
      </details>`,
  );
}

export const receivedPage = (opened: OpenedLink, formPath: string, number: number): PageContent =>
  pageOf(
    opened,
    'Report received',
    card(
      html`<p class="banner" role="status">Your reference is ${requestReferenceOf(number)}.</p>
        <p>
          ${opened.firm.name} has your report. If it is urgent, contact them as well and quote the
          reference.
        </p>
        <p><a href="${formPath}">Report another problem</a></p>`,
    ),
  );
