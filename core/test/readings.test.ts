import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { answerProblem } from '../src/records/templates';
import {
  outsideRange,
  parseReading,
  readingText,
  withDecimalMark,
  withOppositeSign,
} from '../src/rules/readings';

const ENGLISH = { decimal: '.', thousands: ',' };
const GERMAN = { decimal: ',', thousands: '.' };
const FRENCH = { decimal: ',', thousands: '\u202f' };
const LOCALES = [ENGLISH, GERMAN, FRENCH];

describe.each(LOCALES)('with the marks %o', (marks) => {
  test.each([
    ['-18', '-18'],
    ['4,5', '4.5'],
    ['4.50', '4.50'],
    [' − 18,5 ', '-18.5'],
    [',5', '0.5'],
    ['4.', '4'],
    ['+3', '3'],
    ['0', '0'],
    ['0,125', '0.125'],
    ['1234.567', '1234.567'],
    ['١٢٫٥', '12.5'],
    ['１２', '12'],
    ['Not measured', 'na'],
    ['  ', null],
  ])('%j is stored as %j', (typed, value) => {
    expect(parseReading(typed, marks)).toEqual({ kind: 'answer', value });
  });

  test.each(['abc', '4 bar', '1e5', '4²', '--4', '4-', '1,234.5', '1 234', 'NaN', '9'.repeat(19)])(
    '%j is refused',
    (typed) => expect(parseReading(typed, marks).kind).toBe('invalid'),
  );

  test('field case 16: 1,5, -18.5 key by key, and 123,.,123', () => {
    expect(parseReading('1,5', marks)).toEqual({ kind: 'answer', value: '1.5' });
    expect(['-', '-1', '-18', '-18.', '-18.5'].map((text) => parseReading(text, marks))).toEqual([
      { kind: 'unfinished', message: 'Finish the number.' },
      ...['-1', '-18', '-18', '-18.5'].map((value) => ({ kind: 'answer', value })),
    ]);
    const withoutThoseKeys = withOppositeSign(`${withDecimalMark('18', marks)}5`);
    expect(parseReading(withoutThoseKeys, marks)).toEqual({ kind: 'answer', value: '-18.5' });
    expect(parseReading('123,.,123', marks)).toEqual({
      kind: 'invalid',
      message: 'Use one decimal mark and no thousands separators.',
    });
  });

  test('a stored number is shown as text that means the same', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^-?\d{1,4}(\.\d{1,4})?$/), (value) => {
        expect(parseReading(readingText(value, marks), marks)).toEqual({ kind: 'answer', value });
      }),
    );
  });

  test('whatever parses is an answer that the server accepts', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[-+.,0-9 e]{0,22}$/), (typed) => {
        const parsed = parseReading(typed, marks);
        if (parsed.kind === 'answer') expect(answerProblem('reading', parsed.value)).toBeNull();
      }),
    );
  });
});

test('three digits after the mark that groups thousands ask which was meant', () => {
  expect(parseReading('1,234', ENGLISH)).toMatchObject({ meanings: ['1234', '1.234'] });
  expect(parseReading('-12.500', GERMAN)).toMatchObject({ meanings: ['-12500', '-12.500'] });
  expect(parseReading('1.234', ENGLISH)).toEqual({ kind: 'answer', value: '1.234' });
  expect(parseReading('1,234', GERMAN)).toEqual({ kind: 'answer', value: '1.234' });
  expect(parseReading('1.234', FRENCH)).toEqual({ kind: 'answer', value: '1.234' });
});

test('the sign key toggles, and the decimal key never adds a second mark', () => {
  expect(['', '-', '4', '−4', '+4'].map(withOppositeSign)).toEqual(['-', '', '-4', '4', '-4']);
  expect(withDecimalMark('4', GERMAN)).toBe('4,');
  expect(withDecimalMark('4.5', GERMAN)).toBe('4.5');
});

test('the ends of the normal range are normal, and either may be missing', () => {
  const freezer = { min: '-22', max: '-18' };
  const values = ['-22.01', '-22', '-18.0', '-17.99', 'na', null];
  expect(values.map((value) => outsideRange(freezer, value))).toEqual([
    'below',
    null,
    null,
    'above',
    null,
    null,
  ]);
  expect(outsideRange({ min: '0' }, '-0.1')).toBe('below');
  expect(outsideRange({}, '1000')).toBeNull();
});
