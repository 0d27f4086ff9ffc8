import { startAutoSync } from '@emw/core/sync/device/autoSync';
import type { ApiClient } from '../support/client';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { hasChanges, offline, openTestDevice, working } from '../support/device';

const ENTRY = Array.from({ length: 3 }, () => crypto.randomUUID()).join(':');

/** Accepts everything at once, because real sockets do not run under fake timers. */
async function send(_method: string, _path: string, { batchId = null, changes }: any) {
  const applied = changes.map((change) => ({ ...change, rev: '1-a' }));
  const lists = { applied, conflicts: [], rejected: [], copies: [], missingFiles: [], gone: [] };
  const serverTime = new Date().toISOString();
  return { status: 200, body: { batchId, receipt: null, serverTime, ...lists } };
}

async function start({ isOnline = () => true, network = working } = {}) {
  const device = await openTestDevice({ send } as unknown as ApiClient);
  const startedAt = Date.now();
  const seconds: number[] = [];
  device.network = (call) => {
    seconds.push((Date.now() - startedAt) / 1000);
    return network(call);
  };
  const auto = startAutoSync(device.engine, {
    now: () => Date.now(),
    isOnline,
    random: () => 0.5,
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  });
  await wait(0);
  return { device, auto, seconds };
}

const wait = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('it syncs at launch and each minute, until it is stopped', async () => {
  const { auto, seconds } = await start();
  await wait(130);
  auto.stop();
  await wait(600);
  expect(seconds).toEqual([0, 60, 120]);
});

test('edits close together go in one batch, two seconds after the first', async () => {
  const { device, seconds } = await start();
  await device.type(ENTRY, '1');
  await wait(1);
  await device.type(ENTRY, '12');
  await wait(10);
  expect(seconds).toEqual([0, 2]);
  expect(device.calls.find(hasChanges)?.body.changes).toMatchObject([{ value: '12' }]);
});

test('failures back off, with jitter and a ceiling, and typing does not hurry them', async () => {
  const { device, seconds } = await start({ network: offline });
  await wait(20);
  await device.type(ENTRY, '1');
  await wait(220);
  expect(seconds).toEqual([0, 2.5, 7.5, 17.5, 37.5, 77.5, 152.5, 227.5]);
});

test('it sends nothing while offline, and syncs at once on reconnect', async () => {
  let isOnline = false;
  const { device, auto, seconds } = await start({ isOnline: () => isOnline });
  await device.type(ENTRY, '1');
  await wait(100);
  isOnline = true;
  auto.wake();
  await wait(1);
  expect([seconds, device.engine.status().waitingChanges]).toEqual([[100], 0]);
});
