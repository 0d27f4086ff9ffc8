import { getCalendars, getLocales } from 'expo-localization';
import { DateTime } from 'luxon';
import { useSession } from '@/stores/session';

/** An ISO instant, a `YYYY-MM-DD` date, or milliseconds since 1970. */
export type Moment = string | number;

// Read once: asking the platform takes far longer than formatting a date.
export const DEVICE_LOCALE: string = getLocales()[0]?.languageTag ?? 'en';

export const deviceZone = (): string => getCalendars()[0]?.timeZone ?? 'UTC';

export const workspaceZone = (): string =>
  useSession.getState().me?.workspace.timeZone ?? deviceZone();

/** The moment on the workspace's clock. A bare date stays on its day. */
export function inWorkspaceZone(moment: Moment = Date.now()): DateTime {
  const options = { zone: workspaceZone(), locale: DEVICE_LOCALE };
  return typeof moment === 'number'
    ? DateTime.fromMillis(moment, options)
    : DateTime.fromISO(moment, options);
}

/** `YYYY-MM-DD` in the workspace's zone; today when no moment is given. */
export const dayOf = (moment?: Moment): string =>
  inWorkspaceZone(moment).toFormat('yyyy-MM-dd', {
    numberingSystem: 'latn',
    outputCalendar: 'gregory',
  });

/** "6 Jan 2027" */
export const formatDate = (moment: Moment): string =>
  inWorkspaceZone(moment).toLocaleString(DateTime.DATE_MED);

/** "09:30" */
export const formatTime = (moment: Moment): string =>
  inWorkspaceZone(moment).toLocaleString(DateTime.TIME_SIMPLE);

/** "6 Jan 2027, 09:30" */
export const formatDateTime = (moment: Moment): string =>
  inWorkspaceZone(moment).toLocaleString(DateTime.DATETIME_MED);

/** "Wednesday 6 January" */
export const formatLongDay = (moment: Moment): string =>
  inWorkspaceZone(moment).toLocaleString({ weekday: 'long', day: 'numeric', month: 'long' });

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Tomorrow", "Fri 8 Jan"; with the year when it is another. */
export function formatDay(moment: Moment, now: Moment = Date.now()): string {
  const day = inWorkspaceZone(moment).startOf('day');
  const today = inWorkspaceZone(now).startOf('day');
  const year = day.year === today.year ? undefined : 'numeric';
  return (
    NEAR_DAYS[day.diff(today, 'days').days] ??
    day.toLocaleString({ weekday: 'short', day: 'numeric', month: 'short', year })
  );
}

/** "09:30 – 11:00", naming the last day when it is another. */
export function formatTimeRange(start: Moment, end: Moment): string {
  const endDay = dayOf(start) === dayOf(end) ? '' : `${formatDay(end)}, `;
  return `${formatTime(start)} – ${endDay}${formatTime(end)}`;
}

/** "Today, 09:30 – 11:00" */
export const formatSlot = (start: Moment, end: Moment): string =>
  `${formatDay(start)}, ${formatTimeRange(start, end)}`;

/** "just now", "5 min ago", "Yesterday, 16:05". Hermes has no `Intl.RelativeTimeFormat`. */
export function formatRelative(moment: Moment, now: Moment = Date.now()): string {
  const minutes = inWorkspaceZone(now).diff(inWorkspaceZone(moment), 'minutes').minutes;
  if (Math.abs(minutes) < 1) return 'just now';
  if (minutes > 0 && minutes < 60) return `${Math.floor(minutes)} min ago`;
  return `${formatDay(moment, now)}, ${formatTime(moment)}`;
}

const sizeNumber = (value: number): string =>
  value.toLocaleString(DEVICE_LOCALE, { maximumFractionDigits: 1 });

const scaleOf = (bytes: number): [unit: string, step: number, size: number] =>
  bytes < 1e6 ? ['kB', 1e3, 1e3] : ['MB', 1e5, 1e6];

export function formatBytes(bytes: number): string {
  const [unit, step, size] = scaleOf(bytes);
  return `${sizeNumber((Math.ceil(bytes / step) * step) / size)} ${unit}`;
}

/** "0.4 of 1.2 MB". The part is rounded down, so that it never claims too much. */
export function formatBytesOf(part: number, whole: number): string {
  const [, step, size] = scaleOf(whole);
  return `${sizeNumber((Math.floor(part / step) * step) / size)} of ${formatBytes(whole)}`;
}

/** "1 visit", "3 visits" */
export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString(DEVICE_LOCALE)} ${count === 1 ? one : many}`;

/** "+44 (0)117 …" is dialled without its bracketed zero, and nobody dials "ext. 12". */
export function dialUrlOf(phone: string): string {
  const number = /\+?\d[\d\s()./-]*/.exec(phone.replace(/(\+\d+\s*)\(0\)/, '$1'))?.[0] ?? '';
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

/** As many as can be read at a glance. */
export const formatNames = (names: string[], most = 6): string =>
  names.length > most + 1
    ? `${names.slice(0, most).join(', ')} and ${formatCount(names.length - most, 'other')}`
    : names.join(', ');
