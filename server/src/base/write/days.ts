import { date, instant } from '@emw/core/records/fields';
import type { RecordType, Values } from '@emw/core/records/registry';
import { endOfDay } from '@emw/core/utils/calendar';
import { mapValues } from 'es-toolkit';

type Reading = (sent: unknown, zone: string) => unknown;

const asInstant: Reading = (sent, zone) =>
  date.safeParse(sent).success ? endOfDay(String(sent), zone) : sent;

const asDate: Reading = (sent) =>
  instant.safeParse(sent).success ? String(sent).slice(0, 10) : sent;

const READINGS: Partial<Record<RecordType, Record<string, Reading>>> = {
  request: { dueAt: asInstant },
  coverage: { startsAt: asDate, endsAt: asDate },
};

/** A due time may be sent as a day, and a coverage's day as an instant on it. */
export const withDaysRead = (type: RecordType, values: Values, zone: string): Values =>
  mapValues(values, (sent, field) =>
    Object.hasOwn(READINGS[type] ?? {}, field) ? READINGS[type]?.[field]?.(sent, zone) : sent,
  );
