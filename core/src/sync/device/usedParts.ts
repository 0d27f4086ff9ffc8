import { uniqBy } from 'es-toolkit/array';
import { fold, wordsOf } from '../../utils/text';
import type { DeviceView, ShownRecord } from './types';

/** Where a part is being recorded. */
export interface PartPlace {
  visitId: string;
  requestId: string;
  equipmentId: string | null;
}

export interface PartSuggestion {
  name: string;
  /** For one of the job's ordered parts: how many were ordered. */
  ordered?: number;
}

const keyOf = (name: string): string => fold(name).replace(/\s+/g, ' ').trim();

/** Those not used yet come first, and among them this unit's. */
function orderedPartsOf(view: DeviceView, place: PartPlace): ShownRecord<'part'>[] {
  const used = view
    .where('usedPart', 'visitId', place.visitId)
    .flatMap(({ values }) => (values.name === null ? [] : values.partId));
  const rankOf = ({ id, values }: ShownRecord<'part'>): number =>
    2 * Number(used.includes(id)) + Number(values.equipmentId !== place.equipmentId);
  return view
    .where('part', 'requestId', place.requestId)
    .filter(({ values }) => !values.removed)
    .sort((left, right) => rankOf(left) - rankOf(right));
}

/** Picked or typed, an ordered part's name means that part, so that it is invoiced once. */
export const orderedPartIdOf = (view: DeviceView, place: PartPlace, name: string): string | null =>
  orderedPartsOf(view, place).find(({ values }) => keyOf(values.name) === keyOf(name))?.id ?? null;

/** The job's ordered parts, then the names that the firm uses most, then those only this device knows. */
export function partSuggestionsOf(
  view: DeviceView,
  place: PartPlace,
  typed: string,
): PartSuggestion[] {
  const firms = view.all('partName').map(({ values }) => values);
  firms.sort(
    (left, right) => right.popularity - left.popularity || left.name.localeCompare(right.name),
  );
  const all: PartSuggestion[] = [
    ...orderedPartsOf(view, place).map(({ values }) => ({
      name: values.name,
      ordered: values.qty,
    })),
    ...firms.map(({ name }) => ({ name })),
    ...view.all('usedPart').flatMap(({ values: { name } }) => (name === null ? [] : { name })),
  ];
  const words = wordsOf(typed);
  return uniqBy(all, ({ name }) => keyOf(name)).filter(({ name }) =>
    words.every((word) => keyOf(name).includes(word)),
  );
}
