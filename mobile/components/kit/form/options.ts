export interface Option {
  value: string;
  label: string;
  detail?: string | null;
}

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase();

/** The options that hold every word of `search`, whatever the case and accents. */
export function matchingOptions(options: readonly Option[], search: string): Option[] {
  const words = folded(search).split(/\s+/);
  return options.filter(({ label, detail }) => {
    const text = folded(`${label} ${detail ?? ''}`);
    return words.every((word) => text.includes(word));
  });
}
