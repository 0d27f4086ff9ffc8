import { date } from '@emw/core/records/fields';
import type { DateOrder } from '@emw/core/records/registerFile';
import { DateTime, Info } from 'luxon';
import { fold } from '@emw/core/utils/text';
import type { CellReading } from './cells';

/** Its value is a day, or only a month (2019-03) or a year where the cell gives no more. */
export interface DateReading extends CellReading {
  isAmbiguous?: true;
}

const MONTHS = new Map(
  ['nl', 'pt', 'it', 'es', 'fr', 'de', 'en-GB', 'en'].flatMap((locale) =>
    (['long', 'short'] as const).flatMap((length) =>
      Info.months(length, { locale }).map(
        (name, n) => [fold(name).replace('.', ''), n + 1] as const,
      ),
    ),
  ),
);

const TIME = /[t\s,]+\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const YEAR_FIRST = /^(\d{4})(?:[-/. ]+(\d\d?)[-/. ]+(\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/. ]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(?<day>\d\d?)(?:st|nd|rd|th)?\W*(?<name>[a-z]+)\W*(?<year>\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^(?<name>[a-z]+)\W*(?<day>\d\d?)(?:st|nd|rd|th)?\W+(?<year>\d{4}|\d\d)$/;
const YEAR_AND_MONTH = [
  /^(?<year>\d{4})(?:[-/. ](?<month>\d\d?))?$/,
  /^(?<month>\d\d?)[-/. ](?<year>\d{4})$/,
  /^(?<name>[a-z]+)\W*(?<year>\d{4}|(?<=-)\d\d)$/,
];
const LAST_SHORT_YEAR_OF_THIS_CENTURY = 60;

const dayPartOf = (cell: string): string =>
  fold(cell).replace(/\s+/g, ' ').replace(TIME, '').replace(WEEKDAY, '');

function realDate(year = '', month: unknown = '', day = ''): string | undefined {
  const century = Number(year) > LAST_SHORT_YEAR_OF_THIS_CENTURY ? '19' : '20';
  const twoDigits = (part: unknown): string => String(part).padStart(2, '0');
  return date.safeParse(`${year.padStart(4, century)}-${twoDigits(month)}-${twoDigits(day)}`).data;
}

function monthOrYearOf(text: string): string | undefined {
  const { year, month, name } =
    YEAR_AND_MONTH.map((one) => one.exec(text)).find(Boolean)?.groups ?? {};
  if (!year) return undefined;
  if (!month && !name) return realDate(year, 1, '1')?.slice(0, 4);
  return realDate(year, month ?? MONTHS.get(name ?? ''), '1')?.slice(0, 7);
}

/** What a cell means in each order. The two are equal unless it is numbers with the year last. */
function meaningsOf(cell: string): Record<DateOrder, string | undefined> & { dotted?: boolean } {
  const text = dayPartOf(cell);
  const partial = monthOrYearOf(text);
  if (partial) return { 'day-first': partial, 'month-first': partial };
  const [, first, separator, second, lastYear] = YEAR_LAST.exec(text) ?? [];
  if (first) {
    return {
      'day-first': realDate(lastYear, second, first),
      'month-first': realDate(lastYear, first, second),
      dotted: separator === '.',
    };
  }
  const [, year, ...rest] = YEAR_FIRST.exec(text) ?? [];
  const [month, day] = rest.filter(Boolean);
  const named = (DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text))?.groups;
  const value = named
    ? realDate(named.year, MONTHS.get(named.name ?? ''), named.day)
    : year && realDate(year, month, day);
  return { 'day-first': value, 'month-first': value };
}

const spelledOut = (value: string): string =>
  DateTime.fromISO(value, { locale: 'en' }).toFormat('d LLLL yyyy');

function whyNoDate(cell: string): string {
  if (/^\d{5}([.,]\d+)?$/.test(cell)) {
    return "is a spreadsheet's day number. Format the column as a date and save the file again.";
  }
  return 'is not a real date. Write it as YYYY-MM-DD, such as 2024-03-25, or leave it empty.';
}

/**
 * Reads the dates of one file. 01/02/2024 follows the chosen order, else the order that the file's
 * other dates prove; with neither, it is a problem. Dotted dates put the day first by convention.
 */
export function readDates(cells: Iterable<string>, chosen?: DateOrder): Map<string, DateReading> {
  const meanings = [...new Set(cells)].map((cell) => ({ cell, ...meaningsOf(cell.slice(0, 80)) }));
  const provesDay = meanings.some((one) => one['day-first'] && !one['month-first']);
  const provesMonth = meanings.some((one) => one['month-first'] && !one['day-first']);
  const proven = provesDay === provesMonth ? undefined : provesDay ? 'day-first' : 'month-first';

  function readingOf({ cell, dotted, ...as }: (typeof meanings)[number]): DateReading {
    const { 'day-first': dayFirst, 'month-first': monthFirst } = as;
    if (!dayFirst || !monthFirst || dayFirst === monthFirst) {
      const value = dayFirst ?? monthFirst;
      if (!value) return { problem: whyNoDate(cell) };
      if (!chosen || as[chosen]) return { value };
      return { problem: `is not a ${chosen} date. Correct it, or choose the other date order.` };
    }
    const order = chosen ?? (dotted && !provesMonth ? 'day-first' : proven);
    if (order) return { value: as[order] };
    return {
      isAmbiguous: true,
      problem: `could be ${spelledOut(dayFirst)} or ${spelledOut(monthFirst)}. Choose the date order, day first or month first, or write it as YYYY-MM-DD.`,
    };
  }
  return new Map(meanings.map((one) => [one.cell, readingOf(one)]));
}
