import { AxiosError, create } from 'axios';
import { gunzipSync, strFromU8 } from 'fflate';
import { createSyncTransport } from '@/lib/api/syncTransport';

const REQUEST = { deviceId: 'device', changes: [], held: {} };

/** A transport whose request stays open until it is aborted. */
function openRequest(options = {}) {
  const adapter = jest.fn(
    (config) => new Promise((_answer, fail) => config.signal.addEventListener('abort', fail)),
  );
  const transport = createSyncTransport(create({ adapter, timeout: 15_000 }), options);
  return { transport, sent: () => adapter.mock.calls[0][0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('gzips a sync, except where the phone’s network layer does it', async () => {
  const [browser, phone] = [openRequest(), openRequest({ networkCompresses: true })];
  for (const { transport } of [browser, phone]) void transport.sync(REQUEST);
  await jest.advanceTimersByTimeAsync(0);
  expect(JSON.parse(strFromU8(gunzipSync(new Uint8Array(browser.sent().data))))).toEqual(REQUEST);
  expect(phone.sent().data).toBe(JSON.stringify(REQUEST));
  expect(phone.sent().headers['Content-Encoding']).toBe('gzip');
});

it('packs a long batch, and passes its refusal on', async () => {
  const change = { recordType: 'entry', recordId: 'a:b:c', field: 'value', baseRev: null };
  const changes = Array.from({ length: 10 }, (_, value) => ({ ...change, value }));
  const sent = [];
  async function adapter({ data }) {
    sent.push(JSON.parse(data).changes);
    return { status: 400, data: {}, headers: {} };
  }
  const transport = createSyncTransport(create({ adapter }), { networkCompresses: true });
  expect((await transport.sync({ ...REQUEST, changes })).status).toBe(400);
  expect(sent).toMatchObject([{ names: ['entry', 'value', 'a', 'b', 'c'] }]);
});

const PLACE = { key: 'ab'.repeat(32), size: 400_000, offset: 0 };

it('waits for a piece that the socket’s buffer has swallowed, but not for ever', async () => {
  const { transport, sent } = openRequest();
  const failed = jest.fn();
  transport.upload(PLACE, new Uint8Array(PLACE.size)).catch(failed);
  await jest.advanceTimersByTimeAsync(0);
  sent().onUploadProgress({ loaded: PLACE.size });
  // 64 s at 50 kbit/s.
  await jest.advanceTimersByTimeAsync(100_000);
  expect([sent().timeout, failed.mock.calls]).toEqual([0, []]);
  await jest.advanceTimersByTimeAsync(40_000);
  expect(failed).toHaveBeenCalled();
});

it('lets a slow download run on, and gives up after 15 s without progress', async () => {
  const { transport, sent } = openRequest();
  const failed = jest.fn();
  transport.fetchFile(PLACE.key, 100, 50).catch(failed);
  for (const loaded of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(14_000);
    sent().onDownloadProgress({ loaded });
  }
  expect([sent().headers.Range, failed.mock.calls]).toEqual(['bytes=100-149', []]);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(failed).toHaveBeenCalled();
});

it('takes an answer that is cut short for no answer', async () => {
  const cut = new AxiosError('aborted', undefined, undefined, undefined, { status: 206 });
  const transport = createSyncTransport(create({ adapter: () => Promise.reject(cut) }));
  await expect(transport.fetchFile(PLACE.key, 0, 50)).rejects.toBe(cut);
});

it('sends only a piece’s own bytes, not the file around it', async () => {
  const { transport, sent } = openRequest();
  void transport.upload(PLACE, Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  await jest.advanceTimersByTimeAsync(0);
  expect([...new Uint8Array(sent().data)]).toEqual([2, 3]);
});
