import { DAY_MS } from '../utils/calendar';

export const RETENTION_MS = 7 * DAY_MS;
export const UNSENT_WARNING_MS = 6 * DAY_MS;

export const expiryOf = (keptAt: number): number => keptAt + RETENTION_MS;
export const hasExpired = (keptAt: number, now: number): boolean => now >= expiryOf(keptAt);
export const isLongUnsent = (madeAt: number, now: number): boolean =>
  now - madeAt > UNSENT_WARNING_MS;
