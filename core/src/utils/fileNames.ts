const LONGEST_NAME = 80;

/** File names carry customers' names, which may hold anything. The end is kept for its extension. */
export const safeFileName = (name: string): string =>
  [...name.replace(/[\p{Cc}\p{Bidi_Control}/\\:*?"<>|%#]+/gu, '-')]
    .slice(-LONGEST_NAME)
    .join('')
    .replace(/^[.\s]+/, '');
