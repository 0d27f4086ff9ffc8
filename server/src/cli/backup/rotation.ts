// The daily backups are known by their folders' names alone. A folder gets its name once it is whole.
import { uniqBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { readdir } from 'node:fs/promises';

const NAME = "'daily-'yyyy-MM-dd'T'HHmmss'Z'";
const DAYS_KEPT = 7;
const WEEKS_KEPT = 4;
/** By the server's clock. The embedded database holds requests up while it is read. */
const QUIET_HOUR = 3;

export const nameOf = (takenAt: DateTime): string => takenAt.toUTC().toFormat(NAME);

/**
 * When each was taken, oldest first. Anything else in the folder is not ours to touch, and one that a
 * wrong clock dated in the future must not pass for the latest.
 */
export async function dailyBackupsIn(folder: string, now: DateTime): Promise<DateTime[]> {
  return (await readdir(folder))
    .sort()
    .map((name) => DateTime.fromFormat(name, NAME, { zone: 'utc' }).toLocal())
    .filter((at) => at.isValid && at <= now);
}

export function isBackupDue(taken: DateTime[], now: DateTime): boolean {
  const lastQuietHour = now.minus({ hours: QUIET_HOUR }).startOf('day').set({ hour: QUIET_HOUR });
  return !taken.some((at) => at >= lastQuietHour);
}

/** All but the latest seven and, before those, the first of each of four weeks. */
export function outdatedAmong(taken: DateTime[]): DateTime[] {
  const older = taken.slice(0, -DAYS_KEPT);
  const weekly = uniqBy(older, (at) => at.startOf('week').toMillis()).slice(-WEEKS_KEPT);
  return older.filter((at) => !weekly.includes(at));
}
