import { oldestUnsentAt, unsentCountOf, unsentItemsOf } from '@emw/core/sync/device/backlog';
import { groupByRecord } from '@emw/core/sync/device/queue';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { useDevice } from '@/stores/device';

export interface Backlog {
  /** Items that will go with the next sync. */
  waiting: number;
  /** Things that cannot be sent until someone acts. */
  stuck: number;
  /** Items that exist only on this device. */
  unsent: number;
  oldestAt: number;
}

function measure(engine: DeviceEngine, gone: number): Backlog {
  const work = engine.unsent();
  const sendable = work.files.filter(({ problem }) => !problem?.refused);
  return {
    waiting: unsentItemsOf(work.changes, sendable).length,
    stuck: groupByRecord(work.rejected).size + work.files.length - sendable.length + gone,
    unsent: unsentCountOf(work) + gone,
    oldestAt: oldestUnsentAt(work),
  };
}

const measured = new WeakMap<object, { stamp: string; backlog: Backlog }>();

// Reading the backlog takes longer as it grows, so it is read again only when a count has moved.
export function backlogOf(engine: DeviceEngine): Backlog {
  const { waitingChanges, waitingFiles, rejectedChanges, busy, saveFailure } = engine.status();
  const gone = engine.downloadedScopes().filter((downloaded) => downloaded.gone).length;
  const stamp = [waitingChanges, waitingFiles, rejectedChanges, busy, saveFailure, gone].join();
  let last = measured.get(engine.view);
  if (last?.stamp !== stamp) {
    measured.set(engine.view, (last = { stamp, backlog: measure(engine, gone) }));
  }
  return last.backlog;
}

export const useBacklog = (): Backlog => useDevice(backlogOf);

export const useConflictCount = (): number =>
  useDevice(({ view }) => view.conflictsToReview().length);

/** What the navigation marks: the things that wait for a person. */
export const useAttentionCount = (): number => useBacklog().stuck + useConflictCount();
