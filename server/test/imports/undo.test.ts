import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { settleAbandonedImports } from '../../src/services/imports/undo';
import { fileForm } from '../support/client';
import { openTestDevice } from '../support/device';
import { CHECKLISTS, firmRows, newOffice, workbookOf } from '../support/imports';
import { planJob } from '../support/job';
import { MINUTE, serverForFile } from '../support/server';

const server = await serverForFile();
afterEach(() => server.clock.reset());

const LISTS = ['customers', 'sites', 'equipment', 'coverage', 'maintenance-plans'];
const HEADER =
  'Customer,Site,Site contact,Name,Location,Serial,Retired,Contract end,Checklist,Interval,Next due';
const FIRST = `${HEADER}
Acme,Store,Sam,Freezer,Bar,KT48-2207,,2030-01-01,Leak check,6 months,2030-01-01
Acme,Store,,Oven,Bar,OV-90021,,,Leak check,6 months,2030-01-01`;
const SECOND = `${HEADER}
Acme,Annex,,Freezer,Cellar,KT48-2207,,2031-01-01,Filter change,90 days,2030-02-01
Acme,Store,Sue,Oven,,OV-90021,yes,,,,
Bolt,Depot,,Chiller,,CH-55120,,2030-01-01,Leak check,1 year,2030-03-01
Bolt,Yard,,Pump,,,,,,,`;

async function newFirm() {
  const firm = await newOffice(server);
  for (const name of CHECKLISTS) await firm.addChecklist(name);
  const live = async (list) =>
    (await firm.all(`${list}?limit=500`)).flatMap(({ revs: _, ...one }) =>
      one.removed ? [] : one,
    );
  return {
    ...firm,
    undo: ({ importId }, body = {}) => firm.office.post(`/imports/${importId}/undo`, body),
    lists: () => Promise.all(LISTS.map(live)),
    unit: async (name) => (await firm.all(`equipment?name=${name}`))[0],
  };
}

/** Runs `work` inside the import's nth transaction, after its records are written. */
function atStep(step: number, work: (context) => unknown) {
  const { dependencies } = server;
  const { topics } = dependencies;
  let count = 0;
  const effect = async (context) => void (++count === step && (await work(context)));
  dependencies.topics = { ...topics, effects: [...topics.effects, effect] };
  onTestFinished(() => void (dependencies.topics = topics));
}

test('undoing leaves the lists as they were, one import after the other', async () => {
  const { load, undo, lists, all } = await newFirm();
  const first = await load(FIRST);
  const before = await lists();
  const second = await load(SECOND);
  expect(second).toMatchObject({ created: 2, updated: 2, updatedSites: 1 });
  const imported = await lists();

  const result = { removed: { customer: 1, site: 3, equipment: 2 }, restored: 3, kept: [] };
  expect(await undo(second, { dryRun: true })).toMatchObject(result);
  expect(await lists()).toEqual(imported);
  expect(await undo(second)).toMatchObject(result);
  expect(await lists()).toEqual(before);
  expect(await undo(second)).toMatchObject(result);

  await undo(first);
  expect((await lists()).flat()).toEqual([]);
  expect(await all('imports')).toMatchObject([
    { id: second.importId, status: 'undone', authorName: 'Oscar Field', counts: { created: 2 } },
    { id: first.importId, status: 'undone' },
  ]);
});

test('what someone has worked on since is listed first, and stays with all that it needs', async () => {
  const { load, undo, all, edit, unit, office } = await newFirm();
  await load(FIRST);
  const second = await load(SECOND);
  const chiller = await unit('Chiller');
  await office.post('/requests', {
    siteId: chiller.siteId,
    equipmentIds: [chiller.id],
    title: 'Warm',
  });
  await edit('equipment', await unit('Freezer'), { location: 'Yard' });

  const { kept } = await undo(second, { dryRun: true });
  expect(kept.map(({ name, reason }) => `${name}: ${reason}`)).toEqual([
    'Freezer · Annex: Changed or worked on since, and not put back: Location.',
    'Chiller · Depot: Work has been requested or planned for it.',
    'Depot: Work has been requested or planned for it.',
    'Bolt: It has sites that stay.',
  ]);
  expect((await undo(second)).kept).toEqual(kept);
  expect(await unit('Freezer')).toMatchObject({ location: 'Yard', labels: { siteId: 'Store' } });
  expect((await all('sites')).map(({ name }) => name)).toEqual(['Depot', 'Store']);
  expect(await all(`maintenance-plans?equipmentId=${chiller.id}`)).toHaveLength(1);
});

test('a unit whose former site is gone stays where it is, and the rest is undone', async () => {
  const { load, undo, all, edit, unit } = await newFirm();
  await load(FIRST);
  const second = await load(SECOND);
  await edit('sites', (await all('sites?name=Store'))[0], { removed: true });
  const { kept } = await undo(second);
  expect(kept.map(({ name }) => name)).toEqual(['Freezer · Annex', 'Annex']);
  expect([await unit('Chiller'), (await unit('Freezer')).labels.siteId]).toEqual([
    undefined,
    'Annex',
  ]);
});

test('importing again after an undo gives what the new file says, under the labels already printed', async () => {
  const { load, undo, all, unit } = await newFirm();
  const first = await load(FIRST);
  const { id, qrCode } = await unit('Freezer');
  await undo(first);
  const again = await load('Customer,Site,Name,Location,Serial\nAcme,Store,Freezer,Bar,KT48-2207');
  expect(again).toMatchObject({ created: 1, newCustomers: 1, newSites: 1 });
  expect(await all('equipment')).toMatchObject([{ id, qrCode }]);
  expect([await all('maintenance-plans'), await all('sites')]).toMatchObject([
    [],
    [{ contactName: null }],
  ]);
  await undo(again);
  expect(await all('customers')).toEqual([]);
});

test('a phone that was offline during an undo loses nothing', async () => {
  const firm = await newFirm();
  const { site, visit } = await planJob(firm);
  const file = `Customer,Site,Name\nHarbour Foods,${site.name},Ice maker`;
  const imported = await firm.load(file);
  const { id } = await firm.unit('Ice maker');
  const phone = await openTestDevice(firm.technician, [visit.id]);
  await firm.undo(imported);

  await phone.write(`site:${site.id}`, 'equipment', { model: 'IM-45' }, id);
  await phone.write(`visit:${visit.id}`, 'finding', {
    visitId: visit.id,
    equipmentId: id,
    text: 'Leaks',
  });
  expect(await phone.sync()).toBeNull();
  expect(phone.engine.status()).toMatchObject({ waitingChanges: 0, rejectedChanges: 0 });
  expect(await firm.all(`findings?visitId=${visit.id}`)).toMatchObject([{ text: 'Leaks' }]);
  const told = (await firm.all('notifications')).map(({ message }) => message);
  expect(told.join()).toContain('sent changes for "Ice maker"');

  await firm.load(file);
  expect(await firm.unit('Ice maker')).toMatchObject({ id, model: 'IM-45' });
});

const LARGE = workbookOf({ Units: firmRows(360) });

test('an import that fails part of the way leaves nothing in the lists, and can be sent again', async () => {
  const { office, load, lists, all } = await newFirm();
  atStep(2, ({ tx }) => tx.execute('select 1 / 0'));
  const logged = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  const { status } = await office.send(
    'POST',
    '/imports/equipment',
    fileForm(LARGE, 'Geräte.xlsx'),
  );
  logged.mockRestore();
  expect([status, (await lists()).flat()]).toEqual([500, []]);
  expect(await all('imports')).toMatchObject([{ status: 'failed', fileName: 'Geräte.xlsx' }]);
  expect(await load(LARGE)).toMatchObject({ created: 360, newSites: 80, newPlans: 360 });
});

test('a record that someone changes during an import is not overwritten, and the import is taken back', async () => {
  const { load, all, owner } = await newFirm();
  await load('Customer,Site,Name\nAcme,Store,Freezer');
  atStep(1, ({ tx }) =>
    tx.execute(
      `update equipment set serial = '222' where workspace_id = '${owner.workspaceId}' and name = 'Freezer'`,
    ),
  );
  const ovens = Array.from({ length: 600 }, (_, n) => `Acme,Store,Oven ${n},`).join('\n');
  expect(await load(`Customer,Site,Name,Serial\n${ovens}\nAcme,Store,Freezer,111`)).toMatchObject({
    imported: false,
    problems: [{ row: 602, message: expect.stringContaining('during the import') }],
  });
  expect(await all('equipment')).toMatchObject([{ name: 'Freezer', serial: '222' }]);
});

test('an import whose server stopped is taken back', async () => {
  const { load, lists, all } = await newFirm();
  const { importId } = await load(FIRST);
  await server.db.execute(`update imports set status = 'importing' where id = '${importId}'`);
  await settleAbandonedImports(server.dependencies);
  expect(await all('equipment')).toHaveLength(2);

  server.clock.advance(3 * MINUTE);
  await settleAbandonedImports(server.dependencies);
  expect([(await lists()).flat(), await all('imports')]).toMatchObject([
    [],
    [{ status: 'failed' }],
  ]);
});

test('other requests are answered while an import runs, and see its progress', async () => {
  const { load, all, office } = await newFirm();
  let during;
  atStep(1, () => void (during = all('imports')));
  const { importId } = await load(workbookOf({ Units: firmRows(900) }));
  const [{ status, percent }] = await during;
  expect([status, percent > 0 && percent < 100]).toEqual(['importing', true]);
  const labels = await office.get(`/imports/${importId}/labels.pdf?check=true`);
  expect(labels).toMatchObject({ mime: 'application/pdf' });
});
