import { downloadPathOf, DOWNLOADS, playerPathOf, VIDEOS } from '@emw/core/help/media';
import { expect, test } from 'vitest';
import { serverForFile } from './support/server';

const server = await serverForFile();
const supported = await serverForFile({ config: { supportEmail: 'help@operator.example' } });
const fetchPage = (path: string, headers = {}) => fetch(new URL(path, server.url), { headers });

test.each(VIDEOS)('the player of $slug has no dead link, and its video is small', async (video) => {
  const player = await fetchPage(playerPathOf(video));
  const links = (await player.text()).match(/(?<=(src|href)=").*?(?=")/g)!;
  const types = [];
  for (const link of new Set(links)) {
    const file = await fetchPage(new URL(link, player.url).pathname);
    expect((await file.arrayBuffer()).byteLength).toBeLessThan(700_000);
    types.push(`${file.status} ${file.headers.get('content-type')}`);
  }
  expect(types).toEqual(['200 video/mp4', '200 text/vtt; charset=utf-8']);
  // Safari plays a video only from a server that answers ranges.
  const part = await fetchPage(new URL(links[0], player.url).pathname, { range: 'bytes=0-1' });
  expect(part.status).toBe(206);
});

test.each(DOWNLOADS)('$name downloads without a sign-in', async ({ name }) => {
  const file = await fetchPage(downloadPathOf(name));
  expect(file.headers.get('content-disposition')).toContain(name);
  expect(await file.text()).toMatch(
    name.endsWith('.pdf') ? /^%PDF/ : /^Customer,Customer email,Customer phone,Site,/,
  );
});

test('a support message goes to the operator, and a reply goes to its writer', async () => {
  const { technician } = await supported.createFirm();
  const refused = await technician.send('POST', '/support', { subject: 'Help', message: ' ' });
  expect(refused.body.fields).toHaveProperty('message');

  await technician.post('/support', { subject: 'Two\r\nlines', message: 'The label is blank.' });
  expect(supported.emails.at(-1)).toEqual({
    to: 'help@operator.example',
    replyTo: technician.email,
    messageId: expect.any(String),
    subject: 'Support: Two lines',
    text: expect.stringMatching(/Tess Turner.*Polar Service.*The label is blank\.$/s),
  });
});

test('without a support address nothing claims to have been sent', async () => {
  const { owner } = await server.createFirm();
  expect(await owner.get('/support')).toEqual({ email: null });
  const answer = await owner.send('POST', '/support', { subject: 'Help', message: 'Please' });
  expect(answer).toMatchObject({ status: 409, body: { code: 'support_not_set' } });
});
