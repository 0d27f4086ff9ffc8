import Papa from 'papaparse';
import { afterEach, expect, test } from 'vitest';
import { change, completeVisit, issueReport } from './support/exports';
import { planJob } from './support/job';
import { textInPdf } from './support/pdf';
import { sendProposal } from './support/proposals';
import { DAY, serverForFile } from './support/server';

const server = await serverForFile();
afterEach(() => server.clock.reset());

const MARCH = { from: '2025-03-01', to: '2025-03-31' };
const APRIL = { from: '2025-04-01', to: '2025-04-30' };

/** One request with two visits in March, one in April, a part and proposals in two currencies. */
async function scene() {
  const firm = await server.createFirm({ timeZone: 'America/New_York' });
  const { office, technician } = firm;
  const job = await planJob(firm);
  const requestId = job.request.id;
  const part = await office.post('/parts', { requestId, name: '=1+1', qty: 2, status: 'received' });
  const propose = (currency, unitPrice, answer?) => {
    const lines = [
      { text: 'Compressor', qty: '3', unitPrice },
      { text: 'Discount', qty: '1', unitPrice: '-10' },
    ];
    return sendProposal(server, office, { requestId, currency, lines }, answer);
  };
  await propose('EUR', '400.10', 'accepted');
  await propose('JPY', '5000', 'accepted');
  await propose('EUR', '999');
  const first = await completeVisit(technician, job, '2025-03-10T14:00:00Z', 100);
  await completeVisit(technician, job, '2025-04-01T03:59:00Z', 100);
  await completeVisit(technician, job, '2025-04-01T04:00:00Z', 30);

  const workIn = async (period) =>
    (await office.get(`/invoicing/work?${new URLSearchParams(period)}`)).items;
  async function pack(period) {
    const { id } = await office.post('/invoice-packages', {
      ...period,
      items: await workIn(period),
    });
    return `/invoice-packages/${id}`;
  }
  async function csvOf(path) {
    await office.post(`${path}/review`);
    const text = String(await office.get(`${path}/export.csv`));
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  }
  return { ...firm, first, part, workIn, pack, csvOf };
}

const flagsOf = (lines) => lines.map(({ type, flags }) => [type, ...flags.map(({ kind }) => kind)]);

test("after the trial, a period's work is reviewed and exported, each part and proposal once", async () => {
  const { office, pack, csvOf } = await scene();
  server.clock.advance(22 * DAY);
  const path = await pack(MARCH);
  expect((await office.get(path)).totals).toEqual({
    ...{ visits: 2, hours: '3.34', parts: 2 },
    proposals: [
      { currency: 'EUR', amount: '1190.30' },
      { currency: 'JPY', amount: '14990' },
    ],
  });
  expect((await office.send('GET', `${path}/export.csv`)).body.code).toBe('package_unreviewed');
  await office.post(`${path}/review`);
  await office.get(`${path}/export.csv?check=true`);
  expect(await office.get(path)).toMatchObject({ status: 'reviewed', reviewerName: 'Oscar Field' });

  expect(await csvOf(path)).toMatchObject([
    { Customer: 'Harbour Foods', Request: 'R-0001', Date: '2025-03-10', Hours: '1.67', Flags: '' },
    { Date: '2025-03-31', Description: 'Visit by Tess Turner, report v1' },
    { Type: 'Part', Description: "'=1+1", Quantity: '2' },
    { Proposal: 'P-0001', 'Unit price': '400.10', Amount: '1200.30', Currency: 'EUR' },
    { Description: 'Discount', Amount: '-10.00' },
    { Proposal: 'P-0002', Amount: '15000', Currency: 'JPY' },
    { Amount: '-10' },
  ]);
  const text = await textInPdf(await office.get(`${path}/export.pdf`));
  for (const expected of [
    'Not an invoice',
    '1 Mar 2025 to 31 Mar 2025',
    'Reviewed by Oscar Field',
    '3.34',
    '1,190.30 EUR',
    '14,990 JPY',
  ]) {
    expect(text).toContain(expected);
  }
  expect((await office.get(path)).status).toBe('exported');
  expect((await office.send('DELETE', path)).status).toBe(409);
});

test('work that is in another package is flagged, whichever was made first', async () => {
  const { office, workIn, pack, csvOf } = await scene();
  const spring = { from: MARCH.from, to: APRIL.to };
  const repeated = (kind) => [
    ['visit', kind],
    ['visit', kind],
    ['visit'],
    ['part', kind],
    ['proposal', kind],
    ['proposal', kind],
  ];
  expect(flagsOf(await workIn(APRIL))).toEqual([['visit']]);
  const discarded = await pack(MARCH);
  expect(flagsOf(await workIn(spring))).toEqual(repeated('packaged'));
  await office.delete(discarded);
  expect((await workIn(spring)).flatMap(({ flags }) => flags)).toEqual([]);

  const both = await pack(spring);
  await csvOf(await pack(MARCH));
  expect(flagsOf((await office.get(both)).items)).toEqual(repeated('exported'));
  expect((await csvOf(both))[1].Flags).toContain('Already exported in package 2');
  expect(await textInPdf(await office.get(`${both}/export.pdf`))).toContain(
    'Already exported in package 2',
  );
});

test('a correction is flagged in the package, whose figures stay, and in the period when it was made', async () => {
  const { office, technician, first, part, workIn, pack, csvOf } = await scene();
  const path = await pack(MARCH);
  await csvOf(path);
  await change(office, `/visits/${first.id}`, { endedAt: '2025-03-10T17:00:00Z' });
  await issueReport(technician, first.id, first.report);
  await change(office, `/parts/${part.id}`, { qty: 5 });

  const [visitRow, untouched, partRow] = await csvOf(path);
  expect(visitRow).toMatchObject({
    Hours: '1.67',
    Flags:
      'Corrected since this package was made: was report version 1, 1.67 h; now report version 2, 3.00 h.',
  });
  expect(untouched.Flags).toBe('');
  expect(partRow).toMatchObject({ Quantity: '2', Flags: expect.stringContaining('× 5') });
  const day = (offset) => new Date(Date.now() + offset * DAY).toISOString().slice(0, 10);
  expect(flagsOf(await workIn({ from: day(-2), to: day(2) }))).toEqual([
    ['visit', 'exported', 'corrected'],
  ]);
});

test('unfinished work is flagged, and an empty or impossible period is explained', async () => {
  const firm = await server.createFirm();
  const { office, technician } = firm;
  const job = await planJob(firm);
  const { visit } = await job.planVisit({ startAt: '2025-03-03T09:00:00Z' });
  await issueReport(technician, visit.id);
  await office.post('/parts', { requestId: job.request.id, name: 'Fan' });
  const { items } = await office.get(`/invoicing/work?${new URLSearchParams(MARCH)}`);
  expect(flagsOf(items)).toEqual([
    ['visit', 'unfinished'],
    ['part', 'unfinished'],
  ]);

  const refusalOf = async (input) =>
    (await office.send('POST', '/invoice-packages', input)).body.message;
  expect(await refusalOf({ ...APRIL, items })).toBe('No work was completed in this period.');
  expect(await refusalOf({ from: APRIL.to, to: APRIL.from, items })).toContain('cannot be before');
  expect(await refusalOf({ ...MARCH, items: [{ type: 'visit', id: job.visit.id }] })).toContain(
    'not completed work',
  );

  const { id } = await office.post('/invoice-packages', { ...MARCH, items });
  expect((await office.post('/invoice-packages', { ...MARCH, items, id })).id).toBe(id);
  expect((await office.get('/invoice-packages')).items).toHaveLength(1);
  const stranger = (await server.createFirm()).owner;
  for (const [method, tail] of [
    ['GET', ''],
    ['POST', '/review'],
    ['GET', '/export.csv'],
    ['DELETE', ''],
  ]) {
    const path = `/invoice-packages/${id}${tail}`;
    expect((await stranger.send(method, path)).status).toBe(404);
    expect((await technician.send(method, path)).status).toBe(403);
  }
});
