import { sha256 } from '../records/fields';

export interface PlainValue {
  /** Unique within the content. */
  path: string;
  label: string;
  text: string;
  fileKey?: string;
}

/** `siteName` reads as "Site name", and a list's first entry as "1". */
function wordsOf(name: string | number): string {
  if (typeof name === 'number') return String(name + 1);
  const words = name.replace(
    /([a-z])([A-Z])/g,
    (_, a: string, b: string) => `${a} ${b.toLowerCase()}`,
  );
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function valuesAt(value: unknown, path: (string | number)[]): PlainValue[] {
  if (Array.isArray(value)) return value.flatMap((inner, at) => valuesAt(inner, [...path, at]));
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).flatMap(([name, inner]) => valuesAt(inner, [...path, name]));
  }
  const fileKey = path.at(-1) === 'fileKey' ? sha256.safeParse(value).data : undefined;
  const named = fileKey && path.length > 1 ? path.slice(0, -1) : path;
  const text = fileKey ? 'Photo' : String(value ?? '');
  return [{ path: JSON.stringify(path), label: named.map(wordsOf).join(' › '), text, fileKey }];
}

/** Every value of content whose format we do not know, less the three that chain its versions. */
export function plainValuesOf(content: Record<string, unknown>): PlainValue[] {
  const chaining = ['id', 'corrects', 'correctionReason'];
  return Object.entries(content).flatMap(([name, value]) =>
    chaining.includes(name) ? [] : valuesAt(value, [name]),
  );
}
