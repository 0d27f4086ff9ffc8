import { sql } from 'drizzle-orm';
import type { Chance } from '../simulation/chance';
import type { TestServer } from '../support/server';
import { dayOf } from './checks';
import { DAY, Ledger, PLAN_DAYS } from './ledger';

export type PlayedFirm = Awaited<ReturnType<typeof openFirm>>;

/** Two sites with three units each, every one with a plan and some under contract. */
export async function openFirm(server: TestServer, chance: Chance) {
  const { office, technician, workspace } = await server.createFirm();
  await server.db.execute(
    sql`update workspaces set subscription_status = 'active' where id = ${workspace.id}`,
  );
  const now = () => server.clock.now().getTime();
  const items = [
    { label: 'Seal', kind: 'check' },
    { label: 'Temperature', kind: 'reading', unit: '°C', min: '0', max: '5' },
  ];
  const template = await office.post('/templates', { name: 'Service', items });
  const customer = await office.post('/customers', { name: 'Harbour Foods' });
  const ledger = new Ledger();
  for (const name of ['North', 'South']) {
    const { id: siteId } = await office.post('/sites', { customerId: customer.id, name });
    const site = { id: siteId, removed: false };
    ledger.sites.push(site);
    for (const number of [1, 2, 3]) {
      const { id } = await office.post('/equipment', { siteId, name: `Chiller ${number}` });
      const nextDue = dayOf(now() + (chance.below(40) - 10) * DAY);
      const plan = await office.post('/maintenance-plans', {
        ...{ equipmentId: id, templateId: template.id, nextAction: 'Service' },
        ...{ intervalDays: PLAN_DAYS, nextDue },
      });
      const isCovered = chance.percent(20);
      const contract = { equipmentId: id, kind: 'contract', endsAt: '2999-01-01' };
      if (isCovered) await office.post('/coverage', contract);
      const due = Date.parse(nextDue);
      ledger.units.push({ id, site, removed: false, isCovered, plan: { id: plan.id, due } });
    }
  }
  const [version] = template.versions;
  return { chance, office, technician, version, ledger, now, start: now() };
}
