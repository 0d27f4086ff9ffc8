import type { DeviceStorage, StorageWrite } from '@emw/core/sync/device/ports';
import { File, type Directory } from 'expo-file-system';
import { appendToDisk, namesIn, removeFromDisk, writeToDisk } from '../platform/disk';
import { encodeRecord, replayLog } from './logRecords';

const SLACK_BYTES = 1024 * 1024;
const LOG_NAME = /^(\d+)\.log$/;

/**
 * Values in an append-only log. Each generation opens with a snapshot, and the newest one with a
 * whole snapshot is in force. expo-file-system never flushes to the disk, so the generation before
 * it is kept too: a power cut just after compaction then costs moments, not everything.
 */
export function createValueLog(folder: () => Directory): Pick<DeviceStorage, 'load' | 'write'> {
  let generation = 0;
  let compactAt = SLACK_BYTES;

  const logOf = (number: number): File => new File(folder(), `${number}.log`);
  const generations = (): number[] =>
    namesIn(folder())
      .flatMap((name) => LOG_NAME.exec(name)?.[1] ?? [])
      .map(Number)
      .sort((left, right) => right - left);

  async function read(): Promise<Map<string, unknown>> {
    const found = generations();
    for (const number of found) {
      const values = await replayLog(await logOf(number).bytes());
      if (!values) continue;
      generation = number;
      return values;
    }
    // Only the very first snapshot, which is empty, can be torn with nothing behind it.
    if (found.some((number) => number > 1)) throw new Error('The stored data is damaged.');
    return new Map();
  }

  async function startGeneration(values: StorageWrite): Promise<void> {
    const snapshot = await encodeRecord(values);
    for (const number of generations()) if (number !== generation) removeFromDisk(logOf(number));
    writeToDisk(logOf(generation + 1), snapshot);
    generation += 1;
    compactAt = 2 * snapshot.length + SLACK_BYTES;
  }

  // On a full disk the old generation simply stays in force, and is tried again later.
  const compact = (values: StorageWrite): Promise<void> =>
    startGeneration(values).catch(() => {
      compactAt = logOf(generation).size + SLACK_BYTES;
    });

  return {
    async load() {
      const values = await read();
      // Compacting at each launch also takes purged copies off the disk.
      if (generation > 0) await compact(values);
      return values;
    },

    async write(entries) {
      const record = await encodeRecord(entries);
      if (generation === 0) await startGeneration(await read());
      const log = logOf(generation);
      appendToDisk(log, record);
      // The log has doubled since its snapshot, so the cost per write stays constant.
      if (log.size > compactAt) await read().then(compact, () => undefined);
    },
  };
}
