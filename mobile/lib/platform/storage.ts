import type { DeviceStorage } from '@emw/core/sync/device/ports';
import { Directory, File, Paths } from 'expo-file-system';
import type { SharedStore, StoreEvents } from '../device/ownership';
import { createValueLog } from '../device/valueLog';
import { namesIn, removeFromDisk, writeToDisk } from './disk';

const UNFINISHED = '.part';

function storageIn(folder: () => Directory): DeviceStorage {
  const files = (): Directory => new Directory(folder(), 'files');
  const fileOf = (key: string): File => new File(files(), key);
  let log = createValueLog(folder);

  return {
    async load() {
      for (const name of namesIn(files())) if (name.endsWith(UNFINISHED)) fileOf(name).delete();
      return log.load();
    },
    write: (entries) => log.write(entries),
    async writeFile(key, bytes) {
      // A key is the hash of its bytes, so a file that exists is already right.
      if (fileOf(key).exists) return;
      const unfinished = fileOf(key + UNFINISHED);
      writeToDisk(unfinished, bytes);
      unfinished.rename(key);
    },
    readFile: async (key) => (fileOf(key).exists ? fileOf(key).bytes() : null),
    removeFile: async (key) => removeFromDisk(fileOf(key)),
    listFiles: async () => namesIn(files()).filter((name) => !name.endsWith(UNFINISHED)),
    async wipe() {
      removeFromDisk(folder());
      log = createValueLog(folder);
    },
  };
}

export function joinStore(name: string, _events: StoreEvents): SharedStore {
  // Worked out on each use and never stored: iOS moves the document folder when the app updates.
  const folder = (): Directory => new Directory(Paths.document, 'members', name);
  return {
    async claim() {
      // Display and share copies are made on demand, and must not outlive the seven days.
      for (const copies of ['shown', 'shared']) removeFromDisk(new Directory(Paths.cache, copies));
      return storageIn(folder);
    },
    async destroy() {
      removeFromDisk(folder());
      // Shared files and the pickers' and camera's leftovers. The system may empty this at any time.
      for (const leftover of Paths.cache.list()) {
        try {
          leftover.delete();
        } catch {
          // The system keeps some folders of its own here.
        }
      }
    },
    leave: () => undefined,
  };
}

/** A phone never clears an app's documents by itself. */
export const askToKeepStorage = async (): Promise<boolean> => true;
