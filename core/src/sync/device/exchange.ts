import { LIMITS } from '../../limits';
import { ME_SCOPE, visitScope } from '../scopes';
import {
  downloadAnswer,
  fieldKeyOf,
  syncAnswer,
  type DevicePosition,
  type SyncAnswer,
} from '../wire';
import { acknowledge, freezeBatch, realign, splitBatch, toWire } from './batches';
import { heldTagsOf, takeCopies, withSites } from './copies';
import type { DevicePorts } from './ports';
import { asFailure, failureOf, replyTo, type Reply } from './replies';
import type { DeviceStore } from './store';
import type { Batch } from './tables';
import type { DeviceView, Progress, SyncFailure } from './types';

const SERVER_ERRORS_BEFORE_SPLIT = 3;
const MOST_REALIGNMENTS = 10;
// Each visit may bring a site, and `me` comes too.
const VISITS_PER_DOWNLOAD = Math.floor((LIMITS.syncScopes - 1) / 2);
const SERVER_ERROR = { code: 'server_error', message: 'The server failed on this each time.' };

/** An answer acknowledges a batch only by naming it and accounting for every change. */
function accountsFor(answer: SyncAnswer, batch: Batch | undefined): boolean {
  if (answer.batchId !== (batch?.id ?? null)) return false;
  const decided = new Set(
    [...answer.applied, ...answer.conflicts, ...answer.rejected].map(fieldKeyOf),
  );
  return (batch?.changes ?? []).every((change) => decided.has(fieldKeyOf(change)));
}

/** Sends changes and fetches copies. Its caller runs one call at a time. */
export class Exchange {
  private readonly serverErrors = new Map<string, number>();

  constructor(
    private readonly store: DeviceStore,
    private readonly view: DeviceView,
    private readonly ports: DevicePorts,
    private readonly report: (progress: Progress) => void,
  ) {}

  /** Sends the edits up to `lastSequence`, then refreshes every copy. Later edits may wait. */
  async sendAndRefresh(lastSequence: number): Promise<SyncFailure | null> {
    let refreshed = new Set<string>();
    let realignments = 0;
    let done = 0;
    // Set by a 402: nothing more is sent, but copies still refresh.
    let lapsed: SyncFailure | null = null;

    for (;;) {
      const batch: Batch | undefined = lapsed ? undefined : await this.nextBatch(lastSequence);
      const outdated = this.heldScopes().filter((scope) => !refreshed.has(scope));
      if (!batch && (outdated.length === 0 || this.isRepeating)) return lapsed;
      if (batch) this.report({ step: 'changes', done, total: done + this.waitingChanges });

      const held = this.tagsToSend(batch, outdated);
      const sent = await this.ask(batch, held);
      const probe: Reply<SyncAnswer> | undefined =
        batch && (await this.readAfterRepeatedErrors(batch, sent));
      const reply: Reply<SyncAnswer> = probe?.kind === 'out_of_order' ? probe : sent;
      if (reply.kind === 'answer') {
        await this.store.commit((tx) => {
          if (batch) acknowledge(tx, batch, reply.answer);
          takeCopies(tx, reply.answer, Object.keys(held), { renew: false });
        });
        done += batch?.changes.length ?? 0;
        refreshed = new Set([...(batch ? [] : refreshed), ...Object.keys(held)]);
      } else if (reply.kind === 'out_of_order') {
        if (++realignments > MOST_REALIGNMENTS) return failureOf('server');
        await this.store.commit((tx) => realign(tx, reply.refusal, this.ports.newId));
        refreshed = new Set();
        if (lapsed) return lapsed;
      } else if (!batch) {
        return asFailure(reply);
      } else if (reply.kind === 'refused') {
        await this.split(batch, { code: reply.code, message: reply.message });
      } else if (reply.failure.kind === 'subscription') {
        lapsed = reply.failure;
      } else if (probe?.kind === 'answer') {
        const halves = await this.split(batch, SERVER_ERROR);
        for (const id of halves) this.serverErrors.set(id, SERVER_ERRORS_BEFORE_SPLIT - 1);
      } else {
        return reply.failure;
      }
    }
  }

  async download(
    visitIds: string[],
    catchUp: () => Promise<SyncFailure | null>,
  ): Promise<SyncFailure | null> {
    for (let done = 0; done < visitIds.length; done += VISITS_PER_DOWNLOAD) {
      this.report({ step: 'download', done, total: visitIds.length });
      const ids = visitIds.slice(done, done + VISITS_PER_DOWNLOAD);
      const fetch = () =>
        replyTo(() => this.ports.transport.download(ids, this.position), downloadAnswer);

      // New copies are taken only once the server has everything that it once acknowledged.
      let reply = this.isRepeating ? undefined : await fetch();
      if (!reply || reply.kind === 'out_of_order') {
        const failure = await catchUp();
        if (this.isRepeating) return failure ?? failureOf('server');
        reply = await fetch();
      }
      if (reply.kind !== 'answer') return asFailure(reply);
      const { answer } = reply;
      const asked = [...ids.map(visitScope), ...answer.copies.map(({ scope }) => scope)];
      await this.store.commit((tx) => takeCopies(tx, answer, asked, { renew: true }));
    }
    return null;
  }

  get waitingChanges(): number {
    const { batch, pending } = this.store.tables;
    const sizes = this.store.meta.outbox.map((id) => batch.get(id)?.changes.length ?? 0);
    return sizes.reduce((sum, size) => sum + size, pending.size);
  }

  private get frozen(): Batch | undefined {
    return this.store.tables.batch.get(this.store.meta.outbox[0] ?? '');
  }

  /** Giving sent batches back to a restored server. */
  private get isRepeating(): boolean {
    return this.frozen?.sent !== undefined;
  }

  private get position(): DevicePosition {
    const { deviceId, lastBatchId, lastReceipt } = this.store.meta;
    return { deviceId, previousBatchId: lastBatchId, previousReceipt: lastReceipt };
  }

  private heldScopes(): string[] {
    return [...withSites(this.view, [ME_SCOPE, ...this.store.tables.scope.keys()])];
  }

  private async nextBatch(lastSequence: number): Promise<Batch | undefined> {
    const pending = [...this.store.tables.pending.values()];
    if (!this.frozen && pending.some(({ sequence }) => sequence <= lastSequence)) {
      await this.store.commit((tx) => freezeBatch(tx, this.ports.newId()));
    }
    return this.frozen;
  }

  /** A batch's own scopes come first, so its changes never leave the screen before their copies arrive. */
  private tagsToSend(batch: Batch | undefined, outdated: string[]): Record<string, string | null> {
    if (this.isRepeating) return {};
    if (!batch) return heldTagsOf(this.store.tables, outdated);
    const isLast = this.waitingChanges === batch.changes.length;
    const own = batch.changes.map(({ scope }) => scope);
    const scopes = withSites(this.view, own);
    return heldTagsOf(this.store.tables, isLast ? [...scopes, ...this.heldScopes()] : scopes);
  }

  private ask(
    batch: Batch | undefined,
    held: Record<string, string | null>,
  ): Promise<Reply<SyncAnswer>> {
    const request = {
      ...this.position,
      batchId: batch?.id,
      sentAt: new Date(this.ports.now()).toISOString(),
      changes: batch?.changes.map(toWire) ?? [],
      held,
    };
    return replyTo(
      () => this.ports.transport.sync(request),
      syncAnswer.refine((answer) => accountsFor(answer, batch)),
    );
  }

  /** A read that works puts the fault on the batch, and shows that it was not committed. */
  private async readAfterRepeatedErrors(
    batch: Batch,
    reply: Reply<SyncAnswer>,
  ): Promise<Reply<SyncAnswer> | undefined> {
    if (reply.kind !== 'failed' || reply.status !== 500) return undefined;
    const errors = (this.serverErrors.get(batch.id) ?? 0) + 1;
    this.serverErrors.set(batch.id, errors);
    if (errors < SERVER_ERRORS_BEFORE_SPLIT) return undefined;
    const scopes = batch.changes.map(({ scope }) => scope);
    return this.ask(undefined, heldTagsOf(this.store.tables, scopes));
  }

  private split(batch: Batch, reason: { code: string; message: string }): Promise<string[]> {
    return this.store.commit((tx) => splitBatch(tx, batch, reason, this.ports.newId));
  }
}
