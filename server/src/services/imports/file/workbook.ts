// The libraries that read a whole workbook either drop its number formats, or fill every cell up to
// the farthest one. This follows only the few elements that hold a sheet's values.
import { memoize } from 'es-toolkit';
import { posix } from 'node:path';
import { getFormatFromId } from 'numfmt';
import { damaged, openArchive, type ReadPart, type XmlListener } from './archive';
import { showerOf, showPlainly, type ShowNumber } from './numberFormats';

/** Rows are numbered from 1 and columns from 0. It returns false once it wants no more. */
export type TakeCell = (row: number, column: number, text: string) => boolean;

export interface Worksheet {
  name: string;
  /** Only the filled cells, in their order. */
  read(take: TakeCell): Promise<void>;
}

interface Relation {
  id?: string;
  type: string;
  path: string;
}

async function relationsOf(readPart: ReadPart, path: string): Promise<Relation[]> {
  const { dir, base } = posix.parse(path);
  const relations: Relation[] = [];
  await readPart(posix.join(dir, '_rels', `${base}.rels`), {
    open(element, attribute) {
      if (element !== 'Relationship') return;
      relations.push({
        id: attribute('Id'),
        type: posix.basename(attribute('Type') ?? ''),
        path: posix.resolve('/', dir, attribute('Target') ?? '').slice(1),
      });
    },
  });
  return relations;
}

/** Gives the text of each `holder`, without its formula or its guide to pronunciation. */
function textsOf(holder: string, take: (text: string) => void): XmlListener {
  let [text, isValue, isGuide] = ['', false, false];
  const unescaped = (_: string, code: string): string => String.fromCharCode(parseInt(code, 16));
  return {
    open(element) {
      if (element === holder) text = '';
      if (element === 'rPh') isGuide = true;
      isValue = element === 'v' || (element === 't' && !isGuide);
    },
    text(more) {
      if (isValue) text += more;
    },
    close(element) {
      isValue = false;
      if (element === 'rPh') isGuide = false;
      if (element === holder) take(text.replace(/_x([\da-fA-F]{4})_/g, unescaped));
    },
  };
}

/** The number format of each cell style. */
async function patternsOf(readPart: ReadPart, path: string): Promise<string[]> {
  const [own, patterns] = [new Map<string | undefined, string | undefined>(), [] as string[]];
  let isCellStyle = false;
  await readPart(path, {
    open(element, attribute) {
      if (element === 'numFmt') own.set(attribute('numFmtId'), attribute('formatCode'));
      if (element === 'cellXfs') isCellStyle = true;
      if (element !== 'xf' || !isCellStyle) return;
      const id = attribute('numFmtId') ?? '0';
      patterns.push(own.get(id) ?? getFormatFromId(Number(id)));
    },
    close(element) {
      if (element === 'cellXfs') isCellStyle = false;
    },
  });
  return patterns;
}

/** A1 is in column 0, and AA1 in column 26. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charCodeAt(at) > 64; at++) {
    column = column * 26 + (address.charCodeAt(at) % 32);
  }
  return column - 1;
}

function cellsOf(
  strings: string[],
  showerAt: (style: number) => ShowNumber,
  take: TakeCell,
): XmlListener {
  let [row, column, type, style, wantsMore] = [0, -1, 'n', 0, true];
  function shown(stored: string): string {
    if (type === 's') return strings[Number(stored)] ?? '';
    if (type === 'b') return String(stored === '1');
    const show = showerAt(style);
    if (type === 'd') return show === showPlainly ? stored : show(stored);
    return type === 'n' && !Number.isNaN(Number(stored)) ? show(stored) : stored;
  }
  const texts = textsOf('c', (stored) => {
    const text = wantsMore && stored.trim() && shown(stored);
    if (text) wantsMore = take(row, column, text);
  });
  return {
    ...texts,
    open(element, attribute) {
      texts.open(element, attribute);
      // A row or a cell that follows the last one may leave out its address.
      if (element === 'row') [row, column] = [Number(attribute('r')) || row + 1, -1];
      if (element !== 'c') return;
      const address = attribute('r');
      column = address ? columnOf(address) : column + 1;
      type = attribute('t') ?? 'n';
      style = Number(attribute('s') ?? 0);
    },
    hasEnough: () => !wantsMore,
  };
}

/** Of a workbook that has passed `checkUnpackedSize`. */
export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  const readPart = await openArchive(bytes);
  const main = (await relationsOf(readPart, '')).find(({ type }) => type === 'officeDocument');
  if (!main) throw damaged();
  const relations = await relationsOf(readPart, main.path);

  const listed: { name: string; path: string }[] = [];
  let epoch1904 = false;
  await readPart(main.path, {
    open(element, attribute) {
      if (element === 'workbookPr') epoch1904 ||= /1|true/.test(attribute('date1904') ?? '');
      const part = element === 'sheet' && relations.find(({ id }) => id === attribute('id'));
      if (part) listed.push({ name: attribute('name') ?? '', path: part.path });
    },
  });

  const strings: string[] = [];
  let patterns: string[] = [];
  for (const { type, path } of relations) {
    if (type === 'styles') patterns = await patternsOf(readPart, path);
    if (type !== 'sharedStrings') continue;
    const gathering = textsOf('si', (text) => strings.push(text));
    await readPart(path, gathering);
  }
  const showerAt = memoize((style: number) => showerOf(patterns[style] || 'General', epoch1904));
  return listed.map(({ name, path }) => ({
    name,
    read: (take) => readPart(path, cellsOf(strings, showerAt, take)),
  }));
}
