import { uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { fold, sortedByName, wordsOf } from '../../utils/text';
import type { DeviceView, ShownRecord } from './types';

/** Where a part is being recorded. */
export interface PartPlace {
  visitId: string;
  requestId: string;
  equipmentId: string | null;
}

export interface PartSuggestion {
  name: string;
  isOrdered: boolean;
  /** One, or as many as were ordered and are not used yet. */
  qty: number;
}

const keyOf = (name: string): string => fold(name).replace(/\s+/g, ' ').trim();

function unusedOf(view: DeviceView, visitId: string, { id, values }: ShownRecord<'part'>): number {
  const uses = view
    .where('usedPart', 'visitId', visitId)
    .filter((used) => used.values.partId === id && used.values.name !== null);
  return Math.floor(values.qty - sumBy(uses, (used) => Number(used.values.qty)));
}

/** Those not used up come first, and among them this unit's. */
function orderedPartsOf(view: DeviceView, place: PartPlace): ShownRecord<'part'>[] {
  const rankOf = (part: ShownRecord<'part'>): number =>
    2 * Number(unusedOf(view, place.visitId, part) <= 0) +
    Number(part.values.equipmentId !== place.equipmentId);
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
  const firms = sortedByName(view.all('partName'), ({ values }) => values.name)
    .map(({ values }) => values)
    .sort((left, right) => right.popularity - left.popularity);
  const names = [...firms, ...view.all('usedPart').map(({ values }) => values)];
  const all: PartSuggestion[] = [
    ...orderedPartsOf(view, place).map((part) => ({
      name: part.values.name,
      isOrdered: true,
      qty: Math.max(1, unusedOf(view, place.visitId, part)),
    })),
    ...names.flatMap(({ name }) => (name === null ? [] : { name, isOrdered: false, qty: 1 })),
  ];
  const words = wordsOf(typed);
  return uniqBy(all, ({ name }) => keyOf(name)).filter(({ name }) =>
    words.every((word) => keyOf(name).includes(word)),
  );
}
