import { expect, test } from 'vitest';
import { Pdf } from '../src/base/pdf/document';
import { drawLines } from '../src/base/pdf/drawLines';
import { typeset } from '../src/base/pdf/text';
import { pictureOfFirstPage, textInPdf } from './support/pdf';

const linesOf = (text: string, width = 500, mostLines?: number) =>
  typeset(new Pdf(), text, { size: 10 }, width, mostLines);
/** From left to right, as the eye meets it. */
const seen = ({ clusters }) => clusters.map(({ text }) => text).join('');
const glyphsOf = (text: string) =>
  linesOf(text)[0].clusters.flatMap(({ glyphs }) => glyphs.map(({ id }) => id));
const backwards = (text: string) => [...text].reverse().join('');

function pdfWith(text: string, weight?: 'bold') {
  const doc = new Pdf({ size: [400, 40], margin: 0 });
  drawLines(doc, typeset(doc, text, { size: 14, weight }, 390), { x: 5, y: 5, width: 390 });
  return doc.finish();
}

test.each([
  ...['Łódź Chłodnie', 'Nguyễn Thị Hường', 'Холод-Сервис', 'Ψυγείο', 'მაცივარი', 'Սառնարան'],
  ...['°C MΩ μF m³/h ✓', 'Ж北', '北京冷链，臺灣', '冷蔵庫は正常です。', '김민수 냉장고'],
  ...['محمد علي', 'السَّلَامُ عَلَيْكُمْ', 'ٹھیک ہے', 'מקרר חלב', 'שָׁלוֹם עוֹלָם', 'ማቀዝቀዣው ደህና ነው።'],
  ...['น้ำแข็งเกาะที่คอยล์เย็น', 'ຕູ້ເຢັນ', 'ទូទឹកកកដំណើរការល្អ', 'ရေခဲသေတ္တာ မြန်မာ', 'ශ්‍රී ලංකා'],
  ...['श्री शर्मा की स्थिति ठीक है।', 'কোনো সমস্যা নেই।', 'ਪ੍ਰੀਤ ਸਿੰਘ', 'ફ્રિજ બરાબર', 'ଫ୍ରିଜ୍ କୋଠରୀ'],
  ...['குளிர்சாதனப் பெட்டி', 'ఫ్రిజ్ సరిగ్గా', 'ಕರ್ನಾಟಕ', 'കൊച്ചി അവൻ'],
  ...['All good 👍', '👍🏽 🧑‍🔧 🇵🇱 1️⃣ ❄️'],
])('field case 18: %s has its glyphs, and a reader finds it in the PDF', async (text) => {
  expect(glyphsOf(text)).not.toContain(0);
  for (const weight of [undefined, 'bold'] as const) {
    expect((await textInPdf(await pdfWith(text, weight))).trim().normalize()).toBe(
      text.normalize(),
    );
  }
});

test.each([
  ['מקרר חלב', backwards('מקרר חלב')],
  ['Unit מקרר 12 failed', `Unit 12 ${backwards('מקרר')} failed`],
  ['מקרר 18.5 bar', `bar 18.5 ${backwards('מקרר')}`],
  ['رقم ١٢٣', `١٢٣ ${backwards('رقم')}`],
  ['Note: טוב 👍 מאוד', `Note: ${backwards('טוב 👍 מאוד')}`],
])('%s is ordered as a browser shows it', (text, fromTheLeft) => {
  expect(linesOf(text).map(seen)).toEqual([fromTheLeft]);
});

test('brackets in right-to-left text face what they hold', () => {
  expect(glyphsOf('(חלב)')).toEqual([...glyphsOf('('), ...glyphsOf('חלב'), ...glyphsOf(')')]);
});

test('letters join and change places as their script requires', () => {
  expect(glyphsOf('محمد')).not.toEqual([...backwards('محمد')].flatMap(glyphsOf));
  // This vowel is typed after its consonant and written before it.
  expect(glyphsOf('कि').at(-1)).toBe(glyphsOf('क')[0]);
  expect(glyphsOf('🧑‍🔧')).toHaveLength(1);
});

test('a right-to-left paragraph wraps from its first word, and keeps to the right', () => {
  const lines = linesOf('ראשון שני שלישי', 32);
  expect(lines.map(seen).map(backwards)).toEqual(['ראשון', 'שני', 'שלישי']);
  expect(lines.map(({ style }) => style.align)).toEqual(['right', 'right', 'right']);
});

test('Thai wraps between its words', () => {
  expect(linesOf('ตู้เย็นทำงานปกติ', 32).map(seen)).toEqual(['ตู้เย็น', 'ทำงาน', 'ปกติ']);
});

test('cut text ends in an ellipsis, on the side where it ends', () => {
  expect(linesOf('Walk-in freezer by the dock', 80, 1).map(seen)).toEqual([
    expect.stringMatching(/^Walk-in.*…$/),
  ]);
  expect(linesOf('ראשון שני שלישי', 32, 1).map(seen)[0]).toMatch(/^…/);
});

test('a character that no font has is written as its number', () => {
  expect(linesOf('aᏣ').map(seen)).toEqual(['a[U+13E3]']);
});

test.each([
  ['محمد علي', 'dark'],
  ['🔴', 'red'],
])('%s leaves %s ink on the page', async (text, color) => {
  const { channels } = await (await pictureOfFirstPage(await pdfWith(text), 200)).stats();
  const [red, green] = channels.map(({ min }) => min);
  expect(green).toBeLessThan(100);
  expect(red > 180).toBe(color === 'red');
});
