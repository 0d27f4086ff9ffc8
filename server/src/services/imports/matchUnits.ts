import { groupedBy, keyOf } from './keys';
import type { Unit } from './register';
import { isPlaceholder, type UnitRow } from './unitRows';

const DETAILS = [
  'address',
  'name',
  'location',
  'tag',
  'manufacturer',
  'model',
  'serial',
  'installedAt',
  'warrantyEnd',
] as const;
type Detail = (typeof DETAILS)[number];

/** A row or a unit, in the one form in which they are compared. An unknown detail is ''. */
type Described<T> = Record<Detail | 'customer' | 'place' | 'code', string> & { of: T };
type Key = (one: Described<unknown>) => string | undefined;

function describe<T>(
  of: T,
  values: Partial<Record<Detail | 'customer' | 'site' | 'qrCode', string | null>>,
): Described<T> {
  const details = Object.fromEntries(DETAILS.map((detail) => [detail, keyOf(values[detail])]));
  return {
    ...(details as Record<Detail, string>),
    of,
    customer: keyOf(values.customer),
    place: keyOf(values.customer, values.site),
    code: labelKeyOf(values.qrCode),
  };
}

const describeUnit = (unit: Unit): Described<Unit> =>
  describe(unit, {
    ...unit,
    customer: unit.site.customer.name,
    site: unit.site.name,
    address: unit.site.addressText,
    warrantyEnd: unit.warranties[0]?.endsAt,
  });

/** A label prints its code in groups. */
export const labelKeyOf = (code?: string | null): string => keyOf(code).replace(/[ -]/g, '');

const identifies = (value: string): boolean => value !== '' && !isPlaceholder(value);
const isAnonymous = ({ serial, tag }: Described<unknown>): boolean =>
  !identifies(serial) && !identifies(tag);

const atSite =
  (details: readonly Detail[]): Key =>
  (one) =>
    [one.place, ...details.map((detail) => one[detail])].join('\0');

const byIdentifier =
  (scope: 'place' | 'customer', identifier: 'serial' | 'tag', ...others: Detail[]): Key =>
  (one) =>
    identifies(one[identifier])
      ? [one[scope], one[identifier], ...others.map((other) => one[other])].join('\0')
      : undefined;

/**
 * Finds the unit that each row describes, surest evidence first. A unit goes to one row at most,
 * so three rows "Freezer" are three units, on the first import and on the next.
 */
export function matchUnits(unitRows: UnitRow[], register: Unit[]): Map<UnitRow, Unit> {
  const rows = unitRows.map((row) => describe(row, row));
  const units = register.map(describeUnit);
  const openRows = new Set(rows);
  const openUnits = new Set(units);
  const matches = new Map<UnitRow, Unit>();

  function pair(
    rowKey: Key,
    unitKey = rowKey,
    among: Iterable<Described<UnitRow>> = openRows,
  ): void {
    const wanted = groupedBy(among, rowKey);
    if (wanted.size === 0) return;
    for (const [key, candidates] of groupedBy(openUnits, unitKey)) {
      wanted
        .get(key)
        ?.slice(0, candidates.length)
        .forEach((row, position) => {
          const unit = candidates[position] as Described<Unit>;
          matches.set(row.of, unit.of);
          openRows.delete(row);
          openUnits.delete(unit);
        });
    }
  }

  /** A serial or tag that several units or rows share identifies none of them. */
  function pairWhereUnique(key: Key): void {
    if (openRows.size === 0 || openUnits.size === 0) return;
    const sides = [groupedBy(rows, key), groupedBy(units, key)];
    pair((one) => {
      const found = key(one) ?? '';
      return sides.every((side) => side.get(found)?.length === 1) ? found : undefined;
    });
  }

  pair(({ code }) => code || undefined);
  pair(atSite(DETAILS));

  // Rows that a unit already agrees with, those that say the most first.
  const filledIn = (row: Described<UnitRow>): Detail[] => DETAILS.filter((detail) => row[detail]);
  const alike = [...groupedBy(openRows, (row) => filledIn(row).join()).values()]
    .map((group) => ({ group, details: filledIn(group[0] as Described<UnitRow>) }))
    .sort((left, right) => right.details.length - left.details.length);
  const pairAgreeing = (groups: typeof alike): void => {
    for (const { group, details } of groups) {
      pair(
        atSite(details),
        atSite(details),
        group.filter((row) => openRows.has(row)),
      );
    }
  };
  const hasIdentifier = ({ details }: (typeof alike)[number]): boolean =>
    details.includes('serial') || details.includes('tag');

  pairAgreeing(alike.filter(hasIdentifier));
  pairWhereUnique(byIdentifier('place', 'serial'));
  pairWhereUnique(byIdentifier('place', 'tag'));
  pairWhereUnique(byIdentifier('customer', 'serial', 'manufacturer', 'model'));
  pairAgreeing(alike.filter((group) => !hasIdentifier(group)));

  // The same name in the same spot, unless both sides carry a serial or tag, which then differ.
  for (const spot of [atSite(['name', 'location', 'address']), atSite(['name', 'location'])]) {
    const named: Key = (one) => (one.name ? spot(one) : undefined);
    const anonymous: Key = (one) => (isAnonymous(one) ? named(one) : undefined);
    pair(named, anonymous);
    pair(anonymous, named);
  }
  return matches;
}
