import type { DeviceStorage } from '@emw/core/sync/device/ports';

/** What the rest of the app tells the holder of a member's store. Only browsers share one. */
export interface StoreEvents {
  /** Another tab wants the store, or has it. Resolves when this one's writes are finished. */
  release(): Promise<void>;
  /** The person has turned to this tab. */
  inUse(): void;
}

export interface SharedStore {
  /** Takes the store from whichever tab has it. Storage from an earlier claim can no longer write. */
  claim(): Promise<DeviceStorage>;
  /** Removes the store itself, after its storage was wiped. */
  destroy(): Promise<void>;
  leave(): void;
}
