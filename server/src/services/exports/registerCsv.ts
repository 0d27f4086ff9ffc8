import { REGISTER_COLUMNS, type RegisterField } from '@emw/core/records/registerFile';
import { mapKeys, sortBy } from 'es-toolkit';
import type { Db } from '../../database/db';
import { loadRegister, type Unit } from '../imports/register';
import type { Cell, CsvColumns } from '../../base/files/csv';

const CELLS: Record<RegisterField, (unit: Unit) => Cell> = {
  customer: ({ site }) => site.customer.name,
  site: ({ site }) => site.name,
  address: ({ site }) => site.addressText,
  name: ({ name }) => name,
  location: ({ location }) => location,
  tag: ({ tag }) => tag,
  manufacturer: ({ manufacturer }) => manufacturer,
  model: ({ model }) => model,
  serial: ({ serial }) => serial,
  installedAt: ({ installedAt }) => installedAt,
  warrantyEnd: ({ warranties }) => warranties[0]?.endsAt,
  retired: ({ retired }) => (retired ? 'yes' : 'no'),
  qrCode: ({ qrCode }) => qrCode,
};

export const REGISTER_CSV: CsvColumns<Unit> = mapKeys(CELLS, (_, field) => REGISTER_COLUMNS[field]);

export async function unitsToExport(db: Db, workspaceId: string): Promise<Unit[]> {
  const { units } = await db.transaction((tx) => loadRegister(tx, workspaceId));
  return sortBy(units, [
    ({ site }) => site.customer.sortKey,
    ({ site }) => site.sortKey,
    'siteId',
    'sortKey',
  ]);
}
