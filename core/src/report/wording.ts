import { DateTime, IANAZone } from 'luxon';
import { NOT_MEASURED } from '../records/templates';
import { joined } from '../utils/text';
import type { ReportItem } from './content';

export const NOT_RECORDED = 'Not recorded';

export const ACKNOWLEDGEMENT = 'The signature acknowledges receipt of this version of the report.';

const CHECK_NAMES = new Map([
  ['pass', 'Pass'],
  ['fail', 'Fail'],
  ['na', 'N/A'],
]);

export function answerText(
  item: Pick<ReportItem, 'kind'> & { unit?: string | null },
  value: string | null,
): string {
  if (value === null) return NOT_RECORDED;
  if (item.kind === 'check') return CHECK_NAMES.get(value) ?? value;
  if (item.kind === 'text') return value;
  return value === NOT_MEASURED ? 'Not measured' : joined([value, item.unit], ' ');
}

export interface ReportClock {
  zone: string;
  day(instant: string): string;
  moment(instant: string): string;
}

/** The same words on every device and on the server, whatever their language settings. */
export function clockOf(timeZone: string): ReportClock {
  const zone = IANAZone.create(timeZone).isValid ? timeZone : 'UTC';
  const formatter = (format: string) => {
    // Hundreds of previous readings share a few dates, and each conversion is slow on a phone.
    const known = new Map<string, string>();
    return (instant: string): string => {
      const text =
        known.get(instant) ?? DateTime.fromISO(instant, { zone, locale: 'en-US' }).toFormat(format);
      known.set(instant, text);
      return text;
    };
  };
  return { zone, day: formatter('d LLL yyyy'), moment: formatter('d LLL yyyy, HH:mm') };
}
