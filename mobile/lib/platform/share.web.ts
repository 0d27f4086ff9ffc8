import { setStringAsync } from 'expo-clipboard';
import { safeFileName, type NamedFile, type TextOutcome } from '../sharing';

const DOWNLOAD_START_MS = 60_000;

export async function shareFile({ name, mime, bytes }: NamedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mime }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function shareText(text: string): Promise<TextOutcome> {
  await copyText(text);
  return 'copied';
}

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The browser did not allow copying.');
}
