import type { Row } from '../../base/records/tables';

// Only these are read, since a large register's whole rows would not fit in memory.
export const FIELDS = {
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

export type RegisterRows = { [T in ImportedType]: Loaded<T>[] };

/** By a record's id: the names that it has had, or for a plan its earlier due dates. */
export type FormerValues = Map<string, string[]>;

const oldestFirst = <T extends { createdAt: string }>(rows: T[]): T[] =>
  rows.sort((one, other) => compare(one.createdAt, other.createdAt));

/** Kept small: `push` would leave room for sixteen more, and each term has its own copy of the id. */
const withTerm = <Term extends Cover | Plan>({ id }: Unit, terms: Term[], term: Term): Term[] =>
  terms.concat(Object.assign(term, { equipmentId: id }));

/** Joins the rows, and leaves out those whose owner is not among them. */
export function registerOf(rows: RegisterRows, checklists: Checklist[]): Register {
  const { coverage: cover, maintenancePlan: plans } = rows;
  const customers = oldestFirst(rows.customer);
  const customersById = new Map(customers.map((row) => [row.id, row]));
  const sites = new Map<string, Site>();
  for (const row of oldestFirst(rows.site)) {
    const customer = customersById.get(row.customerId);
    if (customer) sites.set(row.id, Object.assign(row, { customer }));
  }
  const units = new Map<string, Unit>();
  for (const row of oldestFirst(rows.equipment)) {
    const site = sites.get(row.siteId);
    if (site) units.set(row.id, Object.assign(row, { site, cover: [], plans: [] }));
  }
  for (const one of cover.sort((left, right) => compare(right.endsAt, left.endsAt))) {
    const unit = units.get(one.equipmentId);
    if (unit) unit.cover = withTerm(unit, unit.cover, one);
  }
  const soonestFirst = (left: Plan, right: Plan): number =>
    Number(right.active) - Number(left.active) || compare(left.nextDue, right.nextDue);
  for (const one of plans.sort(soonestFirst)) {
    const unit = units.get(one.equipmentId);
    if (unit) unit.plans = withTerm(unit, unit.plans, one);
  }
  return { customers, sites: [...sites.values()], units: [...units.values()], checklists };
}
