import type { Editor } from './editor';
import { Exchange } from './exchange';
import type { DeviceFiles } from './files';
import type { DevicePorts } from './ports';
import { expireSentBatches, keepOnlyUnsentWork } from './retention';
import { StorageFailure, type DeviceStore } from './store';
import type { DeviceView, Progress, SyncFailure } from './types';

interface Parts {
  store: DeviceStore;
  view: DeviceView;
  editor: Editor;
  files: DeviceFiles;
  ports: DevicePorts;
  notify(): void;
}

type Job = () => Promise<SyncFailure | null>;

/** Runs one exchange with the server at a time, and remembers how the last one ended. */
export class SyncRunner {
  progress: Progress | null = null;
  failure: SyncFailure | null = null;
  readonly exchange: Exchange;
  private jobs = 0;
  private queue: Promise<unknown> = Promise.resolve();
  private queuedSync?: Promise<SyncFailure | null>;
  private sentUpTo = 0;

  constructor(private readonly parts: Parts) {
    this.exchange = new Exchange(parts.store, parts.view, parts.ports, (progress) =>
      this.report(progress),
    );
  }

  get isBusy(): boolean {
    return this.jobs > 0;
  }

  report(progress: Progress): void {
    this.progress = progress;
    this.parts.notify();
  }

  /** Callers share a sync that has not begun; one under way might miss their edits. */
  sync(): Promise<SyncFailure | null> {
    return (this.queuedSync ??= this.inTurn(() => {
      this.queuedSync = undefined;
      return this.syncAll();
    }));
  }

  download(visitIds: string[]): Promise<SyncFailure | null> {
    return this.inTurn(async () => {
      const failure = await this.exchange.download(visitIds, () => this.sendChanges());
      if (failure) return failure;
      await this.fetchFiles();
      // The visits are ready, and nobody need wait for the rest of their sites.
      if (this.exchange.lackingScopes.length > 0) void this.inTurn(() => this.fetchParts());
      return null;
    });
  }

  private async syncAll(): Promise<SyncFailure | null> {
    const { store, editor, files } = this.parts;
    if (editor.unsaved.size > 0) await editor.save().catch(() => undefined);
    const refusal = await this.sendChanges();
    if (refusal?.kind === 'subscription') await this.fetchParts();
    if (refusal) return refusal;

    await store.commit(expireSentBatches);
    await files.collect();
    const { uploaded, failure } = await files.uploadWaiting(async () =>
      editor.lastSequence > this.sentUpTo ? this.sendChanges() : null,
    );
    // A file's arrival changes its visit on the server.
    const lateFailure = uploaded > 0 ? await this.sendChanges() : null;
    const partsFailure = lateFailure ?? (await this.fetchParts());
    if (!failure && !partsFailure) await this.fetchFiles();
    return partsFailure ?? failure;
  }

  /** New edits go between the parts. A job that is waiting takes over, and ends with this too. */
  private fetchParts(): Promise<SyncFailure | null> {
    return this.exchange.repeatWhile(
      () => this.jobs === 1 && this.exchange.lackingScopes.length > 0,
      () => this.sendChanges(),
    );
  }

  private sendChanges(): Promise<SyncFailure | null> {
    this.sentUpTo = this.parts.editor.lastSequence;
    return this.exchange.sendAndRefresh(this.sentUpTo);
  }

  private fetchFiles(): Promise<void> {
    return this.parts.files.fetchNamed(() => this.jobs > 1);
  }

  private inTurn(job: Job): Promise<SyncFailure | null> {
    this.jobs += 1;
    const result = this.queue.then(async () => {
      const failure = await this.attempt(job);
      this.failure = failure;
      this.progress = null;
      this.jobs -= 1;
      this.parts.notify();
      return failure;
    });
    this.queue = result;
    this.parts.notify();
    return result;
  }

  private async attempt(job: Job): Promise<SyncFailure | null> {
    const { store, view, files } = this.parts;
    try {
      if (store.isClosed) throw new StorageFailure('The store is closed.');
      const failure = await job();
      if (failure?.kind === 'removed') {
        await store.commit((tx) => keepOnlyUnsentWork(tx, view));
        await files.collect();
      }
      return failure;
    } catch (error) {
      // Replies are values, so only storage throws.
      return { kind: 'storage', message: new StorageFailure(error).message };
    }
  }
}
