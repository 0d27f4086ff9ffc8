import { useState } from 'react';
import type { Editable, RecordType } from '@emw/core/records/registry';
import type { Revs } from '@emw/core/sync/wire';
import { attempt } from '@/lib/attempt';
import { patchJson } from '@/lib/api/json';
import { queryClient } from '@/lib/api/queryClient';
import { pathOf } from '@/lib/api/records';
import { useOnline } from '@/stores/connection';
import { useWriteLock } from '@/stores/session';

/** Refused if someone else has changed one of these fields since the record was read. */
export const changeRecord = <T extends RecordType>(
  type: T,
  { id, revs }: { id: string; revs: Revs },
  values: Partial<Editable<T>>,
): Promise<unknown> => patchJson(pathOf(type, id), { values, baseRevs: revs });

export interface Change {
  busy: boolean;
  blockedReason: string | null;
  run: (send: () => Promise<unknown>) => Promise<void>;
}

/** A change made without a form. It is busy until the screen shows its result, and says if it fails. */
export function useChange(): Change {
  const [busy, setBusy] = useState(false);
  const online = useOnline();
  const locked = useWriteLock() !== null;

  async function run(send: () => Promise<unknown>): Promise<void> {
    setBusy(true);
    await attempt('Not saved', send);
    await queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
    setBusy(false);
  }

  const blockedReason = locked ? 'Subscription needed' : online ? null : 'Connection needed';
  return { busy, blockedReason, run };
}
