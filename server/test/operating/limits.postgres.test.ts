import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileForm } from '../support/client';
import { planJob, wireDevice } from '../support/job';
import { newInstallation, PATIENCE, started } from './scene';

const MB = 2 ** 20;
const times = <T>(length: number, make: (n: number) => T) =>
  Array.from({ length }, (_, n) => make(n));
const checks = (count: number) => times(count, (n) => ({ label: `Check ${n}`, kind: 'check' }));

test(
  'past each limit the refusal names it, with the heap capped at 160 MB',
  async () => {
    const NODE_OPTIONS = '--max-old-space-size=160';
    const server = await started('start', { ...(await newInstallation()), NODE_OPTIONS });
    const firm = await server.createFirm();
    const { office } = firm;
    const job = await planJob(firm, { unitCount: 11 });
    const longest = await office.post('/templates', { name: 'Long', items: checks(500) });

    async function expectRefusal(limit: string, path: string, body: unknown, headers = {}) {
      const { status, body: answer } = await office.send('POST', path, body, headers);
      expect.soft([400, 413], path).toContain(status);
      expect.soft(answer.message, path).toContain(limit);
    }

    await expectRefusal('25 MB', '/files', fileForm(Buffer.alloc(25 * MB + 1), 'a.txt'));
    await expectRefusal('25 MB', '/files', fileForm(Buffer.alloc(60 * MB), 'a.txt'));
    await expectRefusal('8 MB', '/customers', { name: 'x'.repeat(8 * MB) });
    const gigabyte = Buffer.concat(Array(64).fill(gzipSync(Buffer.alloc(16 * MB, ' '))));
    await expectRefusal('8 MB', '/sync', gigabyte, { 'content-encoding': 'gzip' });
    const vast = sharp({
      create: { width: 12_000, height: 12_000, channels: 3, background: 'white' },
    });
    await expectRefusal('64 megapixels', '/files', fileForm(await vast.png().toBuffer()));
    const site = { customerId: job.customer.id, name: 'Depot', notes: 'x'.repeat(20_001) };
    await expectRefusal('20,000 characters', '/sites', site);
    await expectRefusal('500 items', '/templates', { name: 'Longer', items: checks(501) });
    const { requestId, technicianId, startAt, endAt } = job.visit;
    const templateVersionId = longest.versions[0].id;
    const visit = { requestId, technicianId, startAt, endAt, templateVersionId };
    await expectRefusal('5,000', '/visits', visit);
    const rows = `Customer,Site,Name\n${'A,B,C\n'.repeat(50_001)}`;
    await expectRefusal('50,000', '/imports/equipment', fileForm(rows, 'units.csv'));
    const held = Object.fromEntries(times(201, () => [`visit:${randomUUID()}`, null]));
    await expectRefusal('200 scopes', '/sync', wireDevice(office).requestOf([], held));

    // Within the size limit, but made of very many small parts.
    await expectRefusal('20,000 items', '/templates', { name: 'Vast', items: Array(2e6).fill(0) });
    const changes = Array(2e6).fill(0);
    await expectRefusal('20,000 items', '/sync', wireDevice(office).requestOf(changes));
    const manyRows = `Customer,Site,Name\n${'A,B,C\n'.repeat(4e6)}`;
    await expectRefusal('50,000', '/imports/equipment', fileForm(manyRows, 'units.csv'));

    expect(await office.get('/health')).toEqual({ ok: true });
    if (process.platform !== 'linux') return;
    const [, peakKb] = /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))!;
    expect(Number(peakKb) / 1024).toBeLessThan(400);
  },
  PATIENCE,
);
