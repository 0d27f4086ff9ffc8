import { unitNameOf } from '@emw/core/records/names';
import { REGISTER_COLUMNS, type RegisterField } from '@emw/core/records/registerFile';
import { sortedByName } from '@emw/core/utils/text';
import { partition } from 'es-toolkit';
import type { Db } from '../../database/db';
import { intervalCellOf } from '../imports/file/cells';
import { groupedBy } from '../imports/plan/keys';
import { loadRegister, type Cover, type Plan, type Site, type Unit } from '../imports/register';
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

/** A row for each unit, more for one with several plans or terms of cover, and one for an empty site. */
export async function linesToExport(db: Db, workspaceId: string): Promise<Iterable<Line>> {
  const { sites, units, checklists } = await loadRegister(db, workspaceId);
  const checklistNames = new Map(checklists.map(({ id, name }) => [id, name]));
  const bySite = groupedBy(units, ({ site }) => site);
  const inOrder = sortedByName(
    sortedByName(sites, ({ name }) => name),
    ({ customer }) => customer.name,
  );

  function* linesOf(unit: Unit): Generator<Line> {
    const [warranties, contracts] = partition(unit.cover, ({ kind }) => kind === 'warranty');
    const plans = unit.plans.filter(({ active }) => active);
    const count = Math.max(1, warranties.length, contracts.length, plans.length);
    for (let at = 0; at < count; at++) {
      const [warranty, contract, plan] = [warranties[at], contracts[at], plans[at]];
      const checklist = plan && checklistNames.get(plan.templateId);
      yield { site: unit.site, unit, warranty, contract, plan, checklist };
    }
  }
  return (function* lines() {
    for (const site of inOrder) {
      const here = bySite.get(site) ?? [];
      if (here.length === 0) yield { site };
      for (const unit of sortedByName(here, unitNameOf)) yield* linesOf(unit);
    }
  })();
}
