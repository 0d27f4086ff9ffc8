import { strToU8, zipSync } from 'fflate';
import { fileForm } from './client';

export const NO_CHANGE = { created: 0, updated: 0, updatedSites: 0, newPlans: 0, problems: [] };

/** A new firm, with short ways to import and to list. */
export async function newOffice(server) {
  const firm = await server.createFirm();
  const { office } = firm;
  const load = (file, { answers = {}, ...fields }: any = {}) =>
    office.post(
      '/imports/equipment',
      fileForm(file, 'units', { answers: JSON.stringify(answers), ...fields }),
    );
  return {
    ...firm,
    load,
    /** Rows under the header `Customer,Site,Name,Serial`. */
    units: (rows: string, fields = {}) => load(`Customer,Site,Name,Serial\n${rows}`, fields),
    all: async (collection) => (await office.get(`/${collection}`)).items,
    edit: (collection, { id, revs }, values) =>
      office.patch(`/${collection}/${id}`, { values, baseRevs: revs }),
    addChecklist: (name) =>
      office.post('/templates', { name, items: [{ label: 'Clean', kind: 'check' }] }),
  };
}

/** `{ raw }` is what stands in a cell's tag after its address. A `format` is a pattern, or a built-in one's number. */
export type WorkbookCell =
  | string
  | number
  | Date
  | null
  | { raw: string }
  | { value: number | Date; format: string | number };

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
const columnAt = (at: number) => (at < 26 ? '' : 'A') + String.fromCharCode(65 + (at % 26));
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';

/** A workbook as Excel stores one: shared strings, and dates as formatted day numbers. */
export function workbookOf(sheets: Record<string, WorkbookCell[][] | string>): Buffer {
  const strings = new Map<string, number>();
  const [formats, styles]: string[][] = [[], []];
  const stored = (value) => (value instanceof Date ? value.getTime() / 86_400_000 + 25_569 : value);
  function styleOf(format: string | number) {
    const id = typeof format === 'number' ? format : 164 + formats.length;
    if (typeof format === 'string') {
      formats.push(`<numFmt numFmtId="${id}" formatCode="${format.replaceAll('"', '&quot;')}"/>`);
    }
    return 1 + styles.push(`<xf numFmtId="${id}"/>`);
  }
  function cellOf(cell: WorkbookCell) {
    if (cell instanceof Date) return `s="1"><v>${stored(cell)}</v>`;
    if (typeof cell === 'number') return `><v>${cell}</v>`;
    if (typeof cell !== 'string') {
      return 'raw' in cell ? cell.raw : `s="${styleOf(cell.format)}"><v>${stored(cell.value)}</v>`;
    }
    if (!strings.has(cell)) strings.set(cell, strings.size);
    return `t="s"><v>${strings.get(cell)}</v>`;
  }
  const rowOf = (cells: WorkbookCell[], at: number) =>
    `<row r="${at + 1}">${cells.map((cell, column) => (cell === null ? '' : `<c r="${columnAt(column)}${at + 1}" ${cellOf(cell)}</c>`)).join('')}</row>`;
  const each = (write) => Object.keys(sheets).map((name, at) => write(name, at + 1));
  const worksheets = each((name, n) => {
    const rows = sheets[name];
    const data = typeof rows === 'string' ? rows : rows.map(rowOf).join('');
    return [
      `xl/worksheets/sheet${n}.xml`,
      `<worksheet ${MAIN}><sheetData>${data}</sheetData></worksheet>`,
    ];
  });
  const relation = (id, type, target) =>
    `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}"/>`;
  const relations = (list) =>
    `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${list.join('')}</Relationships>`;
  const typed = (part, type) =>
    `<Override PartName="/xl/${part}.xml" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;
  const parts = {
    '[Content_Types].xml': `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">${typed('workbook', 'sheet.main')}${typed('sharedStrings', 'sharedStrings')}</Types>`,
    '_rels/.rels': relations([relation('r1', 'officeDocument', 'xl/workbook.xml')]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations([
      ...each((_, n) => relation(`r${n}`, 'worksheet', `worksheets/sheet${n}.xml`)),
      relation('s', 'sharedStrings', 'sharedStrings.xml'),
      relation('t', 'styles', 'styles.xml'),
    ]),
    'xl/styles.xml': `<styleSheet ${MAIN}><numFmts>${formats.join('')}</numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/>${styles.join('')}</cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst ${MAIN}>${[...strings.keys()].map((text) => `<si><t>${escaped(text)}</t></si>`).join('')}</sst>`,
    ...Object.fromEntries(worksheets),
  };
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml as string)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}

export const CHECKLISTS = ['Fridge service', 'Leak check', 'Filter change'];

/** A firm's whole register: nine units to two sites, each with cover and one of three kinds of plan. */
export function firmRows(unitCount: number): WorkbookCell[][] {
  const day = (days: number) => new Date((Math.floor(Date.now() / 86_400_000) + days) * 86_400_000);
  const header = `Customer,Customer email,Customer phone,Site,Address,Site contact,Site phone,Site notes,Name,Location,Tag,Manufacturer,Model,Serial,Installed,Warranty end,Contract,Contract end,Checklist,Interval,Next due`;
  const rows = Array.from({ length: unitCount }, (_, n): WorkbookCell[] => {
    const site = Math.floor((n * 2) / 9);
    const customer = Math.floor(site / 4);
    return [
      ...[`Harbour Foods ${customer}`, `office${customer}@example.test`, `+44 117 496 ${customer}`],
      ...[
        `Store ${site}`,
        `${site + 1} Mill Road, Westhaven`,
        `Sam Keeper ${site}`,
        `0117 ${site}`,
      ],
      ...['Keys at the bar', `${['Freezer', 'Cold room', 'Ice machine'][n % 3]} ${(n % 9) + 1}`],
      ...['Kitchen', `T-${n + 1}`, 'Foster', `EP${700 + (n % 40)}`, `00${48_000 + n}`],
      ...[
        n % 2 ? 2005 + (n % 20) : day(-400 - (n % 3000)),
        day(n % 700),
        `C-${customer}`,
        day(365),
      ],
      ...[CHECKLISTS[n % 3], ['6 months', '12 months', '90 days'][n % 3], day((site % 90) - 5)],
    ];
  });
  return [header.split(','), ...rows];
}
