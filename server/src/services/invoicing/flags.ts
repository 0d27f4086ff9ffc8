import {
  billedFactsOf,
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

function correctionOf(kept: WorkLine, now: WorkLine, since: string): WorkFlag[] {
  const isRecredited = kept.type === 'visit' && kept.name !== now.name;
  const [was, is] = [kept, now].map(
    (line) => `${billedFactsOf(line)}${isRecredited ? ` by ${line.name}` : ''}`,
  );
  const message = `Corrected since ${since}: was ${was}; now ${is}.`;
  return was === is ? [] : [{ kind: 'corrected', message }];
}

/**
 * Flags are worked out at each reading, so they also show what happened after a review. `own` is
 * the package that is being read, if any.
 */
export async function flagged(
  db: Db,
  actor: Actor,
  current: CurrentLine[],
  own?: { id: string; lines: WorkLine[] },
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
        isAnyOf(invoiceLines.workId, Object.keys(currentOf)),
        own && ne(invoiceLines.packageId, own.id),
      ),
    )
    .orderBy(number);
  const usesOf = groupBy(elsewhere, ({ kept }) => kept.id);
  const clock = clockOf(workspace.timeZone);
  const lines = own?.lines ?? current.map(({ line }) => line);
  const sinceRestore = await restoreFlagsOf(db, actor, lines);

  return lines.map((line) => {
    const { line: now = line, cautions = [] } = currentOf[line.id] ?? {};
    const uses = usesOf[line.id] ?? [];
    const lastExport = uses.findLast((use) => use.exportedAt);
    const flags: WorkFlag[] = [
      ...uses.map(({ number, exportedAt }): WorkFlag => {
        if (!exportedAt) return { kind: 'packaged', message: `Also in package ${number}.` };
        const message = `Already exported in package ${number} on ${clock.day(exportedAt)}.`;
        return { kind: 'exported', message };
      }),
      ...(lastExport ? correctionOf(lastExport.kept, now, `package ${lastExport.number}`) : []),
      ...sinceRestore(line),
      ...correctionOf(line, now, 'this package was made'),
      ...cautions.map((message): WorkFlag => ({ kind: 'unfinished', message })),
    ];
    return { ...line, flags };
  });
}
