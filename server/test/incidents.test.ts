import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterEach, expect, test } from 'vitest';
import { incidentLinks, waitingPhotos } from '../src/models/incidents';
import { titleOf } from '../src/services/incidents/title';
import { customerBrowser, expectInactive, otherThan } from './support/browser';
import { newEmail } from './support/client';
import { change } from './support/exports';
import { planJob } from './support/job';
import { DAY, MINUTE, serverForFile } from './support/server';

const server = await serverForFile();
const firm = await server.createFirm();
const { office, technician } = firm;
const { site, units, customer } = await planJob(firm, { unitCount: 2 });
const browser = customerBrowser();
afterEach(() => server.clock.reset());

const photo = await sharp({
  create: { width: 3000, height: 2000, channels: 3, background: 'teal' },
})
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
  .jpeg()
  .toBuffer();

const inDays = (days: number) => new Date(Date.now() + days * DAY).toISOString();
const newLink = (fields = {}) =>
  office.post('/incident-links', { siteId: site.id, expiresAt: inDays(30), ...fields });
const requestsNamed = async (q: string) => (await office.get(`/requests?q=${q}`)).items;

async function report(url: string, text: string, photos: Uint8Array[] = []) {
  const contactEmail = newEmail('reporter');
  const page = await browser.post(url, { text, contactName: 'Ana', contactEmail }, photos);
  const code = server.codeFor(contactEmail);
  return { page, contactEmail, code, confirm: () => browser.post(page.url, { code }) };
}

test('a link shows its own site and unit, and its token is kept nowhere', async () => {
  const { url } = await newLink({ equipmentId: units[0].id });
  const { text, headers } = await browser.open(url);
  expect(text).toContain('Dock Street · Freezer 1');
  expect(text).not.toMatch(/Freezer 2|runs warm/);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
  });
  const listed = await office.get(`/incident-links?equipmentId=${units[0].id}`);
  expect(listed.items).toMatchObject([{ unitName: 'Freezer 1' }]);
  const kept = [listed, await server.db.select().from(incidentLinks), server.logged];
  expect(JSON.stringify(kept)).not.toContain(url.split('/').at(-1));
});

test("links are the office's, for its own sites, and expire in the future", async () => {
  const { id } = await newLink();
  const stranger = (await server.createFirm()).office;
  const otherSite = await office.post('/sites', { customerId: customer.id, name: 'Mill Road' });
  const create = (member, fields = {}) =>
    member.send('POST', '/incident-links', { siteId: site.id, expiresAt: inDays(1), ...fields });
  expect((await create(technician)).status).toBe(403);
  expect((await technician.send('GET', '/incident-links')).status).toBe(403);
  expect((await create(stranger)).status).toBe(404);
  expect((await stranger.send('POST', `/incident-links/${id}/revoke`)).status).toBe(404);
  expect((await stranger.get('/incident-links')).items).toEqual([]);
  expect((await create(office, { expiresAt: inDays(-1) })).body.fields).toHaveProperty('expiresAt');
  const elsewhere = await create(office, { siteId: otherSite.id, equipmentId: units[0].id });
  expect(elsewhere.body.fields).toHaveProperty('equipmentId');
});

test('a report becomes one open request with its photos, only once it is confirmed', async () => {
  const { url } = await newLink({ equipmentId: units[1].id });
  const typed = 'Icicles <script>\r\nSince Monday';
  const { page, contactEmail, code, confirm } = await report(url, typed, [photo, photo]);
  expect((await browser.post(page.url, { code: otherThan(code) })).text).toContain('code is wrong');
  expect(await requestsNamed('icicles')).toEqual([]);

  await Promise.all([confirm(), confirm()]);
  expect((await confirm()).text).toMatch(/Your reference is R-\d{4}/);
  const requests = await requestsNamed('icicles');
  expect(requests).toMatchObject([
    {
      ...{ status: 'open', siteId: site.id, equipmentIds: [units[1].id] },
      title: 'Icicles <script>',
      description: `Icicles <script>\nSince Monday\n\nReported by Ana (${contactEmail})`,
    },
  ]);
  const { items } = await office.get(`/photos?ownerId=${requests[0].id}`);
  expect(items).toHaveLength(2);
  const { width, exif } = await sharp(await office.get(`/files/${items[0].fileKey}`)).metadata();
  expect({ width, exif }).toEqual({ width: 2048, exif: undefined });
  const [latest] = (await office.get('/notifications')).items;
  expect(latest).toMatchObject({
    kind: 'incident',
    targetType: 'request',
    targetId: requests[0].id,
  });
});

test('a refused form names the field and keeps what was typed, as text', async () => {
  const { url } = await newLink();
  const typed = { text: '</textarea>Leak', contactName: '"><i>', contactEmail: 'a@example.test' };
  for (const [fields, photos, field, message] of [
    [{ contactEmail: 'nobody' }, [], 'contactEmail', 'Enter an address such as'],
    [{}, [photo, Buffer.from('<svg/>')], 'photos', 'Photo 2 could not be read'],
    [{}, [photo.subarray(0, 2000)], 'photos', 'Photo 1 could not be read'],
    [{}, Array(7).fill(photo), 'photos', 'Add at most 6 files'],
    [{}, [Buffer.alloc(26 * 2 ** 20)], 'photos', 'at most 25 MB'],
  ] as const) {
    const { status, markup } = await browser.post(url, { ...typed, ...fields }, [...photos]);
    expect(status).toBe(400);
    expect(markup).toMatch(
      new RegExp(`id="${field}-notes">\\s*<p class="error"[^>]*>[^<]*${message}`),
    );
    expect(markup).toContain('&lt;/textarea&gt;Leak');
    expect(markup).toContain('value="&quot;&gt;&lt;i&gt;"');
  }
});

test("a mistyped address can be mended, and the first address's code then fails", async () => {
  const { page, confirm } = await report((await newLink()).url, 'Rattling');
  const contactEmail = newEmail('mended');
  const again = await browser.post(`${page.url}/code`, { contactEmail });
  expect(again.text).toMatch(new RegExp(`You have asked for a new code.*${contactEmail}`));
  expect((await confirm()).status).toBe(400);
  await browser.post(page.url, { code: server.codeFor(contactEmail) });
  expect((await requestsNamed('rattling'))[0].description).toContain(contactEmail);
});

test('a double tap makes one report with one code, and confirming twice is no mistake', async () => {
  const { url } = await newLink();
  const fields = { text: 'Hello,\n\nthe fan squeals', contactEmail: newEmail() };
  const pages = await Promise.all([1, 2].map(() => browser.post(url, fields, [photo])));
  expect(pages[0].url).toBe(pages[1].url);
  expect(server.emails.filter(({ to }) => to === fields.contactEmail)).toHaveLength(1);
  const code = server.codeFor(fields.contactEmail);
  for (const { text } of await Promise.all(pages.map((page) => browser.post(page.url, { code })))) {
    expect(text).toContain('Report received');
  }
  expect(await requestsNamed('squeals')).toMatchObject([{ title: 'The fan squeals' }]);
});

test.each([
  ['Good morning Mr. Smith,\nFreezer 2 is warm.\nThanks', 'Freezer 2 is warm.'],
  ['Hi team! door will not shut', 'Door will not shut'],
  ['hello\nice on the floor', 'Ice on the floor'],
  ['Hi pressure alarm, unit 3', 'Hi pressure alarm, unit 3'],
  ['Hinge broken, door hangs', 'Hinge broken, door hangs'],
  ['Dzień dobry,\nlodówka nie chłodzi', 'Dzień dobry, lodówka nie chłodzi'],
  ['Hello!', 'Hello!'],
])('a report that reads %j is titled %j', (text, title) => expect(titleOf(text)).toBe(title));

test('an unconfirmed report lapses after an hour, with its photos', async () => {
  const { url } = await newLink();
  const { page } = await report(url, 'Forgotten', [photo]);
  const isIts = eq(waitingPhotos.reportId, page.url.split('/').at(-1)!);
  expect(await server.db.$count(waitingPhotos, isIts)).toBe(1);
  server.clock.advance(61 * MINUTE);
  expect((await browser.open(page.url)).text).toContain('not confirmed within an hour');
  await report(url, 'Another');
  expect(await server.db.$count(waitingPhotos, isIts)).toBe(0);
});

test('one address is sent only so many codes, and the text is kept', async () => {
  const { url } = await newLink();
  const fields = { text: 'Again and again', contactEmail: newEmail() };
  for (let time = 0; time < 10; time++) await browser.post(url, fields, []);
  const { status, text } = await browser.post(url, fields, []);
  expect(status).toBe(429);
  expect(text).toMatch(/Too many attempts.*Again and again/);
});

test('acceptance check 11: a revoked, replaced, expired or unknown link is no longer active', async () => {
  const revoked = await newLink();
  const { confirm } = await report(revoked.url, 'Too late');
  await office.post(`/incident-links/${revoked.id}/revoke`);
  expectInactive(await browser.open(revoked.url));
  expectInactive(await confirm());
  const revived = await office.send('POST', `/incident-links/${revoked.id}/replace`);
  expect(revived).toMatchObject({ status: 409, body: { code: 'link_inactive' } });
  expect(await requestsNamed('late')).toEqual([]);

  const replaced = await newLink({ expiresAt: inDays(1) });
  const fresh = await office.post(`/incident-links/${replaced.id}/replace`);
  expectInactive(await browser.open(replaced.url));
  expect((await browser.open(fresh.url)).status).toBe(200);
  server.clock.advance(DAY);
  expectInactive(await browser.open(fresh.url));
  expectInactive(await browser.post(fresh.url, { text: 'Leak', contactEmail: newEmail() }, []));
  expectInactive(await browser.open(`${server.url}/c/report/unknown`));
  const listed = (await office.get('/incident-links')).items.map(({ id }) => id);
  for (const { id } of [revoked, replaced, fresh]) expect(listed).not.toContain(id);
});

test("a link is not active while its site's customer is removed", async () => {
  const other = await planJob(firm);
  const { url } = await newLink({ siteId: other.site.id });
  const path = `/customers/${other.customer.id}`;
  await change(office, path, { removed: true });
  expectInactive(await browser.open(url));
  await change(office, path, { removed: false });
  expect((await browser.open(url)).status).toBe(200);
});

test('after the trial the page sends the customer to the firm, and revoking still works', async () => {
  const { id, url } = await newLink();
  server.clock.advance(22 * DAY);
  expect((await browser.open(url)).text).toContain('Please contact Polar Service directly');
  expect((await browser.post(url, { text: 'Leak', contactEmail: newEmail() }, [])).status).toBe(
    402,
  );
  expect((await office.send('POST', `/incident-links/${id}/replace`)).status).toBe(402);
  await office.post(`/incident-links/${id}/revoke`);
  expectInactive(await browser.open(url));
});
