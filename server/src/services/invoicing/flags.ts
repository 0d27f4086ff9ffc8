import {
  billedFactsOf,
  workersOf,
  type FlaggedLine,
  type WorkFlag,
  type WorkLine,
} from '@emw/core/business/invoicing';
import { clockOf } from '@emw/core/report/wording';
import { and, eq, ne } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { invoiceLines, invoicePackages } from '../../models/business';
import type { Actor } from '../../base/actor';
import { restoreFlagsOf } from '../restore/possiblyExported';
import type { CurrentLine } from './lines';

/** An ordered part may have gone into a package before it was recorded as used. */
const workIdsOf = ({ id, partId }: WorkLine): string[] => (partId ? [id, partId] : [id]);

function factsOf(kept: WorkLine, now: WorkLine): [was: string, is: string] {
  const by = (line: WorkLine): string => ` by ${workersOf(line).join(' and ')}`;
  const isRecredited = kept.type === 'visit' && by(kept) !== by(now);
  const textOf = (line: WorkLine): string => billedFactsOf(line) + (isRecredited ? by(line) : '');
  return [textOf(kept), textOf(now)];
}

/** `now` is left out for work that is no longer a line of its own. */
export const isCorrected = (kept: WorkLine, now?: WorkLine): boolean =>
  !now || (kept !== now && new Set(factsOf(kept, now)).size > 1);

function correctionOf(kept: WorkLine, now: WorkLine | undefined, since: string): WorkFlag[] {
  if (!isCorrected(kept, now)) return [];
  const [was, is] = now ? factsOf(kept, now) : [];
  const change = now ? `was ${was}; now ${is}` : "removed, or now among a visit's used parts";
  return [{ kind: 'corrected', message: `Corrected since ${since}: ${change}.` }];
}

const coverFlagsOf = (line?: WorkLine): WorkFlag[] =>
  line?.cover?.length
    ? [{ kind: 'covered', message: `Covered that day: ${line.cover.join('; ')}.` }]
    : [];

/**
 * Flags are worked out at each reading, so they also show what happened after a review. `own` is
 * the package that is being read, if any.
 */
export async function flagged(
  db: Db,
  actor: Actor,
  current: CurrentLine[],
  own?: { id: string; lines: WorkLine[]; isOutdated: boolean },
): Promise<FlaggedLine[]> {
  const { workspaceId, workspace } = actor;
  const currentOf = keyBy(current, ({ line }) => line.id);
  const { number, exportedAt } = invoicePackages;
  const elsewhere = await db
    .select({ kept: invoiceLines.line, number, exportedAt })
    .from(invoiceLines)
    .innerJoin(
      invoicePackages,
      and(
        eq(invoicePackages.workspaceId, workspaceId),
        eq(invoicePackages.id, invoiceLines.packageId),
      ),
    )
    .where(
      and(
        eq(invoiceLines.workspaceId, workspaceId),
        isAnyOf(
          invoiceLines.workId,
          current.flatMap(({ line }) => workIdsOf(line)),
        ),
        own && ne(invoiceLines.packageId, own.id),
      ),
    )
    .orderBy(number);
  const usesOf = groupBy(elsewhere, ({ kept }) => kept.id);
  const clock = clockOf(workspace.timeZone);
  const lines = own?.lines ?? current.map(({ line }) => line);
  const sinceRestore = await restoreFlagsOf(db, actor, current);

  return lines.map((line) => {
    const { line: now, cautions = [] } = currentOf[line.id] ?? {};
    const uses = workIdsOf(line).flatMap((id) => usesOf[id] ?? []);
    const lastExport = usesOf[line.id]?.findLast((use) => use.exportedAt);
    const flags: WorkFlag[] = [
      ...uses.map(({ number, exportedAt }): WorkFlag => {
        if (!exportedAt) return { kind: 'packaged', message: `Also in package ${number}.` };
        const message = `Already exported in package ${number} on ${clock.day(exportedAt)}.`;
        return { kind: 'exported', message };
      }),
      ...(lastExport ? correctionOf(lastExport.kept, now, `package ${lastExport.number}`) : []),
      ...sinceRestore(line.id),
      ...correctionOf(line, now, 'this package was made'),
      ...cautions.map((message): WorkFlag => ({ kind: 'unfinished', message })),
      ...coverFlagsOf(now),
    ];
    return { ...((own?.isOutdated && now) || line), flags };
  });
}
