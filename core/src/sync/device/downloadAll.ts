import { sectionsOf, visitsToCarry } from '../../rules/myDay';
import { scheduleOf } from './schedule';
import type { DeviceEngine, SyncFailure } from './types';

const TRIES = 3;

/**
 * Downloads every visit worth carrying, which renews the seven days of those already here. A
 * download brings the schedule too, so it goes on until that names no visit that it has not asked for.
 */
export async function downloadAll(
  engine: DeviceEngine,
  { memberId, now, zone }: { memberId: string; now: number; zone: string },
): Promise<SyncFailure | null> {
  const asked = new Set<string>();
  for (let cuts = 0; ;) {
    const ids = visitsToCarry(sectionsOf(scheduleOf(engine, memberId), now, zone))
      .map(({ id }) => id)
      .filter((id) => !asked.has(id) && !engine.view.get('visit', id)?.localOnly);
    if (ids.length === 0) return null;
    const { lastSyncAt } = engine.status();
    const failure = await engine.download(ids);
    // The parts that arrived before a cut are kept, so only fruitless tries count.
    if (engine.status().lastSyncAt !== lastSyncAt) cuts = 0;
    if (failure?.kind === 'unreachable' && ++cuts < TRIES) continue;
    if (failure) return failure;
    for (const id of ids) asked.add(id);
  }
}
