/** A mark is a word or a number that is typed once in a walk, so it can be followed anywhere. */
const MARK = /\b(word\d{3}|70\d{3})\b/g;

export const marksIn = (text: string): string[] => text.match(MARK) ?? [];

export const markNumbered = (serial: number, isNumber: boolean) =>
  `${isNumber ? '70' : 'word'}${String(serial).padStart(3, '0')}`;
