import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const JAKARTA = '@expo-google-fonts/plus-jakarta-sans';
const NOTO = '@expo-google-fonts/noto-sans-sc';

/** In order of preference: the app's typeface, then Greek, Cyrillic and symbols, then Chinese and Japanese. */
const FAMILIES = {
  regular: [
    `${JAKARTA}/400Regular/PlusJakartaSans_400Regular.ttf`,
    'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
    `${NOTO}/400Regular/NotoSansSC_400Regular.ttf`,
  ],
  bold: [
    `${JAKARTA}/700Bold/PlusJakartaSans_700Bold.ttf`,
    'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
    `${NOTO}/700Bold/NotoSansSC_700Bold.ttf`,
  ],
} as const;

export type Weight = keyof typeof FAMILIES;

export interface Face {
  bytes: Buffer;
  font: Font;
}

const { resolve } = createRequire(import.meta.url);
const loaded = new Map<string, Face>();

// Loaded when first needed: the Chinese faces are 10 MB each.
function faceAt(path: string): Face {
  let face = loaded.get(path);
  if (!face) {
    const bytes = readFileSync(resolve(path));
    face = { bytes, font: create(bytes) as Font };
    loaded.set(path, face);
  }
  return face;
}

/** The app's own typeface, as a TrueType file. */
export const brandFontOf = (weight: Weight): Buffer => faceAt(FAMILIES[weight][0]).bytes;

function faceFor(text: string, weight: Weight): Face | undefined {
  const path = FAMILIES[weight].find((candidate) => {
    const { font } = faceAt(candidate);
    return [...text].every((character) => font.hasGlyphForCodePoint(codePointOf(character)));
  });
  return path && faceAt(path);
}

const codePointOf = (character: string): number => character.codePointAt(0) ?? 0;

export interface Run {
  text: string;
  face: Face;
}

/**
 * A word in one face where one has all of it, else character by character. pdfkit would print a
 * character that no face has as a box, so that one is written as its Unicode number.
 */
export function runsOf(word: string, weight: Weight): Run[] {
  const face = faceFor(word, weight);
  if (face) return [{ text: word, face }];
  return [...word].map((character) => {
    const own = faceFor(character, weight);
    if (own) return { text: character, face: own };
    const number = codePointOf(character).toString(16).toUpperCase().padStart(4, '0');
    return { text: `[U+${number}]`, face: faceAt(FAMILIES[weight][0]) };
  });
}
