// What a unit's cover and its plans have in common: a unit may have several of each.
import type { RowProblem } from '@emw/core/records/registerFile';
import type { Edit } from './edits';

export interface TermEdits {
  edits: Edit[];
  problems: RowProblem[];
}

/** Gives each term of the file one known record at most, by the first test that any passes. */
export function pairTerms<Term, Known>(
  terms: Term[],
  known: Known[],
  tests: ((term: Term, known: Known) => boolean)[],
): Map<Term, Known | undefined> {
  const pairs = new Map<Term, Known | undefined>(terms.map((term) => [term, undefined]));
  const open = [...known];
  for (const test of tests) {
    for (const term of terms.filter((one) => !pairs.get(one))) {
      const at = open.findIndex((one) => test(term, one));
      if (at >= 0) pairs.set(term, open.splice(at, 1)[0]);
    }
  }
  return pairs;
}
