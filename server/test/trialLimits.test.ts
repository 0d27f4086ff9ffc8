import { TRIAL_LIMITS } from '@emw/core/rules/trial';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { readSettings } from '../src/config/settings';
import { equipment } from '../src/models/register';
import { workspaces } from '../src/models/workspaces';
import { warnOfEndingTrials } from '../src/services/subscription/trialWarnings';
import { sceneOn } from './engine/scene';
import { customerBrowser } from './support/browser';
import { fileForm, newEmail, verifiedAccount } from './support/client';
import { pictureOf } from './support/device';
import { changesOf, wireDevice } from './support/job';
import { deliverDueEmails, DAY, serverForFile } from './support/server';

const server = await serverForFile();
const { config } = server.dependencies;
afterEach(() => {
  server.clock.reset();
  config.trialLimits = TRIAL_LIMITS;
});

const LONG = 'x'.repeat(201);
const TOO_LONG = 'A name can have at most 200 characters.';
const subscribe = ({ owner }) => owner.post('/subscription', { subscriptionStatus: 'active' });

async function incidentLinkOf({ firm, job }) {
  const expiresAt = new Date(Date.now() + DAY).toISOString();
  return (await firm.office.post('/incident-links', { siteId: job.site.id, expiresAt })).url;
}

test('a trial has 200 emails a day and 2 GB, unless the operator says otherwise', () => {
  expect(readSettings({}).trialLimits).toEqual({ emailsPerDay: 200, storageMegabytes: 2048 });
  const { trialLimits } = readSettings({ TRIAL_EMAILS_PER_DAY: '5', TRIAL_STORAGE_MB: '10' });
  expect(trialLimits).toEqual({ emailsPerDay: 5, storageMegabytes: 10 });
});

test("past a trial's emails nothing is half done, and a subscription lifts the limit", async () => {
  const scene = await sceneOn(server);
  const { owner, office } = scene.firm;
  const lines = [{ text: 'Fan', qty: 1, unitPrice: '90' }];
  const { requestId } = scene.job.visit;
  const values = { requestId, lines, currency: 'EUR', customerEmail: newEmail() };
  const { id } = await office.post('/proposals', values);
  config.trialLimits = { ...TRIAL_LIMITS, emailsPerDay: 2 };
  const invite = () => owner.send('POST', '/invitations', { email: newEmail(), role: 'office' });
  for (const refusal of [await invite(), await office.send('POST', `/proposals/${id}/send`)]) {
    expect(refusal).toMatchObject({ status: 429, body: { code: 'email_limit' } });
  }
  expect((await office.get(`/proposals/${id}`)).status).toBe('draft');
  expect((await owner.get('/invitations')).items).toEqual([]);
  const report = { text: 'It hums', contactEmail: newEmail() };
  const page = await customerBrowser().post(await incidentLinkOf(scene), report, []);
  expect(page.text).toMatch(/limit of emails for today.*It hums/);
  await server.client().post('/auth/forgot', { email: owner.email });

  await subscribe(scene.firm);
  expect((await invite()).status).toBe(200);
});

test("past a trial's storage, answers land and photos wait on the device until there is room", async () => {
  const scene = await sceneOn(server);
  const { firm, phone, visitId, reading, stored } = scene;
  config.trialLimits = { ...TRIAL_LIMITS, storageMegabytes: 1 };
  const upload = (mark: string) =>
    firm.office.send('POST', '/files', fileForm(pictureOf(mark, 2 ** 20 - 300)));
  expect((await upload('first')).status).toBe(200);
  expect((await upload('first')).status).toBe(200);
  expect(await upload('second')).toMatchObject({
    status: 507,
    body: { code: 'storage_limit', message: expect.stringContaining('1 MB') },
  });
  const report = { text: 'It hums', contactEmail: newEmail() };
  const page = await customerBrowser().post(await incidentLinkOf(scene), report, [pictureOf('a')]);
  expect(page.text).toMatch(/It hums.*send your report without photos/);

  const key = await phone.photograph(visitId, pictureOf('on site', 600_000));
  for (const value of ['-18', '-19']) {
    await phone.type(reading, value);
    await phone.sync();
    expect(await stored()).toBe(value);
    expect(phone.engine.status().failure).toMatchObject({
      kind: 'storage_limit',
      message: expect.stringContaining('1 MB'),
    });
    expect(phone.engine.unsent()).toMatchObject({ rejected: [], files: [{ key }] });
    await phone.relaunch();
  }

  await subscribe(firm);
  await phone.sync();
  expect(phone.engine.unsent().files).toEqual([]);
  expect((await firm.office.send('GET', `/files/${key}`)).status).toBe(200);
});

test('a new name has at most 200 characters, and a currency exists, by every way in', async () => {
  const { firm, job, phone } = await sceneOn(server);
  const founder = await verifiedAccount(server);
  const setup = { name: LONG, currency: 'ERU', timeZone: 'UTC' };
  expect((await founder.send('POST', '/workspaces', setup)).body.fields).toEqual({
    name: TOO_LONG,
    currency: expect.stringContaining('ERU is not a currency'),
  });
  const { requestId } = job.visit;
  const lines = [{ text: 'Fan', qty: 1, unitPrice: '1,250.00' }];
  for (const [path, body, field] of [
    ['/customers', { name: LONG }, 'name'],
    ['/sites', { customerId: job.customer.id, name: 'Shop', contactName: LONG }, 'contactName'],
    ['/parts', { requestId, name: LONG }, 'name'],
    ['/templates', { name: LONG, items: [{ label: 'Seal', kind: 'check' }] }, 'name'],
    ['/proposals', { requestId, lines, currency: 'EUO', customerEmail: newEmail() }, 'currency'],
  ]) {
    const { status, body: refusal } = await firm.office.send('POST', path, body);
    expect([path, status, Object.keys(refusal.fields)]).toEqual([path, 400, [field]]);
  }
  await firm.office.post('/customers', { name: '😀'.repeat(200) });

  const unit = { siteId: job.site.id, name: LONG, serial: 'KT-1' };
  await expect(phone.write(`site:${job.site.id}`, 'equipment', unit)).rejects.toThrow(TOO_LONG);
  const id = randomUUID();
  const { rejected } = await wireDevice(firm.technician).sync(changesOf('equipment', id, unit));
  expect(rejected).toMatchObject([{ field: 'name', message: TOO_LONG }]);
  expect(await firm.office.get(`/equipment/${id}`)).toMatchObject({ serial: 'KT-1', name: null });
});

test('a longer name or an unknown currency that is stored already holds up nothing', async () => {
  const { firm, job, phone } = await sceneOn(server);
  const [{ id }] = job.units;
  const name = 'y'.repeat(20_000);
  await server.db.update(equipment).set({ name }).where(eq(equipment.id, id));
  const isFirm = eq(workspaces.id, firm.workspace.id);
  await server.db.update(workspaces).set({ name, currency: 'EUO' }).where(isFirm);
  await phone.sync();
  await phone.write(`site:${job.site.id}`, 'equipment', { name, serial: 'KT-2' }, id);
  await phone.sync();
  expect(await firm.office.get(`/equipment/${id}`)).toMatchObject({ name, serial: 'KT-2' });

  const path = `/workspaces/${firm.workspace.id}`;
  const values = { name, currency: 'EUO', phone: '0123' };
  const { revs: baseRevs } = await firm.owner.get(path);
  expect(await firm.owner.patch(path, { values, baseRevs })).toMatchObject(values);
});

test("an owner is emailed once in the trial's last days, unless they have subscribed", async () => {
  const [onTrial, subscribed] = [await server.createFirm(), await server.createFirm()];
  await subscribe(subscribed);
  const warnings = () =>
    server.emails
      .filter(({ subject }) => subject.includes('ends soon'))
      .map(({ to }) => to)
      .filter((to) =>
        [onTrial, subscribed].some((firm) => [firm.owner.email, firm.office.email].includes(to)),
      );
  for (const [days, expected] of [
    [15, []],
    [2, [onTrial.owner.email]],
    [2, [onTrial.owner.email]],
  ]) {
    server.clock.advance(days * DAY);
    await Promise.all([1, 2].map(() => warnOfEndingTrials(server.dependencies)));
    await deliverDueEmails(server.dependencies);
    expect(warnings()).toEqual(expected);
  }
});
