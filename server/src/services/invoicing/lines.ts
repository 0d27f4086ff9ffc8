import { hoursBetween, type WorkLine } from '@emw/core/business/invoicing';
import { requestReferenceOf } from '@emw/core/records/names';
import { proposalReferenceOf } from '@emw/core/records/proposals';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { compact, groupBy } from 'es-toolkit';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { proposals } from '../../models/proposals';
import { customers, sites } from '../../models/register';
import { reports } from '../../models/reports';
import { parts, requests, visitPerformedAt, visits } from '../../models/work';
import { members } from '../../models/workspaces';
import type { Actor } from '../../base/actor';

/** A line as its record stands now, with the reasons why it may not be ready to invoice. */
export interface CurrentLine {
  line: WorkLine;
  cautions: string[];
}

export type WorkIds = Record<WorkLine['type'], string[]>;

type Unplaced = Omit<WorkLine, 'request'> & { requestId: string; cautions: string[] };

const among = (
  { workspaceId }: Actor,
  table: { workspaceId: PgColumn; id: PgColumn },
  ids: Iterable<string>,
): SQL | undefined => and(eq(table.workspaceId, workspaceId), isAnyOf(table.id, ids));

/** Made here, not by the database, whose list of time zones may differ. */
function dayIn(timeZone: string): (instant: string) => string {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short' });
  return (instant) => format.format(new Date(instant));
}

async function visitLines(db: Db, actor: Actor, ids: string[]): Promise<Unplaced[]> {
  const { id, requestId, startAt, startedAt, endedAt, status, needsCorrection } = visits;
  const version = sql<number>`(select max(${reports.version}) from ${reports}
    where ${reports.workspaceId} = ${visits.workspaceId} and ${reports.visitId} = ${visits.id})`;
  const found = await db
    .select({
      id,
      requestId,
      startAt,
      startedAt,
      endedAt,
      status,
      needsCorrection,
      version,
      name: members.name,
    })
    .from(visits)
    .innerJoin(
      members,
      and(eq(members.workspaceId, visits.workspaceId), eq(members.id, visits.performedBy)),
    )
    .where(among(actor, visits, ids))
    .orderBy(visitPerformedAt, id);
  const dayOf = dayIn(actor.workspace.timeZone);
  return found.map(({ startAt, startedAt, endedAt, status, needsCorrection, ...visit }) => ({
    ...visit,
    type: 'visit',
    day: dayOf(startedAt ?? startAt),
    ...(startedAt && endedAt && { hours: hoursBetween(startedAt, endedAt) }),
    cautions: compact([
      status === 'cancelled' && 'The visit was cancelled, but its work was done.',
      status === 'completed' && 'The visit has an open conflict or a missing file.',
      needsCorrection && 'The work differs from its latest report.',
      !(startedAt && endedAt) && 'The start or end of work was not recorded.',
    ]),
  }));
}

async function partLines(db: Db, actor: Actor, ids: string[]): Promise<Unplaced[]> {
  const { id, requestId, name, qty, status } = parts;
  const found = await db
    .select({ id, requestId, name, qty, status })
    .from(parts)
    .where(among(actor, parts, ids))
    .orderBy(parts.ordinal);
  return found.map(({ status, ...part }) => ({
    ...part,
    type: 'part',
    day: null,
    cautions: status === 'received' ? [] : ['The part has not been received.'],
  }));
}

async function proposalLines(db: Db, actor: Actor, ids: string[]): Promise<Unplaced[]> {
  const found = await db
    .select()
    .from(proposals)
    .where(among(actor, proposals, ids))
    .orderBy(proposals.number);
  const dayOf = dayIn(actor.workspace.timeZone);
  return found.map(({ id, requestId, number, answeredAt, total, currency, lines }) => ({
    type: 'proposal',
    id,
    requestId,
    name: proposalReferenceOf(number),
    day: answeredAt && dayOf(answeredAt),
    price: { amount: total, currency, lines },
    cautions: [],
  }));
}

/** By customer, then request. Each record gives one line, however many visits its request has. */
export async function currentLines(db: Db, actor: Actor, ids: WorkIds): Promise<CurrentLine[]> {
  const unplaced = [
    ...(await visitLines(db, actor, ids.visit)),
    ...(await partLines(db, actor, ids.part)),
    ...(await proposalLines(db, actor, ids.proposal)),
  ];
  const linesOf = groupBy(unplaced, ({ requestId }) => requestId);
  const { id, number, title, workspaceId } = requests;
  const found = await db
    .select({ id, number, title, site: sites.name, customer: customers.name })
    .from(requests)
    .innerJoin(sites, and(eq(sites.workspaceId, workspaceId), eq(sites.id, requests.siteId)))
    .innerJoin(
      customers,
      and(eq(customers.workspaceId, workspaceId), eq(customers.id, sites.customerId)),
    )
    .where(among(actor, requests, Object.keys(linesOf)))
    .orderBy(customers.sortKey, customers.id, number);
  return found.flatMap(({ number, ...named }) => {
    const request = { ...named, reference: requestReferenceOf(number) };
    return (linesOf[request.id] ?? []).map(({ requestId: _, cautions, ...line }) => ({
      line: { ...line, request },
      cautions,
    }));
  });
}
