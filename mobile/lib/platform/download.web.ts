import { api } from '@/lib/api/client';
import type { FileOffer } from '../sharing';
import { saveBlob } from './share.web';

/** A browser keeps a large blob on its disk. There is no time limit, as the size has none. */
export async function downloadAndShare({ url, params, name }: FileOffer): Promise<void> {
  const { data } = await api.get<Blob>(url, { params, responseType: 'blob', timeout: 0 });
  await saveBlob(name, data);
}
