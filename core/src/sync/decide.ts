import { sameValue } from '../utils/sameValue';
import type { Rev } from './wire';

export interface FieldMeeting {
  sentValue: unknown;
  baseRev: Rev;
  serverValue: unknown;
  serverRev: Rev;
  /** The last value that this device sent for the field, applied or held. */
  lastSent?: { value: unknown };
  /** It is a choice in a conflict that someone else has settled meanwhile. */
  isOverruled?: boolean;
}

export type Decision = 'unchanged' | 'replace' | 'conflict';

/** A value is replaced only by someone who has seen it. */
export function decide(meeting: FieldMeeting): Decision {
  const { sentValue, baseRev, serverValue, serverRev, lastSent } = meeting;
  if (sameValue(sentValue, serverValue)) return 'unchanged';
  if (meeting.isOverruled) return 'conflict';
  if (baseRev === serverRev) return 'replace';
  if (lastSent && sameValue(lastSent.value, serverValue)) return 'replace';
  return 'conflict';
}

/** `tag` is random for each write, so a restored database never issues a rev twice. */
export const nextRev = (rev: Rev, tag: string): string =>
  `${rev === null ? 1 : Number.parseInt(rev, 10) + 1}-${tag}`;
