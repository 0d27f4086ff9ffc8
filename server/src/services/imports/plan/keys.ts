import { withPlainPunctuation } from '@emw/core/utils/text';

/** Compares names as people do: whatever their letter case, spacing and style of punctuation. Accents count. */
export const keyOf = (...parts: (string | null | undefined)[]): string =>
  withPlainPunctuation(parts.map((part) => part?.trim().replace(/\s+/g, ' ')).join('\0'))
    .normalize('NFC')
    .toLowerCase();

/** A label prints its code in groups. */
export const labelKeyOf = (code?: string | null): string => keyOf(code).replace(/[ -]/g, '');

export type Group<T> = [T, ...T[]];

/** Items without a key are left out. */
export function groupedBy<T, Key = string>(
  items: Iterable<T>,
  keyFor: (item: T) => Key | undefined,
): Map<Key, Group<T>> {
  const groups = new Map<Key, Group<T>>();
  for (const item of items) {
    const key = keyFor(item);
    if (key !== undefined && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}
