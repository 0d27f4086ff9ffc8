import { and, eq } from 'drizzle-orm';
import { selectRows } from '../../database/batchedReads';
import type { Db } from '../../database/db';
import { coverage, customers, equipment, sites } from '../../models/register';
import type { Row } from '../../base/records/tables';

export type Site = Row<'site'> & { customer: Row<'customer'> };
/** The warranty that ends last comes first. */
export type Unit = Row<'equipment'> & { site: Site; warranties: Row<'coverage'>[] };

export interface Register {
  customers: Row<'customer'>[];
  sites: Site[];
  units: Unit[];
}

/** The whole register, oldest first. In a transaction it is one statement, so one moment. */
export async function loadRegister(tx: Db, workspaceId: string): Promise<Register> {
  const all = <T extends typeof customers | typeof sites | typeof equipment>(table: T) =>
    selectRows(tx, table, eq(table.workspaceId, workspaceId), {
      orderBy: [table.createdAt, table.id],
    });
  const isWarranty = and(
    eq(coverage.workspaceId, workspaceId),
    eq(coverage.kind, 'warranty'),
    eq(coverage.removed, false),
  );
  const [customerRows, siteRows, unitRows, warranties] = await Promise.all([
    all(customers),
    all(sites),
    all(equipment),
    selectRows(tx, coverage, isWarranty, { orderBy: [coverage.endsAt] }),
  ]);

  const customersById = new Map(customerRows.map((row) => [row.id, row]));
  const sitesById = new Map(
    siteRows.map((row) => [
      row.id,
      { ...row, customer: customersById.get(row.customerId) } as Site,
    ]),
  );
  const units = new Map<string, Unit>(
    unitRows.map((row) => [
      row.id,
      { ...row, site: sitesById.get(row.siteId) as Site, warranties: [] },
    ]),
  );
  for (const warranty of warranties) units.get(warranty.equipmentId)?.warranties.unshift(warranty);
  return { customers: customerRows, sites: [...sitesById.values()], units: [...units.values()] };
}
