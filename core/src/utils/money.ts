import Big from 'big.js';

/** `amount` is a decimal string: money never passes through a binary float. */
export interface Money {
  currency: string;
  amount: string;
}

export interface PricedLine {
  qty: string;
  unitPrice: string;
}

const minorDigits = new Map<string, number>();

/** The decimal places of the currency's minor unit: 2 for EUR, 0 for JPY, 3 for KWD. */
function minorDigitsOf(currency: string): number {
  let digits = minorDigits.get(currency);
  if (digits === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    digits = format.resolvedOptions().maximumFractionDigits ?? 2;
    minorDigits.set(currency, digits);
  }
  return digits;
}

/** To the minor unit, with halves rounded away from zero. */
export function roundMoney(amount: Big | string, currency: string): string {
  const digits = minorDigitsOf(currency);
  return Big(amount).round(digits, Big.roundHalfUp).toFixed(digits);
}

const sumMoney = (amounts: string[], currency: string): string =>
  roundMoney(
    amounts.reduce((sum, amount) => sum.plus(amount), Big(0)),
    currency,
  );

export const lineTotalOf = ({ qty, unitPrice }: PricedLine, currency: string): string =>
  roundMoney(Big(qty).times(unitPrice), currency);

/** Each line is rounded first, so the printed lines add up to the printed total. */
export const totalOf = (lines: PricedLine[], currency: string): string =>
  sumMoney(
    lines.map((line) => lineTotalOf(line, currency)),
    currency,
  );

/** One total for each currency, in alphabetical order. Currencies are never added together. */
export function totalsByCurrency(sums: Money[]): Money[] {
  return [...new Set(sums.map(({ currency }) => currency))].sort().map((currency) => {
    const amounts = sums.filter((sum) => sum.currency === currency).map(({ amount }) => amount);
    return { currency, amount: sumMoney(amounts, currency) };
  });
}

/**
 * Such as "1,250.00 EUR". A unit price finer than the minor unit keeps its digits. The text is
 * built from the digits, since a phone's `Intl` would first turn them into a float.
 */
export function formatMoney(amount: string, currency: string): string {
  const exact = Big(amount);
  const ownDigits = exact.toFixed().split('.')[1]?.length ?? 0;
  const [whole = '', fraction] = exact
    .toFixed(Math.max(ownDigits, minorDigitsOf(currency)))
    .split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${fraction ? `${grouped}.${fraction}` : grouped}\u00a0${currency}`;
}
