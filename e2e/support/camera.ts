import { readFile, writeFile } from 'node:fs/promises';
import { pictureOfFirstPage } from '../../server/test/support/pdf';

const FRAME = { width: 640, height: 480 };

/** Writes a PDF's first page as a one-frame grey video, which Chromium's fake camera loops. */
export async function filmPage(pdfPath: string, videoPath: string) {
  const page = await pictureOfFirstPage(await readFile(pdfPath), 160);
  const luma = await page
    .resize({ ...FRAME, fit: 'contain', background: 'white' })
    .extractChannel('green')
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(videoPath, [Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]);
}
