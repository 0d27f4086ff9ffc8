import { expect, test } from 'vitest';
import { searchHelp } from '../src/help/search';

test('help is searched by parts of words in any case, titles first', () => {
  const found = searchHelp('CONFLIC');
  expect(found[0].passage.title).toMatch(/conflict/i);
  expect(found.at(-1)?.passage.title).not.toMatch(/conflict/i);
  expect(searchHelp('conflict photo').length).toBeLessThan(found.length);
  expect(searchHelp('conflict zzz')).toEqual([]);
});
