import { Directory, File, Paths } from 'expo-file-system';
import * as sqlite from 'expo-sqlite';
import { joinStore } from '@/lib/platform/storage';

export const folderOf = (member: string) => new Directory(Paths.document, 'members', member);
export const openPhone = (member: string) => joinStore(member, {}).claim();

export const filesIn = (folder: Directory): File[] =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));

/** expo-file-system never flushes, so each of its files is left with its length and no content. */
export function cutPower(member: string) {
  sqlite.cutPower();
  for (const file of filesIn(folderOf(member))) {
    if (file.name !== 'work.db') file.write(new Uint8Array(file.size));
  }
}

/** Everything that someone reading the phone's disk would find. */
export const textOnDisk = (member: string) =>
  [sqlite.bytesOnDisk(), ...filesIn(folderOf(member)).map((file) => file.textSync())].join();

/** Returns how to make room again. */
export function fillPhone() {
  const spy = jest.spyOn(File.prototype, 'open').mockImplementation(() => {
    throw new Error('write failed: ENOSPC (No space left on device)');
  });
  sqlite.disk.isFull = true;
  return () => {
    spy.mockRestore();
    sqlite.disk.isFull = false;
  };
}
