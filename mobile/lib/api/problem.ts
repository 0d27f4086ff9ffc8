import { AxiosError, isAxiosError } from 'axios';
import * as z from 'zod';
import type { FieldErrors } from '@emw/core/records/fields';
import { InvalidEdit } from '@emw/core/sync/device/changes';
import { apiRefusal } from '@emw/core/sync/wire';

const refusal = apiRefusal.extend({ fields: z.record(z.string(), z.string()).catch({}) });

/** A failure in words that are fit to show. */
export interface Problem {
  message: string;
  /** Messages for single fields, by dotted path. */
  fields: FieldErrors;
  /** The server's code, when it refused. */
  code: string | null;
  status: number | null;
  /** Sending the same thing again may work. */
  retryable: boolean;
}

export const NOT_OUR_SERVER =
  'Something other than your server answered. Check the connection, then try again.';

function causeOf({ code, response }: AxiosError): string {
  if (code === AxiosError.ETIMEDOUT) return 'The server took too long to answer.';
  if (!response) return 'The server could not be reached. Check the connection.';
  return response.status >= 500 ? 'The server is having trouble. Try again soon.' : NOT_OUR_SERVER;
}

export function problemOf(error: unknown): Problem {
  const unexplained = { fields: {}, code: null, status: null, retryable: true };
  if (error instanceof z.ZodError) {
    return { ...unexplained, message: error.issues[0]?.message ?? 'This could not be saved.' };
  }
  if (error instanceof InvalidEdit) {
    return { ...unexplained, message: error.message, fields: error.fields, retryable: false };
  }
  if (!isAxiosError(error)) {
    return { ...unexplained, message: error instanceof Error ? error.message : String(error) };
  }
  const answer = refusal.safeParse(error.response?.data);
  if (!error.response || !answer.success) return { ...unexplained, message: causeOf(error) };
  const { status } = error.response;
  return { ...answer.data, status, retryable: status >= 500 || status === 429 };
}
