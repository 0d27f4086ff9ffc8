// Removing sets one flag on one record. What belongs to it is out of use for as long as it is, so
// putting it back restores exactly what was there, with whatever devices have sent meanwhile.
import { definitionOf, type RecordLookup, type RecordType } from './registry';
import { recordNameOf } from './subjects';

export const REMOVABLE_TYPES = [
  'customer',
  'site',
  'equipment',
  'maintenancePlan',
  'part',
] as const;
export type RemovableType = (typeof REMOVABLE_TYPES)[number];

export const isRemovable = (type: string): type is RemovableType =>
  REMOVABLE_TYPES.some((removable) => removable === type);

/** What each record belongs to. It leaves with its owner, and is found by its owner's words. */
export const OWNERS: Partial<Record<RecordType, [field: string, type: RecordType]>> = {
  site: ['customerId', 'customer'],
  equipment: ['siteId', 'site'],
  component: ['equipmentId', 'equipment'],
  coverage: ['equipmentId', 'equipment'],
  maintenancePlan: ['equipmentId', 'equipment'],
  request: ['siteId', 'site'],
  visit: ['requestId', 'request'],
  part: ['requestId', 'request'],
  proposal: ['requestId', 'request'],
};

export interface RemovedRecord {
  type: RemovableType;
  id: string;
  name: string;
}

/** The outermost removed record among this one and its owners. With none, it is in use. */
export function removedAmongOwners(
  find: RecordLookup,
  type: RecordType,
  id: string,
): RemovedRecord | undefined {
  const values = find(type, id);
  if (!values) return undefined;
  const [field = '', ownerType] = OWNERS[type] ?? [];
  const owner = ownerType && removedAmongOwners(find, ownerType, String(values[field]));
  if (owner || !isRemovable(type) || !values.removed) return owner;
  return { type, id, name: recordNameOf(find, type, id) ?? '' };
}

/** Such as "the site North Quay". */
export const removedRecordText = ({ type, name }: RemovedRecord): string =>
  `the ${definitionOf(type).label.toLowerCase()} ${name}`;

export interface OpenWorkItem {
  /** A unit or a site is listed for its open follow-up. */
  type: 'request' | 'visit' | 'maintenancePlan' | 'equipment' | 'site';
  id: string;
  title: string;
  /** A request's reference, a visit's technician or a plan's unit. */
  detail: string;
  /** When a visit starts. */
  at?: string;
}

/** What someone should know before they remove a record. */
export interface OpenWork {
  /** What would leave with it. */
  leaving: { sites: number; units: number; plans: number };
  /** The first of each kind. */
  items: OpenWorkItem[];
  total: number;
}
