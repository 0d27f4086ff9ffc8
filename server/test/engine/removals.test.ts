import { expect, test } from 'vitest';
import { pictureOf } from '../support/device';
import { serverForFile } from '../support/server';
import { sceneOn } from './scene';

const server = await serverForFile();

test('an open follow-up is named before its unit goes', async () => {
  const { job, phone, check, visitId, list } = await sceneOn(server);
  await phone.type(check, 'fail');
  await phone.issueReport(visitId);
  await phone.sync();
  expect(await list(`/sites/${job.site.id}/open-work`)).toMatchObject([
    { type: 'request' },
    { type: 'equipment', title: 'Freezer 1' },
  ]);
});

test.each([
  ['customers', 'customer', 'the customer Harbour Foods'],
  ['sites', 'site', 'the site Dock Street'],
  ['equipment', 'units', 'the unit Freezer 1'],
])(
  'a phone that was offline while one of the %s was removed loses nothing',
  async (list, of, what) => {
    const scene = await sceneOn(server);
    const { firm, job, phone, visitId, reading } = scene;
    const [{ id, revs }] = [job[of]].flat();
    const removed = await firm.office.patch(`/${list}/${id}`, {
      values: { removed: true },
      baseRevs: revs,
    });

    await phone.type(reading, '4.5');
    await phone.note(visitId, 'Seal torn');
    const key = await phone.photograph(visitId, pictureOf('Seal'));
    const onSite = `site:${job.site.id}`;
    await phone.write(onSite, 'equipment', { serial: 'KT48' }, job.units[0].id);
    await phone.write(onSite, 'equipment', { siteId: job.site.id, name: 'Ice maker' });
    await phone.issueReport(visitId);
    expect(await phone.sync()).toBeNull();

    expect(phone.engine.status()).toMatchObject({ waitingChanges: 0, rejectedChanges: 0 });
    expect([await scene.stored(), await scene.findings()]).toEqual(['4.5', ['Seal torn']]);
    expect(await firm.office.get(`/visits/${visitId}`)).toMatchObject({ status: 'synced' });
    expect((await firm.office.send('GET', `/files/${key}`)).status).toBe(200);
    const told = (await scene.list('/notifications')).map(({ message }) => message);
    expect(told).toContain(
      `Tess Turner sent work for "Freezer runs warm" after ${what} was removed.`,
    );
    expect(told.some((message) => message.includes('sent changes for "Freezer 1"'))).toBe(true);
    expect(told.some((message) => message.includes('added "Ice maker"'))).toBe(
      list !== 'equipment',
    );

    await firm.office.patch(`/${list}/${id}`, {
      values: { removed: false },
      baseRevs: removed.revs,
    });
    expect(await scene.list('/equipment')).toMatchObject([
      { serial: 'KT48' },
      { name: 'Ice maker' },
    ]);
  },
);
