// What is asked only of a value that is new or changed. One that was stored before these rules must
// not keep its record from being opened, edited or synced, so they are in no record's schema.
import { LIMITS } from '../limits';
import type { FieldErrors } from '../records/fields';
import { fieldMetaOf, type RecordType, type Values } from '../records/registry';

export const newNameProblemOf = (name: string): string | null =>
  [...name].length > LIMITS.nameCharacters
    ? `A name can have at most ${LIMITS.nameCharacters} characters.`
    : null;

/** Only the server is asked about currencies, and a phone's `Intl` has no list of them. */
const newCurrencyProblemOf = (code: string): string | null =>
  Intl.supportedValuesOf('currency').includes(code)
    ? null
    : `${code} is not a currency. Enter a code such as EUR, GBP or USD.`;

function problemOf(type: RecordType, field: string, value: string): string | null {
  if (field === 'currency') return newCurrencyProblemOf(value);
  const isName = field === 'name' || fieldMetaOf(type, field).kind === 'name';
  return isName ? newNameProblemOf(value) : null;
}

export const newValueErrorsOf = (type: RecordType, values: Values): FieldErrors =>
  Object.fromEntries(
    Object.entries(values).flatMap(([field, value]) => {
      const problem = typeof value === 'string' && problemOf(type, field, value);
      return problem ? [[field, problem]] : [];
    }),
  );
