import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from '@emw/core/utils/fileNames';
import { api } from '@/lib/api/client';
import { useSession } from '@/stores/session';
import type { FileOffer } from '../sharing';
import { removeFromDisk } from './disk';
import { sharedFolder } from './share';

/** Writes straight to the disk, since an export can be larger than a phone's memory. */
export async function downloadAndShare({ url, params, name, mime }: FileOffer): Promise<void> {
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), safeFileName(name));
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  try {
    await File.downloadFileAsync(api.getUri({ url, params }), file, { headers, idempotent: true });
  } catch {
    removeFromDisk(file);
    throw new Error('The download did not finish. Check the connection and the free space.');
  }
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}
