import { File, type Directory } from 'expo-file-system';
import { namesIn } from '../platform/disk';
import { sha256 } from '../platform/hash';

// Version 0.1.0 kept a phone's values in numbered logs. Each opens with a snapshot, and each line is
// a checksum and a list of entries. The newest log with a whole snapshot is in force.
const LOG_NAME = /^(\d+)\.log$/;
const NEWLINE = 0x0a;
const CHECKSUM_LENGTH = 16;
const decoder = new TextDecoder();

/** A key alone is a deletion. */
type LoggedEntry = [key: string, value?: unknown];

async function decodeRecord(line: Uint8Array): Promise<LoggedEntry[] | null> {
  const json = line.slice(CHECKSUM_LENGTH);
  if (json.length === 0) return null;
  const checksum = (await sha256(json)).slice(0, CHECKSUM_LENGTH);
  const isWhole = decoder.decode(line.subarray(0, CHECKSUM_LENGTH)) === checksum;
  return isWhole ? (JSON.parse(decoder.decode(json)) as LoggedEntry[]) : null;
}

function* linesOf(log: Uint8Array): Generator<Uint8Array> {
  for (let start = 1; start <= log.length;) {
    const next = log.indexOf(NEWLINE, start);
    const end = next === -1 ? log.length : next;
    yield log.subarray(start, end);
    start = end + 1;
  }
}

/** The values that a log holds, less its torn records; null if its opening snapshot is torn. */
async function replayLog(log: Uint8Array): Promise<Map<string, unknown> | null> {
  const records = await Promise.all([...linesOf(log)].map(decodeRecord));
  if (!records[0]) return null;
  const values = new Map<string, unknown>();
  for (const [key, value] of records.flatMap((record) => record ?? [])) {
    if (value === undefined) values.delete(key);
    else values.set(key, value);
  }
  return values;
}

/** Newest first. */
export const logsIn = (folder: Directory): File[] =>
  namesIn(folder)
    .filter((name) => LOG_NAME.test(name))
    .sort((left, right) => parseInt(right, 10) - parseInt(left, 10))
    .map((name) => new File(folder, name));

export async function readLoggedValues(folder: Directory): Promise<Map<string, unknown>> {
  const logs = logsIn(folder);
  for (const log of logs) {
    const values = await replayLog(await log.bytes());
    if (values) return values;
  }
  // Only the very first snapshot, which is empty, can be torn with nothing behind it.
  if (logs.some(({ name }) => name !== '1.log')) throw new Error('The stored data is damaged.');
  return new Map();
}
