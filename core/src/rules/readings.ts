import Big from 'big.js';
import { DECIMAL } from '../records/fields';
import { NOT_MEASURED, type TemplateItem } from '../records/templates';

/** How the device's locale writes numbers. */
export interface NumberMarks {
  decimal: string;
  thousands: string;
}

export type ReadingProblem =
  /** `unfinished` is the start of a number, so it is no mistake while the person is typing. */
  | { kind: 'unfinished' | 'invalid'; message: string }
  | { kind: 'ambiguous'; message: string; meanings: [whole: string, fraction: string] };

/** An answer is a decimal string, "not measured", or null for a blank. */
export type ParsedReading = { kind: 'answer'; value: string | null } | ReadingProblem;

const MINUS = /^[-−–—]\s*/;
const SHAPE = /^([-+]?)(\d*)([.,]?)(\d*)$/;
const COULD_BE_GROUPED = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
// Arabic-Indic, Persian and full-width keypads. Each block has its zero at a multiple of 16.
const OTHER_DIGITS = /[٠-٩۰-۹０-９]/g;

const plain = (text: string): string =>
  text
    .trim()
    .replace(MINUS, '-')
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.');

function whyNotANumber(text: string): string {
  if (/^[-+]?[\d.,\s']+$/.test(text)) return 'Use one decimal mark and no thousands separators.';
  return 'Enter a number only, such as 4.5 or -18.';
}

/** Keeps the digits as typed, since 4.50 says more about the instrument than 4.5 does. */
export function parseReading(typed: string, marks: NumberMarks): ParsedReading {
  const text = plain(typed);
  if (text === '') return { kind: 'answer', value: null };
  if (text.toLowerCase() === 'not measured') return { kind: 'answer', value: NOT_MEASURED };

  const parts = SHAPE.exec(text);
  if (!parts) return { kind: 'invalid', message: whyNotANumber(text) };
  const [, sign, whole = '', mark, fraction = ''] = parts;
  if (!whole && !fraction) return { kind: 'unfinished', message: 'Finish the number.' };

  const minus = sign === '-' ? '-' : '';
  const value = `${minus}${whole || '0'}${fraction && `.${fraction}`}`;
  if (mark === marks.thousands && COULD_BE_GROUPED.test(text)) {
    return {
      kind: 'ambiguous',
      message: `${typed.trim()} can be read in two ways. Which did you mean?`,
      meanings: [`${minus}${whole}${fraction}`, value],
    };
  }
  return DECIMAL.test(value)
    ? { kind: 'answer', value }
    : { kind: 'invalid', message: 'This number has too many digits.' };
}

/** A stored number as this device would type it. It always parses back to the same value. */
export const readingText = (value: string, marks: NumberMarks): string =>
  value.replace('.', marks.decimal);

/** For keypads without a minus key. */
export function withOppositeSign(typed: string): string {
  const text = typed.trim();
  return MINUS.test(text) ? text.replace(MINUS, '') : `-${text.replace(/^\+/, '')}`;
}

/** For keypads without a decimal key. */
export const withDecimalMark = (typed: string, marks: NumberMarks): string =>
  /[.,٫]/.test(typed) ? typed : `${typed.trim()}${marks.decimal}`;

/** Where a reading lies outside its item's normal range. That warns, and never blocks. */
export function outsideRange(
  { min, max }: Pick<TemplateItem, 'min' | 'max'>,
  value: string | null,
): 'below' | 'above' | null {
  if (value === null || !DECIMAL.test(value)) return null;
  if (min && Big(value).lt(min)) return 'below';
  return max && Big(value).gt(max) ? 'above' : null;
}
