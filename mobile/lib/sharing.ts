export interface NamedFile {
  /** With its extension. */
  name: string;
  mime: string;
  bytes: Uint8Array;
}

/** What became of shared text, so that the screen can say "Copied" when nothing else shows it. */
export type TextOutcome = 'shared' | 'copied';

const LONGEST_NAME = 80;

/** File names carry customers' names, which may hold anything. The end is kept for its extension. */
export const safeFileName = (name: string): string =>
  [...name.replace(/[\p{Cc}/\\:*?"<>|%#]+/gu, '-')]
    .slice(-LONGEST_NAME)
    .join('')
    .replace(/^[.\s]+/, '');
