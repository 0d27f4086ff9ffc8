import { sortBy } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';

const MOST_WORDS = 12;

export const joined = (parts: (string | false | null | undefined)[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);

/** Phones and word processors curl quotes and lengthen dashes as they are typed. */
export const withPlainPunctuation = (text: string): string =>
  text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/[–—]/g, '-');

/** Text without its case and accents, in any script. */
export const fold = (text: string): string =>
  // By itself `deburr` takes only Latin letters apart, and lower case has a sigma for words' ends.
  withPlainPunctuation(deburr(text.normalize('NFKD').toLowerCase()))
    .replaceAll('ς', 'σ')
    .normalize();

/** Compared code by code, these put Freezer before Freezer 2, and that before Freezer 10. */
export const sortKeyOf = (...parts: string[]): string =>
  fold(parts.join('\t')).replace(/0*(\d+)/g, (_, digits: string) => {
    return String(Math.min(digits.length, 99)).padStart(2, '0') + digits;
  });

/** In the order of every list of names, on the server and on a device. */
export const sortedByName = <T>(items: readonly T[], nameOf: (item: T) => string): T[] =>
  sortBy(
    items.map((item) => ({ item, key: sortKeyOf(nameOf(item)) })),
    ['key'],
  ).map(({ item }) => item);

/** What a search looks for. */
export const wordsOf = (query: string): string[] =>
  fold(query).split(/\s+/).filter(Boolean).slice(0, MOST_WORDS);
