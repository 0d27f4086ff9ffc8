import { create } from 'axios';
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

it('lets a slow upload run on, and gives up after 15 s without progress', async () => {
  const { transport, sent } = openRequest();
  const [onProgress, failed] = [jest.fn(), jest.fn()];
  const file = { key: 'ab'.repeat(32), mime: 'image/jpeg', bytes: new Uint8Array(9), onProgress };
  transport.upload(file).catch(failed);
  for (const loaded of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(14_000);
    sent().onUploadProgress({ loaded });
  }
  expect(sent().timeout).toBe(0);
  expect(onProgress).toHaveBeenLastCalledWith(3);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(failed).toHaveBeenCalled();
});
