import { setStringAsync } from 'expo-clipboard';
import { safeFileName } from '@emw/core/utils/fileNames';
import type { NamedFile, TextOutcome } from '../sharing';

const DOWNLOAD_START_MS = 60_000;

export function saveBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function shareFile({ name, mime, bytes }: NamedFile): Promise<void> {
  saveBlob(name, new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mime }));
}

export async function shareText(text: string): Promise<TextOutcome> {
  await copyText(text);
  return 'copied';
}

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The browser did not allow copying.');
}
