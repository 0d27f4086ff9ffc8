import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { setImmediate as letRequestsRun } from 'node:timers/promises';
import { selectRows } from '../../database/batchedReads';
import { queryRows, type Db } from '../../database/db';
import { currentTemplateVersions } from '../../base/records/currentTemplates';
import { columnOf, tableOf, type Row } from '../../base/records/tables';
import { history } from '../../models/sync';

// Only these are read, since a large register's whole rows would not fit in memory.
const FIELDS = {
  customer: ['name', 'email', 'phone'],
  site: ['customerId', 'name', 'addressText', 'contactName', 'contactPhone', 'notes'],
  equipment: [
    ...(['siteId', 'name', 'location', 'tag', 'manufacturer', 'model', 'serial'] as const),
    ...(['installedAt', 'retired', 'qrCode'] as const),
  ],
  coverage: ['equipmentId', 'kind', 'reference', 'startsAt', 'endsAt'],
  maintenancePlan: [
    ...(['equipmentId', 'templateId', 'intervalDays', 'intervalMonths'] as const),
    ...(['nextDue', 'nextAction', 'active'] as const),
  ],
} as const;
const ROWS_AT_ONCE = 2_000;

export type ImportedType = keyof typeof FIELDS;
export type Loaded<T extends ImportedType> = Pick<
  Row<T>,
  ((typeof FIELDS)[T][number] | 'id' | 'createdAt') & keyof Row<T>
>;

export type Customer = Loaded<'customer'>;
export type Site = Loaded<'site'> & { customer: Customer };
export type Cover = Loaded<'coverage'>;
export type Plan = Loaded<'maintenancePlan'>;
/** The cover that ends last comes first, and so does the running plan that is due soonest. */
export type Unit = Loaded<'equipment'> & { site: Site; cover: Cover[]; plans: Plan[] };

export interface Checklist {
  id: string;
  name: string;
  removed: boolean;
}

export interface Register {
  customers: Customer[];
  sites: Site[];
  units: Unit[];
  checklists: Checklist[];
}

const compare = (one: string, other: string): number => (one < other ? -1 : Number(one > other));

/** Oldest first. A piece at a time, so that other requests are answered meanwhile. */
export async function loadAll<T extends ImportedType>(
  db: Db,
  workspaceId: string,
  type: T,
  condition: SQL = eq(columnOf(type, 'removed'), false),
): Promise<Loaded<T>[]> {
  const table = tableOf(type);
  const only = ['id', 'createdAt', ...FIELDS[type]];
  const rows: { id: string; createdAt: string }[] = [];
  for (let count = 0; rows.length === count; count += ROWS_AT_ONCE) {
    const last = rows.at(-1);
    const where = and(eq(table.workspaceId, workspaceId), condition, last && gt(table.id, last.id));
    const wanted = { only, orderBy: [table.id], limit: ROWS_AT_ONCE };
    rows.push(...((await selectRows(db, table, where, wanted)) as typeof rows));
    await letRequestsRun();
  }
  return rows.sort((one, other) => compare(one.createdAt, other.createdAt)) as Loaded<T>[];
}

async function loadChecklists(db: Db, workspaceId: string): Promise<Checklist[]> {
  const those = async (removed: boolean): Promise<Checklist[]> =>
    (await currentTemplateVersions(db, workspaceId, { removed })).map(
      ({ templateId: id, name }) => ({ id, name, removed }),
    );
  return [...(await those(false)), ...(await those(true))];
}

/** All that is in use. Owners are read last, so that none is missed which was added meanwhile. */
export async function loadRegister(db: Db, workspaceId: string): Promise<Register> {
  const cover = await loadAll(db, workspaceId, 'coverage');
  const plans = await loadAll(db, workspaceId, 'maintenancePlan');
  const unitRows = await loadAll(db, workspaceId, 'equipment');
  const siteRows = await loadAll(db, workspaceId, 'site');
  const customers = await loadAll(db, workspaceId, 'customer');

  const customersById = new Map(customers.map((row) => [row.id, row]));
  const sites = new Map<string, Site>();
  for (const row of siteRows) {
    const customer = customersById.get(row.customerId);
    if (customer) sites.set(row.id, Object.assign(row, { customer }));
  }
  const units = new Map<string, Unit>();
  for (const row of unitRows) {
    const site = sites.get(row.siteId);
    if (site) units.set(row.id, Object.assign(row, { site, cover: [], plans: [] }));
  }
  for (const one of cover.sort((left, right) => compare(right.endsAt, left.endsAt))) {
    units.get(one.equipmentId)?.cover.push(one);
  }
  const soonestFirst = (left: Plan, right: Plan): number =>
    Number(right.active) - Number(left.active) || compare(left.nextDue, right.nextDue);
  for (const one of plans.sort(soonestFirst)) {
    units.get(one.equipmentId)?.plans.push(one);
  }
  const checklists = await loadChecklists(db, workspaceId);
  return { customers, sites: [...sites.values()], units: [...units.values()], checklists };
}

/** By a record's id: the names that it has had, or for a plan its earlier due dates. */
export type FormerValues = Map<string, string[]>;

export async function loadFormerValues(db: Db, workspaceId: string): Promise<FormerValues> {
  const former: FormerValues = new Map();
  for (const type of ['customer', 'site', 'equipment', 'maintenancePlan'] as const) {
    const field = type === 'maintenancePlan' ? 'nextDue' : 'name';
    // A field that was set only once still has its first rev, and needs no look at the history.
    const rows = await queryRows<{ id: string; values: string[] }>(
      db,
      sql`select id, array(select old_value from ${history}
          where workspace_id = record.workspace_id and subject_id = record.id
            and field = ${field} and outcome = 'applied' and old_value like '"%') as values
        from ${tableOf(type)} as record
        where workspace_id = ${workspaceId} and not removed and revs ->> ${field} not like '1-%'`,
    );
    for (const { id, values } of rows) {
      former.set(
        id,
        values.map((value) => JSON.parse(value) as string),
      );
    }
    await letRequestsRun();
  }
  return former;
}
