import { maxBy, sortBy } from 'es-toolkit';
import { fold, wordsOf } from '../utils/text';
import type { Article, Passage } from './article';
import { ARTICLES } from './library';

export interface HelpMatch {
  article: Article;
  passage: Passage;
  /** The paragraph or step with the most of the words. */
  excerpt: string;
}

const linesOf = ({ paragraphs = [], steps = [] }: Passage): string[] => [...paragraphs, ...steps];

/** The passages that hold every word, first those whose titles do. */
export function searchHelp(query: string): HelpMatch[] {
  const words = wordsOf(query);
  const countIn = (...texts: string[]): number => {
    const folded = fold(texts.join(' '));
    return words.filter((word) => folded.includes(word)).length;
  };
  const matches = ARTICLES.flatMap((article) =>
    article.passages.flatMap((passage) => {
      const lines = linesOf(passage);
      if (countIn(article.title, passage.title, ...lines) < words.length) return [];
      const excerpt = maxBy(lines, (line) => countIn(line)) ?? '';
      return { article, passage, excerpt };
    }),
  );
  return sortBy(matches, [
    ({ passage }) => -countIn(passage.title),
    ({ article }) => -countIn(article.title),
  ]);
}
