import { groupBy, uniq } from 'es-toolkit';
import { unitsInBrief } from '../records/names';
import { COVERAGE_NAMES } from '../records/register';
import type { Editable } from '../records/registry';
import { joined } from '../utils/text';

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

/** The office is shown cover that ends within this many days. */
export const COVER_NOTICE_DAYS = 60;

export const termNameOf = ({
  kind,
  reference,
}: Pick<Editable<'coverage'>, 'kind' | 'reference'>): string =>
  joined([COVERAGE_NAMES[kind], reference], ' ');

/** What covers these units on a day, such as "Warranty W-17 (Freezer 2)". A term that all have names none. */
export function coverTextsOf(
  units: { name: string; terms: readonly Editable<'coverage'>[] }[],
  day: string,
): string[] {
  const covered = units.flatMap(({ name, terms }) =>
    uniq(coverageInForce(terms, day).map(termNameOf)).map((term) => ({ term, name })),
  );
  return Object.entries(groupBy(covered, ({ term }) => term)).map(([term, own]) =>
    own.length === units.length ? term : `${term} (${unitsInBrief(own.map(({ name }) => name))})`,
  );
}
