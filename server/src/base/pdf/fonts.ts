import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import * as hb from 'harfbuzzjs';
import { pascalCase } from 'es-toolkit';

export type Weight = 'regular' | 'bold';

export interface Face {
  path: string;
  bytes: Buffer;
  /** Chooses and places glyphs, as it does in a browser. */
  shaper: hb.Font;
  /** Its letters stand side by side, each as it is. */
  isPlain: boolean;
}

type Family = Record<Weight, string>;

const googleFont = (name: string, file = pascalCase(name)): Family => ({
  regular: `@expo-google-fonts/${name}/400Regular/${file}_400Regular.ttf`,
  bold: `@expo-google-fonts/${name}/700Bold/${file}_700Bold.ttf`,
});

const BRAND = googleFont('plus-jakarta-sans');
/** Greek, Cyrillic, Armenian, Georgian and symbols. */
const DEJAVU: Family = {
  regular: 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  bold: 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
};
const EMOJI = googleFont('noto-emoji');
const CHINESE_AND_JAPANESE = googleFont('noto-sans-sc', 'NotoSansSC');

const KOREAN = googleFont('nanum-gothic');
const PLAIN = [BRAND, DEJAVU, CHINESE_AND_JAPANESE, KOREAN];

const NOTO_SCRIPTS = `Arabic Hebrew Ethiopic Thai Lao Khmer Myanmar Sinhala Devanagari Bengali
  Gurmukhi Gujarati Oriya Tamil Telugu Kannada Malayalam`.split(/\s+/);

const SCRIPTS = [
  ...NOTO_SCRIPTS.map((name) => [name, googleFont(`noto-sans-${name.toLowerCase()}`)] as const),
  ['Hangul', KOREAN] as const,
].map(([name, family]) => ({
  family,
  letter: new RegExp(`\\p{Script=${name}}`, 'u'),
  // Such as the Arabic comma, or the full stop of the Indic scripts.
  sign: new RegExp(`\\p{Script_Extensions=${name}}`, 'u'),
}));

const PICTURE = /\p{Emoji_Presentation}|\p{Emoji}[\uFE0F\u20E3]/u;
const NEEDS_NO_GLYPH = /\p{Default_Ignorable_Code_Point}/gu;

const { resolve } = createRequire(import.meta.url);
const loaded = new Map<string, Face>();

// Loaded when first needed: the Chinese faces are 10 MB each.
function faceOf(family: Family, weight: Weight): Face {
  const path = family[weight];
  let face = loaded.get(path);
  if (!face) {
    const bytes = readFileSync(resolve(path));
    const shaper = new hb.Font(new hb.Face(new hb.Blob(bytes)));
    loaded.set(path, (face = { path, bytes, shaper, isPlain: PLAIN.includes(family) }));
  }
  return face;
}

/** The app's own typeface, as a TrueType file. */
export const brandFontOf = (weight: Weight): Buffer => faceOf(BRAND, weight).bytes;

const codePointOf = (character: string): number => character.codePointAt(0) ?? 0;

function firstWithAll(text: string, families: Family[], weight: Weight): Face | undefined {
  const codePoints = Array.from(text.replace(NEEDS_NO_GLYPH, ''), codePointOf);
  const family = families.find((candidate) => {
    const { shaper } = faceOf(candidate, weight);
    return codePoints.every((codePoint) => shaper.nominalGlyph(codePoint));
  });
  return family && faceOf(family, weight);
}

const familiesWith = (kind: 'letter' | 'sign', text: string): Family[] =>
  SCRIPTS.filter((script) => script[kind].test(text)).map(({ family }) => family);

/** `before` is the text ahead of it, whose script a space or a shared sign keeps to. */
function faceOfCharacter(character: string, before: string, weight: Weight): Face | undefined {
  const signs = familiesWith('sign', character);
  const ahead = familiesWith('letter', before);
  const families = [
    ...(character === ' ' ? ahead : []),
    ...(PICTURE.test(character) ? [EMOJI] : []),
    ...familiesWith('letter', character),
    BRAND,
    ...ahead.filter((family) => signs.includes(family)),
    DEJAVU,
    EMOJI,
    CHINESE_AND_JAPANESE,
    ...signs,
  ];
  return firstWithAll(character, families, weight);
}

export interface Run {
  text: string;
  face: Face;
}

const characters = new Intl.Segmenter('en', { granularity: 'grapheme' });

/**
 * A word's stretches in one face each. pdfkit would print a character that no face has as a box, so
 * that one is written as its Unicode number.
 */
export function runsOf(word: string, weight: Weight): Run[] {
  const isPlain = !PICTURE.test(word) && familiesWith('letter', word).length === 0;
  const whole = isPlain && firstWithAll(word, [BRAND, DEJAVU], weight);
  if (whole) return [{ text: word, face: whole }];

  const runs: Run[] = [];
  function add(text: string): void {
    const last = runs.at(-1);
    const face = faceOfCharacter(text, last?.text.slice(-2) ?? '', weight);
    // A joiner shapes the letters on both its sides.
    if (last && (face === last.face || !text.replace(NEEDS_NO_GLYPH, ''))) last.text += text;
    else if (face) runs.push({ text, face });
    else if ([...text].length > 1) [...text].forEach(add);
    else {
      const number = codePointOf(text).toString(16).toUpperCase().padStart(4, '0');
      runs.push({ text: `[U+${number}]`, face: faceOf(BRAND, weight) });
    }
  }
  for (const { segment } of characters.segment(word)) add(segment);
  return runs;
}
