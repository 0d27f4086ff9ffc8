import { LIMITS } from '../../limits';
import { filesNamedBy } from '../../records/relations';
import { idInScope } from '../scopes';
import { filesNamedByCopies } from './copies';
import { Fetches, type FetchOptions } from './fetches';
import type { DevicePorts } from './ports';
import { filesNamedByChange } from './queue';
import type { DeviceStore } from './store';
import type { CarryOutcome, LocalFile, Progress } from './types';
import { BYTES_LOST, updateFile } from './uploads';

// The server finds a file's type from its bytes.
const UNKNOWN_TYPE = 'application/octet-stream';
/** Files that the server has never take the room that a day's own work needs. */
const RESERVED_BYTES = 30 * 1024 * 1024;

/** The device's photos and signatures: stored before a change names them, uploaded after it. */
export class DeviceFiles {
  /** Added in this run of the app, for an edit that may still come. */
  private readonly promised = new Set<string>();
  private readonly fetches: Fetches;

  constructor(
    private readonly store: DeviceStore,
    private readonly ports: DevicePorts,
    private readonly report: (progress: Progress) => void,
  ) {
    this.fetches = new Fetches(ports);
  }

  async add(scope: string, bytes: Uint8Array, mime: string): Promise<string> {
    if (bytes.length === 0) throw new Error('This file is empty.');
    if (bytes.length > LIMITS.fileBytes) {
      throw new Error(`A file can be at most ${LIMITS.fileBytes / 1024 / 1024} MB.`);
    }
    const key = await this.ports.sha256(bytes);
    this.promised.add(key);
    await this.keep({ key, mime, scope, staged: true }, bytes);
    return key;
  }

  /** The edit that these files were added for is stored, and now keeps them itself. */
  release(keys: string[]): void {
    for (const key of keys) this.promised.delete(key);
  }

  async read(key: string): Promise<Uint8Array | null> {
    const isHere = this.store.tables.file.has(key);
    const stored = isHere ? await this.ports.storage.readFile(key) : null;
    const bytes = stored ?? (await this.fetches.fetch(key));
    return typeof bytes === 'string' ? null : bytes;
  }

  async carry(scope: string, key: string, options: FetchOptions): Promise<CarryOutcome> {
    if (this.store.tables.file.has(key)) return 'kept';
    const free = await this.ports.storage.freeBytes?.().catch(() => undefined);
    if (free !== undefined && free < RESERVED_BYTES) return 'no_room';
    const bytes = await this.fetches.fetch(key, options);
    if (typeof bytes === 'string') return bytes;
    await this.keep({ key, mime: UNKNOWN_TYPE, scope }, bytes);
    return 'kept';
  }

  /** Fetches the photos and signatures of downloaded visits, so that their reports can be drawn offline. */
  async fetchNamed(shouldYield: () => boolean): Promise<'ended' | 'no_room'> {
    const { file, scope: scopes } = this.store.tables;
    const named = filesNamedByCopies(this.store.tables);
    const wanted = new Map<string, string>();
    for (const { scope, gone, missingFiles } of scopes.values()) {
      if (gone || !idInScope('visit', scope)) continue;
      for (const key of named.get(scope) ?? []) {
        if (!file.has(key) && !missingFiles?.includes(key)) wanted.set(key, scope);
      }
    }
    for (const [done, [key, scope]] of [...wanted].entries()) {
      this.report({ step: 'pictures', done, total: wanted.size });
      const outcome = await this.carry(scope, key, { shouldYield });
      if (outcome === 'no_room') return outcome;
      if (outcome === 'cut') break;
    }
    return 'ended';
  }

  retry(key: string): Promise<void> {
    return updateFile(this.store, key, { problem: undefined });
  }

  async discard(key: string): Promise<void> {
    await this.store.commit((tx) => tx.remove('file', key));
    await this.removeBytes([key]);
  }

  /** Removes the files that nothing on the device names any more. */
  async collect(): Promise<void> {
    const unnamed = await this.store.commit((tx) => {
      const { file, batch, pending, rejected, draft } = tx.tables;
      if (file.size === 0) return [];
      const batched = [...batch.values()].flatMap(({ changes }) => changes);
      const named = new Set([
        ...this.promised,
        ...[...filesNamedByCopies(tx.tables).values()].flatMap((keys) => [...keys]),
        ...[...batched, ...pending.values(), ...rejected.values()].flatMap(filesNamedByChange),
        ...filesNamedBy([...draft.values()]),
      ]);
      const keys = [...file.keys()].filter((key) => !named.has(key));
      for (const key of keys) tx.remove('file', key);
      return keys;
    });
    await this.removeBytes(unnamed);
  }

  /** A crash can come between a file's bytes and its row, and storage can lose the bytes. */
  async matchStorage(): Promise<void> {
    const stored = new Set(await this.ports.storage.listFiles());
    await this.store.commit((tx) => {
      for (const file of tx.tables.file.values()) {
        if (stored.has(file.key) || file.problem?.refused) continue;
        const problem = { message: BYTES_LOST, refused: true };
        tx.put('file', file.key, file.waiting ? { ...file, problem } : undefined);
      }
    });
    await this.removeBytes([...stored]);
  }

  private removeBytes(keys: string[]): Promise<void> {
    return this.store.inTurn(async () => {
      for (const key of keys) {
        if (!this.store.tables.file.has(key)) await this.ports.storage.removeFile(key);
      }
    });
  }

  private keep(
    file: Pick<LocalFile, 'key' | 'mime' | 'scope' | 'staged'>,
    bytes: Uint8Array,
  ): Promise<void> {
    return this.store.commit(async (tx) => {
      await this.ports.storage.writeFile(file.key, bytes);
      const known = tx.get('file', file.key);
      const added = { ...file, size: bytes.length, addedAt: tx.now, waiting: false };
      tx.put('file', file.key, known ? { ...known, problem: undefined } : added);
    });
  }
}
