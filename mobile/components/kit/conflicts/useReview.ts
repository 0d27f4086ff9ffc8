import { useState } from 'react';
import type { Values } from '@emw/core/records/registry';
import type { DeviceEngine, OpenConflict } from '@emw/core/sync/device/types';
import { problemOf } from '@/lib/api/problem';
import { device, useDevice } from '@/stores/device';
import { useSession } from '@/stores/session';
import type { ConflictPick } from './ConflictChoice';

const DRAFT = 'combined-text';

export interface Review {
  isMine: boolean;
  /** The held value, or this device's newer edit of it. */
  heldValue: unknown;
  pick: ConflictPick | null;
  /** A value has changed since the person chose. */
  hasMoved: boolean;
  error?: string;
  choose(pick: ConflictPick): void;
  /** Resolves with whether the choice was stored. */
  confirm(): Promise<boolean>;
}

function ownValueOf({ view }: DeviceEngine, conflict: OpenConflict): unknown {
  const record = view.get(conflict.recordType, conflict.recordId);
  const values: Values = { ...record?.values };
  const state = record?.states[conflict.field];
  return state && state !== 'held' ? values[conflict.field] : conflict.localValue;
}

// The text stays on screen whether or not its draft could be stored.
const ignore = (): void => undefined;

export function useReview(conflict: OpenConflict): Review {
  const isMine = useSession(({ me }) => me?.member.id === conflict.localBy);
  const heldValue = useDevice((engine) =>
    isMine ? ownValueOf(engine, conflict) : conflict.localValue,
  );
  const shown = useDevice(({ view }) => view.get(conflict.recordType, conflict.recordId));
  const shownRevs = `${conflict.rev} ${conflict.serverRev}`;
  const [chosen, setChosen] = useState<{ pick: ConflictPick; revs: string }>();
  const [error, setError] = useState<string>();
  const hasMoved = chosen !== undefined && chosen.revs !== shownRevs;
  const pick = chosen && !hasMoved ? chosen.pick : null;

  function choose(next: ConflictPick): void {
    const typed = device().draft(DRAFT, conflict.id)?.payload;
    const isTyping = next.side === 'combined' && pick?.side === 'combined';
    const resumes = next.side === 'combined' && !isTyping && typeof typed === 'string';
    setChosen({ pick: resumes ? { ...next, text: typed } : next, revs: shownRevs });
    setError(undefined);
    if (isTyping) device().saveDraft(DRAFT, conflict.id, next.text).catch(ignore);
  }

  async function confirm(): Promise<boolean> {
    if (!pick) return false;
    const sides = { mine: heldValue, server: conflict.serverValue };
    try {
      const value = pick.side === 'combined' ? pick.text : sides[pick.side];
      await device().resolve(conflict, value, shown);
    } catch (failure) {
      setError(problemOf(failure).message);
      return false;
    }
    device().removeDraft(DRAFT, conflict.id).catch(ignore);
    return true;
  }

  return { isMine, heldValue, pick, hasMoved, error, choose, confirm };
}
