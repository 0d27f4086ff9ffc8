import { packChanges, unpackAnswer } from '@emw/core/sync/packing';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { changesOf, planJob, wireDevice } from '../support/job';
import { serverForFile } from '../support/server';

const server = await serverForFile();
const firm = await server.createFirm();
const job = await planJob(firm);

test('a packed sync is answered as the same batch is when sent plainly', async () => {
  const changes = [
    ...changesOf('entry', job.entryId(job.items.text), { value: 'Seal worn', note: 'Left' }),
    ...changesOf('entry', job.entryId(job.items.reading), { value: 'not a number' }),
    ...changesOf('finding', randomUUID().toUpperCase(), { visitId: job.visit.id, text: 'Iced' }),
  ];
  const request = {
    ...wireDevice(firm.technician).requestOf(changes, { [job.scope]: null }),
    room: 100_000,
  };
  const packed = await firm.technician.post('/sync', { ...request, changes: packChanges(changes) });
  const plain = await firm.technician.post('/sync', request);

  expect(plain.applied).toHaveLength(4);
  expect(JSON.stringify(plain)).toContain('Seal worn');
  expect(JSON.stringify(packed)).not.toContain('Seal worn');
  expect(unpackAnswer(packed, changes)).toEqual({ ...plain, serverTime: packed.serverTime });
});

test.each([
  {},
  { names: ['entry'], addresses: [[0, 7, 0]], times: [], rest: [] },
  { names: ['entry'], addresses: [[0]], times: [1], rest: [{}] },
])('the packed changes %j are refused', async (changes) => {
  const request = { deviceId: randomUUID(), batchId: randomUUID(), changes };
  expect((await firm.technician.send('POST', '/sync', request)).status).toBe(400);
});
