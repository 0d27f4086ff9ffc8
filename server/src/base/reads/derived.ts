import { itemOfEntry, versionIdsOfVisit } from '@emw/core/records/checklists';
import type { RecordType, Values } from '@emw/core/records/registry';
import { peopleOf } from '@emw/core/rules/crew';
import { pastValueOf } from '@emw/core/rules/previousValues';
import { pick, sortBy, uniqBy } from 'es-toolkit';
import { createHash } from 'node:crypto';
import { loadEarlierReadings } from '../copies/past';
import { aboutProposal, deliveriesOf } from '../outbox/queue';
import { loadChecklists } from '../records/checklists';
import { loadChildren } from '../records/children';
import { loadPlanVisits } from '../records/planVisits';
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
  maintenancePlan: ['nextVisit'],
  visit: ['rev', 'people', 'templates'],
  proposal: ['delivery'],
};

const withCoverage: Derivation<'equipment'> = async ({ db, workspaceId }, units) => {
  const ids = units.map(({ id }) => id);
  const coverageOf = await loadChildren(db, workspaceId, 'coverage', 'equipmentId', ids);
  return (unit) => ({
    coverageIds: coverageOf(unit.id).flatMap(({ id, removed }) => (removed ? [] : id)),
  });
};

const withNextVisit: Derivation<'maintenancePlan'> = async (rows, plans) => {
  const visits = await loadPlanVisits(rows, plans);
  return ({ id }) => ({ nextVisit: visits.get(id) ?? null });
};

/** Changes with any field of the visit, and with its status. Edits are decided by `revs`. */
function revOf({ revs, status }: Row<'visit'>): string {
  const state = JSON.stringify([status, sortBy(Object.entries(revs), [([field]) => field])]);
  return createHash('sha256').update(state).digest('hex').slice(0, 16);
}

const withPeopleAndTemplates: Derivation<'visit'> = async (rows, visits) => {
  await Promise.all([
    loadChecklists(rows, visits),
    rows.loadIds('member', visits.flatMap(peopleOf)),
  ]);
  return (visit) => ({
    rev: revOf(visit),
    people: peopleOf(visit).map((id) => ({ id, name: rows.get('member', id)?.name })),
    templates: versionIdsOfVisit(visit).map((id) =>
      pick(rows.get('templateVersion', id)!, ['id', 'templateId', 'name', 'version']),
    ),
  });
};

const withPreviousValue: Derivation<'entry'> = async (rows, entries) => {
  const readings = entries.filter(({ measure }) => measure !== null);
  const visitIds = readings.map(({ visitId }) => visitId);
  await loadChecklists(rows, await rows.loadIds('visit', visitIds));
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
    const item = entry.measure === null ? undefined : itemOfEntry(rows.find, entry);
    const earlier = earlierOn.get(unitKeyOf(entry)) ?? [];
    const values = earlier.flatMap((past) => (item && pastValueOf(past, item)) ?? []);
    return { unit: entry.measure || null, previousValue: values.at(-1) ?? null };
  };
};

const withDelivery: Derivation<'proposal'> = async ({ db, workspaceId }, proposals) => {
  const aboutOf = ({ id }: Row<'proposal'>): string => aboutProposal(workspaceId, id);
  const unanswered = proposals.filter(({ status }) => status === 'sent');
  const deliveries = await deliveriesOf(db, unanswered.map(aboutOf));
  return (proposal) => ({ delivery: deliveries.get(aboutOf(proposal)) ?? null });
};

const DERIVATIONS: { [T in RecordType]?: Derivation<T> } = {
  customer:
    async () =>
    ({ workspaceId }) => ({ workspaceId }),
  equipment: withCoverage,
  maintenancePlan: withNextVisit,
  visit: withPeopleAndTemplates,
  entry: withPreviousValue,
  proposal: withDelivery,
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
