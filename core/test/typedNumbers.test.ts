import { expect, test } from 'vitest';
import { templateInput } from '../src/records/templates';
import { typedDecimal } from '../src/records/typedNumbers';

test.each([
  ['1,250.00', '1250.00'],
  ['1.250,00', '1250.00'],
  ['1 250,5', '1250.5'],
  ['1\u202f250', '1250'],
  ["12'500.75", '12500.75'],
  ['-1,250,000', '-1250000'],
  ['1.250.000', '1250000'],
  ['−18,5', '-18.5'],
  ['0,125', '0.125'],
  ['1250,125', '1250.125'],
  ['1.250', '1.250'],
  [7.5, '7.5'],
])('%j is read as %s', (typed, value) => expect(typedDecimal.parse(typed)).toBe(value));

test.each(['1,250', '1,25,0', '12,50.00', '1,250,00', '1.250.00', '12 50', '€12', '1e3', ''])(
  '%j is refused rather than guessed',
  (typed) => expect(typedDecimal.safeParse(typed).success).toBe(false),
);

test('a normal range takes a decimal comma', () => {
  const items = [{ label: 'Cabinet', kind: 'reading', min: '-22', max: '-18,5' }];
  expect(templateInput.parse({ name: 'Freezer', items }).items[0].max).toBe('-18.5');
});
