import { memoize } from 'es-toolkit';

/**
 * Gives one string for all that are equal, as most of a register repeats its names and dates. It is
 * a copy, because a piece of a file's text keeps the whole of that text in memory.
 */
export const textSharer = (): ((text: string) => string) =>
  memoize((text: string) => JSON.parse(JSON.stringify(text)) as string);
