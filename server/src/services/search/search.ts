import { canRead } from '@emw/core/records/permissions';
import { definitionOf } from '@emw/core/records/registry';
import type { Db } from '../../database/db';
import type { Actor } from '../../base/actor';
import { listRecords } from '../../base/reads/list';
import { RowCache } from '../../base/records/rowCache';
import { WordMatcher } from '../../base/reads/matching';

const GROUPS = ['request', 'visit', 'proposal', 'equipment', 'customer', 'site'] as const;
const FOUND_PER_GROUP = 20;

/** The first matches by collection. `more` names the collections that hold further ones. */
export async function searchWorkspace(db: Db, actor: Actor, q: string): Promise<object> {
  const found: Record<string, unknown[]> = {};
  const more: string[] = [];
  const shared = {
    rows: new RowCache(db, actor.workspaceId),
    words: new WordMatcher(db, actor.workspaceId),
  };
  for (const type of GROUPS) {
    const { collection } = definitionOf(type);
    found[collection] = [];
    if (q === '' || !canRead(actor.role, type)) continue;
    const query = { q, limit: FOUND_PER_GROUP };
    const page = await listRecords(db, actor.workspaceId, type, query, {
      ...shared,
      latestFirst: type === 'visit',
    });
    found[collection] = page.items;
    if (page.next) more.push(collection);
  }
  return { ...found, more };
}
