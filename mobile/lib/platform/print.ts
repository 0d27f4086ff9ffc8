import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFile } from './share';

const A4 = { width: 595, height: 842 };
// iOS ignores the page's own margins.
const margins = { top: 45, right: 42, bottom: 51, left: 42 };

/** Makes a PDF of the page with no network, and opens the share sheet. */
export async function printPage(html: string, name: string): Promise<void> {
  const printed = new File((await printToFileAsync({ html, ...A4, margins })).uri);
  const bytes = await printed.bytes();
  printed.delete();
  await shareFile({ name, mime: 'application/pdf', bytes });
}
