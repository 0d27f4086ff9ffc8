import { LIMITS } from '@emw/core/limits';
import { fieldErrorsOf } from '@emw/core/records/fields';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import { ZodError } from 'zod';
import { ApiError, invalid, tooLarge } from '../errors';

/** What Node, Express's parsers and the database drivers put on their errors. */
type Failure = Error & { code?: string; status?: number; type?: string };

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, time-out), and Node's network errors.
const DATABASE_DOWN = /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
// The pg driver gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;
const DISK_FULL = ['ENOSPC', 'EDQUOT', '53100'];
const UNSTORABLE_TEXT = ['22021', '22P05'];

/** Drizzle's wrapper quotes the query's values, which belong in no log. */
const causeOf = (error: unknown): Failure =>
  Object(error instanceof DrizzleQueryError ? error.cause : error) as Failure;

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return invalid(fieldErrorsOf(error));

  const { code = '', status = 500, type, message } = causeOf(error);
  if (type === 'entity.too.large') return tooLarge('A request', LIMITS.jsonBytes);
  if (type === 'entity.parse.failed') {
    return new ApiError(400, 'invalid_json', 'The request is not valid JSON.');
  }
  if (status >= 400 && status < 500) {
    return new ApiError(status, 'unreadable', 'The request could not be read.');
  }
  if (UNSTORABLE_TEXT.includes(code)) {
    return new ApiError(400, 'invalid', 'Remove the hidden control character.');
  }
  if (DISK_FULL.includes(code)) {
    return new ApiError(507, 'storage_full', "The server's disk is full. Tell whoever runs it.");
  }
  if (DATABASE_DOWN.test(code) || CONNECTION_LOST.test(message)) {
    return new ApiError(503, 'unavailable', 'The database is not answering. Try again shortly.');
  }
  return new ApiError(500, 'server_error', 'Something went wrong on the server. Try again.');
}

/** The refusal to answer with. A failure that nobody foresaw is logged. */
export function reportedError(error: unknown, log: (line: string) => void): ApiError {
  const refusal = toApiError(error);
  // A client that hangs up during a download is no fault of the server.
  const isExpected =
    error instanceof ApiError || causeOf(error).code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (refusal.status >= 500 && !isExpected) log(causeOf(error).stack ?? String(error));
  return refusal;
}

export const answerErrors =
  (log: (line: string) => void): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const { status, code, message, extra } = reportedError(error, log);
    if (response.headersSent) response.destroy();
    else
      response
        .status(status)
        .type('json')
        .json({ code, message, ...extra });
  };
