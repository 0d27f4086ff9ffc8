import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { safeFileName } from '@emw/core/utils/fileNames';
import type { NamedFile, TextOutcome } from '../sharing';
import { writeToDisk } from './disk';

export const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** The name is escaped here, since `File` leaves characters such as `[` that Android then refuses. */
export const fileToShare = (name: string): File =>
  new File(Paths.join(sharedFolder(), '/') + encodeURIComponent(safeFileName(name)));

/** Opens the share sheet. The file outlives it, because the receiving app may read it later. */
export async function shareFile({ name, mime, bytes }: NamedFile): Promise<void> {
  const file = fileToShare(name);
  writeToDisk(file, bytes);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

export async function shareText(text: string): Promise<TextOutcome> {
  await Share.share({ message: text });
  return 'shared';
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}
