// `npm run fixtures:report` records today's report format. Run it when a format is added.
import { NOT_SERVICED } from '@emw/core/records/checklists';
import { REPORT_FORMAT } from '@emw/core/report/content';
import { versionDifference } from '@emw/core/report/difference';
import { freezeContent } from '@emw/core/report/hash';
import { layoutOf } from '@emw/core/report/layout';
import { contentOf } from '@emw/core/sync/device/report/compose';
import { issueEdits, signatureEdit } from '@emw/core/sync/device/report/edits';
import { versionsOf } from '@emw/core/sync/device/report/downloaded';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sha256 } from '../../src/seed/localDevice';
import { verifiedAccount } from '../support/client';
import { offline, openTestDevice, pictureOf } from '../support/device';
import { change, issueReport } from '../support/exports';
import { planJob } from '../support/job';
import { startServerProcess } from '../support/process';
import { reportFixtureOf, WORK } from './fixtures';

const folder = reportFixtureOf(REPORT_FORMAT);
assert(!existsSync(folder), `${folder} exists, and a released format's fixture is never remade.`);

const server = await startServerProcess();
try {
  const { owner, office } = await server.createFirm({ timeZone: 'Europe/Paris' });
  await owner.post('/invitations', { email: WORK.email, role: 'technician' });
  const account = await verifiedAccount(server, 'Tess Turner', WORK.email);
  const technician = { ...account, ...(await account.get('/me')).member };
  const planned = await planJob({ office, technician }, { unitCount: 3 });
  const { items, units } = planned;
  const leakCheck = { name: 'Leak check', items: [{ label: 'No leak found', kind: 'check' }] };
  const [second] = (await office.post('/templates', leakCheck)).versions;
  const job = {
    ...planned,
    ...(await planned.planVisit({
      helperIds: [office.id],
      unitTemplates: { [units[0].id]: [planned.version.id, second.id] },
    })),
  };
  await change(office, `/customers/${job.customer.id}`, { name: 'Łódź Chłodnie', phone: '0117' });
  await change(office, `/equipment/${units[0].id}`, { model: 'KT48', serial: '000123' });

  /** A visit with some of everything that a report holds, not sent yet. */
  async function work({ visit, scope, entryId }, reading, day) {
    const device = await openTestDevice(technician, [visit.id]);
    const times = { startedAt: `${day}T08:00:00.000Z`, endedAt: `${day}T09:30:00.000Z` };
    const next = { nextStep: 'quote', nextNote: 'For a new door.' };
    await device.write(scope, 'visit', { ...times, ...next }, visit.id);
    await device.write(scope, 'entry', { value: 'fail', note: 'Split' }, entryId(items.check));
    await device.type(entryId(items.reading), reading);
    await device.type(entryId(items.text, units[1].id), 'Холод, 4 m³/h');
    await device.note(visit.id, 'The plant room is flooded.');
    const done = { visitId: visit.id, equipmentId: units[0].id, text: 'Replaced the seal.' };
    await device.write(scope, 'workItem', done);
    const used = {
      visitId: visit.id,
      equipmentId: units[0].id,
      name: 'Door seal (m)',
      qty: '2.50',
    };
    await device.write(scope, 'usedPart', used);
    await device.type(entryId(NOT_SERVICED, units[2].id), 'Blocked by stock');
    await device.photograph(visit.id, pictureOf(day));
    return device;
  }
  async function signatureOn({ engine }, scope) {
    const imageKey = await engine.addFile(scope, pictureOf(randomUUID()), 'image/png');
    const signedAt = new Date().toISOString();
    return { id: randomUUID(), signerName: 'Zoë Signer', imageKey, signedAt };
  }
  async function sign(device, { visit, scope }) {
    const content = contentOf(device.engine.view, visit.id, { id: randomUUID() });
    const ending = { outcome: 'signed', signature: await signatureOn(device, scope) } as const;
    await device.engine.edit(...issueEdits(await freezeContent(content, sha256), ending));
  }

  const earlier = await job.planVisit();
  const first = await work(earlier, '-18.0', '2025-03-03');
  await first.sync();
  await issueReport(technician, earlier.visit.id);

  const device = await work(job, '228', '2025-06-02');
  await sign(device, job);
  await device.sync();
  await device.type(job.entryId(items.reading), '-22.8');
  await device.issueReport(job.visit.id, 'The reading lacked its sign and point.');
  await device.sync();
  const correction = versionsOf(device.engine.view, job.visit.id)[1];
  await device.engine.edit(signatureEdit(correction, await signatureOn(device, job.scope)));
  assert.equal(await device.sync(), null);
  const versions = versionsOf(device.engine.view, job.visit.id);

  const late = await job.planVisit();
  const away = await work(late, '-19', '2025-09-01');
  await sign(away, late);
  await away.sync(offline);
  const unsentFiles = [...away.disk.files.values()].map((bytes) => Buffer.from(bytes));

  const { status, output } = await server.admin('backup', join(folder, 'database'));
  assert.equal(status, 0, output);
  const recorded = {
    visitId: job.visit.id,
    readingId: job.entryId(items.reading),
    otherClientsReadingId: earlier.entryId(items.reading),
    layouts: versions.map((each) => layoutOf(each, { ...each, signature: each.signatures[0] })),
    difference: versionDifference(versions[0].content, versions[1].content),
    unsent: {
      visitId: late.visit.id,
      request: away.calls.findLast(({ kind }) => kind === 'sync').body,
      files: unsentFiles.map((bytes) => bytes.toString('base64')),
    },
  };
  writeFileSync(join(folder, 'recorded.json'), `${JSON.stringify(recorded)}\n`);
  console.log(`Made ${folder}.`);
} finally {
  await server.stop();
}
