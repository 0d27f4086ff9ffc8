import { blocksOf } from '@/components/kit/planner/timeline';

const DAY = '2031-03-03';
const blocksFor = (...times: string[][]) =>
  blocksOf(
    times.map(([from, to]) => ({ startAt: `${DAY}T${from}:00Z`, endAt: `${DAY}T${to}:00Z` })),
    DAY,
    'UTC',
  );

test('back-to-back visits are drawn one under another, however short they are', () => {
  const blocks = blocksFor(['09:00', '09:05'], ['09:05', '09:20'], ['09:20', '11:00']);
  expect(blocks.map(({ columns }) => columns)).toEqual([1, 1, 1]);
  expect(blocks.slice(1).map(({ top }) => top)).toEqual(
    blocks.slice(0, -1).map(({ top, height }) => top + height),
  );
});

test('visits that overlap stand side by side, and the next has the whole width again', () => {
  const blocks = blocksFor(
    ['09:00', '11:00'],
    ['09:30', '10:00'],
    ['10:00', '10:30'],
    ['11:00', '12:00'],
  );
  expect(blocks.map(({ column, columns }) => `${column + 1} of ${columns}`)).toEqual([
    '1 of 2',
    '2 of 2',
    '2 of 2',
    '1 of 1',
  ]);
});
