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
