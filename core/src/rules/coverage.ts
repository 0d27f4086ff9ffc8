import type { Editable } from '../records/registry';

type Term = Pick<Editable<'coverage'>, 'startsAt' | 'endsAt' | 'removed'>;

export type CoverageState = 'in_force' | 'not_started' | 'ended';

/** `day` is a date in the workspace's time zone. The first and the last day are both covered. */
export function coverageStateOn({ startsAt, endsAt }: Term, day: string): CoverageState {
  if (endsAt < day) return 'ended';
  return startsAt !== null && day < startsAt ? 'not_started' : 'in_force';
}

function coverageThatIs<T extends Term>(
  state: CoverageState,
  terms: readonly T[],
  day: string,
): T[] {
  return terms
    .filter((term) => !term.removed && coverageStateOn(term, day) === state)
    .sort((a, b) => b.endsAt.localeCompare(a.endsAt));
}

/** The one that lasts longest comes first. */
export const coverageInForce = <T extends Term>(terms: readonly T[], day: string): T[] =>
  coverageThatIs('in_force', terms, day);

export const lastEndedCoverage = <T extends Term>(
  terms: readonly T[],
  day: string,
): T | undefined => coverageThatIs('ended', terms, day)[0];
