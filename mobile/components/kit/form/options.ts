import { valuesOf } from '@emw/core/records/fields';
import { fold, wordsOf } from '@emw/core/utils/text';

export interface Option {
  value: string;
  label: string;
  detail?: string | null;
}

export const optionsOf = <T extends string>(
  choices: Readonly<Record<T, string>>,
): { value: T; label: string }[] =>
  valuesOf(choices).map((value) => ({ value, label: choices[value] }));

/** The options that hold every word of `search`, whatever the case and accents. */
export function matchingOptions(options: readonly Option[], search: string): Option[] {
  const words = wordsOf(search);
  return options.filter(({ label, detail }) => {
    const text = fold(`${label} ${detail ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
