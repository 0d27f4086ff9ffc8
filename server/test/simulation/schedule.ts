import { fieldKeyOf } from '@emw/core/sync/wire';
import { DAY, MINUTE } from '../support/server';
import { unlessStorage, type Handset } from './handset';
import { promise } from './oracle';
import { beginReplanning, changeChecklists, changeUnits } from './planning';
import { removeAtDesk } from './removing';
import type { Stage } from './stage';
import {
  checkConverged,
  checkEmailedOnce,
  checkKept,
  checkStillShown,
  checkUnblocked,
} from './verdict';
import * as work from './work';
import { World, type Trouble } from './world';

type Step = (world: World, handset: Handset) => unknown;

const told =
  (line: string, step: Step): Step =>
  (world, handset) => {
    world.tell(`${handset.name} ${line}`);
    return step(world, handset);
  };

const sync = told('syncs', (_, { engine }) => engine.sync());
const download = told('downloads', ({ chance, visitIds }, { engine }) =>
  engine.download([visitIds[0], chance.pick(visitIds)!]),
);

function type(world: World, handset: Handset) {
  const { unfinished } = handset;
  if (!unfinished || world.chance.percent(40)) return work.onVisit(work.type)(world, handset);
  handset.unfinished = undefined;
  return unfinished();
}

async function deliverLate({ chance, delayed, story }: World) {
  if (delayed.length === 0) return;
  story.push('a late request arrives');
  await delayed.splice(chance.below(delayed.length), 1)[0]();
}

async function attendToRefusal(world: World, { name, engine, person }: Handset) {
  const { rejected } = engine.unsent();
  const change = world.chance.pick(rejected);
  if (!change) return;
  const isRetry = world.chance.percent(70);
  world.tell(`${name} ${isRetry ? 'retries' : 'discards'} ${change.value}`);
  const { recordType, recordId } = change;
  if (isRetry) return engine.retryRecord(recordType, recordId).catch(unlessStorage);

  const isDone = await engine.discardRecord(recordType, recordId).then(() => true, unlessStorage);
  const left = new Set(isDone ? engine.unsent().rejected.map(fieldKeyOf) : []);
  for (const key of rejected.map(fieldKeyOf).filter((one) => !left.has(one))) {
    for (const typed of person.typedIn(key)) typed.givenUp = true;
  }
}

/** The device's clock jumps, and the launch purge believes it. */
const jumpClock = told('has its clock changed', ({ chance, now }, handset) => {
  handset.clockOffset = chance.pick([30 * DAY, 8 * DAY, -now, 0])!;
  return handset.launch();
});

function stepsOf(world: World): [number, Step][] {
  const { chance } = world;
  const given = (trouble: Trouble, weight: number) => (world.troubles.has(trouble) ? weight : 0);
  let saveAtDesk = work.beginAtDesk(world);
  let replan = beginReplanning(world);
  return [
    [30, type],
    [28, sync],
    [12, work.review],
    [4, work.onVisit(work.addFinding)],
    [3, work.onVisit(work.addUsedPart)],
    [2, work.onVisit(work.addPhoto)],
    [1, work.onVisit(work.addJob)],
    [3, work.onVisit(work.report)],
    [3, download],
    [4, attendToRefusal],
    [1, work.planAtDesk],
    [3, removeAtDesk],
    [2, () => (saveAtDesk = work.beginAtDesk(world))],
    [2, () => saveAtDesk()],
    [3, () => (replan = beginReplanning(world))],
    [5, () => replan()],
    [4, work.onVisit(changeUnits)],
    [5, work.onVisit(changeChecklists)],
    [given('network', 6), deliverLate],
    [given('crash', 6), told('will crash', (_, { disk }) => (disk.writesLeft = chance.below(5)))],
    [
      given('disk', 6),
      (_, { disk, name }) => {
        disk.trouble = disk.trouble ? null : chance.pick(['full', 'doubtful'] as const)!;
        world.tell(`${name}'s disk is ${disk.trouble ?? 'well'}`);
      },
    ],
    [given('access', 2), told('signs out or in', (_, one) => (one.isSignedOut = !one.isSignedOut))],
    [given('access', 2), () => world.tell(`lapsed: ${(world.isLapsed = !world.isLapsed)}`)],
    [given('clock', 3), jumpClock],
    [given('trimming', 3), () => world.trim()],
    [given('server', 3), () => world.backUp()],
    [given('server', 5), () => world.restore()],
    [given('phone', 2), (_, handset) => handset.backUp()],
    [given('phone', 5), (_, handset) => handset.restore()],
  ];
}

function raiseBreach({ breaches }: World) {
  if (breaches.length > 0) throw breaches[0];
}

async function play(world: World) {
  const { chance, handsets } = world;
  const steps = stepsOf(world);
  world.meanwhile = async (handset) => {
    if (!chance.percent(15)) return;
    const step = chance.pick<Step>([type, type, work.review, deliverLate])!;
    await Promise.resolve(step(world, handset)).catch((error) => world.breaches.push(error));
  };
  let handset = handsets[0];
  for (let left = 15 + chance.below(35); left > 0; left--) {
    if (chance.percent(55)) handset = chance.pick(handsets)!;
    world.now += chance.below(120) * MINUTE;
    await chance.weighted(steps)(world, handset);
    if (handset.disk.hasCrashed) await told('restarts', () => handset.launch())(world, handset);
    raiseBreach(world);
    checkStillShown(world, handset);
    world.wholeCopies.check(handset.name, handset.disk);
  }
}

/** Ends every passing trouble, and syncs until a whole round changes nothing. */
async function settle(world: World) {
  world.tell('all is well again');
  world.troubles.clear();
  world.meanwhile = async () => {};
  world.isLapsed = false;
  for (const handset of world.handsets) {
    Object.assign(handset, { isSignedOut: false });
    Object.assign(handset.disk, { trouble: null, writesLeft: Infinity });
    if (world.chance.percent(30)) await told('restarts', () => handset.launch())(world, handset);
  }
  while (world.delayed.length > 0) await deliverLate(world);

  const stateOf = () =>
    `${world.oracle.truth.records.size} ${world.oracle.timeline.writes.length} ${JSON.stringify(world.oracle.truth.held)} ${world.uploads}`;
  const syncedAt = new Map<Handset, string>();
  const retriedAt = new Map<Handset, string>();
  for (let syncs = 0; ; syncs++) {
    const handset = world.handsets.find((one) => syncedAt.get(one) !== stateOf());
    if (!handset) break;
    promise('Unblocked', syncs < 60, () => `${handset.name} never finishes its sync.`);
    const { engine } = handset;
    const failure = await sync(world, handset);
    raiseBreach(world);
    world.wholeCopies.check(handset.name, handset.disk);
    if (failure) continue;
    const { rejected } = engine.unsent();
    if (rejected.length > 0 && retriedAt.get(handset) !== stateOf()) {
      retriedAt.set(handset, stateOf());
      for (const { recordType, recordId } of rejected)
        await engine.retryRecord(recordType, recordId);
    } else {
      syncedAt.set(handset, stateOf());
    }
  }
  await world.observe(world.desk);
  raiseBreach(world);
}

/** Plays one seed. A broken promise throws, with the seed and all that happened. */
export async function runSchedule(stage: Stage, seed: number) {
  await stage.origin.restore();
  const world = new World(stage, seed);
  try {
    for (const handset of world.handsets) await handset.launch();
    await play(world);
    await settle(world);
    for (const check of [checkKept, checkUnblocked, checkConverged]) {
      for (const handset of world.handsets) check(world, handset);
    }
    checkEmailedOnce(world);
  } catch (cause) {
    const replay = `Replay it with: npm run soak -- --seed ${seed}`;
    throw new Error(`Seed ${seed}: ${cause}\n${replay}\n${world.story.join('\n')}`, { cause });
  } finally {
    await world.idle();
  }
  return world.story;
}
