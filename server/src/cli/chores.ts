import { DAY_MS } from '@emw/core/utils/calendar';
import { clearUnnamedFiles } from '../base/files/clearing';
import { trimBookkeeping } from '../base/sync/bookkeeping';
import type { Dependencies } from '../dependencies';
import { repeat } from '../repeat';
import { clearAbandonedAccounts } from '../services/accounts/users';
import { ABANDONED_AFTER_MS, settleAbandonedImports } from '../services/imports/undo';
import { warnOfEndingTrials } from '../services/subscription/trialWarnings';

const HOUR_MS = 3_600_000;

const CHORES: [doing: string, everyMs: number, work: (given: Dependencies) => Promise<unknown>][] =
  [
    ['Trimming old sync bookkeeping', HOUR_MS, ({ db, now }) => trimBookkeeping(db, now())],
    ['Taking back unfinished imports', ABANDONED_AFTER_MS / 2, settleAbandonedImports],
    ['Clearing unused files', DAY_MS, clearUnnamedFiles],
    ['Clearing unfinished uploads', HOUR_MS, ({ files }) => files.pieces.removeAbandoned()],
    ['Clearing abandoned accounts', HOUR_MS, ({ db, now }) => clearAbandonedAccounts(db, now())],
    ['Warning of ending trials', HOUR_MS, warnOfEndingTrials],
  ];

/** Returns the ways to stop them. */
export const startChores = (dependencies: Dependencies): (() => Promise<unknown>)[] =>
  CHORES.map(([doing, everyMs, work]) =>
    repeat(
      everyMs,
      () => work(dependencies),
      (error) => dependencies.log(`${doing} failed: ${String(error)}`),
    ),
  );
