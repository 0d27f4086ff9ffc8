import { afterEach, expect, test } from 'vitest';
import { customerBrowser, expectInactive, otherThan } from './support/browser';
import { newEmail } from './support/client';
import { changesOf, planJob, wireDevice } from './support/job';
import { DAY, MINUTE, serverForFile } from './support/server';

const server = await serverForFile();
const firm = await server.createFirm();
const { office, technician } = firm;
const { site } = await planJob(firm);
afterEach(() => server.clock.reset());

const LINES = [
  { text: 'Compressor <b>SC15</b>', qty: 1, unitPrice: '1249.90' },
  { text: 'Labour', qty: '2,5', unitPrice: '0.07' },
];

async function draft(fields = {}) {
  const request = await office.post('/requests', { siteId: site.id, title: 'New compressor' });
  const values = { lines: LINES, currency: 'EUR', customerEmail: newEmail('customer') };
  return office.post('/proposals', { requestId: request.id, ...values, ...fields });
}

async function sent() {
  const proposal = await office.post(`/proposals/${(await draft()).id}/send`);
  const url = /http\S+/.exec(server.emails.at(-1)!.text)![0];
  const browser = customerBrowser();
  async function askForCode() {
    await browser.post(`${url}/code`);
    return server.codeFor(proposal.customerEmail);
  }
  return {
    ...{ proposal, url, browser, askForCode },
    verify: async () => browser.post(`${url}/verify`, { code: await askForCode() }),
    answer: (answer: string) => browser.post(`${url}/answer`, { answer }),
    read: () => office.get(`/proposals/${proposal.id}`),
  };
}

test('the server sets the status and an exact total', async () => {
  const proposal = await draft({ status: 'accepted', total: '1' });
  expect(proposal).toMatchObject({ status: 'draft', total: '1250.08', sentAt: null });
  const path = `/proposals/${proposal.id}`;
  const edit = (values) => office.send('PATCH', path, { values, baseRevs: proposal.revs });
  expect((await edit({ status: 'accepted' })).status).toBe(400);
  expect((await edit({ currency: 'JPY' })).body.total).toBe('1250');
  expect((await office.get('/proposals?q=sc15')).items.map(({ id }) => id)).toContain(proposal.id);
});

test('a bad line is named at its field', async () => {
  const { requestId } = await draft();
  const errorsOf = async (lines) => {
    const values = { requestId, lines, currency: 'EUR', customerEmail: 'a@example.test' };
    return (await office.send('POST', '/proposals', values)).body.fields;
  };
  expect(await errorsOf([{ text: '', qty: '0', unitPrice: '1,250' }])).toMatchObject({
    'lines.0.text': 'Description is required.',
    'lines.0.qty': 'Enter a quantity above zero.',
    'lines.0.unitPrice': '1,250 can be read in two ways. Enter 1250 or 1.250.',
  });
  expect(await errorsOf([])).toEqual({ lines: 'Add at least one line.' });
  expect(await errorsOf([{ text: 'Discount', qty: 1, unitPrice: '-5' }])).toEqual({
    lines: 'The total cannot be below zero.',
  });
});

test('a technician learns nothing of a proposal, by any route', async () => {
  const { id, requestId, revs } = (await sent()).proposal;
  for (const [method, path] of [
    ['GET', '/proposals'],
    ['GET', `/proposals/${id}`],
    ['GET', `/history?recordType=proposal&recordId=${id}`],
    ['POST', `/proposals/${id}/send`],
    ['POST', `/proposals/${id}/withdraw`],
    ['POST', `/requests/${requestId}/close`],
  ]) {
    expect((await technician.send(method, path)).status, path).toBe(403);
  }
  const request = await office.get(`/requests/${requestId}`);
  const { rejected, conflicts } = await wireDevice(technician).sync([
    ...changesOf('proposal', id, { currency: 'USD' }, revs),
    ...changesOf('request', requestId, { status: 'closed' }, request.revs),
  ]);
  expect(conflicts).toEqual([]);
  expect(rejected.map(({ code }) => code)).toEqual(['forbidden', 'forbidden']);
  expect(rejected.map(({ message }) => message).join()).not.toMatch(/proposal/i);
});

test('a sent proposal is frozen by every route, and blocks closing until it is answered', async () => {
  const { proposal, verify, answer, read } = await sent();
  const { id, requestId, revs } = proposal;
  const values = { customerEmail: 'other@example.test' };
  const edit = await office.send('PATCH', `/proposals/${id}`, { values, baseRevs: revs });
  expect(edit.body.code).toBe('proposal_frozen');
  for (const baseRevs of [revs, {}]) {
    const { rejected } = await wireDevice(office).sync(changesOf('proposal', id, values, baseRevs));
    expect(rejected).toMatchObject([{ code: 'proposal_frozen' }]);
  }
  expect((await office.send('POST', `/proposals/${id}/send`)).status).toBe(409);
  expect(await read()).toEqual(proposal);

  const closing = await office.send('POST', `/requests/${requestId}/close`);
  expect(closing.body).toMatchObject({
    code: 'request_blocked',
    blockers: [{ type: 'proposal', id }],
  });
  await verify();
  await answer('declined');
  expect((await office.post(`/requests/${requestId}/close`)).status).toBe('closed');
});

test('a draft stays one when it changed unseen or its request is closed', async () => {
  const { id, requestId, revs } = await draft();
  const send = async (body?) =>
    (await office.send('POST', `/proposals/${id}/send`, body)).body.code;
  await office.patch(`/proposals/${id}`, { values: { currency: 'USD' }, baseRevs: revs });
  expect(await send({ baseRevs: revs })).toBe('proposal_changed');
  await office.post(`/requests/${requestId}/close`);
  expect(await send()).toBe('request_closed');
  expect(await office.get(`/proposals/${id}`)).toMatchObject({ status: 'draft', sentAt: null });
});

test('the page shows nothing until the code is entered, and then what was sent', async () => {
  const { proposal, url, browser, askForCode, answer, read } = await sent();
  const request = await office.get(`/requests/${proposal.requestId}`);
  await office.patch(`/requests/${request.id}`, {
    values: { title: 'Renamed' },
    baseRevs: request.revs,
  });
  const code = await askForCode();
  const wrong = await browser.post(`${url}/verify`, { code: otherThan(code) });
  expect(wrong.text).toContain('This code is wrong');
  for (const { markup } of [wrong, await browser.open(url), await answer('accepted')]) {
    expect(markup).not.toMatch(/compressor|1,2\d\d|P-0/i);
    expect(markup).not.toContain(proposal.customerEmail);
  }
  expect(await read()).toMatchObject({ status: 'sent', verifiedAt: null });

  const page = await browser.post(`${url}/verify`, { code });
  expect(page.text).toMatch(/New compressor.*Total 1,250.08 EUR/);
  expect(page.markup).toContain('Compressor &lt;b&gt;SC15&lt;/b&gt;');
  expect((await customerBrowser().post(`${url}/verify`, { code })).status).toBe(400);
  expect(server.logged.join()).not.toContain(url.split('/').at(-1));
});

test('a code lasts 15 minutes, and opens its own proposal for half an hour', async () => {
  const { url, browser, askForCode, verify, answer } = await sent();
  const code = await askForCode();
  server.clock.advance(15 * MINUTE + 1000);
  expect((await browser.post(`${url}/verify`, { code })).status).toBe(400);
  await verify();
  expect((await browser.open((await sent()).url)).text).toContain('Confirm your email');
  server.clock.advance(31 * MINUTE);
  expect((await answer('accepted')).text).toContain('Your answer was not sent');
});

test('the first answer stands, and the office is notified', async () => {
  const { proposal, verify, answer, read } = await sent();
  await verify();
  expect((await answer('maybe')).status).toBe(400);
  expect((await answer('accepted')).text).toContain('You accepted this proposal');
  expect((await answer('accepted')).status).toBe(200);
  expect((await answer('declined')).text).toContain('already accepted');
  expect((await office.send('POST', `/proposals/${proposal.id}/withdraw`)).status).toBe(409);
  const instant = expect.any(String);
  expect(await read()).toMatchObject({
    status: 'accepted',
    verifiedAt: instant,
    answeredAt: instant,
  });
  const [latest] = (await office.get('/notifications')).items;
  expect(latest).toMatchObject({ kind: 'proposal_answered', targetId: proposal.requestId });
  expect(JSON.stringify(await technician.get('/notifications'))).not.toContain('proposal');
});

test('a double tap sends one code, and opens the proposal though its first answer is dropped', async () => {
  const { proposal, url, browser } = await sent();
  await browser.open(url);
  await Promise.all([1, 2].map(() => browser.post(`${url}/code`)));
  await browser.post(`${url}/code`);
  const codes = server.emails.filter(
    ({ to, subject }) => to === proposal.customerEmail && /code/.test(subject),
  );
  expect(codes).toHaveLength(1);

  const code = server.codeFor(proposal.customerEmail);
  const taps = [browser.twin(), browser.twin(), browser];
  const pages = await Promise.all(
    taps.slice(0, 2).map((tap) => tap.post(`${url}/verify`, { code })),
  );
  pages.push(await browser.post(`${url}/verify`, { code }));
  for (const { text } of pages) expect(text).toContain(`For ${site.name}`);

  const stranger = customerBrowser();
  await stranger.open(url);
  expect((await stranger.post(`${url}/verify`, { code })).status).toBe(400);
});

test('two devices each ask for a code, and neither shuts out the other', async () => {
  const { url, browser, askForCode, answer } = await sent();
  const first = await askForCode();
  server.clock.advance(MINUTE);
  const second = await askForCode();
  expect((await browser.post(`${url}/verify`, { code: first })).text).toContain('Total');
  expect((await customerBrowser().post(`${url}/verify`, { code: second })).text).toContain('Total');
  expect((await answer('accepted')).text).toContain('You accepted');
});

test('a proposal that is sent again has two links that work, until it is answered', async () => {
  const { proposal, url, verify, answer } = await sent();
  await office.post(`/proposals/${proposal.id}/resend`);
  const again = /http\S+/.exec(server.emails.at(-1)!.text)![0];
  expect(again).not.toBe(url);
  expect((await customerBrowser().open(again)).status).toBe(200);
  await verify();
  await answer('declined');
  const refused = await office.send('POST', `/proposals/${proposal.id}/resend`);
  expect(refused.body.code).toBe('proposal_answered');
});

test('the office records an answer given by phone, with who took it, and it is final', async () => {
  const { proposal, verify, answer } = await sent();
  const take = (body, id = proposal.id) => office.send('POST', `/proposals/${id}/answer`, body);
  const taken = { answer: 'accepted', takenBy: technician.id, note: 'Order 4471' };
  expect((await take({ ...taken, takenBy: proposal.id })).body.fields).toHaveProperty('takenBy');
  expect((await take(taken, (await draft()).id)).body.code).toBe('proposal_not_sent');
  for (const _ of ['first', 'second click']) {
    expect((await take(taken)).body).toMatchObject({
      ...{ status: 'accepted', answerNote: 'Order 4471', verifiedAt: null },
      labels: { answerTakenBy: 'Tess Turner' },
    });
  }
  expect((await take({ answer: 'declined' })).body.code).toBe('proposal_answered');
  expect((await verify()).text).toContain('You accepted this proposal by phone');
  expect((await answer('declined')).text).toContain('already accepted');
  expect(JSON.stringify(await firm.owner.get('/notifications'))).toContain('by phone to Tess');
});

test('a withdrawn proposal cannot be answered, even from a page that was open', async () => {
  const { proposal, url, browser, verify, answer, read } = await sent();
  await verify();
  await office.post(`/proposals/${proposal.id}/withdraw`);
  expectInactive(await answer('accepted'));
  expectInactive(await browser.open(url));
  expect((await read()).status).toBe('withdrawn');
});

test('codes are limited for each proposal, and the last one still works', async () => {
  const { url, browser, askForCode } = await sent();
  for (let time = 0; time < 4; time++) await askForCode();
  const code = await askForCode();
  expect((await browser.post(`${url}/code`)).text).toContain('Too many attempts');
  expect((await browser.post(`${url}/verify`, { code })).text).toContain('Total');
});

test('after the trial the page sends the customer to the firm', async () => {
  const { url, browser } = await sent();
  server.clock.advance(22 * DAY);
  expect((await browser.open(url)).text).toContain('Please contact Polar Service directly');
});
