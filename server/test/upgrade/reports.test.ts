import { FORMATS, REPORT_FORMAT } from '@emw/core/report/content';
import { versionDifference } from '@emw/core/report/difference';
import { freezeContent } from '@emw/core/report/hash';
import { layoutOf } from '@emw/core/report/layout';
import { reportStatusOf, versionsOf } from '@emw/core/sync/device/report/downloaded';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { expect, test } from 'vitest';
import { pdfOf } from '../../src/base/pdf/layout';
import { sha256 } from '../../src/seed/localDevice';
import { PATIENCE } from '../operating/scene';
import { fileForm } from '../support/client';
import { openTestDevice } from '../support/device';
import { textInPdf } from '../support/pdf';
import { reportFixtureOf, WORK } from './fixtures';
import { jsonAt, serveFixture } from './restored';

const formats = readdirSync(dirname(reportFixtureOf(REPORT_FORMAT))).map((name) =>
  name.replace(/-(\d+)$/, '/$1'),
);

test('each report format is read, and has a fixture made by `npm run fixtures:report`', () => {
  expect(formats).toContain(REPORT_FORMAT);
  expect(new Set(FORMATS.keys())).toEqual(new Set(formats));
});

test('a frozen format depends on nothing of ours but earlier formats', () => {
  const folder = new URL('../../../core/src/report/formats/', import.meta.url);
  const imported = readdirSync(folder).flatMap((name) =>
    readFileSync(new URL(name, folder), 'utf8').match(/(?<=from ')[^']+/g),
  );
  expect(new Set(imported.filter((path) => !path.startsWith('./')))).toEqual(new Set(['zod']));
});

async function expectAsRecorded(technician, { visitId, layouts, difference }) {
  const { view } = (await openTestDevice(technician, [visitId])).engine;
  const versions = versionsOf(view, visitId);
  expect(versions.map(({ signatures }) => signatures.length)).toEqual([1, 1]);
  for (const [position, version] of versions.entries()) {
    const [signature] = version.signatures;
    expect((await freezeContent(version.content, sha256)).contentHash).toBe(signature.contentHash);
    const layout = layoutOf(version, { ...version, signature });
    expect(layout).toEqual(layouts[position]);

    const kept = await technician.get(`/files/${signature.pdfKey}`);
    expect(await sha256(kept)).toBe(signature.pdfKey);
    const drawnToday = await pdfOf(layout, (key) => technician.get(`/files/${key}`));
    expect(await textInPdf(drawnToday)).toEqual(await textInPdf(kept));
  }
  expect(versionDifference(versions[0].content, versions[1].content)).toEqual(difference);
}

async function expectLaterWorkNoticed(technician, readingId, issued) {
  const [visitId] = readingId.split(':');
  const device = await openTestDevice(technician, [visitId]);
  const standing = async () => [
    reportStatusOf(device.engine.view, visitId).differences.map((d) => [
      d.before.text,
      d.after.text,
    ]),
    (await technician.get(`/visits/${visitId}`)).needsCorrection,
  ];
  expect(await standing()).toEqual([[], false]);
  await device.type(readingId, '5');
  await device.sync();
  expect(await standing()).toEqual([[[issued, '5 °C']], true]);
  await device.issueReport(visitId, 'Corrected after the upgrade');
  await device.sync();
  expect(await standing()).toEqual([[], false]);
}

async function expectAccepted(technician, { visitId, request, files }) {
  expect(await technician.post('/sync', request)).toMatchObject({ rejected: [], conflicts: [] });
  for (const file of files) await technician.post('/files', fileForm(Buffer.from(file, 'base64')));
  expect(await technician.get(`/visits/${visitId}`)).toMatchObject({
    status: 'synced',
    needsCorrection: false,
  });
  const issued = async () => (await technician.get(`/reports?visitId=${visitId}`)).items[0];
  await expect.poll(async () => (await issued()).pdfKey, { timeout: PATIENCE }).not.toBeNull();
  const { content, pdfKey, workAtArrival } = await issued();
  expect(content).toEqual(request.changes.find(({ field }) => field === 'content').value);
  expect(workAtArrival).toBeNull();
  expect(await textInPdf(await technician.get(`/files/${pdfKey}`))).toContain('Needs attention');
}

test.each(formats)(
  '%s verifies, draws and notices later work as it did, and an app that sends it is answered',
  async (format) => {
    const folder = reportFixtureOf(format);
    const recorded = jsonAt(folder, 'recorded.json');
    const technician = await (await serveFixture(folder)).signIn(WORK.email);
    await expectAsRecorded(technician, recorded);
    await expectLaterWorkNoticed(technician, recorded.readingId, '-22.8 °C');
    await expectLaterWorkNoticed(technician, recorded.otherClientsReadingId, '-18.0 °C');
    await expectAccepted(technician, recorded.unsent);
  },
  PATIENCE,
);
