export const joined = (parts: (string | false | null | undefined)[], separator = ' · '): string =>
  parts.filter(Boolean).join(separator);
