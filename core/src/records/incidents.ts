import * as z from 'zod';
import { formatLimit } from '../limits';
import * as field from './fields';
import { optional, required } from './fields';

export const MOST_INCIDENT_PHOTOS = 6;
// Leaves room for the reporter's name and address in the request that it becomes.
const MOST_INCIDENT_CHARACTERS = 10_000;
const MOST_NAME_CHARACTERS = 200;

export const incidentLinkForm = z.object({
  siteId: required('Site', field.id),
  equipmentId: optional('Unit', field.id),
  expiresAt: required('Expires', field.instant),
});
export type IncidentLinkForm = z.output<typeof incidentLinkForm>;

export interface IncidentLink extends IncidentLinkForm {
  id: string;
  unitName: string | null;
  revokedAt: string | null;
  createdAt: string;
}

/** Only a hash of the address is kept, so it is answered this once. */
export type NewIncidentLink = IncidentLink & { url: string };

const upTo = (most: number): z.ZodType<string> =>
  field.text.max(most, `Use at most ${formatLimit(most)} characters.`);

export const reporterForm = z.object({ contactEmail: required('Your email', field.email) });

export const incidentForm = reporterForm.extend({
  text: required('A description', upTo(MOST_INCIDENT_CHARACTERS)),
  contactName: optional('Your name', upTo(MOST_NAME_CHARACTERS)),
});
export type IncidentForm = z.output<typeof incidentForm>;
