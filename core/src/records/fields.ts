import { IANAZone } from 'luxon';
import * as z from 'zod';
import { formatLimit, LIMITS } from '../limits';

/** How a value is typed and read. Inputs, fact lists, conflicts and the history follow from it. */
export type FieldKind =
  | 'text'
  /** Of a person or a firm. */
  | 'name'
  /** A serial number or a tag, which no dictionary should touch. */
  | 'identifier'
  /** Several lines that stand or fall together, such as an address. */
  | 'lines'
  /** Free text, which can be compared word by word and combined. */
  | 'prose'
  | 'email'
  | 'phone'
  | 'wholeNumber'
  | 'decimal'
  | 'date'
  | 'instant'
  | 'flag'
  | 'choice'
  | 'reference'
  | 'file'
  /** Rows of several values. It brings its own `textOf`, and its form brings an input. */
  | 'rows'
  /** An entry's value, whose kind is its template item's. */
  | 'answer'
  /** Ties records together, and tells a reader nothing. */
  | 'internal';

export interface FieldWords {
  /** Shown under its input. */
  hint?: string;
  /** What `null` means, unless it is "Empty". */
  whenNull?: string;
}

export interface FieldTraits extends FieldWords {
  kind: FieldKind;
  choices?: Readonly<Record<string, string>>;
  textOf?(value: unknown): string;
}

const TRAITS = new WeakMap<z.ZodType, FieldTraits>();

export const traitsOf = (schema: z.ZodType | undefined): FieldTraits | undefined =>
  schema && TRAITS.get(schema);

export function ofKind<S extends z.ZodType>(
  kind: FieldKind,
  schema: S,
  traits?: Omit<FieldTraits, 'kind'>,
): S {
  const marked = schema.clone();
  TRAITS.set(marked, { ...traits, kind });
  return marked;
}

// PostgreSQL stores neither U+0000 nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Text kept exactly as typed. */
export const prose = ofKind(
  'prose',
  z
    .string('Enter text.')
    .max(LIMITS.fieldCharacters, `Use at most ${formatLimit(LIMITS.fieldCharacters)} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the hidden control character.'),
);

export const text = ofKind('text', prose.trim());
export const name = ofKind('name', text);
export const identifier = ofKind('identifier', text);
export const lines = ofKind('lines', text);
export const notes = ofKind('prose', text);
export const phone = ofKind('phone', text);
export const id = ofKind('reference', z.guid('Choose one from the list.').toLowerCase());
export const parentId = ofKind('internal', id);
export const ids = ofKind(
  'reference',
  z
    .array(id, 'Choose from the list.')
    .max(LIMITS.visitEntries, `Choose at most ${formatLimit(LIMITS.visitEntries)}.`)
    .transform((list) => [...new Set(list)]),
);
export const flag = ofKind('flag', z.boolean('Choose yes or no.'));
export const sha256 = ofKind(
  'internal',
  z.string().regex(/^[0-9a-f]{64}$/, 'This is not a SHA-256 hash.'),
);
export const fileKey = ofKind('file', sha256, { whenNull: 'Removed' });
export const email = ofKind(
  'email',
  text.toLowerCase().pipe(z.email('Enter an address such as name@example.com.').max(254)),
);
export const currency = ofKind(
  'identifier',
  text.toUpperCase().regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, such as EUR.'),
);
export const timeZone = ofKind(
  'text',
  text.refine((zone) => IANAZone.isValidZone(zone), 'Choose a time zone, such as Europe/Paris.'),
);

const YEARS = 'Enter a year from 1900 to 2999.';
const hasPlausibleYear = (value: string): boolean => value >= '1900' && value < '3000';

export const date = ofKind(
  'date',
  z.iso.date('Enter a real date as YYYY-MM-DD.').refine(hasPlausibleYear, YEARS),
);
export const instant = ofKind(
  'instant',
  z.iso
    .datetime({ offset: true, error: 'Enter a real date and time.' })
    .refine(hasPlausibleYear, YEARS)
    .transform((value) => new Date(value).toISOString()),
);
export const timeOfDay = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time such as 08:30.');

export const DECIMAL = /^-?\d{1,18}(\.\d{1,12})?$/;
const NOT_A_NUMBER = 'Enter a number, such as 12.5.';
export const decimal = ofKind(
  'decimal',
  z.string(NOT_A_NUMBER).trim().regex(DECIMAL, NOT_A_NUMBER),
);

export const wholeNumber = (max: number): z.ZodInt =>
  ofKind(
    'wholeNumber',
    z
      .int('Enter a whole number.')
      .min(1, 'Enter 1 or more.')
      .max(max, `Enter at most ${formatLimit(max)}.`),
  );

/** For values that only programs read. People choose from a `choice`. */
export const oneOf = <const T extends readonly string[]>(options: T): z.ZodType<T[number]> =>
  ofKind('internal', z.enum(options, `Choose one of: ${options.join(', ')}.`));

export const valuesOf = <T extends string>(choices: Record<T, string>): T[] =>
  Object.keys(choices) as T[];

/** `choices` holds the words for each value, in the order in which they are offered. */
export const choice = <T extends string>(choices: Record<T, string>): z.ZodType<T> =>
  ofKind('choice', oneOf(valuesOf(choices)), { choices });

const blankToNull = (value: unknown): unknown =>
  value === undefined || (typeof value === 'string' && value.trim() === '') ? null : value;

/** The label travels as the schema's description, so forms and messages name a field alike. */
function labelled<S extends z.ZodType>(
  label: string,
  value: z.ZodType,
  words: FieldWords | undefined,
  field: S,
): S {
  const described = field.describe(label);
  const traits = traitsOf(value);
  if (traits) TRAITS.set(described, { ...traits, ...words });
  return described;
}

export function required<T>(label: string, value: z.ZodType<T>, words?: FieldWords): z.ZodType<T> {
  const given = z.unknown().refine((sent): boolean => sent !== null, `${label} is required.`);
  return labelled(label, value, words, z.preprocess(blankToNull, given.pipe(value)).prefault(null));
}

export const optional = <T>(
  label: string,
  value: z.ZodType<T>,
  words?: FieldWords,
): z.ZodType<T | null> =>
  labelled(label, value, words, z.preprocess(blankToNull, value.nullable()).default(null));

export function withDefault<T>(
  label: string,
  value: z.ZodType<T>,
  fallback: T,
  words?: FieldWords,
): z.ZodType<T> {
  const filled = z.preprocess((sent) => blankToNull(sent) ?? fallback, value);
  return labelled(label, value, words, filled.prefault(fallback));
}

/** Blank stays blank: here `null` means removed, which is not the same as emptied. */
export const removable = <T>(
  label: string,
  value: z.ZodType<T>,
  words?: FieldWords,
): z.ZodType<T | null> => labelled(label, value, words, value.nullable().default(null));

export type FieldErrors = Record<string, string>;

/** The first message for each field, keyed by its dotted path. */
export function fieldErrorsOf(error: z.ZodError): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of error.issues) errors[issue.path.join('.')] ??= issue.message;
  return errors;
}
