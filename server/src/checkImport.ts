// The process that checks one large import file: see services/imports/checking.ts.
import { ApiError } from './errors';
import { checkFile, type CheckJob } from './services/imports/checkFile';
import type { CheckAnswer } from './services/imports/checking';

function answerOf(error: unknown): CheckAnswer {
  if (!(error instanceof ApiError)) return { failure: error as Error };
  return { refusal: [error.status, error.code, error.message, error.extra] };
}

process.once('disconnect', () => process.exit());
process.once('message', (job: CheckJob) => {
  void checkFile(job)
    .then((result) => ({ result }), answerOf)
    .then((answer) => process.send?.(answer));
});
