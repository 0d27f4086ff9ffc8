// pdfkit draws only the glyphs that it has chosen itself, and keeps one text for each. Joined,
// stacked and reordered letters therefore go into fonts of our own (Type 3), in which a whole cluster
// is one glyph with its own text. Every PDF reader can then search and copy them.
import { chunk } from 'es-toolkit';
import { outlineOf, UNITS, type Outline } from './outlines';
import type { Cluster } from './shaping';

const GLYPHS_A_FONT = 256;
const MAPPINGS_A_BLOCK = 100;

interface Glyph {
  text: string;
  width: number;
  outline?: Outline;
}

interface OutlineFont {
  name: string;
  dictionary: PDFKit.PDFKitReference;
  glyphs: Glyph[];
}

type Code = [font: OutlineFont, hex: string];

const hexOf = (code: number): string => code.toString(16).padStart(2, '0');

/** Readers turn right-to-left text round character by character, so there each has a glyph. */
function glyphsOf(cluster: Cluster): Glyph[] {
  const texts = cluster.level % 2 === 1 ? [...cluster.text].reverse() : [cluster.text];
  return texts.map((text, at) => ({
    text,
    width: (cluster.width * UNITS) / texts.length,
    outline: at === 0 ? outlineOf(cluster) : undefined,
  }));
}

function textMapOf(glyphs: Glyph[]): string {
  const mappings = glyphs.map(
    ({ text }, code) =>
      `<${hexOf(code)}> <${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`,
  );
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <00> <ff> endcodespacerange',
    ...chunk(mappings, MAPPINGS_A_BLOCK).flatMap((block) => [
      `${block.length} beginbfchar`,
      ...block,
      'endbfchar',
    ]),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

export class OutlineFonts {
  private readonly fonts: OutlineFont[] = [];
  private readonly codes = new Map<string, Code[]>();

  constructor(private readonly doc: PDFKit.PDFDocument) {}

  draw(clusters: Cluster[], x: number, baseline: number, size: number): void {
    const { doc } = this;
    const strings: Code[] = [];
    for (const [font, hex] of clusters.flatMap((cluster) => this.codesOf(cluster))) {
      const last = strings.at(-1);
      if (last?.[0] === font) last[1] += hex;
      else strings.push([font, hex]);
    }
    // pdfkit counts down from the top of the page, which would turn the letters over.
    doc.addContent(`BT 1 0 0 -1 ${x.toFixed(3)} ${baseline.toFixed(3)} Tm`);
    for (const [{ name, dictionary }, hex] of strings) {
      doc.page.fonts[name] = dictionary;
      doc.addContent(`/${name} ${size} Tf <${hex}> Tj`);
    }
    doc.addContent('ET');
  }

  /** Writes the fonts out. The document cannot end before. */
  end(): void {
    for (const { dictionary, glyphs } of this.fonts) {
      const names = glyphs.map((_, code) => `g${hexOf(code)}x`);
      const drawings = glyphs.map(
        ({ width, outline: { box, path } = { box: [0, 0, 1, 1], path: '' } }) =>
          this.stream(`${width.toFixed(2)} 0 ${box.join(' ')} d1\n${path}`),
      );
      Object.assign(dictionary.data, {
        FontBBox: [0, 0, 0, 0],
        FontMatrix: [1 / UNITS, 0, 0, 1 / UNITS, 0, 0],
        FirstChar: 0,
        LastChar: glyphs.length - 1,
        Widths: glyphs.map(({ width }) => Number(width.toFixed(2))),
        Encoding: { Type: 'Encoding', Differences: [0, ...names] },
        CharProcs: Object.fromEntries(names.map((name, code) => [name, drawings[code]])),
        ToUnicode: this.stream(textMapOf(glyphs)),
      });
      dictionary.end(undefined);
    }
  }

  private stream(text: string): PDFKit.PDFKitReference {
    const reference = this.doc.ref({});
    reference.end(text);
    return reference;
  }

  private codesOf(cluster: Cluster): Code[] {
    const { face, text, level, glyphs } = cluster;
    const key = JSON.stringify([face.path, text, level % 2, glyphs]);
    let codes = this.codes.get(key);
    if (!codes) this.codes.set(key, (codes = glyphsOf(cluster).map((glyph) => this.add(glyph))));
    return codes;
  }

  private add(glyph: Glyph): Code {
    let font = this.fonts.at(-1);
    if (!font || font.glyphs.length === GLYPHS_A_FONT) {
      const dictionary = this.doc.ref({ Type: 'Font', Subtype: 'Type3' });
      // Poppler takes a font's size for twice the width of its first glyph.
      font = {
        name: `T${this.fonts.length}`,
        dictionary,
        glyphs: [{ text: ' ', width: UNITS / 2 }],
      };
      this.fonts.push(font);
    }
    return [font, hexOf(font.glyphs.push(glyph) - 1)];
  }
}
