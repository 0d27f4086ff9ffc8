import { format, getFormatDateInfo, getFormatInfo, isValidFormat } from 'numfmt';

/** From the digits that a cell stores to the text that the import reads. */
export type ShowNumber = (digits: string) => string;

const FIRST_ROUNDED = 1e15;

/** A spreadsheet keeps 15 digits of a number. One that has lost some gets the form 1.2e+18. */
export function showPlainly(digits: string): string {
  if (/^\d{15}\d*[1-9]\d*$/.test(digits)) return digits;
  const number = Number(Number(digits).toPrecision(15));
  return number < FIRST_ROUNDED ? String(number) : number.toExponential();
}

/**
 * A number is read as its format shows it, so 123 under `000000` is 000123. A date is written year
 * first, and no more exactly than it is shown: a spreadsheet stores "Mar-19" as 1 March.
 */
export function showerOf(pattern: string, epoch1904: boolean): ShowNumber {
  if (/^general$/i.test(pattern) || !isValidFormat(pattern)) return showPlainly;
  const { type, grouped, isText } = getFormatInfo(pattern);
  if (type === 'date' || type === 'datetime') {
    const { month, day } = getFormatDateInfo(pattern);
    const shown = day ? 'yyyy-mm-dd' : month ? 'yyyy-mm' : 'yyyy';
    // A few programs store a date as text, year first.
    return (stored) =>
      /^\d{4}-/.test(stored)
        ? stored.slice(0, shown.length)
        : format(shown, Number(stored), { epoch1904 });
  }
  // These would hide a serial's digits, or put a comma in a year.
  if (isText || grouped || type === 'scientific') return showPlainly;
  return (digits) =>
    (Number(digits) < FIRST_ROUNDED && format(pattern, Number(digits))) || showPlainly(digits);
}
