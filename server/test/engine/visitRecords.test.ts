import { definitionOf, RECORD_TYPES } from '@emw/core/records/registry';
import { VISIT_RECORD_TYPES, WORK_TYPES, workFieldsOf } from '@emw/core/records/visitRecords';
import { signatureEdit } from '@emw/core/sync/device/report/edits';
import { rescueLayoutOf } from '@emw/core/sync/device/rescue';
import { deviceVisitStatusOf, recordsOfVisit } from '@emw/core/sync/device/visits';
import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { pictureOf } from '../support/device';
import { sampleOf } from '../support/samples';
import { serverForFile } from '../support/server';
import { sceneOn } from './scene';

const server = await serverForFile();

/** Makes one record of this type on the phone, and says what "Save a copy" must show of it. */
async function record(type, scene): Promise<unknown[]> {
  const { job, visitId, phone } = scene;
  if (['report', 'signature', 'reportEmail'].includes(type)) {
    await phone.issueReport(visitId);
    const [{ id, values: report }] = phone.engine.view.all('report');
    if (type === 'report') return [report.contentHash.slice(0, 8)];
    if (type === 'reportEmail') {
      await phone.write(job.scope, type, { reportVersionId: id, to: 'ada@example.test' });
      return ['ada@example.test'];
    }
    const imageKey = await phone.engine.addFile(job.scope, pictureOf('signature'), 'image/png');
    const [signerName, signedAt] = ['Ada Signer', new Date().toISOString()];
    const signature = { id: randomUUID(), signerName, imageKey, signedAt };
    await phone.engine.edit(signatureEdit({ ...report, id }, signature));
    return [signerName, imageKey];
  }
  const fileKey =
    'fileKey' in definitionOf(type).fields &&
    (await phone.engine.addFile(job.scope, pictureOf(type), 'image/png'));
  const values = sampleOf(type, { visitId, equipmentId: job.units[0].id, fileKey });
  await phone.write(
    job.scope,
    type,
    values,
    type === 'entry' ? job.entryId(job.items.text) : undefined,
  );
  return Object.entries(values).flatMap(([field, value]) =>
    workFieldsOf(type).includes(field) || (value === `Sample ${field}` && field !== 'mime')
      ? [value]
      : [],
  );
}

function savedCopyOf({ engine }, scope) {
  const author = { firm: 'Firm', member: 'Member', savedAt: new Date().toISOString() };
  const wording = { instant: String, date: String, nameOf: () => null };
  return JSON.stringify(rescueLayoutOf(engine, [scope], author, wording));
}

test('a record that points to a visit says that it belongs to it', () => {
  const pointing = RECORD_TYPES.filter((type) =>
    Object.values(definitionOf(type).references ?? {}).includes('visit'),
  );
  expect(VISIT_RECORD_TYPES).toEqual(expect.arrayContaining(pointing));
});

test.each(VISIT_RECORD_TYPES)('each %s reaches another device, and a saved copy', async (type) => {
  const scene = await sceneOn(server);
  const { job, visitId, phone, laptop } = scene;
  const shown = await record(type, scene);
  const [made] = phone.engine.view.all(type);
  const unsentCopy = savedCopyOf(phone, job.scope);
  await phone.sync();
  await laptop.sync();

  expect(phone.engine.unsent()).toMatchObject({ changes: [], rejected: [], files: [] });
  expect(recordsOfVisit(laptop.engine.view, type, visitId)).toMatchObject([
    { id: made.id, values: pick(made.values, Object.keys(definitionOf(type).fields) as never[]) },
  ]);
  expect(shown).not.toEqual([]);
  for (const value of shown) {
    expect(unsentCopy).toContain(String(value));
    expect(savedCopyOf(laptop, job.scope)).toContain(String(value));
  }
});

test.each(WORK_TYPES)('each %s begins a visit, until it is removed', async (type) => {
  const scene = await sceneOn(server);
  const { firm, job, visitId, phone } = scene;
  async function statuses() {
    const onDevice = deviceVisitStatusOf(phone.engine, visitId);
    await phone.sync();
    return [onDevice, (await firm.office.get(`/visits/${visitId}`)).status];
  }
  await record(type, scene);
  expect(await statuses()).toEqual(['in_progress', 'in_progress']);

  const emptied = Object.fromEntries(workFieldsOf(type).map((field) => [field, null]));
  await phone.write(job.scope, type, emptied, phone.engine.view.all(type)[0].id);
  expect(await statuses()).toEqual(['downloaded', 'planned']);
});
