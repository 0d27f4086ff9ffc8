import type { StorageWrite } from '@emw/core/sync/device/ports';
import { concatBytes } from '@noble/hashes/utils.js';
import { sha256 } from '../platform/hash';

const NEWLINE = 0x0a;
const CHECKSUM_LENGTH = 16;
const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** A key alone is a deletion. */
type LoggedEntry = [key: string, value?: unknown];

const checksumOf = async (json: Uint8Array): Promise<string> =>
  (await sha256(json)).slice(0, CHECKSUM_LENGTH);

/** One line. It starts with its line break, so that a torn record before it cannot spoil it. */
export async function encodeRecord(entries: StorageWrite): Promise<Uint8Array> {
  const logged = [...entries].map(([key, value]) => (value === undefined ? [key] : [key, value]));
  const json = encoder.encode(JSON.stringify(logged));
  return concatBytes(encoder.encode(`\n${await checksumOf(json)}`), json);
}

async function decodeRecord(line: Uint8Array): Promise<LoggedEntry[] | null> {
  const json = line.slice(CHECKSUM_LENGTH);
  if (json.length === 0) return null;
  const whole = decoder.decode(line.subarray(0, CHECKSUM_LENGTH)) === (await checksumOf(json));
  return whole ? (JSON.parse(decoder.decode(json)) as LoggedEntry[]) : null;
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
export async function replayLog(log: Uint8Array): Promise<Map<string, unknown> | null> {
  const records = await Promise.all([...linesOf(log)].map(decodeRecord));
  if (!records[0]) return null;
  const values = new Map<string, unknown>();
  for (const [key, value] of records.flatMap((record) => record ?? [])) {
    if (value === undefined) values.delete(key);
    else values.set(key, value);
  }
  return values;
}
