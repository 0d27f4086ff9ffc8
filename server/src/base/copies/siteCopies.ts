import { sql } from 'drizzle-orm';
import { selectJson } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import { loadChildren } from '../records/children';
import { loadUnsettled } from './followUps';
import { pastVisits, sitePastReadings, unitsOf } from './past';
import { copied, type CopyShape, type Reading, type StampedKind } from './sections';
import { childrenOf, headOf } from './sharedKinds';

const atTheSite = childrenOf('equipment', 'siteId');
const units: StampedKind = {
  ...atTheSite,
  list: async (reading, wanted) =>
    (await atTheSite.list(reading, wanted)).map((unit) => ({ ...unit, unitIds: [unit.key] })),
};

const DETAILS = [
  ['component', 'equipmentId'],
  ['coverage', 'equipmentId'],
  ['document', 'ownerId'],
  ['photo', 'ownerId'],
] as const;

/** What hangs on one unit, or on the site itself. */
const details: StampedKind = {
  name: 'details',
  async list({ rows: { db, workspaceId } }, wanted) {
    const owners = await selectJson<{ siteId: string; id: string }>(
      db,
      sql`select site_id as "siteId", id from ${unitsOf(workspaceId, wanted)}`,
    );
    const ids = owners.map(({ id }) => id);
    const loaded = await Promise.all([
      loadUnsettled(db, workspaceId, ids),
      ...DETAILS.map(async ([type, field]) => {
        const rowsOf = await loadChildren(db, workspaceId, type, field as never, ids);
        return (id: string) => copied(type, rowsOf(id));
      }),
    ]);
    return owners.flatMap(({ siteId, id }) => {
      const records = loaded.flatMap((recordsOf) => recordsOf(id));
      return records.length > 0 ? { ownerId: siteId, key: id, unitIds: [id], records } : [];
    });
  },
};

export const SITE_COPY: CopyShape = {
  live: [],
  stamped: [
    headOf('site'),
    headOf('site', 'customer', 'customerId'),
    units,
    details,
    sitePastReadings,
    pastVisits,
  ],
};

/** For each of these visits, its site and the units that it needs from that site's copy. */
export const loadNeeds = (
  { rows: { db, workspaceId } }: Reading,
  visitIds: string[],
): Promise<{ visitId: string; siteId: string; unitIds: string[] }[]> =>
  selectJson(
    db,
    sql`select id as "visitId", site_id as "siteId", array(
        select unit_id from copies.named_units
        where workspace_id = ${workspaceId} and visit_id = visits.id) as "unitIds"
      from visits where workspace_id = ${workspaceId} and ${isAnyOf(sql`id`, visitIds)}`,
  );
