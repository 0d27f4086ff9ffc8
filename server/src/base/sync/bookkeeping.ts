import { DAY_MS } from '@emw/core/utils/calendar';
import { sql } from 'drizzle-orm';
import type { Db } from '../../database/db';

/** Twice the week for which a device keeps its copies and its sent batches. */
const KEPT_DAYS = 14;

/** Leaves of old batches only their ids, and of old stamps only each scope's last. */
export async function trimBookkeeping(db: Db, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - KEPT_DAYS * DAY_MS).toISOString();
  // A device may repeat its last batch after any time, and must then hear the same outcome.
  await db.execute(sql`
    with old as (
      delete from sync_batches as batch where received_at < ${cutoff} and exists (
        select from sync_batches where member_id = batch.member_id and device_id = batch.device_id
          and ordinal > batch.ordinal)
      returning workspace_id, member_id, device_id, id)
    insert into old_batches (workspace_id, member_id, device_id, ids)
    select workspace_id, member_id, device_id, array_agg(id) from old
    group by workspace_id, member_id, device_id`);
  await db.execute(sql`
    with old as (
      select workspace_id, scope, max(count) as count from copies.stamps
      where stamped_at < ${cutoff} and sections is not null group by workspace_id, scope),
    removed as (
      delete from copies.stamps as stamp using old
      where (stamp.workspace_id, stamp.scope) = (old.workspace_id, old.scope)
        and stamp.count < old.count)
    update copies.stamps as stamp set sections = null from old
    where (stamp.workspace_id, stamp.scope, stamp.count) = (old.workspace_id, old.scope, old.count)`);
}
