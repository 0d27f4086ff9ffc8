import { LIMITS } from '@emw/core/limits';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { workspaces } from '../../src/models/workspaces';
import { hasChanges, losingAnswers, offline, type Network } from '../support/device';
import { serverForFile } from '../support/server';
import { sceneOn } from './scene';

const server = await serverForFile();
const answering =
  (status: number, body: unknown = ''): Network =>
  async () => ({ status, body });
const altering =
  (change: object): Network =>
  async (call) => ({
    status: 200,
    body: { ...((await call.deliver()).body as object), ...change },
  });

describe('an answer that acknowledges nothing', () => {
  test.each([
    ['no network', offline, 'unreachable'],
    ['a time-out', losingAnswers, 'unreachable'],
    ['a 429', answering(429), 'server'],
    ['a 502', answering(502), 'server'],
    ['a 507', answering(507, { code: 'storage_full', message: 'Full.' }), 'server_full'],
    ['a login page', answering(200, '<html></html>'), 'not_our_server'],
    ["a login page's 401", answering(401, '<html></html>'), 'not_our_server'],
    ["a proxy's 400", answering(400, '<html></html>'), 'not_our_server'],
    ["another batch's answer", altering({ batchId: 'other' }), 'not_our_server'],
    ['an answer that leaves a change out', altering({ applied: [] }), 'not_our_server'],
  ])('%s keeps the batch, which is repeated unchanged', async (_name, network, kind) => {
    const { phone, reading, stored } = await sceneOn(server);
    await phone.type(reading, '5');
    await phone.sync(network);
    expect(phone.engine.status()).toMatchObject({ failure: { kind }, waitingChanges: 1 });
    await phone.sync();
    const [first, second] = phone.calls.filter(hasChanges).map(({ body }) => body);
    expect([second.batchId, second.changes]).toEqual([first.batchId, first.changes]);
    expect([await stored(), phone.engine.status().failure]).toEqual(['5', null]);
  });

  test('an answer after a wipe is dropped', async () => {
    const { phone, reading } = await sceneOn(server);
    await phone.type(reading, '5');
    await phone.sync((call) => call.deliver().finally(() => phone.engine.wipe()));
    expect(phone.disk.values.size).toBe(0);
  });
});

describe('a batch that the server cannot take', () => {
  test.each([400, 413, 500])('a %i splits it until one record needs attention', async (status) => {
    const { phone, visitId, findings } = await sceneOn(server);
    for (const text of ['A', 'B', 'Poison', 'D', 'E']) await phone.note(visitId, text);
    const refusing = answering(status, { code: 'invalid', message: 'No.' });
    const network: Network = (call) =>
      JSON.stringify(call.body).includes('Poison') ? refusing(call) : call.deliver();
    for (let tries = 0; tries < 3; tries++) await phone.sync(network);

    expect(await findings()).toEqual(['A', 'B', 'D', 'E']);
    const { rejected } = phone.engine.unsent();
    expect(rejected.map(({ value }) => value)).toEqual([visitId, 'Poison']);
    await phone.engine.retryRecord('finding', rejected[0].recordId);
    await phone.sync();
    expect(await findings()).toContain('Poison');
  });

  test('a batch that always meets a 500 does not hide a restored server', async () => {
    const { phone, visitId, backUp, findings } = await sceneOn(server);
    const backup = await backUp();
    await phone.note(visitId, 'Ice');
    await phone.sync();
    await backup.restore();
    await phone.note(visitId, 'Poison');
    const network: Network = (call) =>
      JSON.stringify(call.body).includes('Poison') ? answering(500)(call) : call.deliver();
    for (let tries = 0; tries < 3; tries++) await phone.sync(network);
    expect([await findings(), phone.engine.status().waitingChanges]).toEqual([['Ice'], 0]);
  });

  test('500s while reads fail too set nothing aside', async () => {
    const { phone, reading } = await sceneOn(server);
    await phone.type(reading, '5');
    for (let tries = 0; tries < 6; tries++) await phone.sync(answering(500));
    expect(phone.engine.status()).toMatchObject({ waitingChanges: 1, rejectedChanges: 0 });
  });
});

describe('a rejected record', () => {
  /** The device still believes that its member is in the office. */
  async function planForSomeoneElse() {
    const scene = await sceneOn(server);
    const { phone, job, firm } = scene;
    const giveRole = (role) => firm.owner.patch(`/members/${firm.technician.id}`, { role });
    await giveRole('office');
    await phone.sync();
    await giveRole('technician');
    const { requestId, templateVersionId, startAt, endAt } = job.visit;
    const visit = { requestId, templateVersionId, startAt, endAt, technicianId: firm.office.id };
    const id = crypto.randomUUID();
    await phone.write(`visit:${id}`, 'visit', visit, id);
    await phone.note(id, 'Ice');
    await phone.sync();
    const codes = new Set(phone.engine.unsent().rejected.map(({ code }) => code));
    expect(codes).toEqual(new Set(['forbidden', 'parent_rejected']));
    return { ...scene, id };
  }

  test('goes again with its children once one field is mended', async () => {
    const { phone, firm, id, list } = await planForSomeoneElse();
    await phone.write(`visit:${id}`, 'visit', { technicianId: firm.technician.id }, id);
    await phone.sync();
    expect(await list(`/findings?visitId=${id}`)).toHaveLength(1);
    expect(phone.engine.status().rejectedChanges).toBe(0);
  });

  test('is discarded with its children', async () => {
    const { phone, id } = await planForSomeoneElse();
    await phone.engine.discardRecord('visit', id);
    expect(phone.engine.unsent().scopes.size).toBe(0);
  });
});

describe('losing access', () => {
  test('a removed member keeps their unsent work and no other copy', async () => {
    const { phone, firm, job, reading } = await sceneOn(server);
    const other = await job.planVisit();
    await phone.engine.download([other.visit.id]);
    await phone.type(reading, '5');
    await firm.owner.delete(`/members/${firm.technician.id}`);
    expect((await phone.sync())?.kind).toBe('removed');
    await phone.relaunch();
    expect(phone.engine.status()).toMatchObject({ removed: true, waitingChanges: 1 });
    const scopes = phone.engine.downloadedScopes().map(({ scope }) => scope);
    expect(scopes.sort()).toEqual([`site:${job.site.id}`, job.scope]);
  });

  test('a 402 keeps the work and still refreshes copies', async () => {
    const { phone, firm, visitId, reading, officeTypes, findings } = await sceneOn(server);
    const subscribe = (subscriptionStatus: 'active' | 'expired') =>
      server.db
        .update(workspaces)
        .set({ subscriptionStatus })
        .where(eq(workspaces.id, firm.owner.workspaceId));
    await phone.note(visitId, 'Ice');
    await officeTypes('1');
    await subscribe('expired');
    expect((await phone.sync())?.kind).toBe('subscription');
    expect([phone.shown(reading), phone.engine.status().waitingChanges]).toEqual(['1', 2]);
    expect(phone.engine.view.all('workspace')[0].values.subscriptionStatus).toBe('expired');
    await subscribe('active');
    await phone.sync();
    expect(await findings()).toEqual(['Ice']);
  });
});

test('more than 200 scopes are refreshed in pages', { timeout: 240_000 }, async () => {
  const { phone, laptop, job } = await sceneOn(server);
  const { requestId, templateVersionId, startAt, endAt, technicianId } = job.visit;
  const ids = Array.from({ length: 230 }, () => crypto.randomUUID());
  for (const id of ids) {
    const visit = { requestId, templateVersionId, startAt, endAt, technicianId };
    await laptop.write(`visit:${id}`, 'visit', visit, id);
  }
  await laptop.sync();
  expect(await phone.engine.download(ids)).toBeNull();
  for (const id of ids) await laptop.note(id, 'Ice');
  await laptop.sync();

  expect(await phone.sync()).toBeNull();
  expect(phone.engine.view.all('finding')).toHaveLength(230);
  phone.calls = [];
  expect(await phone.sync()).toBeNull();
  const pages = phone.calls.map(({ body }) => Object.keys(body.held).length);
  expect(pages).toEqual([LIMITS.syncScopes, 34]);
});
