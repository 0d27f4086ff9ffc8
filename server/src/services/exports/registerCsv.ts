import { unitNameOf } from '@emw/core/records/names';
import { REGISTER_COLUMNS, type RegisterField } from '@emw/core/records/registerFile';
import { sortedByName } from '@emw/core/utils/text';
import { chunk, partition } from 'es-toolkit';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { intervalCellOf } from '../imports/file/cells';
import { groupedBy } from '../imports/plan/keys';
import { loadAll, loadChecklists } from '../imports/loading';
import { registerOf, type Cover, type Plan, type Site, type Unit } from '../imports/register';
import { coverage, equipment } from '../../models/register';
import { maintenancePlans } from '../../models/maintenance';
import type { Cell, CsvColumns } from '../../base/files/csv';

interface Line {
  site: Site;
  unit?: Unit;
  warranty?: Cover;
  contract?: Cover;
  plan?: Plan;
  checklist?: string;
}

const CELLS: Record<RegisterField, (line: Line) => Cell> = {
  customer: ({ site }) => site.customer.name,
  customerEmail: ({ site }) => site.customer.email,
  customerPhone: ({ site }) => site.customer.phone,
  site: ({ site }) => site.name,
  address: ({ site }) => site.addressText,
  siteContact: ({ site }) => site.contactName,
  sitePhone: ({ site }) => site.contactPhone,
  siteNotes: ({ site }) => site.notes,
  name: ({ unit }) => unit?.name,
  location: ({ unit }) => unit?.location,
  tag: ({ unit }) => unit?.tag,
  manufacturer: ({ unit }) => unit?.manufacturer,
  model: ({ unit }) => unit?.model,
  serial: ({ unit }) => unit?.serial,
  installedAt: ({ unit }) => unit?.installedAt,
  retired: ({ unit }) => unit && (unit.retired ? 'yes' : 'no'),
  qrCode: ({ unit }) => unit?.qrCode,
  warranty: ({ warranty }) => warranty?.reference,
  warrantyStart: ({ warranty }) => warranty?.startsAt,
  warrantyEnd: ({ warranty }) => warranty?.endsAt,
  contract: ({ contract }) => contract?.reference,
  contractStart: ({ contract }) => contract?.startsAt,
  contractEnd: ({ contract }) => contract?.endsAt,
  checklist: ({ checklist }) => checklist,
  interval: ({ plan }) => plan && intervalCellOf(plan),
  nextDue: ({ plan }) => plan?.nextDue,
  nextAction: ({ plan }) => plan?.nextAction,
};

export const REGISTER_CSV: CsvColumns<Line> = Object.fromEntries(
  Object.entries(REGISTER_COLUMNS).map(([field, header]) => [
    header,
    CELLS[field as RegisterField],
  ]),
);

const SITES_AT_ONCE = 200;

function* linesOf(unit: Unit, checklistNames: Map<string, string>): Generator<Line> {
  const [warranties, contracts] = partition(unit.cover, ({ kind }) => kind === 'warranty');
  const plans = unit.plans.filter(({ active }) => active);
  const count = Math.max(1, warranties.length, contracts.length, plans.length);
  for (let at = 0; at < count; at++) {
    const [warranty, contract, plan] = [warranties[at], contracts[at], plans[at]];
    const checklist = plan && checklistNames.get(plan.templateId);
    yield { site: unit.site, unit, warranty, contract, plan, checklist };
  }
}

async function loadUnitsAt(db: Db, workspaceId: string, sites: Site[]): Promise<Unit[]> {
  const units = await loadAll(
    db,
    workspaceId,
    'equipment',
    isAnyOf(
      equipment.siteId,
      sites.map(({ id }) => id),
    ),
  );
  const ids = units.map(({ id }) => id);
  const rows = {
    customer: sites.map(({ customer }) => customer),
    site: [...sites],
    equipment: units,
    coverage: await loadAll(db, workspaceId, 'coverage', isAnyOf(coverage.equipmentId, ids)),
    maintenancePlan: await loadAll(
      db,
      workspaceId,
      'maintenancePlan',
      isAnyOf(maintenancePlans.equipmentId, ids),
    ),
  };
  return registerOf(rows, []).units;
}

/** A row for each unit, more for one with several plans or terms of cover, and one for an empty site. */
export async function* linesToExport(db: Db, workspaceId: string): AsyncGenerator<Line> {
  const site = await loadAll(db, workspaceId, 'site');
  const customer = await loadAll(db, workspaceId, 'customer');
  const { sites } = registerOf(
    { customer, site, equipment: [], coverage: [], maintenancePlan: [] },
    [],
  );
  const checklists = await loadChecklists(db, workspaceId);
  const checklistNames = new Map(checklists.map(({ id, name }) => [id, name]));
  const inOrder = sortedByName(
    sortedByName(sites, ({ name }) => name),
    (one) => one.customer.name,
  );

  for (const some of chunk(inOrder, SITES_AT_ONCE)) {
    const bySite = groupedBy(await loadUnitsAt(db, workspaceId, some), (unit) => unit.site);
    for (const one of some) {
      const units = bySite.get(one) ?? [];
      if (units.length === 0) yield { site: one };
      for (const unit of sortedByName(units, unitNameOf)) yield* linesOf(unit, checklistNames);
    }
  }
}
