import type { RecordType, Values } from '@emw/core/records/registry';
import { sortBy, uniqBy } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { loadEarlierReadings } from '../copies/past';
import { loadChildren } from '../records/children';
import type { RowCache } from '../records/rowCache';
import type { Row } from '../records/tables';

/** Loads what a page of rows needs, and returns the way to each row's own fields. */
type Derivation<T extends RecordType> = (
  rows: RowCache,
  found: Row<T>[],
) => Promise<(row: Row<T>) => Values>;

/** Fields that are answered but not stored. A new record may carry them, to no effect. */
export const DERIVED_FIELDS: Partial<Record<RecordType, string[]>> = {
  equipment: ['coverageIds'],
  visit: ['rev'],
};

const withCoverage: Derivation<'equipment'> = async ({ db, workspaceId }, units) => {
  const ids = units.map(({ id }) => id);
  const coverageOf = await loadChildren(db, workspaceId, 'coverage', 'equipmentId', ids);
  return (unit) => ({
    coverageIds: coverageOf(unit.id).flatMap(({ id, removed }) => (removed ? [] : id)),
  });
};

/** Changes with any field of the visit, and with its status. Edits are decided by `revs`. */
function revOf({ revs, status }: Row<'visit'>): string {
  const state = JSON.stringify([status, sortBy(Object.entries(revs), [([field]) => field])]);
  return createHash('sha256').update(state).digest('hex').slice(0, 16);
}

const withPreviousValue: Derivation<'entry'> = async (rows, entries) => {
  const readings = entries.filter(({ measure }) => measure !== null);
  await rows.loadIds(
    'visit',
    readings.map(({ visitId }) => visitId),
  );
  const unitKeyOf = ({ visitId, unitId }: Row<'entry'>): string => `${visitId}:${unitId}`;
  const units = uniqBy(readings, unitKeyOf);
  const found = await loadEarlierReadings(
    rows,
    units.map(({ visitId, unitId }) => {
      const { startedAt, startAt } = rows.get('visit', visitId)!;
      return { unitId, before: startedAt ?? startAt, depth: 1 };
    }),
  );
  const earlierOn = new Map(units.map((entry, position) => [unitKeyOf(entry), found[position]]));
  return (entry) => {
    const { itemId, measure } = entry;
    const earlier = earlierOn
      .get(unitKeyOf(entry))
      ?.findLast((past) => past.readings[itemId]?.[1] === measure);
    return { unit: measure || null, previousValue: earlier?.readings[itemId]?.[0] ?? null };
  };
};

const DERIVATIONS: { [T in RecordType]?: Derivation<T> } = {
  customer:
    async () =>
    ({ workspaceId }) => ({ workspaceId }),
  equipment: withCoverage,
  visit: async () => (visit) => ({ rev: revOf(visit) }),
  entry: withPreviousValue,
};

export async function loadDerived(
  rows: RowCache,
  type: RecordType,
  found: Values[],
): Promise<(row: Values) => Values> {
  const derivation = DERIVATIONS[type] as Derivation<RecordType> | undefined;
  const fieldsOf = await derivation?.(rows, found as Row<RecordType>[]);
  return (row) => fieldsOf?.(row as Row<RecordType>) ?? {};
}
