// How far a row and a unit agree. No list of words for "no serial" can be complete, so nothing here
// relies on one: an identifier needs a digit, and never moves or renames a unit on a guess.
import { serialKeyOf } from '@emw/core/rules/serials';
import { fold } from '@emw/core/utils/text';
import { memoize } from 'es-toolkit';
import { isErrorCell, isPlaceholder } from '../file/cells';
import { keyOf } from './keys';

export const DETAILS = [
  'name',
  'location',
  'tag',
  'manufacturer',
  'model',
  'serial',
  'installedAt',
] as const;
export type Detail = (typeof DETAILS)[number];

/** A row or a unit, in the one form in which they are compared. An unknown detail is ''. */
export type Likeness = Record<Detail, string>;
export type Verdict = 'same' | 'perhaps' | 'other';

const UNKNOWN = Object.fromEntries(DETAILS.map((detail) => [detail, ''])) as Likeness;
const CODES: Detail[] = ['tag', 'model', 'serial'];

export function detailKeyOf(detail: Detail, value?: string | null): string {
  if (!value || isPlaceholder(value) || isErrorCell(value)) return '';
  return CODES.includes(detail) ? serialKeyOf(value) : keyOf(value);
}

export type LikenessOf = (values: Partial<Record<Detail, string | null>>) => Likeness;

/** Keeps each key that it works out, so that a thousand "Freezer" share one. */
export function likenessReader(): LikenessOf {
  const readers = DETAILS.map(
    (detail) => [detail, memoize((value?: string | null) => detailKeyOf(detail, value))] as const,
  );
  return (values) => {
    const likeness = { ...UNKNOWN };
    for (const [detail, keyFor] of readers) likeness[detail] = keyFor(values[detail]);
    return likeness;
  };
}

/** "No serial", "illegible" and 0000 tell no unit from another. */
export const identifies = (key: string): boolean => /(?!0)\p{Nd}/u.test(key);

/** Unlike 1, 111 or 12345, it would hardly be typed for two units. */
export function isDistinctive(key: string): boolean {
  const digits = key.replace(/\D/g, '');
  const isRun = '01234567890'.includes(key) || /^(.)\1*$/.test(key);
  return key.length >= 5 && digits.length >= 3 && !isRun;
}

export const agreeOn = (one: Likeness, other: Likeness, detail: Detail): boolean =>
  one[detail] !== '' && one[detail] === other[detail];

export const differOn = (one: Likeness, other: Likeness, detail: Detail): boolean =>
  one[detail] !== '' && other[detail] !== '' && one[detail] !== other[detail];

export const differInMake = (one: Likeness, other: Likeness): boolean =>
  differOn(one, other, 'manufacturer') || differOn(one, other, 'model');

export const wordsIn = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

function haveRelatedNames(one: Likeness, other: Likeness): boolean {
  if (!differOn(one, other, 'name')) return true;
  const words = wordsIn(other.name);
  return wordsIn(one.name).some((word) => word.length > 3 && words.includes(word));
}

/** A row of an export that was typed over with another unit still has the old label code. */
export const judgeByLabel = (row: Likeness, unit: Likeness): Verdict =>
  differOn(row, unit, 'serial') && !haveRelatedNames(row, unit) ? 'perhaps' : 'same';

/** They share a serial or a tag, at one site. */
export function judgeAtSite(row: Likeness, unit: Likeness, shared: 'serial' | 'tag'): Verdict {
  // A tag may have passed to the unit's replacement.
  if (differOn(row, unit, 'serial')) return 'perhaps';
  if (differInMake(row, unit)) return agreeOn(row, unit, 'name') ? 'same' : 'perhaps';
  const isBorneOut =
    isDistinctive(row[shared]) ||
    haveRelatedNames(row, unit) ||
    (['serial', 'tag', 'model'] as const).some((one) => one !== shared && agreeOn(row, unit, one));
  return isBorneOut ? 'same' : 'perhaps';
}

/** They share a serial or a tag, at two sites of one customer. */
export function judgeMove(row: Likeness, unit: Likeness, shared: 'serial' | 'tag'): Verdict {
  if (differOn(row, unit, 'serial') || differInMake(row, unit)) return 'other';
  const agree = (detail: Detail): boolean => detail !== shared && agreeOn(row, unit, detail);
  if (isDistinctive(row[shared])) {
    const others: Detail[] = ['name', 'manufacturer', 'model', 'tag'];
    return shared === 'serial' && others.some(agree) ? 'same' : 'perhaps';
  }
  // Many firms number each site's units from 1.
  if (shared === 'tag') return 'other';
  if (agree('manufacturer') && agree('model')) return 'same';
  return differOn(row, unit, 'name') ? 'other' : 'perhaps';
}

/** They share a name, at one site. */
export function judgeByName(row: Likeness, unit: Likeness): Verdict {
  const differing = (['serial', 'tag'] as const).filter(
    // A spreadsheet may have dropped the zeros, which a later check names.
    (one) => differOn(row, unit, one) && row[one] !== unit[one].replace(/^0+/, ''),
  );
  const areToldApart = differing.some((one) => identifies(row[one]) && identifies(unit[one]));
  if (areToldApart || differOn(row, unit, 'location')) return 'other';
  return differing.length > 0 || differInMake(row, unit) ? 'perhaps' : 'same';
}
