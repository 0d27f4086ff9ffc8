// What a visit's answers leave to follow up, and how that reads.
import { maxBy, omitBy, isNil, uniqBy } from 'es-toolkit';
import { NOT_SERVICED } from '../records/checklists';
import type { Fault } from '../records/followUps';
import type { Stored } from '../records/stored';
import type { TemplateItem } from '../records/templates';
import { joined } from '../utils/text';
import { outsideRange } from './readings';

export interface Answer {
  unitId: string;
  item: TemplateItem;
  value: string | null;
  note: string | null;
}

type Finding = Omit<Fault, 'visitId' | 'foundAt'>;

const written = (text: string | null): string | undefined => text?.trim() || undefined;

function findingIn({ item, value, note }: Answer): Finding | undefined {
  const { id: itemId, label, unit, min, max } = item;
  if (itemId === NOT_SERVICED.id) {
    return written(value) ? { kind: 'not_serviced', note: written(value) } : undefined;
  }
  const about = { itemId, label, note: written(note) };
  if (item.kind === 'check' && value === 'fail') return { kind: 'failed_check', ...about };
  if (item.kind !== 'reading' || value === null || !outsideRange(item, value)) return undefined;
  return { kind: 'out_of_range', ...about, value, unit, min, max };
}

/**
 * A visit's faults, by the unit or site that they concern. A quote goes with the only faulty unit
 * or the only unit, and otherwise concerns the site.
 */
export function faultsOf(
  visit: Pick<Stored<'visit'>, 'id' | 'siteId' | 'equipmentIds' | 'nextStep' | 'nextNote'>,
  answers: Answer[],
  foundAt: string,
): Map<string, Fault[]> {
  const faults = new Map<string, Fault[]>();
  function add(ownerId: string, finding: Finding): void {
    const fault = { ...(omitBy(finding, isNil) as Finding), visitId: visit.id, foundAt };
    faults.set(ownerId, [...(faults.get(ownerId) ?? []), fault]);
  }
  for (const answer of answers) {
    const finding = findingIn(answer);
    if (finding) add(answer.unitId, finding);
  }
  if (visit.nextStep === 'quote') {
    const only = [[...faults.keys()], visit.equipmentIds ?? []].find((ids) => ids.length === 1);
    add(only?.[0] ?? visit.siteId, { kind: 'quote', note: written(visit.nextNote) });
  }
  return faults;
}

export const faultKeyOf = ({ visitId, kind, itemId }: Fault): string =>
  `${visitId} ${kind} ${itemId}`;

/** A check that fails month after month is one fault, as it was last seen. */
export function distinctFaults(faults: Fault[]): Fault[] {
  const keyOf = (fault: Fault): string =>
    fault.kind === 'quote' ? faultKeyOf(fault) : `${fault.kind} ${fault.itemId}`;
  return uniqBy(faults, keyOf).map(
    (first) =>
      maxBy(
        faults.filter((fault) => keyOf(fault) === keyOf(first)),
        ({ foundAt }) => Date.parse(foundAt),
      ) ?? first,
  );
}

function headlineOf({ kind, label, value, unit, min, max }: Fault): string {
  if (kind === 'failed_check') return `${label}: failed`;
  if (kind !== 'out_of_range') return kind === 'quote' ? 'Quote asked for' : 'Not serviced';
  const range = min && max ? `${min} to ${max}` : min ? `at least ${min}` : `at most ${max}`;
  return `${label}: ${joined([value, unit], ' ')} (normal: ${range})`;
}

/** Such as "Door seal intact: failed. Torn at the hinge". */
export const faultTextOf = (fault: Fault): string => joined([headlineOf(fault), fault.note], '. ');

/** What is to be done, as a request's title. `place` names the unit, or else the site. */
export function repairTitleOf(faults: Fault[], place: string, isUnit: boolean): string {
  const isAll = (kind: Fault['kind']): boolean => faults.every((fault) => fault.kind === kind);
  if (isAll('quote')) return `Work ${isUnit ? 'on' : 'at'} ${place}`;
  return joined([isAll('not_serviced') ? 'Service' : 'Repair', !isUnit && 'at', place], ' ');
}

/** One line to price: the failed checks and readings, and what the technician asked to have quoted. */
export function quoteLineOf(title: string, faults: Fault[]): string {
  const told = distinctFaults(faults).map((fault) =>
    fault.kind === 'quote' ? fault.note : fault.label && headlineOf(fault),
  );
  return joined([title, ...told], '. ').replace(/\s+/g, ' ');
}
