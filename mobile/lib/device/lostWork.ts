import { talliesOf, unsentItemsOf } from '@emw/core/sync/device/backlog';
import { scopeNameOf } from '@emw/core/sync/device/subjects';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { joined } from '@emw/core/utils/text';
import { create } from 'zustand';
import { saveSession } from '@/lib/api/savedSession';
import {
  dismissLostNote,
  onSiteCleared,
  readLostNote,
  writeUnsentNote,
} from '@/lib/platform/unsentNote';
import { useSession } from '@/stores/session';
import type { UnsentNote } from './ownership';

// Reading the backlog takes longer as it grows, so it waits for a pause in the typing.
const NOTE_AFTER_MS = 500;

export const useLostWork = create<{ lost: UnsentNote | null }>(() => ({ lost: null }));

export function dismissLostWork(memberId: string): void {
  dismissLostNote(memberId);
  useLostWork.setState({ lost: null });
}

function noteOf(engine: DeviceEngine): UnsentNote | null {
  const { changes, rejected, files } = engine.unsent();
  const items = unsentItemsOf([...changes, ...rejected], files);
  const lines = talliesOf(items).map(({ scope, tally }) => {
    const { title, place } = scopeNameOf(engine.view, scope);
    return `${joined([title, place])}: ${tally}`;
  });
  return items.length > 0 ? { items: items.length, lines } : null;
}

/** Shows what was lost before this engine opened, and keeps the note true until it is stopped. */
export function keepUnsentNote(memberId: string, engine: DeviceEngine): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let noted: number | undefined;
  const count = (): number => {
    const { waitingChanges, waitingFiles, rejectedChanges } = engine.status();
    return waitingChanges + waitingFiles + rejectedChanges;
  };
  function write(): void {
    clearTimeout(timer);
    timer = undefined;
    noted = count();
    writeUnsentNote(memberId, noteOf(engine));
  }

  useLostWork.setState({ lost: readLostNote(memberId) });
  write();
  const unsubscribe = engine.subscribe(() => {
    if (count() === noted) return;
    if (count() === 0 || noted === 0) write();
    else timer ??= setTimeout(write, NOTE_AFTER_MS);
  });
  // Signed out with no signal, the person could neither see their unsent work nor go on with it.
  const stopWatching = onSiteCleared(() => {
    if (count() === 0) return;
    saveSession(useSession.getState());
    write();
  });
  return () => {
    stopWatching();
    unsubscribe();
    if (timer) write();
  };
}
