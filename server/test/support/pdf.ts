import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import { once } from 'es-toolkit';
import sharp from 'sharp';

// Chromium's PDF engine as WebAssembly, so that the tests need no program beside Node.
const library = once(() => PDFiumLibrary.init());

async function withPdf<T>(pdf: Uint8Array, read: (document: PDFiumDocument) => T) {
  const document = await (await library()).loadDocument(pdf);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

/** Each page on one line, in the order in which it was drawn. */
export const pagesInPdf = (pdf: Uint8Array) =>
  withPdf(pdf, (document) =>
    [...document.pages()].map((page) => page.getText().replace(/\s+/g, ' ')),
  );

export const textInPdf = async (pdf: Uint8Array) => (await pagesInPdf(pdf)).join(' ');

export const pictureOfFirstPage = (pdf: Uint8Array, dotsPerInch: number) =>
  withPdf(pdf, async (document) => {
    const options = { scale: dotsPerInch / 72, render: 'bitmap' } as const;
    const { data, width, height } = await document.getPage(0).render(options);
    return sharp(data, { raw: { width, height, channels: 4 } });
  });
