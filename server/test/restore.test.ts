import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';
import { queueEmail } from '../src/base/outbox/queue';
import { parseAdminCommand } from '../src/cli/adminCommands';
import { takeBackup } from '../src/cli/backup/take';
import { queryRows } from '../src/database/db';
import { issueReportLink } from '../src/services/reports/emailLinks';
import { findingsOf, PATIENCE, temporaryFolder } from './operating/scene';
import { customerBrowser, expectInactive } from './support/browser';
import { newEmail, PASSWORD, verifiedAccount, withNewPassword } from './support/client';
import { openTestDevice } from './support/device';
import { attachDocument, completeVisit } from './support/exports';
import { planJob } from './support/job';
import { deliverDueEmails, DAY, MINUTE, serverForFile, startServer } from './support/server';
import { serveBackup } from './upgrade/restored';

const original = await serverForFile();
afterEach(() => vi.useRealTimers());

const instantIn = (milliseconds) => new Date(Date.now() + milliseconds).toISOString();
const PERIOD = { from: instantIn(-9 * DAY).slice(0, 10), to: instantIn(DAY).slice(0, 10) };
const outcomeOf = async (client, path = '/customers') => {
  const { status, body } = await client.send('GET', path);
  return status === 200 ? 'ok' : body.code;
};

async function backUp(server) {
  const folder = join(temporaryFolder(), 'backup');
  await takeBackup(server.db, server.dependencies.files, folder);
  return folder;
}

const draftProposal = (office, job, customerEmail = newEmail('customer')) =>
  office.post('/proposals', {
    ...{ requestId: job.request.id, currency: 'EUR', customerEmail },
    lines: [{ text: 'Fan', qty: '1', unitPrice: '80' }],
  });

/** A sent proposal, open in its customer's browser. */
async function openedProposal(office, job) {
  const { id, customerEmail } = await draftProposal(office, job);
  await office.post(`/proposals/${id}/send`);
  const { text } = original.emails.findLast(({ to }) => to === customerEmail);
  const path = new URL(/http\S+/.exec(text)[0]).pathname;
  const browser = customerBrowser();
  await browser.post(`${original.url}${path}/code`);
  await browser.post(`${original.url}${path}/verify`, { code: original.codeFor(customerEmail) });
  const answer = (server, answer) => browser.post(`${server.url}${path}/answer`, { answer });
  return { id, answer, open: (server) => browser.open(server.url + path) };
}

/** As in the email of a report that is too large to attach. */
async function linkToReport({ office, workspace }, device, visitId) {
  await device.issueReport(visitId);
  await device.sync();
  const report = async () => (await office.get(`/reports?visitId=${visitId}`)).items[0];
  await expect.poll(async () => (await report()).pdfKey, { timeout: 60_000 }).toBeTruthy();
  const email = await office.post('/report-emails', {
    reportVersionId: (await report()).id,
    to: newEmail(),
  });
  const link = await issueReportLink(original.dependencies, workspace.id, email.id);
  expect((await customerBrowser().open(link.url)).status).toBe(200);
  return link;
}

/** One of each thing that takes a number. The package is exported. */
async function issueNumbers(office, job, { document, visit }) {
  // The same choice under the same note would give the earlier pack.
  const choice = { items: [{ type: 'document', id: document.id }], note: randomUUID() };
  const made = [
    await office.post('/requests', { siteId: job.site.id, title: 'Noisy fan' }),
    await draftProposal(office, job),
    await office.post('/evidence-packs', { equipmentId: job.units[0].id, ...choice }),
    await office.post('/invoice-packages', { ...PERIOD, items: [{ type: 'visit', id: visit.id }] }),
  ];
  await office.post(`/invoice-packages/${made[3].id}/review`);
  await office.get(`/invoice-packages/${made[3].id}/export.csv`);
  return made.map(({ number }) => number);
}

function expectBeyond(numbers, earlier) {
  numbers.forEach((number, kind) => expect(number).toBeGreaterThan(earlier[kind]));
}

test('a restore revives no access and issues no number again', { timeout: PATIENCE }, async () => {
  const firm = await original.createFirm();
  const { owner, office, technician } = firm;
  const [leaver, demoted] = [await firm.addMember('technician'), await firm.addMember('office')];
  const job = await planJob(firm);
  const device = await openTestDevice(technician, [job.visit.id]);
  const document = await attachDocument(office, job.units[0].id, 'Manual');
  const invoicedBefore = await completeVisit(technician, job, instantIn(-3 * DAY));
  const invoicedAfter = await completeVisit(technician, job, instantIn(-2 * DAY));
  await issueNumbers(office, job, { document, visit: invoicedBefore });
  const newLink = () =>
    office.post('/incident-links', { siteId: job.site.id, expiresAt: instantIn(DAY) });
  const [revoked, keptLink] = [await newLink(), await newLink()];
  const withdrawn = await openedProposal(office, job);
  const accepted = await openedProposal(office, job);
  const unanswered = await openedProposal(office, job);
  const invitation = await owner.post('/invitations', { email: newEmail(), role: 'owner' });
  await original.client().post('/auth/forgot', { email: office.email });
  const spentCode = { email: office.email, code: original.codeFor(office.email) };
  const reportLink = await linkToReport(firm, device, job.visit.id);
  const queued = { to: newEmail(), subject: 'Join us', text: 'It waited for the mail server.' };
  await queueEmail(original.db, original.dependencies, queued);

  const backup = await backUp(original);

  await original.client().post('/auth/reset', { ...spentCode, password: 'a new password' });
  await owner.delete(`/members/${leaver.id}`);
  await owner.patch(`/members/${demoted.id}`, { role: 'technician' });
  await owner.delete(`/invitations/${invitation.id}`);
  await owner.post(`/incident-links/${revoked.id}/revoke`);
  await owner.post(`/proposals/${withdrawn.id}/withdraw`);
  await accepted.answer(original, 'accepted');
  await device.note(job.visit.id, 'After the backup');
  expect(await device.sync()).toBeNull();
  await owner.delete(`/members/${technician.id}/sessions`);
  const lostNumbers = await issueNumbers(owner, job, { document, visit: invoicedAfter });

  const { server, told } = await serveBackup(backup);
  const visitor = server.client();
  const page = ({ url }) => customerBrowser().open(url.replace(original.url, server.url));
  expect(told).toContain(`Polar Service (trial): ${owner.email}`);

  for (const { token, email } of [owner, office, technician, leaver, demoted]) {
    expect(await outcomeOf(server.client(token))).toBe('unauthenticated');
    expect(await visitor.send('POST', '/auth/signin', { email, password: PASSWORD })).toMatchObject(
      {
        status: 401,
        body: { code: 'password_reset_required' },
      },
    );
  }
  const replayed = await visitor.send('POST', '/auth/reset', { ...spentCode, password: PASSWORD });
  expect(replayed.body.code).toBe('code_invalid');
  const asLeaver = await withNewPassword(server, leaver.email);
  const asDemoted = await withNewPassword(server, demoted.email);
  for (const member of [asLeaver, asDemoted])
    expect(await outcomeOf(member)).toBe('member_unconfirmed');
  const invited = await verifiedAccount(server, 'Ivy', invitation.email);
  expect((await invited.get('/me')).member).toBeNull();
  expect(await outcomeOf(invited)).toBe('workspace_required');
  expect((await invited.send('POST', `/my-invitations/${invitation.id}/accept`)).status).toBe(404);
  for (const link of [revoked, keptLink, reportLink]) expectInactive(await page(link));
  await deliverDueEmails(server.dependencies);
  expect(server.emails.map(({ to }) => to)).not.toContain(queued.to);
  expectInactive(await withdrawn.answer(server, 'accepted'));
  expectInactive(await accepted.answer(server, 'declined'));
  device.member = await withNewPassword(server, technician.email);
  expect(await device.sync()).toMatchObject({ kind: 'unconfirmed' });

  const asOwner = await withNewPassword(server, owner.email);
  expect((await asOwner.get('/me')).waiting.restoreReview).toBe(true);
  const { review } = await asOwner.get('/restore');
  expect(review).toMatchObject({
    owners: [{ id: owner.id }],
    members: { length: 4 },
    invitations: [{ id: invitation.id }],
    incidentLinks: [{ siteName: 'Dock Street' }, { customerName: 'Harbour Foods' }],
    proposals: [withdrawn, accepted, unanswered].map(({ id }) => ({ id })),
  });
  expect((await asOwner.send('POST', '/restore/finish')).body.code).toBe('review_unfinished');
  expect((await asOwner.send('POST', `/proposals/${unanswered.id}/resend`)).body.code).toBe(
    'proposal_unconfirmed',
  );
  await asOwner.delete(`/members/${leaver.id}`);
  await asOwner.delete(`/invitations/${invitation.id}`);
  await asOwner.post(`/incident-links/${revoked.id}/revoke`);
  const items = [
    ...[office, technician, keptLink, unanswered].map(({ id }) => ({ id })),
    { id: demoted.id, role: 'technician' },
    { id: withdrawn.id, status: 'withdrawn' },
    { id: accepted.id, status: 'accepted' },
  ];
  await asOwner.post('/restore/confirm', { items });
  const stale = { items: [{ id: demoted.id, role: 'office' }] };
  expect((await asOwner.send('POST', '/restore/confirm', stale)).body.code).toBe('already_settled');
  await asOwner.post('/restore/finish');
  expect(await asOwner.get('/restore')).toEqual({ review: null });

  expect(await outcomeOf(asLeaver)).toBe('member_removed');
  expect([await outcomeOf(asDemoted), await outcomeOf(asDemoted, '/proposals')]).toEqual([
    'ok',
    'forbidden',
  ]);
  expectInactive(await page(revoked));
  expect((await page(keptLink)).text).toContain('Dock Street');
  expectInactive(await withdrawn.open(server));
  expect((await unanswered.open(server)).status).toBe(200);
  for (const proposal of [accepted, unanswered]) await proposal.answer(server, 'declined');
  expect((await asOwner.get(`/proposals/${accepted.id}`)).status).toBe('accepted');
  // The browser's pass is from the backup, so it needs a new code first.
  expect((await asOwner.get(`/proposals/${unanswered.id}`)).status).toBe('sent');
  expect(await device.sync()).toBeNull();
  expect((await asOwner.get('/findings')).items).toMatchObject([{ text: 'After the backup' }]);

  const newJob = await planJob({ office: asOwner, technician });
  const doneSince = await completeVisit(asOwner, newJob, instantIn(0));
  const planRepair = (times) => newJob.planVisit({ ...times, requestId: job.request.id });
  await completeVisit(asOwner, { ...job, planVisit: planRepair }, instantIn(0));
  const offered = (await asOwner.get(`/invoicing/work?${new URLSearchParams(PERIOD)}`)).items;
  const flagsOf = ({ id }) => offered.find((line) => line.id === id).flags.map(({ kind }) => kind);
  expect([invoicedBefore, invoicedAfter, doneSince].map(flagsOf)).toEqual([
    ['exported'],
    ['restored'],
    [],
  ]);
  expect(flagsOf(accepted)).toEqual(['restored']);
  expect(newJob.request.number).toBe(review.firstNumber);
  const firstNumbers = await issueNumbers(asOwner, job, { document, visit: invoicedAfter });
  expectBeyond(firstNumbers, lostNumbers);

  // The same backup again, a minute on.
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + MINUTE, shouldAdvanceTime: true });
  const again = await withNewPassword((await serveBackup(backup)).server, owner.email);
  expectBeyond(await issueNumbers(again, job, { document, visit: invoicedAfter }), firstNumbers);
});

test('someone who joined after the backup is invited again, and their device gives its work back', async () => {
  const firm = await original.createFirm();
  const { visit } = await planJob(firm);
  const backup = await backUp(original);
  const newcomer = await firm.addMember('technician');
  const device = await openTestDevice(newcomer, [visit.id]);
  await device.note(visit.id, 'On my first day');
  expect(await device.sync()).toBeNull();

  const { server } = await serveBackup(backup);
  const owner = await withNewPassword(server, firm.owner.email);
  await owner.post('/invitations', { email: newcomer.email, role: 'technician' });
  device.member = await verifiedAccount(server, newcomer.name, newcomer.email);
  // The app lets a device's work travel only as the member who did it.
  expect((await device.member.get('/me')).member.id).toBe(newcomer.id);
  expect(await device.sync()).toBeNull();
  expect((await owner.get('/findings')).items).toMatchObject([{ text: 'On my first day' }]);
});

test('someone who came back after the backup keeps their sent work until they are invited again', async () => {
  const firm = await original.createFirm();
  const { visit } = await planJob(firm);
  const { id, email } = firm.technician;
  const forgotten = await openTestDevice(firm.technician, [visit.id]);
  await forgotten.note(visit.id, 'Before I left');
  await forgotten.sync();
  await firm.owner.delete(`/members/${id}`);
  const backup = await backUp(original);
  async function comeBack(owner, member) {
    await owner.post('/invitations', { email, role: 'technician' });
    const [invitation] = (await member.get('/my-invitations')).items;
    await member.post(`/my-invitations/${invitation.id}/accept`);
    return member;
  }
  const returned = await comeBack(firm.owner, await withNewPassword(original, email));
  const device = await openTestDevice({ ...returned, id }, [visit.id]);
  await device.note(visit.id, 'Since I came back');
  expect(await device.sync()).toBeNull();

  const { server } = await serveBackup(backup);
  forgotten.member = device.member = await withNewPassword(server, email);
  for (const each of [forgotten, device]) expect((await each.sync()).kind).toBe('removed');
  expect(forgotten.engine.downloadedScopes()).toEqual([]);
  expect(forgotten.engine.status()).toMatchObject({ removed: true, holdsLostWork: false });
  await device.relaunch();
  expect(device.engine.status()).toMatchObject({ removed: true, holdsLostWork: true });

  const owner = await withNewPassword(server, firm.owner.email);
  await comeBack(owner, device.member);
  expect(await device.sync()).toBeNull();
  expect(device.engine.status()).toMatchObject({ removed: false, holdsLostWork: false });
  expect(await findingsOf(owner, visit.id)).toEqual(['Before I left', 'Since I came back']);
});

test('with SIGNUP=invited, an invitation from the backup admits nobody until it is confirmed', async ({
  onTestFinished,
}) => {
  const server = await startServer({ config: { signup: 'invited' } });
  onTestFinished(server.close);
  const { owner } = await server.createFirm();
  const { id, email } = await owner.post('/invitations', { email: newEmail(), role: 'office' });
  await parseAdminCommand(['after-restore', instantIn(-DAY)])(server.dependencies);
  await expect(verifiedAccount(server, 'Ivy', email)).rejects.toThrow('invitation_required');

  await (await withNewPassword(server, owner.email)).post('/restore/confirm', { items: [{ id }] });
  expect(await outcomeOf(await verifiedAccount(server, 'Ivy', email))).toBe('ok');
});

test('the operator shuts out an owner who has since left', async ({ onTestFinished }) => {
  const server = await startServer();
  onTestFinished(server.close);
  const { owner: former, office: heir } = await server.createFirm();
  const admin = (...words) => parseAdminCommand(words)(server.dependencies);
  expect(await admin('restore-owner', heir.email)).toMatchObject({ ok: false });

  expect((await admin('after-restore', instantIn(-DAY))).message).toContain(former.email);
  expect(await outcomeOf(former)).toBe('unauthenticated');
  expect(await admin('restore-owner', heir.email)).toMatchObject({ ok: true });
  expect(await outcomeOf(await withNewPassword(server, former.email))).toBe('member_unconfirmed');

  const asHeir = await withNewPassword(server, heir.email);
  const { review } = await asHeir.get('/restore');
  expect(review.members).toContainEqual(expect.objectContaining({ id: former.id, role: 'owner' }));
  expect(review.firstNumber).toBeGreaterThan(DAY / 1000);
  expect((await asHeir.send('DELETE', `/members/${heir.id}`)).body.code).toBe('last_owner');
});

test('a backup from the first release is distrusted like any other', async () => {
  const backup = join(import.meta.dirname, 'upgrade/fixtures/database-1-device-1/database');
  const { server } = await serveBackup(backup);
  const email = 'technician@fixture.test';
  expect(
    (await server.client().send('POST', '/auth/signin', { email, password: PASSWORD })).status,
  ).toBe(401);
  expect(await outcomeOf(await withNewPassword(server, email))).toBe('member_unconfirmed');
});

test('every stored secret is one that a restore ends or holds', async () => {
  const columns = await queryRows(
    original.db,
    sql`select table_name || '.' || column_name as name from information_schema.columns
      where table_schema = 'public' and column_name ~ '(?<!content)_hash$' order by 1`,
  );
  expect(columns.map(({ name }) => name).sort()).toEqual([
    'email_codes.code_hash',
    'incident_links.token_hash',
    'proposal_links.token_hash',
    'proposal_passes.pass_hash',
    'report_links.token_hash',
    'sessions.token_hash',
    'users.password_hash',
  ]);
});
