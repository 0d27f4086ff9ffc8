import { expect, test } from 'vitest';
import { coverageInForce, coverageStateOn, lastEndedCoverage } from '../src/rules/coverage';

const warranty = { startsAt: '2026-03-01', endsAt: '2027-02-28', removed: false };
const contract = { startsAt: null, endsAt: '2027-12-31', removed: false };
const mistake = { startsAt: null, endsAt: '2030-01-01', removed: true };

test('the first and the last day are covered', () => {
  const days = ['2026-02-28', '2026-03-01', '2027-02-28', '2027-03-01'];
  expect(days.map((day) => coverageStateOn(warranty, day))).toEqual([
    'not_started',
    'in_force',
    'in_force',
    'ended',
  ]);
});

test('the longest cover comes first, and a removed one never counts', () => {
  const terms = [warranty, mistake, contract];
  expect(coverageInForce(terms, '2026-06-01')).toEqual([contract, warranty]);
  expect(coverageInForce(terms, '2028-01-01')).toEqual([]);
  expect(lastEndedCoverage(terms, '2031-01-01')).toBe(contract);
  expect(lastEndedCoverage(terms, '2026-06-01')).toBeUndefined();
});
