import { FILE_NAMING_TYPES, filesNamedBy } from '@emw/core/records/relations';
import { idInScope, ME_SCOPE } from '@emw/core/sync/scopes';
import type { CopyRecord, DownloadAnswer } from '@emw/core/sync/wire';
import { createHash } from 'node:crypto';
import type { Db } from '../../database/db';
import type { Actor } from '../actor';
import { RowCache } from '../records/rowCache';
import { currentTemplateVersions } from '../records/currentTemplates';
import { filesLacking } from '../files/lacking';
import { loadMeCopy } from './meCopy';
import { loadSiteCopies } from './siteCopies';
import { loadVisitCopies } from './visitCopies';

export type HeldTags = Record<string, string | null>;

// 64 bits: a tag is only ever compared with the same scope's previous one.
const TAG_CHARACTERS = 16;

/** Revs are hashed too: a value changed and changed back must still reach the device. */
const tagOf = (records: CopyRecord[]): string =>
  createHash('sha256').update(JSON.stringify(records)).digest('hex').slice(0, TAG_CHARACTERS);

export const inSnapshot = <T>(db: Db, read: (snapshot: Db) => Promise<T>): Promise<T> =>
  db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });

/** The copies that differ from the tags held. `snapshot` must show one moment. */
export async function readCopies(
  snapshot: Db,
  actor: Actor,
  held: HeldTags,
  now: Date,
): Promise<DownloadAnswer> {
  const scopes = Object.keys(held);
  const rows = new RowCache(snapshot, actor.workspaceId);
  const idsOf = (kind: 'visit' | 'site'): string[] =>
    scopes.flatMap((scope) => idInScope(kind, scope) ?? []);

  const templates =
    scopes.length > 0 ? await currentTemplateVersions(snapshot, actor.workspaceId) : [];
  for (const version of templates) rows.put('templateVersion', version);
  const current = new Set(templates.map(({ id }) => id));
  const [sites, visits, me] = await Promise.all([
    loadSiteCopies(rows, idsOf('site')),
    loadVisitCopies(rows, idsOf('visit'), current),
    ME_SCOPE in held && loadMeCopy(rows, actor, templates, now),
  ]);
  const found = new Map([...sites, ...visits]);
  if (me) found.set(ME_SCOPE, me);

  const named = [...found.values()]
    .flat()
    .filter(({ recordType }) => FILE_NAMING_TYPES.has(recordType))
    .flatMap(({ values }) => filesNamedBy(values));
  return {
    serverTime: now.toISOString(),
    copies: [...found]
      .map(([scope, records]) => ({ scope, tag: tagOf(records), records }))
      .filter(({ scope, tag }) => tag !== held[scope]),
    missingFiles: await filesLacking(snapshot, actor.workspaceId, named),
    gone: scopes.filter((scope) => !found.has(scope)),
  };
}
