import { DateTime } from 'luxon';

const TO_THE_MINUTE = 'YYYY-MM-DDTHH:mm'.length;

/** An instant as `YYYY-MM-DDTHH:mm` in a zone. Text that is not an instant comes back unchanged. */
export function wallClockOf(instant: string, zone: string): string {
  if (!instant.endsWith('Z')) return instant;
  return DateTime.fromISO(instant, { zone }).toISO()?.slice(0, TO_THE_MINUTE) ?? instant;
}

/**
 * The instant at which a zone's clocks show this. A time that they never show, such as one in the
 * hour that summer time skips, comes back unchanged, for the schema to refuse.
 */
export function instantOf(wallClock: string, zone: string): string {
  const instant = DateTime.fromISO(wallClock, { zone }).toUTC().toISO();
  return instant && wallClockOf(instant, zone) === wallClock ? instant : wallClock;
}
