import type { FieldErrors } from '@emw/core/records/fields';

/** A refusal, answered as `{code, message, ...extra}`. The message is written for people. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: { fields?: FieldErrors; [key: string]: unknown } = {},
  ) {
    super(message);
  }
}

export const notFound = (what = 'record'): ApiError =>
  new ApiError(404, 'not_found', `This ${what} was not found.`);

export const forbidden = (message = 'Your role does not allow this.'): ApiError =>
  new ApiError(403, 'forbidden', message);

export const invalid = (fields: FieldErrors): ApiError =>
  new ApiError(400, 'invalid', Object.values(fields)[0] ?? 'Check the form.', { fields });

/** A refusal with its own code that a form shows beside one field. */
export const refusedAt = (field: string, status: number, code: string, message: string): ApiError =>
  new ApiError(status, code, message, { fields: { [field]: message } });

export const tooLarge = (what: string, limitBytes: number): ApiError =>
  new ApiError(413, 'too_large', `${what} can be at most ${limitBytes / 2 ** 20} MB.`);

/** Something for the operator to put right. The command prints it without a stack trace. */
export class OperatorError extends Error {}
