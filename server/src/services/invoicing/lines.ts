import type { WorkLine } from '@emw/core/business/invoicing';
import { requestReferenceOf, unitNameOf } from '@emw/core/records/names';
import { coverTextsOf } from '@emw/core/rules/coverage';
import { and, eq } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit';
import type { Actor } from '../../base/actor';
import { loadChildren } from '../../base/records/children';
import { RowCache } from '../../base/records/rowCache';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { customers, equipment, sites } from '../../models/register';
import { requests } from '../../models/work';
import { loadWork, type Work, type WorkIds } from './sources';

/** A line as its record stands now. */
export interface CurrentLine extends Pick<Work, 'doneAt' | 'cautions'> {
  line: WorkLine;
}

/** Made here, not by the database, whose list of time zones may differ. */
function dayIn(timeZone: string): (instant: string) => string {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short' });
  return (instant) => format.format(new Date(instant));
}

/** By customer, then number. */
async function namedRequests(
  db: Db,
  workspaceId: string,
  ids: string[],
): Promise<WorkLine['request'][]> {
  const { id, number, title } = requests;
  const found = await db
    .select({ id, number, title, site: sites.name, customer: customers.name })
    .from(requests)
    .innerJoin(sites, and(eq(sites.workspaceId, workspaceId), eq(sites.id, requests.siteId)))
    .innerJoin(
      customers,
      and(eq(customers.workspaceId, workspaceId), eq(customers.id, sites.customerId)),
    )
    .where(and(eq(requests.workspaceId, workspaceId), isAnyOf(id, ids)))
    .orderBy(customers.sortKey, customers.id, number);
  return found.map(({ number, ...named }) => ({ ...named, reference: requestReferenceOf(number) }));
}

async function loadUnits(db: Db, workspaceId: string, ids: string[]) {
  const where = and(eq(equipment.workspaceId, workspaceId), isAnyOf(equipment.id, ids));
  const [units, termsOf] = await Promise.all([
    selectRows(db, equipment, where, {
      only: ['id', 'name', 'manufacturer', 'model', 'tag', 'serial'],
    }),
    loadChildren(db, workspaceId, 'coverage', 'equipmentId', ids),
  ]);
  return new Map(
    units.map((unit) => [unit.id, { name: unitNameOf(unit), terms: termsOf(unit.id) }]),
  );
}

/** Each record gives one line, however many visits its request has. */
export async function currentLines(db: Db, actor: Actor, ids: WorkIds): Promise<CurrentLine[]> {
  const { workspaceId, workspace } = actor;
  const work = await loadWork(new RowCache(db, workspaceId), ids);
  const workOf = groupBy(work, ({ requestId }) => requestId);
  const unitOf = await loadUnits(db, workspaceId, uniq(work.flatMap(({ unitIds }) => unitIds)));
  const dayOf = dayIn(workspace.timeZone);
  return (await namedRequests(db, workspaceId, Object.keys(workOf))).flatMap((request) =>
    (workOf[request.id] ?? []).map(({ line, unitIds, doneAt, cautions }) => {
      const day = doneAt && dayOf(doneAt);
      const units = unitIds.flatMap((id) => unitOf.get(id) ?? []);
      const cover = day ? coverTextsOf(units, day) : [];
      const names = units.map(({ name }) => name);
      return { line: { ...line, request, day, units: names, cover }, doneAt, cautions };
    }),
  );
}
