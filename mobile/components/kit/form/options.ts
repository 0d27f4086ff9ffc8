import { valuesOf } from '@emw/core/records/fields';
import { matcherOf } from '@emw/core/rules/serials';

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
export function matchingOptions<T extends Option>(options: readonly T[], search: string): T[] {
  const matches = matcherOf(search);
  return options.filter(({ label, detail }) => matches(`${label} ${detail ?? ''}`));
}
