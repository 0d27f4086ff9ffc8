import { ME_SCOPE, siteScope, visitScope } from '@emw/core/sync/scopes';
import type {
  CopiesRequest,
  DevicePosition,
  DownloadAnswer,
  SyncAnswer,
  SyncRequest,
} from '@emw/core/sync/wire';
import type { Dependencies } from '../../dependencies';
import { notFound } from '../../errors';
import { requireSubscription, type Actor } from '../actor';
import { inSnapshot, readCopies } from '../copies/readCopies';
import { RowCache } from '../records/rowCache';
import { applyWrites, groupIntoWrites } from '../write/applyChanges';
import { withWriteLock } from '../write/context';
import { findBatch, keepBatch, requireInOrder, type DecidedBatch } from './batches';

/** The outcome is stored with the changes, so a repeat gets the same one and writes nothing. */
function decideOnce(
  dependencies: Dependencies,
  actor: Actor,
  request: SyncRequest,
  batchId: string,
): Promise<DecidedBatch> {
  const { deviceId, changes, isGivingBack } = request;
  return withWriteLock(dependencies, { ...actor, deviceId, isGivingBack }, async (context) => {
    const earlier = await findBatch(context.tx, actor.memberId, deviceId, batchId);
    await requireInOrder(context.tx, actor.memberId, request, { isRepeat: Boolean(earlier) });
    if (earlier) return earlier;
    if (changes.length > 0) requireSubscription(actor);
    const outcome = await applyWrites(context, groupIntoWrites(changes));
    return keepBatch(context, actor.memberId, request, batchId, outcome);
  });
}

export async function synchronize(
  dependencies: Dependencies,
  actor: Actor,
  request: SyncRequest,
): Promise<SyncAnswer> {
  const batchId = request.batchId ?? null;
  const batch = batchId ? await decideOnce(dependencies, actor, request, batchId) : undefined;
  await dependencies.topics.afterBatch(dependencies, actor.workspaceId, request.changes);
  const copies = await inSnapshot(dependencies.db, async (snapshot) => {
    if (!batch) await requireInOrder(snapshot, actor.memberId, request);
    const { held, room } = request;
    return readCopies(snapshot, actor, { held, room, acknowledges: !!batch }, dependencies.now());
  });
  const outcome = batch?.outcome ?? { applied: [], conflicts: [], rejected: [] };
  return { batchId, receipt: batch?.receipt ?? null, ...outcome, ...copies };
}

export function downloadVisits(
  { db, now }: Dependencies,
  actor: Actor,
  visitIds: string[],
  position?: DevicePosition,
  { held: tags, room }: CopiesRequest = { held: {} },
): Promise<DownloadAnswer> {
  return inSnapshot(db, async (snapshot) => {
    if (position) await requireInOrder(snapshot, actor.memberId, position);
    const visits = await new RowCache(snapshot, actor.workspaceId).loadIds('visit', visitIds);
    if (visits.length === 0 && visitIds.length > 0) throw notFound('visit');
    const sites = visits.map(({ siteId }) => siteScope(siteId));
    const scopes = [ME_SCOPE, ...visitIds.map(visitScope), ...sites];
    const held = Object.fromEntries(scopes.map((scope) => [scope, tags[scope] ?? null]));
    return readCopies(snapshot, actor, { held, room }, now());
  });
}
