import type { PastReadings } from '@emw/core/records/stored';
import type { RecordType, Values } from '@emw/core/records/registry';
import { sortBy } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { loadPastReadings } from '../copies/past';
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
  const visits = await rows.loadIds(
    'visit',
    readings.map(({ visitId }) => visitId),
  );
  const pastOf = await loadPastReadings(
    rows,
    visits.map(({ id, siteId, startedAt, startAt }) => ({
      scope: id,
      siteId,
      unitIds: [...new Set(readings.flatMap((one) => (one.visitId === id ? one.unitId : [])))],
      before: startedAt ?? startAt,
    })),
  );
  return ({ visitId, unitId, itemId, measure }) => {
    const earlier = pastOf(visitId)
      .map(({ values }) => values as unknown as PastReadings)
      .findLast((past) => past.unitId === unitId && past.readings[itemId]?.[1] === measure);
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
