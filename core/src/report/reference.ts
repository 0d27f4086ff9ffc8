import { requestReferenceOf } from '../records/names';

/**
 * What a report prints: its request's reference, with four characters to tell the visits apart. A
 * job made offline has no number yet.
 */
export function visitReferenceOf(visitId: string, requestNumber?: number): string {
  const code = visitId.toUpperCase();
  if (requestNumber === undefined) return `V-${code.slice(0, 8)}`;
  return `${requestReferenceOf(requestNumber)}/${code.slice(0, 4)}`;
}

// A file's name has a dash for the stroke.
const PRINTED = /\br-?(\d{1,9})\s*[/-]\s*([\da-f]{4})\b|\bv-?([\da-f]{8})\b/;

/** What a reference anywhere in this text says of its visit. */
export function visitReferenceIn(text: string): { idStart: string; requestNumber?: number } | null {
  const [, number, code, longCode] = PRINTED.exec(text.toLowerCase()) ?? [];
  if (code) return { idStart: code, requestNumber: Number(number) };
  return longCode ? { idStart: longCode } : null;
}
