import { LIMITS } from '@emw/core/limits';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { sumBy } from 'es-toolkit';
import { execFile, type ExecException } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { invalid, refusedAt, tooLarge } from '../../../errors';

export interface Worksheet {
  name: string;
  /** The filled ones, each with its number. */
  rows: [number, string[]][];
}

const READER_MEGABYTES = 384;
const READER_MS = 60_000;
const DAMAGED =
  'This workbook cannot be read. Open it in your spreadsheet and save it again as .xlsx.';

// A spreadsheet keeps 15 digits of a number. One that has lost some stays in the form 1.2e+18.
const READ_WORKBOOK = String.raw`
  const [, library, path, mostRows] = process.argv;
  const parseNumber = (digits) => {
    if (/^\d{15}\d*[1-9]\d*$/.test(digits)) return digits;
    const number = Number(Number(digits).toPrecision(15));
    return number < 1e15 ? String(number) : number.toExponential();
  };
  const textOf = (cell) =>
    cell instanceof Date ? (cell.toJSON() ?? '?').slice(0, 10) : String(cell ?? '');
  const rowsOf = (data) =>
    data
      .flatMap((cells, at) => (cells.some((cell) => cell !== null) ? [[at + 1, cells]] : []))
      .slice(0, mostRows)
      .map(([number, cells]) => [number, cells.map(textOf)]);
  require(library)(require('node:fs').readFileSync(path), { parseNumber }).then((sheets) =>
    process.stdout.write(
      JSON.stringify(sheets.map(({ sheet, data }) => ({ name: sheet, rows: rowsOf(data) }))),
    ),
  );`;

/** The reader unpacks everything at once, so the size is checked first: as declared, then as it is. */
async function checkUnpackedSize(bytes: Buffer): Promise<void> {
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

function refusalOf(error: ExecException): Error {
  if ('syscall' in error) return error;
  if (error.code === 1) return invalid({ file: DAMAGED });
  const message =
    'This workbook has too many cells to read. Copy the list to a new workbook, or save it as "CSV UTF-8".';
  return refusedAt('file', 413, 'too_large', message);
}

/**
 * Read in a process of its own: the reader holds every cell up to the farthest filled one, and
 * neither that memory nor those seconds may be the server's.
 */
export async function readWorkbook(
  path: string,
  bytes: Buffer,
  mostRows: number,
): Promise<Worksheet[]> {
  await checkUnpackedSize(bytes);
  const library = createRequire(import.meta.url).resolve('read-excel-file/universal');
  const script = ['--eval', READ_WORKBOOK, library, path, String(mostRows)];
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${READER_MEGABYTES}`, ...script],
    { maxBuffer: LIMITS.workbookBytes, timeout: READER_MS },
  ).catch((error: ExecException) => {
    throw refusalOf(error);
  });
  return (JSON.parse(stdout) as Worksheet[]).filter(({ rows }) => rows.length > 0);
}
