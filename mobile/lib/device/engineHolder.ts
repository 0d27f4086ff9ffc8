import type { DeviceStorage } from '@emw/core/sync/device/ports';
import { StorageFailure } from '@emw/core/sync/device/store';
import type { DeviceEngine, DeviceStatus, Edit } from '@emw/core/sync/device/types';
import type { SharedStore, StoreEvents } from './ownership';

export interface HolderPorts {
  join(events: StoreEvents): SharedStore;
  open(storage: DeviceStorage): Promise<DeviceEngine>;
  /** Starts what runs only while this tab owns the store, and returns how to stop it. */
  whileOwning(engine: DeviceEngine): () => void;
}

/**
 * Keeps an engine on show while the store passes between browser tabs. A tab that has given the
 * store away shows a read-only engine that follows it, and takes it back as soon as it is used again.
 */
export class EngineHolder {
  readonly listeners = new Set<() => void>();
  shown!: DeviceEngine;
  private readonly store: SharedStore;
  /** Set exactly while this tab owns the store. */
  private stopOwning?: () => void;
  private claiming?: Promise<DeviceEngine>;
  private releasing: Promise<void> = Promise.resolve();
  private claimFailure: string | null = null;
  /** Why work that the engine has saved is no longer in the store. */
  private damage: string | null = null;
  private adjustedStatus?: DeviceStatus;
  /** Edits that no engine has stored yet. They pass to the next one. */
  private readonly unstored = new Set<Edit[]>();
  /** How to answer the callers of edits that wait for a claim. */
  private readonly outcomes = new WeakMap<Edit[], (outcome: Promise<void>) => void>();
  private isClosed = false;

  constructor(private readonly ports: HolderPorts) {
    this.store = ports.join({
      release: () => this.release(),
      inUse: () => {
        if (this.shown) this.own().catch(() => undefined);
      },
      changedElsewhere: (storage) => this.follow(storage),
      damaged: (cause) => {
        this.damage = cause ? new StorageFailure(cause).message : null;
        this.notify();
      },
    });
  }

  status(): DeviceStatus {
    const last = this.shown.status();
    if (this.stopOwning) {
      return this.damage ? (this.adjustedStatus ??= { ...last, saveFailure: this.damage }) : last;
    }
    const isWaiting = this.unstored.size > 0;
    const saveFailure = isWaiting ? (this.claimFailure ?? last.saveFailure) : null;
    const idle = { busy: false, progress: null, failure: null };
    return (this.adjustedStatus ??= {
      ...last,
      ...idle,
      saving: isWaiting && !saveFailure,
      saveFailure,
    });
  }

  /** Runs at once in the tab that owns the store, and after taking it over in any other. */
  asOwner<T>(work: (engine: DeviceEngine) => Promise<T>): Promise<T> {
    return this.stopOwning ? work(this.shown) : this.own().then(work);
  }

  async edit(edits: Edit[]): Promise<void> {
    if (this.stopOwning) return this.record(edits);
    const saved = new Promise<void>((resolve, reject) => {
      this.outcomes.set(edits, (outcome) => void outcome.then(resolve, reject));
    });
    this.unstored.add(edits);
    this.notify();
    await Promise.all([this.own(), saved]);
  }

  retrySave(): Promise<void> {
    return this.asOwner(async (engine) => {
      await this.store.mend().catch((cause: unknown) => {
        throw new StorageFailure(cause);
      });
      await engine.retrySave();
    });
  }

  own(): Promise<DeviceEngine> {
    if (this.stopOwning) return Promise.resolve(this.shown);
    return (this.claiming ??= this.claim().finally(() => (this.claiming = undefined)));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.release();
    await this.store.leave();
  }

  async wipe(): Promise<void> {
    await this.own();
    this.isClosed = true;
    try {
      await this.release();
      await this.shown.wipe();
      await this.store.destroy();
    } catch (error) {
      this.isClosed = false;
      throw error;
    }
    await this.store.leave();
  }

  private async record(edits: Edit[]): Promise<void> {
    const engine = this.shown;
    this.unstored.add(edits);
    try {
      await engine.edit(...edits);
      this.unstored.delete(edits);
    } catch (error) {
      if (!engine.status().saveFailure) this.unstored.delete(edits);
      throw error;
    } finally {
      if (!this.stopOwning) this.notify();
    }
  }

  private async follow(storage: DeviceStorage): Promise<void> {
    const { shown } = this;
    // Edits that wait for the store are on show only in the engine that took them.
    const isIdle = (): boolean =>
      !this.stopOwning && !this.claiming && !this.isClosed && this.unstored.size === 0;
    if (!shown || !isIdle()) return;
    const engine = await this.ports.open(storage);
    if (!isIdle() || this.shown !== shown) return;
    this.shown = engine;
    this.notify();
  }

  private async claim(): Promise<DeviceEngine> {
    try {
      await this.releasing;
      this.assertOpen();
      const engine = await this.ports.open(await this.store.claim());
      this.assertOpen();
      this.adopt(engine);
      return engine;
    } catch (error) {
      this.claimFailure = 'This tab could not reach the work stored in this browser.';
      throw error;
    } finally {
      this.notify();
    }
  }

  private adopt(engine: DeviceEngine): void {
    this.shown = engine;
    this.claimFailure = null;
    this.damage = null;
    const unsubscribe = engine.subscribe(() => {
      const { saving, saveFailure } = engine.status();
      if (!saving && !saveFailure) this.unstored.clear();
      this.notify();
    });
    const waiting = [...this.unstored];
    const stop = this.ports.whileOwning(engine);
    this.stopOwning = () => {
      unsubscribe();
      stop();
    };
    for (const edits of waiting) {
      const outcome = this.record(edits);
      outcome.catch(() => undefined);
      this.outcomes.get(edits)?.(outcome);
    }
  }

  private release(): Promise<void> {
    // A request that arrives in the middle of a claim is honoured when the claim ends.
    if (!this.stopOwning) {
      const again = (): Promise<void> => this.release();
      return this.claiming?.then(again, () => undefined) ?? this.releasing;
    }
    this.stopOwning();
    this.stopOwning = undefined;
    this.releasing = this.shown.close().then(() => this.notify());
    this.notify();
    return this.releasing;
  }

  private assertOpen(): void {
    if (this.isClosed) throw new Error('This member is no longer signed in here.');
  }

  private notify(): void {
    this.adjustedStatus = undefined;
    for (const listener of this.listeners) listener();
  }
}
