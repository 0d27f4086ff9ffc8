import { fold } from '../utils/text';

/** A serial number's letters and digits, since people space and punctuate it as they please. */
export const serialKeyOf = (serial: string | null | undefined): string =>
  fold(serial ?? '').replace(/[^\p{L}\p{N}]/gu, '');

/** Two blanks agree on nothing. */
export const isSameSerial = (one: string | null, other: string | null): boolean =>
  serialKeyOf(one) !== '' && serialKeyOf(one) === serialKeyOf(other);
