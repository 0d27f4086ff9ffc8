import { CODE_MINUTES } from '@emw/core/records/accounts';
import type { Delivery } from '@emw/core/records/emails';
import type { FieldErrors } from '@emw/core/records/fields';
import type { Request } from 'express';
import { html } from 'hono/html';
import { ZodError } from 'zod';
import { ApiError } from '../errors';
import { toApiError } from '../middleware/errors';
import type { Markup } from './layout';

/** A form as it comes back to its sender. */
export interface FormState {
  status: number;
  typed: Record<string, string>;
  errors: FieldErrors;
  /** A refusal that belongs to no field. */
  message?: string;
  /** Set when a new code has just been asked for. */
  isResent?: boolean;
}

/** Added to the address that follows a request for a new code. */
export const RESENT = '?resent';

export const blankForm = ({ query }: Request): FormState => ({
  status: 200,
  typed: {},
  errors: {},
  isResent: 'resent' in query,
});

/** What has just happened, where no field says it. */
export const newsOf = ({ message, isResent }: FormState): Markup =>
  html`${message && html`<p class="banner trouble" role="alert">${message}</p>`}
  ${isResent && html`<p class="banner" role="status">You have asked for a new code.</p>`}`;

/** What became of the email with the code. */
export function codeNewsOf(delivery: Delivery | null, address: Markup): Markup {
  if (!delivery?.problem) {
    const verb = delivery?.status === 'waiting' ? 'are emailing' : 'have emailed';
    return html`<p>We ${verb} a code to ${address}.</p>`;
  }
  const advice =
    delivery.status === 'waiting'
      ? 'We keep trying for a few minutes. A code that you already have still works.'
      : 'Ask for a new one below, or contact us directly.';
  return html`<p class="banner trouble" role="alert">
    The code has not gone to ${address}. ${delivery.problem} ${advice}
  </p>`;
}

/** A form's text fields, with the line breaks that browsers send made plain. */
export function typedOf({ body }: Request): FormState['typed'] {
  const fields = Object.entries((body ?? {}) as Record<string, unknown>);
  return Object.fromEntries(
    fields.flatMap(([name, value]) =>
      typeof value === 'string' ? [[name, value.replaceAll('\r\n', '\n')]] : [],
    ),
  );
}

const NO_MORE_MAIL =
  'We have reached our limit of emails for today, so we cannot send you a code. Please contact us directly, or try again tomorrow.';

const ENDS_THE_VISIT = ['link_inactive', 'subscription_required', 'report_lapsed'];

/** The form to show again after a refusal. Any other failure goes on to the error page. */
export function refusedForm(request: Request, error: unknown): FormState {
  if (!(error instanceof ApiError || error instanceof ZodError)) throw error;
  const { status, code, message, extra } = toApiError(error);
  if (ENDS_THE_VISIT.includes(code)) throw error;
  if (code === 'email_limit')
    return { status, typed: typedOf(request), errors: {}, message: NO_MORE_MAIL };
  const errors = extra.fields ?? {};
  return { status, typed: typedOf(request), errors, message: extra.fields ? undefined : message };
}

interface Field {
  name: string;
  label: string;
  hint?: string;
  optional?: true;
}

/** A label, hint and error around a control, which is given the attributes that tie them together. */
export function field(
  { errors, typed }: FormState,
  { name, label, hint, optional }: Field,
  control: (attributes: Markup, value: string) => Markup,
): Markup {
  const error = errors[name];
  const attributes = html`id="${name}" name="${name}" aria-describedby="${name}-notes"
  ${error ? html`aria-invalid="true" autofocus` : ''} ${optional ? '' : 'required'}`;
  return html`<div class="field">
    <label for="${name}">${label} ${optional && html`<span class="hint">(optional)</span>`}</label>
    ${control(attributes, typed[name] ?? '')}
    <div id="${name}-notes">
      ${error && html`<p class="error" role="alert">${error}</p>`}
      ${hint && html`<p class="hint">${hint}</p>`}
    </div>
  </div>`;
}

export const codeField = (state: FormState): Markup =>
  field(
    state,
    {
      name: 'code',
      label: 'Code',
      hint: `Six digits. It works once, for ${CODE_MINUTES} minutes.`,
    },
    (attributes, value) =>
      html`<input
        ${attributes}
        value="${value}"
        inputmode="numeric"
        autocomplete="one-time-code"
      />`,
  );
