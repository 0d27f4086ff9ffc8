import { fold, wordsOf } from '../utils/text';
import { labelCodeIn } from './labels';

/** A serial number's letters and digits, since people space and punctuate it as they please. */
export const serialKeyOf = (serial: string | null | undefined): string =>
  fold(serial ?? '').replace(/[^\p{L}\p{N}]/gu, '');

/** Two blanks agree on nothing. */
export const isSameSerial = (one: string | null, other: string | null): boolean =>
  serialKeyOf(one) !== '' && serialKeyOf(one) === serialKeyOf(other);

// Without its point, 4.5 would find every 45.
const SHORTEST_BARE_WORD = 4;

/** A searched word as typed, as a serial or phone number without punctuation, and as a label's code. */
export function spellingsOf(word: string): string[] {
  const bare = serialKeyOf(word);
  const code = /[\d-]/.test(word) && labelCodeIn(word)?.toLowerCase();
  return [...new Set([word, bare.length >= SHORTEST_BARE_WORD && bare, code])].filter(
    (spelling) => typeof spelling === 'string',
  );
}

/** What the server's search would find, for a list that is already at hand. */
export function matcherOf(query: string): (text: string) => boolean {
  const words = wordsOf(query).map(spellingsOf);
  return (text) => {
    const folded = fold(text);
    const forms = `${folded} ${folded.split(/\s+/).map(serialKeyOf).join(' ')}`;
    return words.every((spellings) => spellings.some((spelling) => forms.includes(spelling)));
  };
}
