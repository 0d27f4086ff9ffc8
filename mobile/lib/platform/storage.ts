import { Directory, Paths } from 'expo-file-system';
import type { SharedStore, StoreEvents } from '../device/ownership';
import { openPhoneStorage, type PhoneStorage } from '../device/phoneStorage';
import { removeFromDisk } from './disk';

export function joinStore(name: string, _events: StoreEvents): SharedStore {
  // Worked out on each use and never stored: iOS moves the document folder when the app updates.
  const folder = (): Directory => new Directory(Paths.document, 'members', name);
  let storage: PhoneStorage | undefined;
  async function leave(): Promise<void> {
    const open = storage;
    storage = undefined;
    await open?.close();
  }

  return {
    async claim() {
      // Display and share copies are made on demand, and must not outlive the seven days.
      for (const copies of ['shown', 'shared']) removeFromDisk(new Directory(Paths.cache, copies));
      return (storage ??= await openPhoneStorage(folder()));
    },
    mend: async () => undefined,
    async destroy() {
      await leave();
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
    leave,
  };
}

/** A phone never clears an app's documents by itself. */
export const askToKeepStorage = async (): Promise<boolean> => true;
