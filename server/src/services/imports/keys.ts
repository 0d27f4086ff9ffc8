import { withPlainPunctuation } from '@emw/core/utils/text';
import { tidy } from './sheet';

/** Compares names as people do: whatever their letter case, spacing and style of punctuation. Accents count. */
export const keyOf = (...parts: (string | null | undefined)[]): string =>
  withPlainPunctuation(
    tidy(parts.map((part) => part?.trim().replace(/\s+/g, ' ')).join('\0')),
  ).toLowerCase();

/** Items without a key are left out. */
export function groupedBy<T>(
  items: Iterable<T>,
  keyFor: (item: T) => string | undefined,
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyFor(item);
    if (key !== undefined && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}
