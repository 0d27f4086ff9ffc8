import { fieldSchemaOf, type Editable } from '@emw/core/records/registry';
import { fold } from '@emw/core/utils/text';

/** A cell's value, or why it has none; `problem` continues a sentence that quotes the cell. */
export interface CellReading<Value = string> {
  value?: Value;
  problem?: string;
}

export type Interval = Pick<Editable<'maintenancePlan'>, 'intervalDays' | 'intervalMonths'>;

const QUOTED_CHARACTERS = 60;

/** One spelling for text that looks the same, whichever system wrote it. */
export const tidy = (text: string): string => text.replace(/\r\n?/g, '\n').normalize('NFC').trim();

export const quoted = (cell: string): string =>
  `"${cell.length > QUOTED_CHARACTERS ? `${cell.slice(0, QUOTED_CHARACTERS)}…` : cell}"`;

const ERROR_NAME =
  /^#([¡¿]?\p{Lu}[\p{Lu}/0 _.]*[!?]|\p{Lu}\/\p{Lu}|NV|SAKNAS|PUUTTUU|YOK|GETTING_DATA|#{2,})$/u;

/** What a spreadsheet shows for a failed formula, in any of its languages. */
export const isErrorCell = (cell: string): boolean =>
  cell.startsWith('#') ? ERROR_NAME.test(cell) : /^Err:\d{3}$/.test(cell);

/** The commonest things that people type for no value. Nothing relies on this list being complete. */
export const isPlaceholder = (cell: string): boolean =>
  /^(n\/a|n\.a\.?|na|none|null|unknown|tb[acd]|[-–—?.]+)$/i.test(cell);

const YES = 'yes y true 1 x on oui ja si sim tak ano wahr vrai verdadero vero retired'.split(' ');
const NO = 'no n false 0 off non nein nee nej nei nao nie ne falsch faux falso active'.split(' ');

export function readYesOrNo(cell: string): CellReading<boolean> {
  const word = fold(cell);
  if (YES.includes(word) || NO.includes(word)) return { value: YES.includes(word) };
  return { problem: 'must be yes or no.' };
}

const NAMED_INTERVALS: Record<string, string> = {
  daily: '1 day',
  weekly: '1 week',
  fortnightly: '2 weeks',
  monthly: '1 month',
  quarterly: '3 months',
  'half yearly': '6 months',
  'six monthly': '6 months',
  'twice a year': '6 months',
  annual: '1 year',
  annually: '1 year',
  yearly: '1 year',
};
const INTERVAL =
  /^(?:every )?(\d{0,5}) ?(d|days?|w|wks?|weeks?|weekly|m|mos?|mths?|months?|monthly|y|yrs?|years?|yearly)$/;

/** A bare number takes its unit from the header, as under "Interval (months)". */
export function readInterval(cell: string, header: string): CellReading<Interval> {
  const words = fold(cell).replace(/(?<=\w)[\s-]+/g, ' ');
  const headerUnit = /^\d+$/.test(words) ? /day|week|month|year/.exec(fold(header))?.[0] : '';
  const text = Object.hasOwn(NAMED_INTERVALS, words) ? NAMED_INTERVALS[words] : words;
  const [, count, unit] = INTERVAL.exec(`${text}${headerUnit ?? ''}`) ?? [];
  if (!unit || (!count && unit.length < 3)) {
    return { problem: 'is not an interval. Write it as "6 months" or "90 days".' };
  }
  const field = /^[dw]/.test(unit) ? 'intervalDays' : 'intervalMonths';
  const number = Number(count || 1) * (unit.startsWith('w') ? 7 : unit.startsWith('y') ? 12 : 1);
  if (!fieldSchemaOf('maintenancePlan', field)?.safeParse(number).success) {
    return { problem: 'is not between one day and ten years.' };
  }
  return { value: { intervalDays: null, intervalMonths: null, [field]: number } };
}

export function intervalCellOf({ intervalDays, intervalMonths }: Interval): string {
  const count = intervalDays ?? intervalMonths;
  return `${count} ${intervalDays === null ? 'month' : 'day'}${count === 1 ? '' : 's'}`;
}
