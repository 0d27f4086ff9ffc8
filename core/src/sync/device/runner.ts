import type { Editor } from './editor';
import { Exchange } from './exchange';
import type { DeviceFiles } from './files';
import type { DevicePorts } from './ports';
import { storageFailureOf } from './replies';
import { expireSentBatches, followRemoval } from './retention';
import { StorageFailure, type DeviceStore } from './store';
import type { DeviceView, Progress, SyncFailure } from './types';
import { Uploads } from './uploads';

interface Parts {
  store: DeviceStore;
  view: DeviceView;
  editor: Editor;
  files: DeviceFiles;
  ports: DevicePorts;
  notify(): void;
}

type Job = () => Promise<SyncFailure | null>;

const NO_ROOM: SyncFailure = {
  kind: 'device_full',
  message:
    'This device is too full for the visits’ pictures. Your own work is kept. Free some space, then download again.',
};

/** Runs one exchange with the server at a time, and remembers how the last one ended. */
export class SyncRunner {
  progress: Progress | null = null;
  failure: SyncFailure | null = null;
  readonly exchange: Exchange;
  private readonly uploads: Uploads;
  /** Downloads that someone waits for. They need not wait for a backlog of photos. */
  private overtaking: (() => Promise<void>)[] = [];
  private isRefreshDue = false;
  private jobs = 0;
  private queue: Promise<unknown> = Promise.resolve();
  private queuedSync?: Promise<SyncFailure | null>;
  private sentUpTo = 0;

  constructor(private readonly parts: Parts) {
    const { store, view, ports } = parts;
    this.exchange = new Exchange(store, view, ports, (progress) => this.report(progress));
    this.uploads = new Uploads(store, view, ports, (progress) => this.report(progress));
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
    this.isRefreshDue = true;
    return (this.queuedSync ??= this.inTurn(() => {
      this.queuedSync = undefined;
      return this.syncAll();
    }));
  }

  /** One that overtakes an upload resolves as soon as its copies are here, and its pictures follow. */
  download(visitIds: string[]): Promise<SyncFailure | null> {
    let copies: Promise<SyncFailure | null> | undefined;
    const fetchCopies: Job = () =>
      (copies ??= this.attempt(() => this.exchange.download(visitIds, () => this.sendChanges())));
    return new Promise((resolve) => {
      const overtake = (): Promise<void> => fetchCopies().then(resolve);
      this.overtaking.push(overtake);
      void this.inTurn(async () => {
        this.overtaking = this.overtaking.filter((other) => other !== overtake);
        const failure = await fetchCopies();
        if (failure) return failure;
        if ((await this.fetchFiles()) === 'no_room') return NO_ROOM;
        // The visits are ready, and nobody need wait for the rest of their sites.
        if (this.exchange.lacks('later')) void this.inTurn(() => this.fetchParts());
        return null;
      }).then(resolve);
    });
  }

  private async syncAll(): Promise<SyncFailure | null> {
    const { store, editor, files } = this.parts;
    if (editor.unsaved.size > 0) await editor.save().catch(() => undefined);
    const refusal = await this.sendChanges();
    await store.commit(expireSentBatches);
    await files.collect();
    if (refusal?.kind === 'subscription') await this.fetchParts();
    if (refusal) return refusal;

    const { uploaded, failure } = await this.uploads.sendWaiting(() => this.betweenPieces());
    // A file's arrival changes its visit on the server.
    const lateFailure = uploaded > 0 ? await this.sendChanges() : null;
    const partsFailure = lateFailure ?? (await this.fetchParts());
    if (!failure && !partsFailure) await this.fetchFiles();
    return partsFailure ?? failure;
  }

  /** New edits go between the parts. A job that is waiting takes over, and ends with this too. */
  private fetchParts(): Promise<SyncFailure | null> {
    return this.exchange.fetchRest(
      () => this.sendChanges(),
      () => this.jobs === 1,
    );
  }

  private async betweenPieces(): Promise<SyncFailure | null> {
    const hasNews = this.isRefreshDue || this.parts.editor.lastSequence > this.sentUpTo;
    // A copy that holds up work takes turns with the files.
    const failure = hasNews || this.exchange.lacks('behind') ? await this.sendChanges() : null;
    for (const download of this.overtaking.splice(0)) await download();
    return failure;
  }

  private sendChanges(): Promise<SyncFailure | null> {
    this.isRefreshDue = false;
    this.sentUpTo = this.parts.editor.lastSequence;
    return this.exchange.sendAndRefresh(this.sentUpTo);
  }

  private fetchFiles(): Promise<'ended' | 'no_room'> {
    const { files, editor } = this.parts;
    const { lastSequence } = editor;
    return files.fetchNamed(() => this.jobs > 1 || editor.lastSequence > lastSequence);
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
        await store.commit((tx) => followRemoval(tx, view, failure.removedAt));
        await files.collect();
      }
      return failure;
    } catch (error) {
      // Replies are values, so only storage throws.
      return storageFailureOf(error);
    }
  }
}
