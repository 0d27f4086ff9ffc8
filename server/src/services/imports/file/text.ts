import { LIMITS } from '@emw/core/limits';
import type { TextReading } from '@emw/core/records/registerFile';
import { uniqBy } from 'es-toolkit';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';
import { invalid } from '../../../errors';

const WESTERN = 'windows-1252';
const UNICODE = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be'];

/** What spreadsheets save, where they do not save Unicode. */
const OFFERED: Record<string, string> = {
  [WESTERN]: 'Western European, Windows',
  macroman: 'Western European, Mac',
  cp850: 'Western European, DOS',
  'windows-1250': 'Central European, Windows',
  'iso-8859-2': 'Central European, ISO',
  maccenteuro: 'Central European, Mac',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1258': 'Vietnamese',
  cp874: 'Thai',
  cp932: 'Japanese',
  cp949: 'Korean',
  gb18030: 'Chinese, simplified',
  big5: 'Chinese, traditional',
};
const SAMPLE_BYTES = 50_000;
const SAMPLE_WORDS = 6;
const UNDECODABLE = '\uFFFD';

export interface FileText {
  text: string;
  readings: TextReading[];
  /** Nobody has chosen among the readings, and the one in `text` may not be taken on trust. */
  isUnsettled: boolean;
}

async function detect(bytes: Buffer, includeEncodings?: string[]): Promise<string | undefined> {
  const { chardet } = await import('jschardet');
  return chardet
    .detect(bytes, { includeEncodings, maxBytes: LIMITS.fileBytes })
    .encoding?.toLowerCase();
}

export const isBeyondAscii = (text: string): boolean => /\P{ASCII}/u.test(text);

/** Words that each show a letter which the earlier ones do not. */
function tellingWordsOf(text: string): string[] {
  const seen = new Set<string>();
  const showsMore = (word: string): boolean =>
    seen.size < [...word].filter(isBeyondAscii).reduce((all, one) => all.add(one), seen).size;
  const words = text.split(/[ \t\r\n,;|"]+/).map((word) => word.slice(0, 30));
  return words.filter(showsMore).slice(0, SAMPLE_WORDS);
}

function readingsOf(bytes: Buffer, detected?: string): TextReading[] {
  const lines = bytes.toString('latin1').split(/[\r\n]/);
  const telling = lines.filter(isBeyondAscii).join('\n').slice(0, SAMPLE_BYTES);
  const sample = Buffer.from(telling, 'latin1');
  const encodings = Object.keys(OFFERED);
  const readings = [...encodings.filter((one) => one === detected), ...encodings].flatMap(
    (encoding) => {
      // The sample may end within a letter.
      const text = iconv.getDecoder(encoding).write(sample);
      const label = OFFERED[encoding] ?? encoding;
      return text.includes(UNDECODABLE) ? [] : { encoding, label, text };
    },
  );
  return uniqBy(readings, ({ text }) => text).map(({ text, ...reading }) => ({
    ...reading,
    words: tellingWordsOf(text),
  }));
}

async function notText(bytes: Buffer): Promise<Error> {
  const kind = (await fileTypeFromBuffer(bytes))?.ext.toUpperCase();
  // Excel's older format, and any workbook with a password.
  const what = kind === 'CFB' ? 'an old or a password-protected workbook' : (kind ?? 'not text');
  return invalid({
    file: `This file is ${what}. In your spreadsheet, save it as .xlsx or as "CSV UTF-8".`,
  });
}

/** Only Unicode says what it is. No detector tells code pages apart by a few names. */
export async function readText(bytes: Buffer, chosen?: string): Promise<FileText> {
  // The detector's tables take 50 MB, and UTF-8 needs none. UTF-16 is told by its zero bytes.
  const family =
    isUtf8(bytes) && !bytes.includes(0) ? 'utf-8' : await detect(bytes, [...UNICODE, WESTERN]);
  const encoding = chosen ?? family;
  const text = encoding && iconv.decode(bytes, encoding);
  if (text === undefined || text.includes('\0')) throw await notText(bytes);
  if (family !== WESTERN) return { text, readings: [], isUnsettled: false };

  if (chosen && text.includes(UNDECODABLE)) {
    throw invalid({ encoding: `This file's encoding is not ${chosen}. Choose another.` });
  }
  const detected = await detect(bytes);
  const isUnsettled = !chosen && detected !== WESTERN;
  return { text, readings: readingsOf(bytes, detected), isUnsettled };
}
