import { COVERAGE_NAMES } from '@emw/core/records/register';
import { uniqBy } from 'es-toolkit';
import type { FileRow } from '../file/rows';
import type { Cover } from '../register';
import { changeOf, holdsAll, newId, type Edit } from './edits';
import { keyOf } from './keys';
import { pairTerms, type TermEdits } from './terms';

type Kind = Cover['kind'];
type Given = Partial<Pick<Cover, 'reference' | 'startsAt' | 'endsAt'>>;

const givenIn = (row: FileRow, kind: Kind): Given => ({
  reference: row[kind],
  startsAt: row[`${kind}Start`],
  endsAt: row[`${kind}End`],
});

function problemOf(kind: Kind, given: Given, known?: Cover): string | undefined {
  const [name, startsAt, endsAt] = [
    COVERAGE_NAMES[kind],
    given.startsAt ?? known?.startsAt,
    given.endsAt ?? known?.endsAt,
  ];
  if (!endsAt) return `${name} end is empty. Fill it in, or empty the ${kind}'s other cells.`;
  if (!startsAt || endsAt >= startsAt) return undefined;
  return `${name} end ${endsAt} is before the ${kind}'s start, ${startsAt}. Correct one of them.`;
}

/** A row's warranty or contract changes the unit's last one, unless their references differ. */
export function coverEdits(rows: FileRow[], equipmentId: string, cover: Cover[]): TermEdits {
  const result: TermEdits = { edits: [], problems: [] };
  for (const kind of ['warranty', 'contract'] as const) {
    const terms = uniqBy(
      rows
        .map((row) => ({ row: row.row, given: givenIn(row, kind) }))
        .filter(({ given }) => given.reference ?? given.startsAt ?? given.endsAt),
      ({ given }) => keyOf(given.reference, given.startsAt, given.endsAt),
    );
    const paired = pairTerms(
      terms,
      cover.filter((one) => one.kind === kind),
      [
        ({ given }, known) => holdsAll(known, given),
        ({ given }, known) =>
          !!given.reference && keyOf(given.reference) === keyOf(known.reference),
        ({ given }, known) => !given.reference || !known.reference,
      ],
    );
    for (const [{ row, given }, known] of paired) {
      const message = problemOf(kind, given, known);
      const edit: Edit | undefined = known
        ? changeOf(row, 'coverage', known, given)
        : { row, type: 'coverage', id: newId(), values: { equipmentId, kind, ...given } };
      if (message) result.problems.push({ row, message });
      else if (edit) result.edits.push(edit);
    }
  }
  return result;
}
