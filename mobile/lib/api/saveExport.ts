import { downloadAndShare } from '@/lib/platform/download';
import type { FileOffer } from '@/lib/sharing';
import { getJson } from './json';
import { queryClient } from './queryClient';

/** Asks first, because a download cannot read the server's reason for a refusal. */
export async function saveExport(url: string, params: object = {}): Promise<void> {
  const file = await getJson<Pick<FileOffer, 'name' | 'mime'>>(url, { ...params, check: true });
  await downloadAndShare({ ...file, url, params });
  // The server notes what has been exported.
  void queryClient.invalidateQueries();
}
