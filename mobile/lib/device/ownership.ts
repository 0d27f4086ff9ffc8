import type { DeviceStorage } from '@emw/core/sync/device/ports';

/** What the rest of the app tells the holder of a member's store. Only browsers share one. */
export interface StoreEvents {
  /** Another tab wants the store, or has it. Resolves when this one's writes are finished. */
  release(): Promise<void>;
  /** The person has turned to this tab. */
  inUse(): void;
  /** The tab that has the store has written to it. `storage` can only be read. */
  changedElsewhere(storage: DeviceStorage): Promise<void>;
  /** Why the store could not be reached or written back; null once it is whole again. */
  damaged(cause: unknown): void;
}

export interface SharedStore {
  /** Takes the store from whichever tab has it. Storage from an earlier claim can no longer write. */
  claim(): Promise<DeviceStorage>;
  /** Makes sure that the claimed store still holds all that was written to it. */
  mend(): Promise<void>;
  /** Removes the store itself, after its storage was wiped. */
  destroy(): Promise<void>;
  leave(): Promise<void>;
}

/** What exists on this device only, kept apart from the work in case a browser clears that. */
export interface UnsentNote {
  items: number;
  /** "Cold room service · Harbour Foods · Quay depot: 3 answers, 1 photo" */
  lines: string[];
}
