import type { ImportChoices } from '@emw/core/records/registerFile';
import { dayAt } from '@emw/core/utils/calendar';
import { Semaphore } from 'es-toolkit';
import { fork } from 'node:child_process';
import { readFile, rm, stat } from 'node:fs/promises';
import type { Actor } from '../../base/actor';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { IMPORT_CHECKER } from '../../paths';
import { checkFile, type CheckJob, type CheckResult } from './checkFile';
import { checkUnpackedSize, isWorkbook } from './file/archive';
import { tooManyCells } from './file/sheet';
import { writeJsonLines } from './jsonLines';
import { knownPiecesOf } from './loading';

export type CheckAnswer =
  | { result: CheckResult }
  | { refusal: ConstructorParameters<typeof ApiError> }
  | { failure: Error };

/** Of the file and the register together. */
const BYTES_CHECKED_IN_PLACE = 512 * 1024;
/** Left to itself, V8 lets garbage grow to several times what is in use. */
const CHECKER_FLAGS = [
  '--max-old-space-size=768',
  '--optimize-for-size',
  '--heap-growing-percent=10',
];
const CHECKER_MS = 100_000;
const checkers = new Semaphore(2);

/**
 * A check holds the whole file and the whole register. In a process of its own it stops no request,
 * gives its memory back, and can run out of it without harm.
 */
function checkApart(job: CheckJob): Promise<CheckResult> {
  return new Promise((resolve, reject) => {
    const checker = fork(IMPORT_CHECKER, {
      execArgv: CHECKER_FLAGS,
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: CHECKER_MS,
    });
    checker.once('message', (answer: CheckAnswer) => {
      checker.disconnect();
      if ('result' in answer) resolve(answer.result);
      else reject('refusal' in answer ? new ApiError(...answer.refusal) : answer.failure);
    });
    checker.on('error', reject);
    checker.once('exit', (status, signal) =>
      reject(signal ? tooManyCells() : new Error(`${IMPORT_CHECKER} ended with status ${status}.`)),
    );
    checker.send(job);
  });
}

export async function checkUpload(
  { db, files, now }: Dependencies,
  { workspaceId, workspace }: Actor,
  upload: { path: string; choices: ImportChoices; stepsPath?: string },
): Promise<CheckResult> {
  const isPacked = await isWorkbook(upload.path);
  if (isPacked) await checkUnpackedSize(await readFile(upload.path));
  const today = dayAt(now().toISOString(), workspace.timeZone);
  const job = { ...upload, today, knownPath: files.scratchPath() };
  try {
    await writeJsonLines(job.knownPath, knownPiecesOf(db, workspaceId));
    const bytes = (await stat(job.path)).size + (await stat(job.knownPath)).size;
    // A small workbook can still unpack to a great deal.
    if (bytes <= BYTES_CHECKED_IN_PLACE && !isPacked) return await checkFile(job);
    await checkers.acquire();
    return await checkApart(job).finally(() => checkers.release());
  } finally {
    await rm(job.knownPath, { force: true });
  }
}
