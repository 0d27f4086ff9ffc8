import { fold } from '../utils/text';
import { isSameSerial } from './serials';

const wordsIn = (name: string): string[] => fold(name).match(/[\p{L}\p{N}]+/gu) ?? [];

const TELLING_WORDS = 2;

/** What to search for, to find the names that may be the same as this one. */
export const leadingWordsOf = (name: string): string =>
  wordsIn(name).slice(0, TELLING_WORDS).join(' ');

/** The same words, or one name is the other and more, as Harbour Foods Ltd is. */
export function isLikelySameName(one: string, other: string): boolean {
  const [shorter = [], longer = []] = [one, other].map(wordsIn).sort((a, b) => a.length - b.length);
  if (shorter.length === 0) return false;
  const rest = longer.slice(shorter.length);
  // A number tells two of a kind apart.
  if (rest.length > 0 && (shorter.length < TELLING_WORDS || /\d/.test(rest.join('')))) return false;
  return shorter.every((word, at) => word === longer[at]);
}

/** Of serials or tags. Without a digit it is a remark, such as "illegible", which many units can share. */
export const isLikelySameMark = (one: string | null, other: string | null): boolean =>
  /\d/.test(one ?? '') && isSameSerial(one, other);
