import { base64 } from '@scure/base';
import { picturesOf, type ReportLayout } from '@emw/core/report/blocks';
import { htmlOf } from '@emw/core/report/html';
import { pdfNameOf } from '@emw/core/report/layout';
import { fileTypeOf } from '@/lib/device/fileType';
import { printPage } from '@/lib/platform/print';
import { shareFile } from '@/lib/platform/share';
import { isOnline } from '@/stores/connection';
import { device } from '@/stores/device';

async function printHere(layout: ReportLayout): Promise<void> {
  const pictures = new Map<string, string>();
  for (const key of picturesOf(layout)) {
    const bytes = await device().readFile(key);
    if (!bytes) throw new Error('One of its pictures is not on this device. Sync, then try again.');
    pictures.set(key, `data:${fileTypeOf(bytes)};base64,${base64.encode(bytes)}`);
  }
  await printPage(htmlOf(layout, pictures), pdfNameOf(layout));
}

/** The server's kept PDF when it can be had, else the same layout drawn on this device. */
export async function sharePdf(layout: ReportLayout, pdfKey?: string | null): Promise<void> {
  const bytes = pdfKey && isOnline() ? await device().readFile(pdfKey) : null;
  if (!bytes) return printHere(layout);
  await shareFile({ name: pdfNameOf(layout), mime: 'application/pdf', bytes });
}
