const CONTENT_DEPTH = 32;

/** Content that cannot become a version. The message is fit to show. */
export class ContentError extends Error {}

function normalText(text: string): string {
  if (/\p{Surrogate}/u.test(text)) throw new ContentError('The report holds a broken character.');
  return text.normalize('NFC');
}

/** A copy with all its text in Unicode NFC. */
export function normalValue(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') return normalText(value);
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw new ContentError('The report holds a number that is too large.');
  }
  if (typeof value !== 'object' || value === null) return value;
  if (depth === CONTENT_DEPTH) {
    throw new ContentError(`A report nests at most ${CONTENT_DEPTH} levels deep.`);
  }
  if (Array.isArray(value)) return value.map((inner) => normalValue(inner, depth + 1));
  const entries = Object.entries(value).map(
    ([name, inner]) => [normalText(name), normalValue(inner, depth + 1)] as const,
  );
  if (new Set(entries.map(([name]) => name)).size < entries.length) {
    throw new ContentError('The report names one value twice.');
  }
  return Object.fromEntries(entries);
}
