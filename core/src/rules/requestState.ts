import type { Stored } from '../records/stored';
import type { RequestStatus } from '../records/work';
import { isBlockingPart, isUnanswered, whyIncomplete } from './closing';
import { isDone, isStillToDo, visitNeedsOf, type Job } from './visitNeeds';

/** The fields of a request that follow from its visits, parts and proposals. */
export type RequestState = Pick<
  Stored<'request'>,
  'status' | 'visitNeeds' | 'waivedNeeds' | 'agreedWork'
>;

const unlessEmpty = <T>(list: T[]): T[] | null => (list.length > 0 ? list : null);

function statusOf({ visits, parts, proposals }: Job, needsVisit: boolean): RequestStatus {
  if (parts.some(isBlockingPart)) return 'waiting_parts';
  if (proposals.some(isUnanswered)) return 'in_progress';
  if (needsVisit) return 'open';
  const live = visits.filter((visit) => isDone(visit) || isStillToDo(visit));
  if (live.every((visit) => whyIncomplete(visit) === null)) return 'ready_to_close';
  return live.every(({ status }) => status === 'planned') ? 'scheduled' : 'in_progress';
}

/** A discount is no work, and its wording would tell of the price. */
const agreedWorkOf = ({ proposals }: Job): NonNullable<RequestState['agreedWork']> =>
  proposals
    .filter(({ status }) => status === 'accepted')
    .sort((one, other) => one.number - other.number)
    .flatMap(({ lines }) => lines.filter(({ unitPrice }) => !unitPrice.startsWith('-')))
    .map(({ text, qty }) => ({ text, qty }));

/** Of a request that is not closed. A waiver ends with the need that it was given for. */
export function requestStateOf(job: Job, waivedNeeds: string[] | null): RequestState {
  const needs = visitNeedsOf(job);
  const waived = needs.map(({ key }) => key).filter((key) => waivedNeeds?.includes(key));
  const standing = needs.filter(({ key }) => !waived.includes(key));
  return {
    status: statusOf(job, standing.length > 0),
    visitNeeds: unlessEmpty(standing),
    waivedNeeds: unlessEmpty(waived),
    agreedWork: unlessEmpty(agreedWorkOf(job)),
  };
}

/** A line for each thing that the customer has accepted, as the technician reads it. */
export const agreedWorkTextOf = ({ agreedWork }: Partial<RequestState>): string =>
  agreedWork?.map(({ text, qty }) => `${qty} × ${text}`).join('\n') ?? '';
