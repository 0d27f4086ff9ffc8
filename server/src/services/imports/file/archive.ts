// A workbook is a ZIP archive of XML parts.
import { LIMITS } from '@emw/core/limits';
import { Uint8ArrayReader, ZipReader, type FileEntry } from '@zip.js/zip.js';
import { sumBy } from 'es-toolkit';
import { fileTypeFromFile } from 'file-type';
import { Parser } from 'saxen';
import { ApiError, invalid, tooLarge } from '../../../errors';

/** Names come without their namespace's prefix. */
export interface XmlListener {
  open(element: string, attribute: (name: string) => string | undefined): void;
  text?(text: string): void;
  close?(element: string): void;
  /** Once it says so, the rest of the part is not unpacked. */
  hasEnough?(): boolean;
}

export type ReadPart = (path: string, listener: XmlListener) => Promise<void>;

export const damaged = (): ApiError =>
  invalid({
    file: 'This workbook cannot be read. Open it in your spreadsheet and save it again as .xlsx.',
  });

function refuseAsDamaged(error: unknown): never {
  throw error instanceof ApiError ? error : damaged();
}

/** Some programs write a workbook that can only be told to be an archive. */
export const isWorkbook = async (path: string): Promise<boolean> =>
  ['xlsx', 'xlsm', 'xltx', 'zip'].includes((await fileTypeFromFile(path))?.ext ?? '');

async function partsOf(bytes: Buffer): Promise<FileEntry[]> {
  const archive = new ZipReader(new Uint8ArrayReader(bytes), { useWebWorkers: false });
  const entries = await archive.getEntries().catch(refuseAsDamaged);
  return entries.filter((entry) => !entry.directory);
}

/** As declared, then as it is. */
export async function checkUnpackedSize(bytes: Buffer): Promise<void> {
  const refusal = tooLarge('Unpacked, a workbook', LIMITS.workbookBytes);
  let unpacked = 0;
  function write({ length }: Uint8Array): void {
    if ((unpacked += length) > LIMITS.workbookBytes) throw refusal;
  }
  const parts = await partsOf(bytes);
  if (sumBy(parts, (part) => part.uncompressedSize) > LIMITS.workbookBytes) throw refusal;
  for (const part of parts) {
    await part.getData(new WritableStream({ write })).catch(refuseAsDamaged);
  }
}

const unprefixed = (name: string): string => name.slice(name.indexOf(':') + 1);

function parserFor(listener: XmlListener): Parser {
  return new Parser()
    .on('openTag', (element, attributes, decode) =>
      listener.open(unprefixed(element), (name) => {
        const all = attributes();
        for (const key in all) if (unprefixed(key) === name) return decode(all[key] ?? '');
        return undefined;
      }),
    )
    .on('text', (text, decode) => listener.text?.(decode(text)))
    .on('cdata', (text) => listener.text?.(text))
    .on('closeTag', (element) => listener.close?.(unprefixed(element)));
}

/** Parts are read as they are unpacked, so none is ever held whole. */
export async function openArchive(bytes: Buffer): Promise<ReadPart> {
  const keyOf = (path: string): string => path.replaceAll('\\', '/').toLowerCase();
  const parts = new Map((await partsOf(bytes)).map((part) => [keyOf(part.filename), part]));

  return async (path, listener) => {
    const part = parts.get(keyOf(path));
    if (!part) throw damaged();
    const [parser, decoder] = [parserFor(listener), new TextDecoder()];
    const enough = new Error('The rest is not needed.');
    function write(chunk: Uint8Array): void {
      parser.write(decoder.decode(chunk, { stream: true }));
      if (listener.hasEnough?.()) throw enough;
    }
    try {
      await part.getData(new WritableStream({ write }));
      parser.end();
    } catch (error) {
      if (error !== enough) refuseAsDamaged(error);
    }
  };
}
