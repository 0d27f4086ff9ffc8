import { useRef, useState } from 'react';
import { isIdList, listAfter, membersOf } from '@emw/core/records/lists';
import type { RecordType, Values } from '@emw/core/records/registry';
import {
  COMBINED_TEXT_FORM,
  combinedTextOf,
  type CombinedText,
} from '@emw/core/sync/device/combinedText';
import type { OpenConflict, ShownRecord } from '@emw/core/sync/device/types';
import { sameValue } from '@emw/core/utils/sameValue';
import { problemOf } from '@/lib/api/problem';
import { device, useDevice } from '@/stores/device';
import type { ConflictPick } from './ConflictChoice';

export interface Review {
  /** The held value, or this device's newer edit of it. */
  heldValue: unknown;
  pick: ConflictPick | null;
  /** A value has changed since the person chose. */
  hasMoved: boolean;
  /** What they had combined from texts that have changed since. */
  outdatedText?: string;
  error?: string;
  choose(pick: ConflictPick): void;
  /** Resolves with whether this call stored the choice. */
  confirm(): Promise<boolean>;
}

function heldValueOf(conflict: OpenConflict, edited?: ShownRecord<RecordType>): unknown {
  const { recordType, field, localValue, serverValue } = conflict;
  const values: Values = { ...edited?.values };
  const state = edited?.states[field];
  const held = state && state !== 'held' ? values[field] : localValue;
  // Nobody has to give up the other side's units to keep their own.
  return isIdList(recordType, field, held) && isIdList(recordType, field, serverValue)
    ? listAfter(serverValue, { added: membersOf(held), removed: [] })
    : held;
}

// The text stays on screen whether or not its draft could be stored.
const ignore = (): void => undefined;

export function useReview(conflict: OpenConflict): Review {
  const shown = useDevice(({ view }) => view.get(conflict.recordType, conflict.recordId));
  const isDownloadedHere = useDevice(({ view }) => view.deviceId === conflict.deviceId);
  const heldValue = heldValueOf(conflict, isDownloadedHere ? shown : undefined);
  const from = [heldValue, conflict.serverValue];
  const [chosen, setChosen] = useState<{ pick: ConflictPick; from: unknown[] }>();
  const [outdatedText, setOutdatedText] = useState<string>();
  const [error, setError] = useState<string>();
  const isConfirming = useRef(false);
  const hasMoved = chosen !== undefined && !sameValue(chosen.from, from);
  const pick = chosen && !hasMoved ? chosen.pick : null;

  function choose(next: ConflictPick): void {
    setChosen({ pick: next, from });
    setError(undefined);
    if (next.side !== 'combined') return;
    if (pick?.side === 'combined') {
      const typed: CombinedText = { text: next.text, from };
      device().saveDraft(COMBINED_TEXT_FORM, conflict.id, typed).catch(ignore);
      return;
    }
    const earlier = combinedTextOf(device(), conflict.id);
    if (!earlier) return;
    if (sameValue(earlier.from, from)) setChosen({ pick: { ...next, text: earlier.text }, from });
    else setOutdatedText(earlier.text);
  }

  async function confirm(): Promise<boolean> {
    if (!pick || isConfirming.current) return false;
    isConfirming.current = true;
    const sides = { mine: heldValue, server: conflict.serverValue };
    try {
      const value = pick.side === 'combined' ? pick.text : sides[pick.side];
      await device().resolve(conflict, value, shown);
      return true;
    } catch (failure) {
      isConfirming.current = false;
      setError(problemOf(failure).message);
      return false;
    }
  }

  return { heldValue, pick, hasMoved, outdatedText, error, choose, confirm };
}
