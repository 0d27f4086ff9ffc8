import { printedCodeOf } from '@emw/core/rules/labels';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFirm } from './support/client';
import { planJob, wireDevice } from './support/job';
import { textInPdf } from './support/pdf';
import { serverForFile } from './support/server';

const server = await serverForFile();
const [firm, stranger] = await Promise.all([createFirm(server), createFirm(server)]);
const { office, technician } = firm;

async function unitAt(customerName, fields = {}) {
  const customer = await office.post('/customers', { name: customerName });
  const site = await office.post('/sites', { customerId: customer.id, name: 'Depot' });
  return office.post('/equipment', { siteId: site.id, ...fields });
}
const search = (member, q) => member.get(`/search?q=${encodeURIComponent(q)}`);
const idsOf = (records) => records.map(({ id }) => id);

test.each(['Łódź Chłodnie', 'Холод-Сервис', '北京冷链'])(
  'field case 18: %s is legible on the label and the sheet',
  async (name) => {
    const unit = await unitAt(name, { name: 'Fan 40 m³/h' });
    for (const path of [`/equipment/${unit.id}/label.pdf`, `/sites/${unit.siteId}/labels.pdf`]) {
      const text = await textInPdf(await technician.get(path));
      for (const part of [name, 'm³/h', printedCodeOf(unit.qrCode)]) expect(text).toContain(part);
    }
  },
);

test('a sheet counts its units as people do, and a long tag does not crowd out the serial', async () => {
  const tag = 'NW-873-LONG-TAG-0001';
  const { siteId } = await unitAt('Order', { name: 'Fan 10', tag, serial: '8939010102358478435' });
  await office.post('/equipment', { siteId, name: 'Fan 2' });
  const text = await textInPdf(await office.get(`/sites/${siteId}/labels.pdf`));
  expect(text).toMatch(/Fan 2.*Fan 10.*8939010102358478435/);
});

test.each([33, 40, 120])(
  'a label holds a serial of %i characters, or says that it is cut',
  async (length) => {
    const serial = 'WM8X4'.repeat(24).slice(0, length);
    const customer = 'The Honourable Company of Refrigerated Warehouse Keepers Ltd';
    const name = 'Walk-in freezer behind the kitchen of the staff restaurant, left';
    const unit = await unitAt(customer, { name, serial, tag: 'T-1' });
    const text = (await textInPdf(await office.get(`/equipment/${unit.id}/label.pdf`))).replace(
      /\s/g,
      '',
    );
    expect(text).toMatch(/Walk-in[^…]+…TheHonourable[^…]+…Depot/);
    expect(text).toMatch(
      length > 40 ? /Serial[WM8X4]+…/ : `Serial${serial}${printedCodeOf(unit.qrCode)}`,
    );
  },
);

test('a typed code forgives case, spaces and look-alikes, and opens for its own firm alone', async () => {
  const unit = await unitAt('Codes');
  const typed = printedCodeOf(unit.qrCode).toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');
  expect((await technician.get(`/labels/%20${typed}`)).id).toBe(unit.id);
  const refused = await stranger.office.send('GET', `/labels/${unit.qrCode}`);
  expect([refused.status, refused.body.message]).toEqual([404, 'Not authorized']);
  expect((await stranger.office.send('GET', `/equipment/${unit.id}/label.pdf`)).status).toBe(404);
});

test('search ignores case and accents, and finds part of a serial', async () => {
  const unit = await unitAt('Café Müller', { serial: 'SN-889301' });
  for (const q of ['8930', 'CAFE muller', 'müller 8893']) {
    expect(idsOf((await search(technician, q)).equipment)).toEqual([unit.id]);
  }
  expect((await search(technician, '%')).equipment).toEqual([]);
  expect((await search(stranger.office, '8930')).equipment).toEqual([]);
});

test.each([
  ['Ψυκτική Ελλάδα', 'ΕΛΛΑΔΑ'],
  ['Καστοριά', 'ΚΑΣ'],
  ['Холодёнок', 'холоденок'],
  ['GROẞKÜCHE', 'großküche'],
  ['İzmir Soğutma', 'izmir sogutma'],
  ["O'Brien & Sons", 'O’Brien'],
  ['ＡＢＣ冷蔵', 'abc'],
])('search finds %s by %s', async (name, q) => {
  const customer = await office.post('/customers', { name });
  expect(idsOf((await search(office, q)).customers)).toEqual([customer.id]);
});

test('search finds whatever is printed on a unit, its papers or its site', async () => {
  const unit = await unitAt('Marks', { serial: 'KT48-2207', tag: 'ZQ9917' });
  const { id: equipmentId, siteId } = unit;
  const fan = await office.post('/components', { equipmentId, name: 'Fan', serial: 'EB/55 102' });
  const cover = { equipmentId, kind: 'contract', endsAt: '2030-01-01', reference: 'CT-7741' };
  await office.post('/coverage', cover);
  const contact = { contactName: 'Inès Varga', contactPhone: '+44 20 7946 0958' };
  await office.patch(`/sites/${siteId}`, { values: contact });
  const marks = ['KT482207', 'kt48-2207', 'KT 48 2207', 'ZQ-9917', printedCodeOf(unit.qrCode)];
  for (const q of [...marks, 'EB55102', 'ct-7741', 'marks CT7741']) {
    expect(idsOf((await search(technician, q)).equipment), q).toEqual([unit.id]);
  }
  for (const q of ['ines varga', '+442079460958', '79460958']) {
    expect(idsOf((await search(technician, q)).sites), q).toEqual([siteId]);
  }
  await office.patch(`/components/${fan.id}`, { values: { removed: true } });
  expect((await search(technician, 'EB55102')).equipment).toEqual([]);
});

test('lists count as people do, across pages and in a copy', async () => {
  const names = [
    'Freezer',
    'freezer 2',
    'Freezer 2b',
    'Freezer 09',
    'Freezer 10',
    'Freezers',
    'Öl',
  ];
  const { siteId } = await unitAt('Counting', { name: names.at(-1) });
  for (const name of names.slice(0, -1).reverse()) {
    await office.post('/equipment', { siteId, name, manufacturer: 'Arctica' });
  }
  const listed = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await office.get(`/equipment?siteId=${siteId}&limit=2&cursor=${cursor}`);
    listed.push(...page.items.map(({ name }) => name));
    cursor = page.next;
  }
  expect(listed).toEqual(names);
  const { copies } = await wireDevice(technician).sync([], { [`site:${siteId}`]: null });
  const units = copies[0].records.filter(({ recordType }) => recordType === 'equipment');
  expect(units.map(({ values }) => values.name)).toEqual(names);
});

test("search finds a visit by its request's words, and shows proposals to the office alone", async () => {
  const { visit, request } = await planJob(firm);
  const proposal = await office.post('/proposals', {
    requestId: request.id,
    currency: 'EUR',
    customerEmail: 'buyer@example.test',
    lines: [{ text: 'Gasket', qty: '1', unitPrice: '20' }],
  });
  for (const q of ['runs warm', 'R-0001', 'harbour dock']) {
    expect(await search(technician, q)).toMatchObject({
      visits: [{ id: visit.id }],
      proposals: [],
    });
    expect(idsOf((await search(office, q)).proposals)).toEqual([proposal.id]);
  }
});

test('a template saved twice is published once, and never on top of an unseen version', async () => {
  const form = { name: 'Boiler', items: [{ label: 'Flue clear', kind: 'check' }] };
  const first = { ...form, versionId: randomUUID() };
  const [one, two] = await Promise.all([1, 2].map(() => office.post('/templates', first)));
  expect(two).toEqual(one);

  const path = `/templates/${one.id}/versions`;
  const second = { ...form, name: 'Oil boiler', versionId: randomUUID(), baseVersion: 1 };
  await office.post(path, second);
  expect((await office.post(path, second)).versions).toHaveLength(2);
  const stale = await office.send('POST', path, { ...form, baseVersion: 1 });
  expect([stale.status, stale.body.code]).toEqual([409, 'template_replaced']);

  const edited = await office.send('POST', path, { ...second, name: 'Gas boiler' });
  expect([edited.status, edited.body.code]).toEqual([409, 'template_replaced']);

  const another = await office.post('/templates', { ...first, name: 'Chiller' });
  expect(another.versions).toMatchObject([{ name: 'Chiller', version: 1 }]);
  expect((await office.get(`/templates/${one.id}`)).name).toBe('Oil boiler');
});

test('publishing an unchanged template makes no version', async () => {
  const form = { name: 'Pump', items: [{ label: 'Pressure', kind: 'reading', unit: 'bar' }] };
  const { id } = await office.post('/templates', form);
  expect((await office.post(`/templates/${id}/versions`, form)).versions).toHaveLength(1);
});
