import { definitionOf } from '@emw/core/records/registry';
import { WORK_TYPES } from '@emw/core/records/visitRecords';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { unconfirmed } from '../../src/models/restores';
import { seedDemo } from '../../src/seed/demo';
import { newEmail, PASSWORD, verifiedAccount } from '../support/client';
import { sampleOf } from '../support/samples';
import { DAY, serverForFile } from '../support/server';
import * as expected from './expected';
import { PERIOD, ROUTES, targetsOf, walk } from './walk';

const server = await serverForFile();
const accounts = await seedDemo(server.dependencies);
afterEach(() => server.clock.reset());

async function signedIn(role: string) {
  const account = accounts.find((each) => each.role === role);
  return server.client((await server.client().post('/auth/signin', account)).token);
}

const owner = await signedIn('owner');
const { workspace } = await owner.get('/me');
const listed = async (path: string) => (await owner.get(path)).items;

// The visit's request gets a sent proposal, so that every answer about it has something to leak.
const [report] = await listed('/reports');
const { requestId, equipmentIds } = await owner.get(`/visits/${report.visitId}`);
const request = await owner.get(`/requests/${requestId}`);
await owner.patch(`/requests/${requestId}`, { values: { status: 'open' }, baseRevs: request.revs });
const proposal = await owner.post('/proposals', {
  ...{ requestId, currency: 'EUR', customerEmail: 'buyer@secret.example' },
  lines: [{ text: 'Confidential cold offer', qty: '1', unitPrice: '7351.27' }],
});
await owner.post(`/proposals/${proposal.id}/send`, { baseRevs: proposal.revs });
const PROPOSAL_DATA = [proposal.id, 'buyer@secret', 'Confidential', '7351.27', '7,351.27', '"P-0'];

await owner.post('/report-emails', { reportVersionId: report.id, to: newEmail() });
await owner.post('/invitations', { email: newEmail(), role: 'office' });
const expiresAt = new Date(Date.now() + 60 * DAY).toISOString();
await owner.post('/incident-links', { siteId: request.siteId, expiresAt });
const items = [{ type: 'report', id: report.id }];
await owner.post('/evidence-packs', { equipmentId: equipmentIds[0], items });
const [{ fileKey }] = await listed('/photos');
await owner.post('/documents', { ownerType: 'equipment', ownerId: equipmentIds[0], fileKey });
for (const type of WORK_TYPES) {
  const path = `/${definitionOf(type).collection}`;
  const known = { visitId: report.visitId, equipmentId: equipmentIds[0], fileKey };
  if ((await listed(path)).length === 0) await owner.post(path, sampleOf(type, known));
}
await owner.post('/maintenance-plans', {
  ...{ equipmentId: equipmentIds[0], nextAction: 'Service', intervalDays: 90 },
  ...{ nextDue: '2020-01-01', templateId: (await listed('/templates'))[0].id },
});
const invoiced = await owner.post('/invoice-packages', {
  ...PERIOD,
  items: [{ type: 'visit', id: report.visitId }],
});
await owner.post(`/invoice-packages/${invoiced.id}/review`);
await owner.get(`/invoice-packages/${invoiced.id}/export.csv`);
// The walk undoes the demo's import. A unit that has been edited stays, and still has a label.
const [imported] = await listed('/equipment?name=Wine cabinet');
await owner.patch(`/equipment/${imported.id}`, { values: { tag: 'W-1' }, baseRevs: imported.revs });
const members = await listed('/members');
await signedIn('owner');
const spareSession = (await listed('/sessions')).find(({ current }) => !current);
const rival = await server.createFirm();
await rival.owner.post('/invitations', {
  email: (await owner.get('/me')).account.email,
  role: 'office',
});
const targets = await targetsOf(owner, {
  sessions: spareSession.id,
  ...{ visits: report.visitId, requests: requestId, proposals: proposal.id },
  ...{ sites: request.siteId, equipment: equipmentIds[0] },
  files: fileKey,
  labels: (await owner.get(`/equipment/${equipmentIds[0]}`)).qrCode,
  'invoice-packages': invoiced.id,
  members: members.find(({ email }) => accounts.every((account) => account.email !== email)).id,
});

const rowsOf = async (query) => (await server.db.execute(query)).rows;
const columnsLike = (pattern: string) =>
  rowsOf(sql`select table_name, column_name from information_schema.columns
    where table_schema = 'public' and column_name ~ ${pattern} order by 1, 2`);

async function everythingInTheWorkspace() {
  const rows = [];
  for (const { table_name } of await columnsLike('^workspace_id$')) {
    const table = sql.identifier(table_name);
    rows.push(
      ...(await rowsOf(
        sql`select t::text from ${table} t where workspace_id = ${workspace.id} order by 1`,
      )),
    );
  }
  return JSON.stringify(rows);
}

/** What stands for a password, a session, a code or a link. A report's hash is no secret. */
async function storedHashes() {
  const hashes = [];
  for (const { table_name, column_name } of await columnsLike('(?<!content)_hash$')) {
    const [table, column] = [table_name, column_name].map((name) => sql.identifier(name));
    const rows = await rowsOf(sql`select ${column} as hash from ${table}`);
    hashes.push(...rows.flatMap(({ hash }) => hash ?? []));
  }
  return hashes;
}

const leaks = (answers, secrets: string[]) =>
  answers.flatMap(({ route, text }) =>
    secrets.filter((secret) => text.includes(secret)).map((secret) => `${route}: ${secret}`),
  );

const isOpenToAccounts = (route: string) =>
  expected.isPublic(route) || expected.needsNoVerification(route);
const isForMembers = (route: string) =>
  !isOpenToAccounts(route) && !expected.needsNoWorkspace(route);

/** `refusalOf` gives the refusal that a route owes this caller, or nothing if it must let them in. */
async function expectAnswers(caller, refusalOf: (route: string) => string | false, body = {}) {
  const hashes = await storedHashes();
  const answers = await walk(caller, targets, body);
  for (const { route, outcome, body } of answers) {
    const refusal = refusalOf(route);
    if (refusal) {
      expect.soft(outcome, route).toBe(refusal);
      expect
        .soft(Object.keys(body).join(), route)
        .toMatch(/^code,message(,email|,memberId,(sessionEnded(,removedAt)?|workspaceId))?$/);
    } else {
      expect.soft(outcome, route).toMatch(/^(ok|40[049] )/);
    }
  }
  expect(hashes.length).toBeGreaterThan(accounts.length);
  expect(leaks(answers, [...hashes, '$argon2'])).toEqual([]);
  return answers;
}

const refusalByRole = (role: string) => (route: string) =>
  isForMembers(route) && !expected.rolesFor(route).includes(role) && '403 forbidden';

function expectReadsToWork(answers, role: string) {
  const reads = answers.filter(({ route }) => /^GET|\/sync$/.test(route));
  const failed = reads.filter(({ route, status }) => status !== 200 && !refusalByRole(role)(route));
  expect(failed.map(({ route, text }) => `${route}: ${text}`)).toEqual([]);
}

describe(`each of the ${ROUTES.length} routes`, { timeout: 120_000 }, () => {
  test.each([undefined, 'made-up'])('refuses the token %s, unless it is public', async (token) => {
    await expectAnswers(
      server.client(token),
      (route) => !expected.isPublic(route) && '401 unauthenticated',
    );
  });

  test('refuses an unverified account', async () => {
    const form = { name: 'Una', email: newEmail(), password: PASSWORD };
    const { token } = await server.client().post('/auth/signup', form);
    await expectAnswers(
      server.client(token),
      (route) => !isOpenToAccounts(route) && '403 email_unverified',
    );
  });

  test('refuses an account without a workspace, and a removed member', async () => {
    const alone = await verifiedAccount(server);
    await expectAnswers(alone, (route) => isForMembers(route) && '403 workspace_required');

    const firm = await server.createFirm();
    await firm.owner.delete(`/members/${firm.office.id}`);
    await expectAnswers(firm.office, (route) => !isOpenToAccounts(route) && '403 member_removed');
    const { token } = await server.client().post('/auth/signin', firm.office);
    await expectAnswers(
      server.client(token),
      (route) => (isForMembers(route) || route === 'GET /me') && '403 member_removed',
    );
  });

  test('refuses a member whom no owner has confirmed after a restore', async () => {
    const { office } = await server.createFirm();
    await server.db.insert(unconfirmed).values({ workspaceId: office.workspaceId, id: office.id });
    await expectAnswers(
      office,
      (route) => (isForMembers(route) || route === 'GET /me') && '403 member_unconfirmed',
    );
  });

  test("shows and changes nothing of a workspace for another's owner", async () => {
    const { ids, visit } = targets;
    const { owner: stranger } = await server.createFirm();
    const before = await everythingInTheWorkspace();
    // Enough for most writes to be valid, were these records the stranger's own.
    const references = {
      ...{ customerId: ids.customers, siteId: ids.sites, equipmentId: ids.equipment },
      ...{ requestId, visitId: visit.id, ownerType: 'visit', ownerId: visit.id, equipmentIds },
      ...{ technicianId: visit.technicianId, templateVersionId: visit.templateVersionId },
      ...{ templateId: ids.templates, fileKey: ids.files, requestIds: [requestId] },
    };
    const answers = await expectAnswers(stranger, () => false, {
      ...{
        ...references,
        name: 'Mine',
        title: 'Mine',
        text: 'Mine',
        role: 'office',
        answer: 'accepted',
        reason: 'Mine',
        cancelReason: 'Mine',
        minutesEach: 30,
        ...PERIOD,
      },
      ...{ startAt: visit.startAt, endAt: visit.endAt, lateWorkAt: visit.endAt, expiresAt },
      ...{ items: [{ label: 'Mine', kind: 'check' }], values: { name: 'Mine' }, baseRevs: {} },
    });

    for (const { route, outcome } of answers.filter(({ route }) => route.includes('/:'))) {
      const missing = route === 'GET /labels/:code' ? 'not_authorized' : 'not_found';
      expect.soft(outcome, route).toBe(`404 ${missing}`);
    }
    const names = [...members, ...(await listed('/customers')), ...(await listed('/sites'))];
    const theirs = [
      ...new Set(before.match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g)),
      ...[workspace, ...names].map(({ name }) => name),
    ];
    // A scope that was asked for is named back as gone, which is what a missing one gets.
    const told = answers.map((answer) => ({
      ...answer,
      text: answer.text.replace(/"gone":\[.*?\]/, ''),
    }));
    expect(leaks(told, theirs)).toEqual([]);
    expect(await everythingInTheWorkspace()).toBe(before);
  });

  test('shows a technician no proposal', async () => {
    const answers = await expectAnswers(await signedIn('technician'), refusalByRole('technician'));
    expectReadsToWork(answers, 'technician');
    expect(leaks(answers, PROPOSAL_DATA)).toEqual([]);
  });

  test.each(['office', 'owner'])('admits the %s where the role allows', async (role) => {
    const answers = await expectAnswers(await signedIn(role), refusalByRole(role));
    expectReadsToWork(answers, role);
    expect(leaks(answers, PROPOSAL_DATA)).not.toEqual([]);
  });

  test.each(['technician', 'office', 'owner'])(
    'acceptance check 12: after the trial the %s can read and export, but not write',
    async (role) => {
      server.clock.set(new Date(Date.parse(workspace.trialEndsAt) + 1000));
      const isLocked = (route: string) => isForMembers(route) && !expected.worksAfterTrial(route);
      const answers = await expectAnswers(
        await signedIn(role),
        (route) => refusalByRole(role)(route) || (isLocked(route) && '402 subscription_required'),
      );
      expectReadsToWork(answers, role);
    },
  );
});
