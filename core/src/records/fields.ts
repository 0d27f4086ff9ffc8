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
  /** A day, or only a month (2019-03) or a year where no more is known. */
  | 'partialDate'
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

declare module 'zod' {
  /** What a field says of itself through `.meta()`. */
  interface GlobalMeta {
    kind?: FieldKind;
    choices?: Readonly<Record<string, string>>;
    /** Shown under its input. */
    hint?: string;
    /** What `null` means, unless it is "Empty". */
    whenNull?: string;
    textOf?(value: never): string;
    /** A button sets it, so forms leave it out. */
    hasNoInput?: true;
  }
}

// PostgreSQL stores neither U+0000 nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Text kept exactly as typed. */
export const prose = z
  .string('Enter text.')
  .max(LIMITS.fieldCharacters, `Use at most ${formatLimit(LIMITS.fieldCharacters)} characters.`)
  .refine((value) => !UNSTORABLE.test(value), 'Remove the hidden control character.')
  .meta({ kind: 'prose' });

export const notes = prose.trim();
export const text = notes.meta({ kind: 'text' });
export const name = text.meta({ kind: 'name' });
export const identifier = text.meta({ kind: 'identifier' });
export const lines = text.meta({ kind: 'lines' });
export const phone = text.meta({ kind: 'phone' });
export const id = z.guid('Choose one from the list.').toLowerCase().meta({ kind: 'reference' });
export const parentId = id.meta({ kind: 'internal' });
export const ids = z
  .array(id, 'Choose from the list.')
  .max(LIMITS.visitEntries, `Choose at most ${formatLimit(LIMITS.visitEntries)}.`)
  .transform((list) => [...new Set(list)])
  .meta({ kind: 'reference' });
/** For each unit, ids of its own. A unit without any is left out. */
export const idsByUnit = z
  .record(id, ids, 'Give a list for each unit.')
  .transform((lists) => Object.fromEntries(Object.entries(lists).filter(([, own]) => own[0])))
  .refine(
    (lists) => Object.values(lists).flat().length <= LIMITS.visitEntries,
    `Choose at most ${formatLimit(LIMITS.visitEntries)}.`,
  )
  .meta({ kind: 'reference' });
export const flag = z.boolean('Choose yes or no.').meta({ kind: 'flag' });
export const sha256 = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'This is not a SHA-256 hash.')
  .meta({ kind: 'internal' });
export const fileKey = sha256.meta({ kind: 'file', whenNull: 'Removed' });
export const email = text
  .toLowerCase()
  .pipe(z.email('Enter an address such as name@example.com.').max(254))
  .meta({ kind: 'email' });
export const currency = identifier
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, such as EUR.');
export const timeZone = text.refine(
  (zone) => IANAZone.isValidZone(zone),
  'Choose a time zone, such as Europe/Paris.',
);

const YEARS = 'Enter a year from 1900 to 2999.';
const NOT_A_PARTIAL_DATE = 'Enter a real date, month or year, such as 2019-03-25, 2019-03 or 2019.';
const hasPlausibleYear = (value: string): boolean => value >= '1900' && value < '3000';

export const date = z.iso
  .date('Enter a real date as YYYY-MM-DD.')
  .refine(hasPlausibleYear, YEARS)
  .meta({ kind: 'date' });
export const partialDate = z
  .string(NOT_A_PARTIAL_DATE)
  .trim()
  .overwrite((typed) =>
    typed.replace(/^(\d\d?)[/.](\d{4})$/, (_, month, year) => `${year}-${month.padStart(2, '0')}`),
  )
  .refine(
    (value) => /^\d{4}(-(0[1-9]|1[0-2]))?$/.test(value) || date.safeParse(value).success,
    NOT_A_PARTIAL_DATE,
  )
  .refine(hasPlausibleYear, YEARS)
  .meta({ kind: 'partialDate' });
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a real date and time.' })
  .refine(hasPlausibleYear, YEARS)
  .transform((value) => new Date(value).toISOString())
  .meta({ kind: 'instant' });
export const timeOfDay = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Enter a time such as 08:30.');

export const DECIMAL = /^-?\d{1,18}(\.\d{1,12})?$/;
const NOT_A_NUMBER = 'Enter a number, such as 12.5.';
export const decimal = z
  .string(NOT_A_NUMBER)
  .trim()
  .regex(DECIMAL, NOT_A_NUMBER)
  .meta({ kind: 'decimal' });

export const wholeNumber = (max: number): z.ZodInt =>
  z
    .int('Enter a whole number.')
    .min(1, 'Enter 1 or more.')
    .max(max, `Enter at most ${formatLimit(max)}.`)
    .meta({ kind: 'wholeNumber' });

/** For values that only programs read. People choose from a `choice`. */
export const oneOf = <const T extends readonly string[]>(options: T): z.ZodType<T[number]> =>
  z.enum(options, `Choose one of: ${options.join(', ')}.`).meta({ kind: 'internal' });

export const valuesOf = <T extends string>(choices: Record<T, string>): T[] =>
  Object.keys(choices) as T[];

/** `choices` holds the words for each value, in the order in which they are offered. */
export const choice = <T extends string>(choices: Record<T, string>): z.ZodType<T> =>
  oneOf(valuesOf(choices)).meta({ kind: 'choice', choices });

const blankToNull = (value: unknown): unknown =>
  value === undefined || (typeof value === 'string' && value.trim() === '') ? null : value;

/** The label travels as the schema's description, so forms and messages name a field alike. */
export const required = <T>(label: string, schema: z.ZodType<T>): z.ZodType<T> =>
  z
    .preprocess(
      blankToNull,
      z
        .unknown()
        .refine((value): boolean => value !== null, `${label} is required.`)
        .pipe(schema),
    )
    .prefault(null)
    .meta({ ...schema.meta(), description: label });

export const optional = <T>(label: string, schema: z.ZodType<T>): z.ZodType<T | null> =>
  z
    .preprocess(blankToNull, schema.nullable())
    .default(null)
    .meta({ ...schema.meta(), description: label });

export const withDefault = <T>(label: string, schema: z.ZodType<T>, fallback: T): z.ZodType<T> =>
  z
    .preprocess((value) => blankToNull(value) ?? fallback, schema)
    .prefault(fallback)
    .meta({ ...schema.meta(), description: label });

/** Blank stays blank: here `null` means removed, which is not the same as emptied. */
export const removable = <T>(label: string, schema: z.ZodType<T>): z.ZodType<T | null> =>
  schema
    .nullable()
    .default(null)
    .meta({ ...schema.meta(), description: label });

/** Takes a record out of use, and erases nothing. */
export const removed = withDefault('Removed', flag.meta({ hasNoInput: true }), false);

export type FieldErrors = Record<string, string>;

/** The first message for each field, keyed by its dotted path. */
export function fieldErrorsOf(error: z.ZodError): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of error.issues) errors[issue.path.join('.')] ??= issue.message;
  return errors;
}
