import type { Editable } from './registry';

type UnitDetails = Pick<
  Editable<'equipment'>,
  'name' | 'manufacturer' | 'model' | 'tag' | 'serial'
>;

/** A unit needs no name, so it goes by the best detail that it has. */
export function unitNameOf({ name, manufacturer, model, tag, serial }: UnitDetails): string {
  const make = [manufacturer, model].filter(Boolean).join(' ');
  return name || make || tag || serial || 'Unnamed unit';
}

/** The reference that people quote for a request. */
export const requestReferenceOf = (number: number): string =>
  `R-${String(number).padStart(4, '0')}`;

const UNITS_NAMED = 3;

/** "Freezer 1, Freezer 2, Ice machine and 11 more". `count` is of them all, where `names` are not. */
export function unitsInBrief(names: string[], count = names.length): string {
  const named = names.slice(0, UNITS_NAMED);
  const rest = count - named.length;
  return named.join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}
