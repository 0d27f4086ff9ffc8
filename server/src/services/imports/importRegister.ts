import {
  NO_COUNTS,
  type ImportChoices,
  type ImportCounts,
  type ImportResult,
} from '@emw/core/records/registerFile';
import { pick } from 'es-toolkit';
import { rm } from 'node:fs/promises';
import type { Actor } from '../../base/actor';
import type { Upload } from '../../base/files/files';
import { analyzeOutgrown } from '../../database/statistics';
import type { Dependencies } from '../../dependencies';
import { imports } from '../../models/imports';
import { customers, equipment, sites } from '../../models/register';
import { checkUpload } from './checking';
import { readJsonLines } from './jsonLines';
import type { Edit } from './plan/edits';
import { addRun, inStep, isRun, type Run } from './runs';
import { countSteps, RowRefused, saveStep } from './steps';
import { inTurn, takeBack } from './undo';

const POINTED_TO = [customers, sites, equipment];

const nothingSaved = (preview: ImportResult): ImportResult => ({
  ...preview,
  ...NO_COUNTS,
  changes: [],
  changeCount: 0,
});

async function saveSteps(
  dependencies: Dependencies,
  run: Run,
  { path, count }: { path: string; count: number },
  counts: ImportCounts,
): Promise<void> {
  if (count === 0) await inStep(dependencies, run, { counts, status: 'imported' });
  let done = 0;
  for await (const edits of readJsonLines<Edit[]>(path)) {
    const number = done++;
    const percent = Math.floor((100 * done) / count);
    const status = done === count ? 'imported' : 'importing';
    if (number > 0) await analyzeOutgrown(dependencies.db, POINTED_TO);
    await inStep(dependencies, run, { counts, percent, status }, (context) =>
      saveStep(context, run, number, edits),
    );
  }
}

/** If this fails too, as on a full disk, the run is left to be found abandoned. */
async function giveUp(dependencies: Dependencies, run: Run): Promise<void> {
  const { db, log } = dependencies;
  try {
    if ((await countSteps(db, run)) > 0) await takeBack(dependencies, run);
    else await db.delete(imports).where(isRun(run));
  } catch (error) {
    log(`An import that failed could not yet be taken back: ${String(error)}`);
  }
}

/** Saves every row or none: a single problem stops the whole file. */
export async function importRegister(
  dependencies: Dependencies,
  actor: Actor,
  { path, name }: Upload,
  { dryRun, ...choices }: ImportChoices & { dryRun: boolean },
): Promise<ImportResult> {
  if (dryRun) return (await checkUpload(dependencies, actor, { path, choices })).preview;

  const run = await inTurn(dependencies, actor, (context) => addRun(context, actor, name));
  const stepsPath = dependencies.files.scratchPath();
  try {
    const { preview, stepCount } = await checkUpload(dependencies, actor, {
      path,
      choices,
      stepsPath,
    });
    if (preview.problemCount > 0) return nothingSaved(preview);
    const counts = pick(preview, Object.keys(NO_COUNTS) as (keyof ImportCounts)[]);
    return await saveSteps(dependencies, run, { path: stepsPath, count: stepCount }, counts).then(
      () => ({ ...preview, imported: true, importId: run.id }),
      (error: unknown) => {
        if (!(error instanceof RowRefused)) throw error;
        const problems = [{ row: error.row, message: error.message }];
        return { ...nothingSaved(preview), problems, problemCount: 1 };
      },
    );
  } finally {
    if (run.status !== 'imported') await giveUp(dependencies, run);
    await rm(stepsPath, { force: true });
  }
}
