import * as z from 'zod';
import { LIMITS } from '../../limits';
import { filesNamedBy } from '../../records/relations';
import { idInScope } from '../scopes';
import { filesNamedByCopies } from './copies';
import type { DevicePorts } from './ports';
import { filesNamedByChange } from './queue';
import { asFailure, replyTo } from './replies';
import type { DeviceStore } from './store';
import type { LocalFile, Progress, SyncFailure } from './types';

const uploadAnswer = z.object({ fileKey: z.string() });
// So many silent uploads in a row mean the network, not the files.
const UNANSWERED_BEFORE_PAUSE = 3;
// The server finds a file's type from its bytes.
const UNKNOWN_TYPE = 'application/octet-stream';

/** The device's photos and signatures: stored before a change names them, uploaded after it. */
export class DeviceFiles {
  /** Added in this run of the app, for an edit that may still come. */
  private readonly promised = new Set<string>();
  private readonly attempts = new Map<string, number>();

  constructor(
    private readonly store: DeviceStore,
    private readonly ports: DevicePorts,
    private readonly report: (progress: Progress) => void,
  ) {}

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
    return (isHere ? await this.ports.storage.readFile(key) : null) ?? this.fetch(key);
  }

  /** Fetches the photos and signatures of held visits, so that their reports can be drawn offline. */
  async fetchNamed(shouldYield: () => boolean): Promise<void> {
    const { file, scope: scopes } = this.store.tables;
    const named = filesNamedByCopies(this.store.tables);
    for (const { scope, gone, missingFiles } of [...scopes.values()]) {
      if (gone || !idInScope('visit', scope)) continue;
      for (const key of named.get(scope) ?? []) {
        if (file.has(key) || missingFiles?.includes(key)) continue;
        const bytes = shouldYield() ? null : await this.fetch(key);
        if (!bytes) return;
        await this.keep({ key, mime: UNKNOWN_TYPE, scope }, bytes);
      }
    }
  }

  /** `between` runs after each file, so that new readings need not wait for a backlog of photos. */
  async uploadWaiting(
    between: () => Promise<SyncFailure | null>,
  ): Promise<{ uploaded: number; failure: SyncFailure | null }> {
    const attemptsOf = ({ key }: LocalFile): number => this.attempts.get(key) ?? 0;
    const files = [...this.store.tables.file.values()]
      .filter(({ waiting, problem }) => waiting && !problem?.refused)
      .sort((left, right) => attemptsOf(left) - attemptsOf(right));
    let uploaded = 0;
    let unanswered = 0;
    let failure: SyncFailure | null = null;

    for (const [done, file] of files.entries()) {
      if (!this.store.tables.file.get(file.key)?.waiting) continue;
      const progress = (sentBytes: number): void => {
        const { key, size } = file;
        this.report({ step: 'files', done, total: files.length, file: { key, size, sentBytes } });
      };
      progress(0);
      const problem = await this.upload(file, progress);
      if (problem && !['unreachable', 'server'].includes(problem.kind)) {
        return { uploaded, failure: problem };
      }
      if (problem) this.attempts.set(file.key, attemptsOf(file) + 1);
      else uploaded += 1;
      failure = problem ?? failure;
      unanswered = problem?.kind === 'unreachable' ? unanswered + 1 : 0;
      if (unanswered >= UNANSWERED_BEFORE_PAUSE) break;
      const interruption = await between();
      if (interruption) return { uploaded, failure: interruption };
    }
    return { uploaded, failure };
  }

  retry(key: string): Promise<void> {
    return this.update(key, { problem: undefined });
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

  /** A crash can come between a file's bytes and its row. */
  async removeOrphans(): Promise<void> {
    await this.removeBytes(await this.ports.storage.listFiles());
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
      if (tx.get('file', file.key)) return;
      await this.ports.storage.writeFile(file.key, bytes);
      tx.put('file', file.key, { ...file, size: bytes.length, addedAt: tx.now, waiting: false });
    });
  }

  private async fetch(key: string): Promise<Uint8Array | null> {
    const answer = await this.ports.transport.fetchFile(key).catch(() => null);
    if (answer?.status !== 200 || !ArrayBuffer.isView(answer.body)) return null;
    const bytes = answer.body as Uint8Array;
    return (await this.ports.sha256(bytes)) === (answer.sha256 ?? key) ? bytes : null;
  }

  /** A file that can never be accepted is marked so, and is no failure of the sync. */
  private async upload(
    { key, mime }: LocalFile,
    onProgress: (sentBytes: number) => void,
  ): Promise<SyncFailure | null> {
    const refuse = async (message: string): Promise<null> => {
      await this.update(key, { problem: { message, refused: true } });
      return null;
    };
    const bytes = await this.store.inTurn(() => this.ports.storage.readFile(key));
    if (!bytes) return refuse('This file is no longer on this device.');

    const send = () => this.ports.transport.upload({ key, mime, bytes, onProgress });
    const reply = await replyTo(send, uploadAnswer);
    if (reply.kind === 'refused') return refuse(reply.message);
    if (reply.kind !== 'answer') {
      const failure = asFailure(reply);
      await this.update(key, { problem: { message: failure.message, refused: false } });
      return failure;
    }
    if (reply.answer.fileKey !== key) return refuse('This file was damaged on this device.');
    await this.update(key, { waiting: false, problem: undefined });
    return null;
  }

  private update(key: string, update: Partial<LocalFile>): Promise<void> {
    return this.store.commit((tx) => {
      const file = tx.get('file', key);
      if (file) tx.put('file', key, { ...file, ...update });
    });
  }
}
