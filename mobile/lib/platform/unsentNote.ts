import type { UnsentNote } from '../device/ownership';

/** A phone never clears an app's documents by itself, so it needs no note beside them. */
export function writeUnsentNote(_memberId: string, _note: UnsentNote | null): void {}

export const readLostNote = (_memberId: string): UnsentNote | null => null;

export function dismissLostNote(_memberId: string): void {}

export const onSiteCleared = (_restore: () => void) => (): void => undefined;
