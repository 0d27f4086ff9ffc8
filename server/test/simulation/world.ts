import type { HttpAnswer } from '@emw/core/sync/device/ports';
import { randomUUID } from 'node:crypto';
import { trimBookkeeping } from '../../src/base/sync/bookkeeping';
import type { Dependencies } from '../../src/dependencies';
import { toApiError } from '../../src/middleware/errors';
import type { Actor } from '../../src/base/actor';
import { drawDuePdfs } from '../../src/services/reports/keptPdfs';
import { DAY } from '../support/server';
import { Chance } from './chance';
import { Handset } from './handset';
import { Oracle, Person } from './oracle';
import type { Stage } from './stage';
import { readTruth } from './truth';
import { WholeCopies } from './wholeCopies';

const TROUBLES = [
  'network',
  'crash',
  'disk',
  'access',
  'clock',
  'bad',
  'server',
  'phone',
  'narrow',
  'trimming',
] as const;
export type Trouble = (typeof TROUBLES)[number];

/** One schedule's server, devices and people. */
export class World {
  readonly chance: Chance;
  readonly oracle: Oracle;
  readonly handsets: Handset[];
  readonly desk = new Person('desk');
  readonly wholeCopies = new WholeCopies();
  readonly story: string[] = [];
  /** Who was emailed since the server was last restored. */
  emailed: string[] = [];
  /** Requests that the network still holds. */
  readonly delayed: (() => Promise<unknown>)[] = [];
  /** Each schedule has only some kinds, so that rare ones meet often. */
  readonly troubles: Set<Trouble>;
  readonly dependencies: Dependencies;
  readonly visitIds: string[];
  now: number;
  isLapsed = false;
  uploads = 0;
  /** Keeps unfinished uploads apart from another schedule's. No backup holds them. */
  uploadsFolder = randomUUID();
  /** Something that happens while a request is on its way. */
  meanwhile: (handset: Handset) => Promise<void> = async () => {};
  private serial = 0;
  private backedUp?: Pick<Oracle, 'timeline' | 'truth'>;

  constructor(
    readonly stage: Stage,
    seed: number,
  ) {
    this.chance = new Chance(seed);
    this.oracle = new Oracle(stage.truth);
    this.now = stage.startedAt;
    const email = { send: async ({ to }) => void this.emailed.push(to) };
    this.dependencies = { ...stage.dependencies, email, now: () => new Date(this.now) };
    this.visitIds = [stage.job.visit.id];
    this.troubles = new Set(
      TROUBLES.filter((kind) => this.chance.percent(kind === 'network' ? 80 : 40)),
    );
    const cast = stage.cast.slice(0, this.chance.percent(25) ? 4 : 3);
    this.handsets = cast.map(
      ({ name, actor, disk }) => new Handset(this, name, actor, disk.copy()),
    );
  }

  /** A number that nobody has typed yet. */
  fresh() {
    return String(++this.serial);
  }

  tell(line: string) {
    this.story.push(line);
  }

  /** Runs a service as its route would: JSON out, and errors through the server's own mapping. */
  async serve(actor: Actor, work: (actor: Actor) => Promise<unknown>): Promise<HttpAnswer> {
    const workspace = { ...actor.workspace };
    workspace.subscriptionStatus = this.isLapsed ? 'expired' : 'active';
    try {
      return { status: 200, body: JSON.parse(JSON.stringify(await work({ ...actor, workspace }))) };
    } catch (error) {
      const { status, code, message, extra } = toApiError(error);
      if (status >= 500 && error !== INJECTED) this.breaches.push(error);
      return { status, body: { code, message, ...extra } };
    }
  }

  /** The engine takes a throw from its transport for a lost request, so breaches wait here. */
  readonly breaches: unknown[] = [];

  async observe(author: Person, batch?: { id: string; outcome: string }) {
    try {
      this.oracle.observe(author, await readTruth(this.dependencies.db), batch);
    } catch (breach) {
      this.breaches.push(breach);
    }
  }

  /** PDFs are drawn in the background, and a real server is stopped before it is restored. */
  idle() {
    return drawDuePdfs(this.dependencies, this.stage.office.workspaceId);
  }

  /** As if two weeks had passed since every batch and stamp. */
  trim() {
    this.tell('the bookkeeping is trimmed');
    return trimBookkeeping(
      this.dependencies.db,
      new Date(Math.max(this.now, Date.now()) + 15 * DAY),
    );
  }

  async backUp() {
    this.tell('the server is backed up');
    await this.stage.nightly.take();
    this.backedUp = { timeline: structuredClone(this.oracle.timeline), truth: this.oracle.truth };
  }

  async restore() {
    this.tell('the server is restored');
    const { stage, oracle, backedUp } = this;
    await this.idle();
    this.emailed = [];
    this.uploadsFolder = randomUUID();
    await (backedUp ? stage.nightly : stage.origin).restore();
    oracle.truth = backedUp?.truth ?? stage.truth;
    oracle.timeline = structuredClone(backedUp?.timeline ?? new Oracle(stage.truth).timeline);
    oracle.expectsQuiet = false;
    // Work at a desk is on no device, so nothing gives it back.
    for (const typed of this.desk.typed) typed.givenUp ||= !oracle.hasArrived(typed);
  }
}

export const INJECTED = new Error('The server stumbled.');
