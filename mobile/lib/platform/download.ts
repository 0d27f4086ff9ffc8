import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { api } from '@/lib/api/client';
import { useSession } from '@/stores/session';
import type { FileOffer } from '../sharing';
import { removeFromDisk } from './disk';
import { fileToShare, sharedFolder } from './share';

/** Writes straight to the disk, since an export can be larger than a phone's memory. */
export async function downloadAndShare({ url, params, name, mime }: FileOffer): Promise<void> {
  sharedFolder().create({ idempotent: true });
  const file = fileToShare(name);
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  // A task waits through a minute of silence. On Android, `downloadFileAsync` gives up after 10 s.
  const task = File.createDownloadTask(api.getUri({ url, params }), file, {
    headers,
    // In the background, iOS would wait for a lost connection instead of failing.
    sessionType: 'foreground',
  });
  try {
    await task.downloadAsync();
  } catch {
    removeFromDisk(file);
    throw new Error('The download did not finish. Check the connection and the free space.');
  } finally {
    task.release();
  }
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}
