import { LIMITS } from '@emw/core/limits';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { sumBy } from 'es-toolkit';
import { fileTypeFromFile } from 'file-type';
import readSheets from 'read-excel-file/universal';
import { invalid, tooLarge } from '../../../errors';

export interface Worksheet {
  name: string;
  /** As many as the last filled one's number. */
  rows: unknown[][];
}

const DAMAGED =
  'This workbook cannot be read. Open it in your spreadsheet and save it again as .xlsx.';

/** Some programs write a workbook that can only be told to be an archive. */
export const isWorkbook = async (path: string): Promise<boolean> =>
  ['xlsx', 'xlsm', 'xltx', 'zip'].includes((await fileTypeFromFile(path))?.ext ?? '');

/** A spreadsheet keeps 15 digits of a number. One that has lost some gets the form 1.2e+18. */
function parseNumber(digits: string): string {
  if (/^\d{15}\d*[1-9]\d*$/.test(digits)) return digits;
  const number = Number(Number(digits).toPrecision(15));
  return number < 1e15 ? String(number) : number.toExponential();
}

/** The JSON of a date that is out of range is null. */
export const cellTextOf = (cell: unknown): string =>
  cell instanceof Date
    ? (cell.toJSON()?.split('T')[0] ?? 'a date out of range')
    : String(cell ?? '');

/** The reader unpacks everything at once, so the size is checked first: as declared, then as it is. */
export async function checkUnpackedSize(bytes: Buffer): Promise<void> {
  const refusal = tooLarge('Unpacked, a workbook', LIMITS.workbookBytes);
  const archive = new ZipReader(new Uint8ArrayReader(bytes), { useWebWorkers: false });
  let unpacked = 0;
  function write({ length }: Uint8Array): void {
    if ((unpacked += length) > LIMITS.workbookBytes) throw refusal;
  }
  try {
    const entries = await archive.getEntries();
    if (sumBy(entries, (entry) => entry.uncompressedSize) > LIMITS.workbookBytes) throw refusal;
    for (const entry of entries) {
      if (!entry.directory) await entry.getData(new WritableStream({ write }));
    }
  } catch (error) {
    throw error === refusal ? refusal : invalid({ file: DAMAGED });
  }
}

/** The sheets that are not empty, of a workbook that has passed `checkUnpackedSize`. */
export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  const sheets = await readSheets(new Uint8Array(bytes).buffer, { parseNumber }).catch(() => {
    throw invalid({ file: DAMAGED });
  });
  return sheets.flatMap(({ sheet: name, data: rows }) => (rows.length > 0 ? { name, rows } : []));
}
