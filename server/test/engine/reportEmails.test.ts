import { TRIAL_LIMITS } from '@emw/core/rules/trial';
import { reportEmailEdit } from '@emw/core/sync/device/report/emails';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { smtpSender } from '../../src/base/email';
import { files } from '../../src/models/files';
import { customerBrowser, expectInactive } from '../support/browser';
import { newEmail } from '../support/client';
import { losingAnswers, offline, working } from '../support/device';
import { deliverDueEmails, DAY, MINUTE, serverForFile } from '../support/server';
import { startSmtp } from '../support/smtp';
import { sceneOn } from './scene';

const server = await serverForFile();
const { dependencies } = server;
const recording = dependencies.email;
afterEach(() => {
  server.clock.reset();
  dependencies.email = recording;
  dependencies.config.trialLimits = TRIAL_LIMITS;
});

const PATIENT = { timeout: 20_000 };
const sentTo = (address: string) => server.emails.filter(({ to }) => to === address);

async function later(milliseconds: number) {
  server.clock.advance(milliseconds);
  await deliverDueEmails(dependencies);
}

async function signedScene() {
  const scene = await sceneOn(server);
  const { phone, laptop, visitId, firm } = scene;
  await phone.sign(visitId);
  const [{ id: reportVersionId }] = phone.engine.view.all('report');
  const [{ id: signatureId }] = phone.engine.view.all('signature');

  async function email(device = phone, to = newEmail('customer')) {
    const id = randomUUID();
    await device.engine.edit(reportEmailEdit({ visitId, reportVersionId, signatureId }, id, to));
    async function asTheOfficeSeesIt() {
      await deliverDueEmails(dependencies);
      await laptop.sync();
      return laptop.engine.view.get('reportEmail', id)?.values;
    }
    return { to, asTheOfficeSeesIt };
  }

  async function keptPdf() {
    await expect.poll(async () => (await scene.list('/reports'))[0].pdfKey, PATIENT).toBeTruthy();
    const [{ pdfKey }] = await scene.list('/reports');
    return { pdfKey, bytes: await firm.office.get(`/files/${pdfKey}`) };
  }
  const notices = async () => (await firm.office.get('/notifications')).items;
  return { ...scene, email, keptPdf, notices };
}

async function throughSmtp() {
  const smtp = await startSmtp();
  onTestFinished(() => smtp.close());
  dependencies.email = smtpSender(smtp.url, 'service@example.test');
  return smtp;
}

test('asked for offline, the kept PDF goes once when it exists, whatever is repeated', async () => {
  const { phone, email, keptPdf } = await signedScene();
  const { to, asTheOfficeSeesIt } = await email();
  await phone.sync(offline);
  await phone.sync(losingAnswers);
  await phone.sync((call) => (call.kind === 'upload' ? offline(call) : working(call)));
  await later(5 * DAY);
  expect(await asTheOfficeSeesIt()).toMatchObject({ status: 'waiting', problem: null });
  expect(sentTo(to)).toEqual([]);

  await phone.sync();
  await expect.poll(asTheOfficeSeesIt, PATIENT).toMatchObject({ status: 'sent', asLink: false });
  await later(DAY);
  expect(sentTo(to)).toMatchObject([
    {
      subject: expect.stringMatching(/^Service report R-0001.* from Polar Service$/),
      attachments: [
        { filename: expect.stringMatching(/\.pdf$/), content: (await keptPdf()).bytes },
      ],
    },
  ]);
});

test('given back to a restored server it is not sent twice, and the office is told why', async () => {
  const { phone, email, backUp, notices } = await signedScene();
  const backup = await backUp();
  const { to, asTheOfficeSeesIt } = await email();
  await phone.sync();
  await expect.poll(() => sentTo(to), PATIENT).toHaveLength(1);
  await expect.poll(asTheOfficeSeesIt, PATIENT).toMatchObject({ status: 'sent' });
  await backup.restore();
  await phone.sync();
  await phone.sync();
  expect(await asTheOfficeSeesIt()).toMatchObject({ status: 'failed' });
  expect((await notices())[0].message).toContain('restored from a backup');
  expect(sentTo(to)).toHaveLength(1);
});

test('the office is told of a refusal, and sends it to another address after closing', async () => {
  const { firm, job, visitId, phone, laptop, email, notices } = await signedScene();
  const smtp = await throughSmtp();
  smtp.mood = 'no_such_user';
  const first = await email();
  await phone.sync();
  await expect.poll(first.asTheOfficeSeesIt, PATIENT).toMatchObject({ status: 'failed' });
  expect((await notices())[0]).toMatchObject({
    ...{ kind: 'email_failed', targetId: visitId },
    message: expect.stringContaining(first.to),
  });

  smtp.mood = 'well';
  await firm.office.post(`/requests/${job.visit.requestId}/close`);
  const second = await email(laptop);
  await expect.poll(second.asTheOfficeSeesIt, PATIENT).toMatchObject({ status: 'sent' });
  expect(smtp.inbox).toMatchObject([
    { to: second.to, source: expect.stringContaining('application/pdf') },
  ]);
  expect(await firm.office.get(`/visits/${visitId}`)).toMatchObject({ lateWorkAt: null });
});

test('a PDF too large for mail, or for this mail server, goes as a link that expires', async () => {
  const { phone, email, keptPdf } = await signedScene();
  await phone.sync();
  const { pdfKey, bytes } = await keptPdf();
  const smtp = await throughSmtp();
  smtp.mostBytes = 4000;
  const refused = await email();
  await phone.sync();
  await expect
    .poll(refused.asTheOfficeSeesIt, PATIENT)
    .toMatchObject({ status: 'sent', asLink: true });
  const url = /http\S+/.exec(smtp.for(refused.to)[0])![0];
  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(bytes);
  expect(server.logged.join()).not.toContain(url.slice(-20));

  dependencies.email = recording;
  await server.db
    .update(files)
    .set({ size: 8 * 2 ** 20 })
    .where(eq(files.key, pdfKey));
  const large = await email();
  await phone.sync();
  expect(sentTo(large.to)[0].text).toContain('/c/service-report/');
  expect(sentTo(large.to)[0].attachments).toBeUndefined();

  server.clock.advance(30 * DAY + MINUTE);
  expectInactive(await customerBrowser().open(url));
});

test("past a trial's mail of a day the work lands, and its email waits for the next", async () => {
  const { firm, job, phone, email } = await signedScene();
  dependencies.config.trialLimits = { ...TRIAL_LIMITS, emailsPerDay: 3 };
  const lines = [{ text: 'Fan', qty: 1, unitPrice: '90' }];
  const values = {
    requestId: job.visit.requestId,
    lines,
    currency: 'EUR',
    customerEmail: newEmail(),
  };
  const { id } = await firm.office.post('/proposals', values);
  await firm.office.post(`/proposals/${id}/send`);
  const resend = () => firm.office.send('POST', `/proposals/${id}/resend`);
  await resend();
  await resend();
  const refusal = await resend();
  expect(refusal).toMatchObject({
    status: 429,
    body: { code: 'email_limit', message: expect.stringContaining('3 emails a day') },
  });

  const { to, asTheOfficeSeesIt } = await email();
  await phone.sync();
  expect(phone.engine.unsent()).toMatchObject({ changes: [], rejected: [], files: [] });
  await expect
    .poll(asTheOfficeSeesIt, PATIENT)
    .toMatchObject({ status: 'waiting', problem: expect.stringContaining('3 emails a day') });
  server.clock.advance(DAY + MINUTE);
  await expect.poll(asTheOfficeSeesIt, PATIENT).toMatchObject({ status: 'sent', problem: null });
  expect(sentTo(to)).toHaveLength(1);
});
