import { base64 } from '@scure/base';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFile } from './share';

const A4 = { width: 595, height: 842 };
// iOS ignores the page's own margins.
const margins = { top: 45, right: 42, bottom: 51, left: 42 };

/** Makes a PDF of the page with no network, and opens the share sheet. */
export async function printPage(html: string, name: string): Promise<void> {
  // Expo Go on Android puts the file where this app may neither read nor delete it.
  const printed = await printToFileAsync({ html, ...A4, margins, base64: true });
  try {
    new File(printed.uri).delete();
  } catch {
    // It is in a cache, which the system clears.
  }
  const bytes = base64.decode(printed.base64!);
  await shareFile({ name, mime: 'application/pdf', bytes });
}
