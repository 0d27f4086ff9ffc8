import * as z from 'zod';
import { required, text } from '../records/fields';

export const supportForm = z.object({
  subject: required('Subject', text.max(200, 'Use at most 200 characters.')),
  message: required('Message', text),
});
export type SupportForm = z.output<typeof supportForm>;

/** `GET /support`. The address is null when the operator has set none. */
export interface SupportContact {
  email: string | null;
}
