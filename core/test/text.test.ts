import { expect, test } from 'vitest';
import { isLikelySameName } from '../src/rules/duplicates';
import { isSameSerial, matcherOf } from '../src/rules/serials';
import { sortedByName } from '../src/utils/text';

test('serials are compared by their letters and digits', () => {
  expect(isSameSerial('KT48-2207', 'kt 482207')).toBe(true);
  expect(isSameSerial('0123', '123')).toBe(false);
  expect(isSameSerial('-', null)).toBe(false);
});

test.each([
  ['lodz', 'Łódź depot', true],
  ['KT482207', 'Serial KT48-2207', true],
  ['kt48-2207', 'Serial KT482207', true],
  ['4.5', 'Freezer 45', false],
])('a picker asked for %s, and holding %s', (query, text, isFound) => {
  expect(matcherOf(query)(text)).toBe(isFound);
});

test('names sort as people count', () => {
  const names = ['Fan', 'fan 0', 'Fan 2', 'Fan 010', 'Fan 11', 'Fan 100', 'Öl', 'Pump'];
  expect(sortedByName(names.toReversed(), (name) => name)).toEqual(names);
});

test.each([
  ['Harbour Foods', 'harbour  foods.', true],
  ['Harbour Foods Ltd', 'Harbour Foods', true],
  ['Harbour', 'Harbour Foods', false],
  ['Dock Street', 'Dock Street 2', false],
  ['Store 1', 'Store 12', false],
  ['', '', false],
])('%s and %s are likely the same: %s', (one, other, isSame) => {
  expect(isLikelySameName(one, other)).toBe(isSame);
});
