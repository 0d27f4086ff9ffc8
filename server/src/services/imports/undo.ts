import type { UndoResult } from '@emw/core/records/registerFile';
import { and, eq, lte } from 'drizzle-orm';
import { mergeWith } from 'es-toolkit';
import { setImmediate as letRequestsRun, setTimeout as pause } from 'node:timers/promises';
import type { Actor } from '../../base/actor';
import { RowCache } from '../../base/records/rowCache';
import { withWriteLock, type WriteContext } from '../../base/write/context';
import { RecordRefused, saveRecords } from '../../base/write/saveRecords';
import type { Dependencies } from '../../dependencies';
import { imports, importSteps } from '../../models/imports';
import { inStep, isRun, isUnfinished, readRun, type Run } from './runs';
import { countSteps, isStepOf, readStep, type SavedChange } from './steps';
import { planUndoing, type StepUndoing, type UndoState } from './undoStep';

const LISTED_KEPT = 200;
const TURN_CHECK_MS = 250;
/** A run with no step for this long has lost its server. */
export const ABANDONED_AFTER_MS = 120_000;

async function undoStep(
  dependencies: Dependencies,
  run: Run,
  step: { number: number; percent: number; changes: SavedChange[] },
  state: UndoState,
): Promise<UndoResult | undefined> {
  let planned: StepUndoing | undefined;
  try {
    return await inStep(dependencies, run, { percent: step.percent }, async (context) => {
      planned = await planUndoing(context.rows, step.changes, state);
      const { saves, removedIds, result: undone } = planned;
      await saveRecords(context, saves);
      await context.tx
        .update(importSteps)
        .set({ undone, removedIds })
        .where(isStepOf(run, step.number));
      return undone;
    });
  } catch (error) {
    // Such as a unit whose former site has been removed. It stays, and the rest goes on.
    const id = error instanceof RecordRefused && planned?.saves[error.position]?.id;
    if (!id || state.refused.has(id)) throw error;
    state.refused.set(id, (error as RecordRefused).message);
    return undoStep(dependencies, run, step, state);
  }
}

/** Last step first, so that a site is decided after its units. Steps already undone only count. */
async function undoSteps(
  dependencies: Dependencies,
  run: Run,
  dryRun: boolean,
): Promise<UndoResult> {
  const { db } = dependencies;
  const state: UndoState = { leaving: new Set(), refused: new Map() };
  const removed = { customer: 0, site: 0, equipment: 0 };
  const total: UndoResult = { removed, restored: 0, kept: [], keptCount: 0 };
  const count = await countSteps(db, run);
  for (let number = count - 1; number >= 0; number--) {
    const { changes, undone } = await readStep(db, run, number);
    const percent = Math.floor((100 * (count - number)) / count);
    const result =
      undone ??
      (dryRun
        ? (await planUndoing(new RowCache(db, run.workspaceId), changes, state)).result
        : await undoStep(dependencies, run, { number, percent, changes }, state));
    // What is saved needs no remembering.
    if (!dryRun) state.leaving.clear();
    mergeWith(total, result ?? {}, (sum: unknown, more: unknown) => {
      if (Array.isArray(sum)) return sum.concat(more).slice(0, LISTED_KEPT);
      return typeof sum === 'number' ? sum + Number(more) : undefined;
    });
    await letRequestsRun();
  }
  return total;
}

/** Brings an unfinished run to its end, with nothing of its import left. */
export async function takeBack(dependencies: Dependencies, run: Run): Promise<UndoResult> {
  if (run.status === 'importing')
    await inStep(dependencies, run, { status: 'failing', percent: 0 });
  const result = await undoSteps(dependencies, run, false);
  await inStep(dependencies, run, { status: run.status === 'undoing' ? 'undone' : 'failed' });
  return result;
}

/** Takes back the imports, and finishes the undos, whose server has stopped. */
export async function settleAbandonedImports(
  dependencies: Dependencies,
  { afterMs = ABANDONED_AFTER_MS, workspaceId }: { afterMs?: number; workspaceId?: string } = {},
): Promise<void> {
  const { db, now } = dependencies;
  const isAbandoned = and(
    isUnfinished,
    afterMs > 0
      ? lte(imports.activeAt, new Date(now().getTime() - afterMs).toISOString())
      : undefined,
    workspaceId ? eq(imports.workspaceId, workspaceId) : undefined,
  );
  // Of several servers, the one whose update finds it takes it on.
  const runs = await db
    .update(imports)
    .set({ activeAt: now().toISOString() })
    .where(isAbandoned)
    .returning();
  for (const run of runs) await takeBack(dependencies, run);
}

/** A workspace's imports and undos run one at a time, so a file that is sent twice is saved once. */
export async function inTurn(
  dependencies: Dependencies,
  actor: Actor,
  begin: (context: WriteContext) => Promise<Run>,
): Promise<Run> {
  const { workspaceId } = actor;
  const isBusy = and(eq(imports.workspaceId, workspaceId), isUnfinished);
  for (;;) {
    const run = await withWriteLock(dependencies, actor, async (context) =>
      (await context.tx.$count(imports, isBusy)) > 0 ? undefined : begin(context),
    );
    if (run) return run;
    await settleAbandonedImports(dependencies, { workspaceId });
    await pause(TURN_CHECK_MS);
  }
}

/** Removes what an import made and puts back what it changed, except where someone has worked since. */
export async function undoImport(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  dryRun: boolean,
): Promise<UndoResult> {
  const found = await readRun(dependencies.db, actor.workspaceId, id);
  if (dryRun) return undoSteps(dependencies, found, true);
  const run = await inTurn(dependencies, actor, async ({ tx, now }) => {
    const current = await readRun(tx, actor.workspaceId, id);
    if (current.status !== 'imported') return current;
    const changes = {
      status: 'undoing',
      percent: 0,
      activeAt: now,
      undoneBy: actor.memberId,
    } as const;
    await tx.update(imports).set(changes).where(isRun(current));
    return { ...current, ...changes };
  });
  return run.status === 'undoing'
    ? takeBack(dependencies, run)
    : undoSteps(dependencies, run, true);
}
