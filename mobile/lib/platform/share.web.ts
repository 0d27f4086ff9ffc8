import { setStringAsync } from 'expo-clipboard';
import { safeFileName } from '@emw/core/utils/fileNames';
import { confirm } from '@/components/ui/confirm';
import type { NamedFile, TextOutcome } from '../sharing';

const DOWNLOAD_START_MS = 60_000;

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

/** Resolves with false when the browser wants a fresh tap, as it does after a wait. */
async function openShareSheet(file: File): Promise<boolean> {
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const { name } = error as Error;
    if (name === 'NotAllowedError') return false;
    const wasDismissed = name === 'AbortError';
    if (!wasDismissed) throw error;
  }
  return true;
}

/** Only Safari has this property. Opened from the home screen, it may drop a download unseen. */
const isOnAppleHomeScreen = (): boolean => 'standalone' in navigator && !!navigator.standalone;

export async function saveBlob(name: string, blob: Blob): Promise<void> {
  const file = new File([blob], safeFileName(name), { type: blob.type });
  if (!isOnAppleHomeScreen() || !navigator.canShare?.({ files: [file] })) return download(file);
  if (await openShareSheet(file)) return;
  const offer = { title: 'The file is ready', message: file.name, confirmLabel: 'Save or share' };
  if ((await confirm(offer)) && !(await openShareSheet(file)))
    throw new Error(
      'This device did not allow it to be shared. Open the app in Safari and try again.',
    );
}

export async function shareFile({ name, mime, bytes }: NamedFile): Promise<void> {
  await saveBlob(name, new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mime }));
}

export async function shareText(text: string): Promise<TextOutcome> {
  await copyText(text);
  return 'copied';
}

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The browser did not allow copying.');
}
