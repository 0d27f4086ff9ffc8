import { recordKeyOf, type CopyRecord } from '@emw/core/sync/wire';
import { expect } from 'vitest';
import { offline, type Network, type TestDevice } from './device';
import type { Disk } from './disk';
import { wireDevice } from './job';

/** A copy's records as one text, whatever their order. */
export const linesOf = (records: CopyRecord[]) =>
  records
    .map((record) => `${recordKeyOf(record)} ${JSON.stringify([record.values, record.revs])}`)
    .sort();

/** Each copy as a device has stored it, read with none of the engine's code. */
export function storedCopiesOf({ values }: Disk) {
  const rows = [...values];
  return rows
    .filter(([key]) => key.startsWith('tag/'))
    .map(([key, json]) => {
      const scope = key.slice('tag/'.length);
      const records = rows
        .filter(([row]) => row === `copy/${scope}` || row.startsWith(`section/${scope} `))
        .flatMap(([, section]) => JSON.parse(section).records);
      return { scope, tag: JSON.parse(json).tag as string, lines: linesOf(records) };
    });
}

/** Each of the device's copies, however it was patched together, equals the whole one. */
export async function expectWhole({ disk, member }: TestDevice, after = '') {
  const stored = storedCopiesOf(disk);
  const held = Object.fromEntries(stored.map(({ scope }) => [scope, null]));
  const { copies } = await wireDevice(member).sync([], held);
  expect(stored, after).toEqual(
    copies.map(({ scope, tag, records }) => ({ scope, tag, lines: linesOf(records) })),
  );
}

/** Carries `answers` answers of about `room` characters, and then nothing. */
export function narrow(room: number, answers = Infinity): Network {
  return (call) => {
    if (answers-- <= 0) return offline(call);
    if (call.asked) call.asked.room = room;
    return call.deliver();
  };
}
