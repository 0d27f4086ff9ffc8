import { idInScope, ME_SCOPE } from '@emw/core/sync/scopes';
import { sql, type SQL } from 'drizzle-orm';
import { selectJson } from '../../database/batchedReads';
import { siteOf } from '../../models/copySchema/units';
import { isWellFormedId } from '../records/rowCache';
import { circumstancesOf, ME_COPY } from './meCopy';
import { printOf, type CopyShape, type LiveKind, type Reading, type Section } from './sections';
import { SITE_COPY } from './siteCopies';
import type { Stamp, Tag } from './tags';
import { VISIT_COPY } from './visitCopies';

export interface Scope {
  /** As a device names it. */
  name: string;
  /** As its stamps name it. */
  stampedAs: string;
  ownerId: string;
  shape: CopyShape;
}

/** A scope as it is now. */
export interface Standing extends Scope {
  tag: Tag;
  /** In the order of `shape.live`. */
  live: (Section | undefined)[];
}

function scopesNamed(name: string, memberId: string): Scope[] {
  if (name === ME_SCOPE) {
    return [{ name, stampedAs: `me:${memberId}`, ownerId: memberId, shape: ME_COPY }];
  }
  const visitId = idInScope('visit', name);
  const ownerId = visitId ?? idInScope('site', name) ?? '';
  const shape = visitId ? VISIT_COPY : SITE_COPY;
  return isWellFormedId('site', ownerId) ? [{ name, stampedAs: name, ownerId, shape }] : [];
}

export const ownersWith = (shape: CopyShape, scopes: Scope[]): string[] =>
  scopes.filter((scope) => scope.shape === shape).map(({ ownerId }) => ownerId);

/** The latest stamp of each scope that exists. */
function loadStamps(
  { rows: { db, workspaceId } }: Reading,
  scopes: Scope[],
): Promise<(Stamp & { scope: string; build: string })[]> {
  const existing = (kind: string, table: string, shape: CopyShape): SQL =>
    sql`select ${sql.raw(`'${kind}:'`)} || id as scope from ${sql.raw(table)}
      where workspace_id = ${workspaceId} and id = any(${sql.param(ownersWith(shape, scopes))})`;
  return selectJson(
    db,
    sql`select found.scope, coalesce(count, 0) as count, coalesce(token, '') as token,
        (select build from copies.schema)
      from (${existing('visit', 'visits', VISIT_COPY)}
        union all ${existing('site', 'sites', SITE_COPY)}
        union all select 'me:' || unnest(${sql.param(ownersWith(ME_COPY, scopes))}::text[])) as found
      left join lateral (select count, token from copies.stamps
        where workspace_id = ${workspaceId} and scope = found.scope
        order by count desc limit 1) as latest on true`,
  );
}

/** The files that these scopes name and the server lacks. */
async function loadMissingFiles(
  { rows: { db, workspaceId } }: Reading,
  scopes: Scope[],
): Promise<string[]> {
  const found = await selectJson<{ key: string }>(
    db,
    sql`select distinct key from copies.lacking_files as lacking
      where workspace_id = ${workspaceId}
        and ${sql.raw(siteOf('owner_id', 'lacking.workspace_id'))}
          = any(${sql.param(scopes.map(({ ownerId }) => ownerId))})
        and not exists (select from files
          where workspace_id = ${workspaceId} and key = lacking.key offset 0)`,
  );
  return found.map(({ key }) => key);
}

/** All that an idle sync reads. These reads travel as one statement. */
export async function loadStandings(
  reading: Reading,
  names: string[],
): Promise<{ standings: Standing[]; missingFiles: string[] }> {
  const scopes = names.flatMap((name) => scopesNamed(name, reading.actor.memberId));
  if (scopes.length === 0) return { standings: [], missingFiles: [] };
  const shapes = [...new Set(scopes.map(({ shape }) => shape))];
  const readLive = async (shape: CopyShape, kind: LiveKind) => {
    const sections = await kind.read(reading, ownersWith(shape, scopes));
    return [kind, new Map(sections.map((section) => [section.ownerId, section]))] as const;
  };
  const [stamps, missingFiles, live] = await Promise.all([
    loadStamps(reading, scopes),
    loadMissingFiles(reading, scopes),
    Promise.all(shapes.flatMap((shape) => shape.live.map((kind) => readLive(shape, kind)))),
  ]);

  const stampOf = new Map(stamps.map((stamp) => [stamp.scope, stamp]));
  const liveOf = new Map(live);
  const standings = scopes.flatMap((scope) => {
    const stamp = stampOf.get(scope.stampedAs);
    if (!stamp) return [];
    const { count, token, build } = stamp;
    const era = printOf([build, scope.shape === ME_COPY && circumstancesOf(reading)]);
    const live = scope.shape.live.map((kind) => liveOf.get(kind)?.get(scope.ownerId));
    const prints = live.map((section) => section?.print ?? '');
    return { ...scope, tag: { era, count, token, prints }, live };
  });
  return { standings, missingFiles };
}
