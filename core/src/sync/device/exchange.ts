import { idInScope, ME_SCOPE, siteScope, visitScope } from '../scopes';
import type { DownloadAnswer, DownloadedTags, SyncAnswer } from '../wire';
import { awaitCopies, noteCurrent } from './awaited';
import { acknowledge, freezeBatch, realign, splitBatch } from './batches';
import { downloadedTagsOf, renewScopes, takeCopies, withSites } from './copies';
import type { DevicePorts } from './ports';
import { groupByRecord } from './queue';
import { asFailure, failureOf, type Reply } from './replies';
import { isSilence, Requests } from './requests';
import type { DeviceStore, Transaction } from './store';
import type { Batch } from './tables';
import type { DeviceView, Progress, SyncFailure } from './types';

const FAILURES_BEFORE_SPLIT = 3;
// In characters. Halves of a smaller batch would hardly arrive sooner.
const SMALLEST_SPLIT_FOR_SILENCE = 8_000;
const MOST_REALIGNMENTS = 10;
// Their tags, their sites' and that of `me` travel in an address, which a proxy may limit to 8 kB.
const VISITS_PER_DOWNLOAD = 20;
const TAGS_PER_DOWNLOAD = 2 * VISITS_PER_DOWNLOAD + 1;
const SERVER_ERROR = { code: 'server_error', message: 'The server failed on this each time.' };

type Round = () => Promise<SyncFailure | null>;
type Lack = 'behind' | 'later';

const isWorthHalving = ({ changes }: Batch): boolean =>
  groupByRecord(changes).size > 1 && JSON.stringify(changes).length > SMALLEST_SPLIT_FOR_SILENCE;

/** Sends changes and fetches copies. Its caller runs one call at a time. */
export class Exchange {
  private readonly failures = new Map<string, number>();
  private readonly requests: Requests;
  /** The scopes of which the server has said that more is to come. */
  private readonly lacking = new Map<string, Lack>();
  private sectionsLeft = { behind: 0, later: 0 };

  constructor(
    private readonly store: DeviceStore,
    private readonly view: DeviceView,
    private readonly ports: DevicePorts,
    private readonly report: (progress: Progress) => void,
  ) {
    this.requests = new Requests(store, ports);
  }

  /** Sends the edits up to `lastSequence`, then asks once for every copy. Later edits may wait. */
  async sendAndRefresh(lastSequence: number): Promise<SyncFailure | null> {
    let refreshed = new Set<string>();
    let realignments = 0;
    let done = 0;
    // Set by a 402: nothing more is sent, but copies still refresh.
    let lapsed: SyncFailure | null = null;

    for (;;) {
      const batch: Batch | undefined = lapsed ? undefined : await this.nextBatch(lastSequence);
      const outdated = this.downloadedScopes().filter((scope) => !refreshed.has(scope));
      if (!batch && (outdated.length === 0 || this.isRepeating)) return lapsed;
      if (batch) this.report({ step: 'changes', done, total: done + this.waitingChanges });

      const held = this.tagsToSend(batch, outdated);
      const sent = await this.requests.sync(batch, held);
      const probe: Reply<SyncAnswer> | undefined =
        batch && (await this.readAfterRepeatedErrors(batch, sent));
      const reply: Reply<SyncAnswer> = probe?.kind === 'out_of_order' ? probe : sent;
      if (reply.kind === 'answer') {
        await this.store.commit((tx) => {
          if (batch) acknowledge(tx, batch, reply.answer);
          if (batch) awaitCopies(tx, this.view, batch);
          this.take(tx, reply.answer, held, { renew: false });
        });
        done += batch?.changes.length ?? 0;
        refreshed = new Set([...(batch ? [] : refreshed), ...Object.keys(held)]);
        // An acknowledgement has little room for copies.
        for (const scope of (batch && reply.answer.behind) ?? []) refreshed.delete(scope);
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
        for (const id of halves) this.failures.set(id, FAILURES_BEFORE_SPLIT - 1);
      } else {
        return reply.failure;
      }
    }
  }

  async download(visitIds: string[], catchUp: Round): Promise<SyncFailure | null> {
    const total = visitIds.length;
    for (let done = 0; done < total; done += VISITS_PER_DOWNLOAD) {
      this.report({ step: 'download', done, total });
      const ids = visitIds.slice(done, done + VISITS_PER_DOWNLOAD);
      const failure =
        (await this.beginDownload(ids, catchUp)) ??
        (await this.fetchParts('behind', catchUp, (share) =>
          this.report({ step: 'download', done: done + share * ids.length, total }),
        ));
      if (failure) return failure;
    }
    return null;
  }

  /** Until nothing is lacking, or `isWanted` says no. */
  fetchRest(round: Round, isWanted: () => boolean): Promise<SyncFailure | null> {
    const report = (done: number): void => this.report({ step: 'copies', done, total: 1 });
    return this.fetchParts('later', round, report, isWanted);
  }

  /** With `behind`, only what holds up work counts. */
  lacks(what: Lack): boolean {
    const counts = (scope: string): boolean =>
      what === 'later' ? this.lacking.has(scope) : this.lacking.get(scope) === 'behind';
    return this.lacking.size > 0 && this.downloadedScopes().some(counts);
  }

  private async beginDownload(ids: string[], catchUp: Round): Promise<SyncFailure | null> {
    const visits = ids.map(visitScope);
    // A sync goes on with it. Naming fewer visits would change what comes first, and lose parts.
    const isUnderWay =
      visits.some((scope) => this.lacking.has(scope)) &&
      visits.every((scope) => this.store.tables.scope.has(scope));
    if (isUnderWay) return this.store.commit((tx) => renewScopes(tx, visits)).then(() => null);

    let held: DownloadedTags = {};
    const fetch = () => this.requests.download(ids, (held = this.tagsToDownload(ids)));
    // New copies are taken only once the server has everything that it once acknowledged.
    let reply = this.isRepeating ? undefined : await fetch();
    if (!reply || reply.kind === 'out_of_order') {
      const failure = await catchUp();
      if (this.isRepeating) return failure ?? failureOf('server');
      reply = await fetch();
    }
    // That no such visit exists is an answer, and no trouble with syncing.
    if (reply.kind === 'refused' && reply.code === 'not_found') return null;
    if (reply.kind !== 'answer') return asFailure(reply);
    const { answer } = reply;
    const { copies, patches = [], behind = [], later = [] } = answer;
    const scopes = [...[...copies, ...patches].map(({ scope }) => scope), ...behind, ...later];
    const asked = [ME_SCOPE, ...visits, ...scopes];
    const tags = Object.fromEntries(asked.map((scope) => [scope, held[scope] ?? null]));
    await this.store.commit((tx) => this.take(tx, answer, tags, { renew: true }));
    return null;
  }

  /** Each `round` brings a part. A lapsed subscription stops only the sending. */
  private async fetchParts(
    what: Lack,
    round: Round,
    report: (share: number) => void,
    isWanted = (): boolean => true,
  ): Promise<SyncFailure | null> {
    for (let most = 1; isWanted() && this.lacks(what);) {
      const left = this.sectionsLeft.behind + (what === 'later' ? this.sectionsLeft.later : 0);
      most = Math.max(most, left);
      report(1 - Math.max(left, 1) / most);
      const failure = await round();
      if (failure && (failure.kind !== 'subscription' || this.isRepeating)) return failure;
    }
    return null;
  }

  private take(
    tx: Transaction,
    answer: DownloadAnswer,
    asked: DownloadedTags,
    options: { renew: boolean },
  ): void {
    takeCopies(tx, answer, asked, options);
    const scopes = Object.keys(asked);
    for (const scope of scopes) this.lacking.delete(scope);
    for (const scope of answer.behind ?? []) this.lacking.set(scope, 'behind');
    for (const scope of answer.later ?? []) this.lacking.set(scope, 'later');
    this.sectionsLeft = answer.sectionsLeft ?? { behind: 0, later: 0 };
    const current = scopes.filter((scope) => !this.lacking.has(scope));
    noteCurrent(tx, current, this.downloadedScopes());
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

  private downloadedScopes(): string[] {
    return [...withSites(this.view, [ME_SCOPE, ...this.store.tables.scope.keys()])];
  }

  private async nextBatch(lastSequence: number): Promise<Batch | undefined> {
    const pending = [...this.store.tables.pending.values()];
    if (!this.frozen && pending.some(({ sequence }) => sequence <= lastSequence)) {
      await this.store.commit((tx) => freezeBatch(tx, this.ports.newId()));
    }
    return this.frozen;
  }

  /** A batch's own scopes come first, since its changes wait for those copies. */
  private tagsToSend(batch: Batch | undefined, outdated: string[]): DownloadedTags {
    if (this.isRepeating) return {};
    // The downloaded visits tell the server which part of a site comes first.
    const others = this.lacking.size > 0 ? this.downloadedScopes() : [];
    if (!batch) return downloadedTagsOf(this.store.tables, [...outdated, ...others]);
    const isLast = this.waitingChanges === batch.changes.length;
    const own = batch.changes.map(({ scope }) => scope);
    const scopes = withSites(this.view, own);
    return downloadedTagsOf(this.store.tables, [
      ...scopes,
      ...(isLast ? this.downloadedScopes() : others),
    ]);
  }

  /** The site of a visit that is neither downloaded nor on the schedule may be any downloaded one. */
  private tagsToDownload(visitIds: string[]): DownloadedTags {
    const { view, store } = this;
    const siteIds = visitIds.map(
      (id) => (view.get('visit', id) ?? view.get('scheduleItem', id))?.values.siteId,
    );
    const anySite = [...store.tables.tag.keys()].filter((scope) => idInScope('site', scope));
    const scopes = [
      ...visitIds.map(visitScope),
      ...siteIds.flatMap((id) => (id ? siteScope(id) : [])),
      ...(siteIds.includes(undefined) ? anySite : []),
    ];
    const held = scopes.filter((scope) => store.tables.tag.has(scope));
    return downloadedTagsOf(store.tables, held, TAGS_PER_DOWNLOAD);
  }

  /** A read that works puts the fault on the batch, and shows that it was not committed. */
  private async readAfterRepeatedErrors(
    batch: Batch,
    reply: Reply<SyncAnswer>,
  ): Promise<Reply<SyncAnswer> | undefined> {
    const isServerError = reply.kind === 'failed' && reply.status === 500;
    const mayBeTooLong = isSilence(reply) && isWorthHalving(batch);
    if (!isServerError && !mayBeTooLong) return undefined;
    const failures = (this.failures.get(batch.id) ?? 0) + 1;
    this.failures.set(batch.id, failures);
    if (failures < FAILURES_BEFORE_SPLIT) return undefined;
    const scopes = batch.changes.map(({ scope }) => scope);
    const read = await this.requests.sync(undefined, downloadedTagsOf(this.store.tables, scopes));
    // With no network at all, the batch's size is not in question.
    if (mayBeTooLong && isSilence(read)) this.failures.delete(batch.id);
    return read;
  }

  private split(batch: Batch, reason: { code: string; message: string }): Promise<string[]> {
    return this.store.commit((tx) => splitBatch(tx, batch, reason, this.ports.newId));
  }
}
