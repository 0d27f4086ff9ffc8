// A line may end after a space, or after a Chinese or Japanese character.
const IDEOGRAPH = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}';
const WORD = new RegExp(`[${IDEOGRAPH}]\\p{M}*\\p{P}? ?|[^ ${IDEOGRAPH}]{1,500} ?| `, 'gu');

// These scripts put no spaces between words, which only a dictionary can tell apart.
const UNSPACED = /[\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}]/u;
const dictionary = new Intl.Segmenter('th', { granularity: 'word' });

function wordsInUnspaced(text: string): string[] {
  const words: string[] = [];
  for (const { segment, isWordLike } of dictionary.segment(text)) {
    const beginsWord = isWordLike && UNSPACED.test(segment);
    words.push(beginsWord ? segment : (words.pop() ?? '') + segment);
  }
  return words;
}

/** The whole paragraph, cut wherever a line may end. */
export const wordsIn = (paragraph: string): string[] =>
  (paragraph.match(WORD) ?? []).flatMap((word) =>
    UNSPACED.test(word) ? wordsInUnspaced(word) : word,
  );
