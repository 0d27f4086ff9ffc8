import { DateTime } from 'luxon';

/** "2005" or "Mar 2019". A whole date is worded by `dayText`. */
export function partialDateText(value: string, dayText: (day: string) => string): string {
  if (value.length > 'YYYY-MM'.length) return dayText(value);
  return value.includes('-')
    ? DateTime.fromISO(value, { locale: 'en' }).toFormat('LLL yyyy')
    : value;
}
