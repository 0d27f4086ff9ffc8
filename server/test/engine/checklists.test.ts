import { NOT_SERVICED } from '@emw/core/records/checklists';
import { rescueLayoutOf } from '@emw/core/sync/device/rescue';
import { recordNameOf } from '@emw/core/records/subjects';
import { answerCountOf, downloadedVisitOf } from '@emw/core/sync/device/visits';
import { listEditText } from '@emw/core/sync/valueText';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { openTestDevice } from '../support/device';
import { change } from '../support/exports';
import { changesOf, planJob, wireDevice } from '../support/job';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const firm = await server.createFirm();
const { office, technician } = firm;

const publish = async (name, items, path = '/templates') =>
  (await office.post(path, { name, items })).versions.at(-1);
const leaks = await publish('Leak check', [{ label: 'Pressure', kind: 'reading', unit: 'bar' }]);
const wiring = await publish('Wiring', [{ label: 'Earth sound', kind: 'check' }]);
const checks = (length) => Array.from({ length }, (_, n) => ({ label: `${n}`, kind: 'check' }));

/** Two units. The first has the leak check in place of the visit's template. */
async function scene() {
  const job = await planJob(firm, { unitCount: 2 });
  const [a, b] = job.units.map(({ id }) => id);
  const { visit, scope, entryId } = await job.planVisit({ unitTemplates: { [a]: [leaks.id] } });
  const phone = await openTestDevice(technician, [visit.id]);
  const path = `/visits/${visit.id}`;
  const downloaded = () => downloadedVisitOf(phone.engine.view, visit.id);
  return {
    ...{ ...job, a, b, visit, scope, entryId, phone, path, downloaded },
    names: () => downloaded().units.map((unit) => unit.checklists.map(({ name }) => name)),
    choose: (unitTemplates) => phone.write(scope, 'visit', { unitTemplates }, visit.id),
    patch: (unitTemplates) =>
      office.send('PATCH', path, { values: { unitTemplates }, baseRevs: visit.revs }),
  };
}

describe("a unit's own checklists", () => {
  test("take the place of the visit's template, in the form and for its answers", async () => {
    const { a, b, visit, items, entryId, phone, names, downloaded } = await scene();
    expect(visit.unitTemplates).toEqual({ [a]: [leaks.id] });
    expect(names()).toEqual([['Leak check'], ['Freezer service']]);
    await phone.type(entryId(leaks.items[0], a), '4.5');
    expect(answerCountOf(phone.engine.view, downloaded())).toEqual({ done: 1, total: 4 });
    await phone.sync();
    expect(await office.get(`/entries/${entryId(leaks.items[0], a)}`)).toMatchObject({
      ...{ value: '4.5', unit: 'bar' },
    });

    const foreign = [entryId(leaks.items[0], b), entryId(items.reading, a)];
    await expect(phone.type(foreign[0], '1')).rejects.toThrow("not in the unit's checklists");
    const sent = foreign.flatMap((id) => changesOf('entry', id, { value: '1' }));
    expect((await wireDevice(technician).sync(sent)).rejected).toHaveLength(2);
  });

  test('combine by unit and by checklist between the office and an offline technician', async () => {
    const { a, b, version, entryId, phone, path, names, choose, patch } = await scene();
    await choose({ [a]: [leaks.id, wiring.id], [b]: [wiring.id] });
    await phone.type(entryId(wiring.items[0], b), 'pass');
    expect((await patch({ [a]: [leaks.id, version.id], [b]: [leaks.id] })).status).toBe(200);
    await phone.sync();
    expect(names()).toEqual([
      ['Leak check', 'Freezer service', 'Wiring'],
      ['Leak check', 'Wiring'],
    ]);
    expect([phone.engine.unsent().rejected, phone.engine.view.conflicts()]).toEqual([[], []]);
    expect((await office.get(path)).unitTemplates[b]).toEqual([leaks.id, wiring.id]);
  });

  test('keep the answers of one that the office took off meanwhile', async () => {
    const { a, b, visit, items, entryId, phone, patch, downloaded } = await scene();
    await phone.type(entryId(leaks.items[0], a), '4.5');
    await phone.type(entryId(items.check, b), 'fail');
    await patch({ [a]: [wiring.id], [b]: [wiring.id] });
    await phone.sync();
    expect(phone.engine.unsent().rejected).toEqual([]);
    expect(downloaded().units.map(({ checklists }) => checklists)).toMatchObject([
      [{ name: 'Wiring' }, { name: 'Leak check', takenOff: true }],
      [{ name: 'Wiring' }, { name: 'Freezer service', takenOff: true, items: [items.check] }],
    ]);

    const { items: lines } = await office.get(`/history?visitId=${visit.id}`);
    expect(lines.map(({ subject }) => subject.label)).toContain('Pressure');
    const line = lines.find(({ field }) => field === 'unitTemplates');
    const wording = { nameOf: (_type, id) => line.subject.names[id] };
    expect(listEditText(line, line.oldValue, line.newValue, wording)).toBe(
      'Added\nFreezer 1, Freezer 2: Wiring\nTaken off\nFreezer 1: Leak check',
    );
  });

  test('a technician takes off one that they chose, sent or not, and no planned one', async () => {
    const { a, entryId, phone, names, choose } = await scene();
    await expect(choose({})).rejects.toThrow('Only the office can take a planned checklist off');
    for (const isSent of [false, true]) {
      await choose({ [a]: [leaks.id, wiring.id] });
      await phone.type(entryId(wiring.items[0], a), 'pass');
      await phone.type(entryId(wiring.items[0], a), null);
      if (isSent) await phone.sync();
      await choose({ [a]: [leaks.id] });
      await phone.sync();
      expect([names()[0], phone.engine.unsent().rejected]).toEqual([['Leak check'], []]);
    }
  });

  test('a later version asks no item twice, and changes no meaning under an answer', async () => {
    const { a, b, template, items, phone, patch, downloaded } = await scene();
    const next = (list) => publish('Freezer service', list, `/templates/${template.id}/versions`);
    const reworded = await next([{ ...items.reading, label: 'Air' }, ...checks(1)]);
    const fahrenheit = await next([{ ...items.reading, unit: '°F' }]);
    const refused = await patch({ [a]: [leaks.id], [b]: [fahrenheit.id] });
    expect(refused.body.fields.unitTemplates).toContain('another version');

    await patch({ [a]: [leaks.id, fahrenheit.id], [b]: [reworded.id] });
    await phone.sync();
    const [first, second] = downloaded().units;
    expect(first.items.map(({ unit }) => unit)).toEqual(['bar', '°F']);
    expect(second.items.map(({ label }) => label)).toEqual(['Cabinet temperature', '0']);
  });

  test('are refused for a unit that is not on the visit, and where they do not exist', async () => {
    const { a, patch } = await scene();
    expect((await patch({ [randomUUID()]: [leaks.id] })).status).toBe(400);
    expect((await patch({ [a]: [randomUUID()] })).status).toBe(404);
    for (const junk of [[leaks.id], { [a]: leaks.id }, { x: [leaks.id] }, 'text']) {
      expect((await patch(junk)).status).toBe(400);
    }
  });

  test('count towards the limit of entries, all of them and no others', async () => {
    const job = await planJob(firm, { unitCount: 6 });
    const [one, two] = [await publish('One', checks(500)), await publish('Two', checks(500))];
    const both = (units) => Object.fromEntries(units.map(({ id }) => [id, [one.id, two.id]]));
    await expect(job.planVisit({ unitTemplates: both(job.units.slice(1)) })).rejects.toThrow(
      'at most 5,000 entries',
    );
    const { visit } = await job.planVisit({ unitTemplates: both(job.units.slice(2)) });
    const grown = { values: { unitTemplates: both(job.units) }, baseRevs: visit.revs };
    const refused = await office.send('PATCH', `/visits/${visit.id}`, grown);
    expect(refused.body.fields.unitTemplates).toContain('at most 5,000 entries');
  });
});

test('"Not serviced" is kept for each unit, and two reasons meet in a review', async () => {
  const { a, b, visit, entryId, phone, downloaded } = await scene();
  const laptop = await openTestDevice(office, [visit.id]);
  await phone.type(entryId(NOT_SERVICED, a), 'Room locked');
  expect(answerCountOf(phone.engine.view, downloaded())).toEqual({ done: 0, total: 3 });
  await laptop.type(entryId(NOT_SERVICED, a), 'In use');
  await laptop.type(entryId(NOT_SERVICED, b), 'Scrapped');
  await laptop.sync();
  await phone.sync();
  expect(downloaded().units.map((unit) => unit.notServiced)).toEqual(['Room locked', 'Scrapped']);
  expect(phone.engine.view.conflicts()).toMatchObject([
    { serverValue: 'In use', subject: { label: 'Not serviced', unitName: 'Freezer 1' } },
  ]);
});

test("a unit added on site joins its request's units, unless it is taken back", async () => {
  const { a, b, site, request, visit, scope, phone } = await scene();
  const found = await phone.write(scope, 'equipment', { siteId: site.id, name: 'Oven' });
  async function requestedAfter(equipmentIds) {
    await phone.write(scope, 'visit', { equipmentIds }, visit.id);
    await phone.sync();
    return (await office.get(`/requests/${request.id}`)).equipmentIds;
  }
  expect(await requestedAfter([a, b, found])).toEqual([a, b, found]);
  expect(await requestedAfter([a, b])).toEqual([a, b]);

  await change(office, `/visits/${visit.id}`, { equipmentIds: [a] });
  await phone.sync();
  await requestedAfter([a, b]);
  expect(await requestedAfter([a])).toEqual([a, b]);
});

test('"Save a copy" names checklists, their answers, reasons and what comes next', async () => {
  const { a, b, visit, scope, entryId, phone, choose } = await scene();
  await choose({ [a]: [leaks.id, wiring.id] });
  await phone.type(entryId(wiring.items[0], a), 'fail');
  await phone.type(entryId(NOT_SERVICED, b), 'Room locked');
  await phone.write(scope, 'visit', { nextStep: 'quote', nextNote: 'New ' }, visit.id);
  const nameOf = (type, id) => recordNameOf(phone.engine.view.find, type, id);
  const author = { firm: 'Polar', member: 'Tess', savedAt: visit.startAt };
  const saved = () =>
    rescueLayoutOf(phone.engine, [scope], author, { nameOf, instant: String })
      .blocks.find(({ kind }) => kind === 'answers')
      .rows.map(({ label, note, result }) => [label, note, result]);
  const work = [
    ['Earth sound', 'Freezer 1', 'Fail'],
    ['Not serviced', 'Freezer 2', 'Room locked'],
    ['Visit: What comes next', null, 'A quote'],
    // Trimming it would make the next keystroke replace a value that was never shown.
    ['Visit: Note on what comes next', null, 'New '],
  ];
  expect(saved()).toEqual([...work, ['Visit: Checklists', null, 'Freezer 1: Leak check, Wiring']]);
  await phone.sync();
  expect(saved()).toEqual(work);
});
