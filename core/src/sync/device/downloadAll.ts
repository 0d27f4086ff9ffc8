import { sectionsOf, visitsDueSoon, visitsToCarry } from '../../rules/myDay';
import { DAY_MS } from '../../utils/calendar';
import { visitScope } from '../scopes';
import { scheduleOf } from './schedule';
import type { DeviceEngine, SyncFailure } from './types';

const TRIES = 3;
/** An older download could expire before tomorrow's visit is over. */
const RENEWED_AFTER_MS = 4 * DAY_MS;

/** The visits of today and tomorrow that the device lacks, or could lose before they are done. */
export function visitsToFetchUnasked(engine: DeviceEngine, now: number): string[] {
  const zone = engine.view.all('workspace')[0]?.values.timeZone;
  if (!zone) return [];
  const schedule = engine.view.all('scheduleItem').map(({ id, values }) => ({ ...values, id }));
  return visitsDueSoon(schedule, now, zone)
    .map(({ id }) => id)
    .filter((id) => now - (engine.downloaded(visitScope(id))?.keptAt ?? 0) > RENEWED_AFTER_MS);
}

interface Day {
  memberId: string;
  now: number;
  zone: string;
}

export const visitIdsToCarry = (engine: DeviceEngine, { memberId, now, zone }: Day): string[] =>
  visitsToCarry(sectionsOf(scheduleOf(engine, memberId), now, zone)).map(({ id }) => id);

/**
 * Downloads every visit worth carrying, which renews the seven days of those already here. A
 * download brings the schedule too, so it goes on until that names no visit that it has not asked for.
 */
export async function downloadAll(engine: DeviceEngine, day: Day): Promise<SyncFailure | null> {
  const asked = new Set<string>();
  for (let cuts = 0; ;) {
    const ids = visitIdsToCarry(engine, day).filter(
      (id) => !asked.has(id) && !engine.view.get('visit', id)?.localOnly,
    );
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
