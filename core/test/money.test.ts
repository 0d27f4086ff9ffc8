import { expect, test } from 'vitest';
import { formatMoney, roundMoney, totalOf, totalsByCurrency } from '../src/utils/money';

test.each([
  ['1.005', 'EUR', '1.01'],
  ['-1.005', 'EUR', '-1.01'],
  ['-0.001', 'EUR', '0.00'],
  ['99.5', 'JPY', '100'],
  ['1.2345', 'KWD', '1.235'],
  ['900719925474099312.10', 'USD', '900719925474099312.10'],
])('%s %s rounds to %s', (amount, currency, rounded) => {
  expect(roundMoney(amount, currency)).toBe(rounded);
});

test('the total is the sum of the rounded lines', () => {
  const line = { qty: '0.5', unitPrice: '0.25' };
  expect(totalOf([line, line], 'EUR')).toBe('0.26');
});

test('currencies are never added together', () => {
  const sums = [
    { currency: 'USD', amount: '0.10' },
    { currency: 'EUR', amount: '5' },
    { currency: 'USD', amount: '0.20' },
  ];
  expect(totalsByCurrency(sums)).toEqual([
    { currency: 'EUR', amount: '5.00' },
    { currency: 'USD', amount: '0.30' },
  ]);
});

test.each([
  ['1234567.5', 'EUR', '1,234,567.50'],
  ['-125', 'EUR', '-125.00'],
  ['0.1255', 'EUR', '0.1255'],
  ['1250', 'JPY', '1,250'],
])('%s %s is shown as %s', (amount, currency, shown) => {
  expect(formatMoney(amount, currency)).toBe(`${shown}\u00a0${currency}`);
});
