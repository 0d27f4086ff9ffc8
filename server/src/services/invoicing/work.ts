import { instantsOf, type Period } from '@emw/core/business/period';
import { formatLimit, LIMITS } from '@emw/core/limits';
import { sql } from 'drizzle-orm';
import { queryRows, type Db } from '../../database/db';
import { refusedAt } from '../../errors';
import { isNotCancelled, visitIsFinished, visitPerformedAt } from '../../models/work';
import type { Actor } from '../../base/actor';
import { currentLines, type CurrentLine } from './lines';
import type { WorkIds } from './sources';

export function idsByType(items: { type: keyof WorkIds; id: string }[]): WorkIds {
  const ids: WorkIds = { visit: [], usedPart: [], part: [], proposal: [] };
  for (const { type, id } of items) ids[type].push(id);
  return ids;
}

/**
 * The visits finished in the period, cancelled or not, with their used parts, and the ordered parts and
 * accepted proposals that were carried out in it. Earlier visits that are in a package come too if
 * their report was corrected in the period, since nobody would otherwise look at them again.
 */
export async function workIn(db: Db, actor: Actor, period: Period): Promise<CurrentLine[]> {
  const { workspaceId, workspace } = actor;
  const { start, end } = instantsOf(period, workspace.timeZone);
  const found = await queryRows<{ type: keyof WorkIds; id: string }>(
    db,
    sql`with done as (
      select id, request_id from visits where workspace_id = ${workspaceId} and ${visitIsFinished}
        and ${visitPerformedAt} >= ${start} and ${visitPerformedAt} < ${end}
    ), served as (
      select request_id from done
      union select id from requests
        where workspace_id = ${workspaceId} and closed_at >= ${start} and closed_at < ${end}
          and ${isNotCancelled}
    ), offered as (
      select id from done
      union select visit_id from reports where workspace_id = ${workspaceId} and version > 1
        and created_at >= ${start} and created_at < ${end} and exists (
          select from invoice_lines where workspace_id = ${workspaceId} and work_id = visit_id)
    )
    select 'visit' as type, id from offered
    union select 'usedPart', id from used_parts where workspace_id = ${workspaceId}
      and visit_id = any(array(select id from offered)) and name is not null
    union select 'part', id from parts join served using (request_id)
      where workspace_id = ${workspaceId}
    union select 'proposal', id from proposals join served using (request_id)
      where workspace_id = ${workspaceId} and status = 'accepted'
    limit ${LIMITS.packageLines + 1}`,
  );
  if (found.length > LIMITS.packageLines) {
    const message = `This period has more than ${formatLimit(LIMITS.packageLines)} lines of work. Choose a shorter one.`;
    throw refusedAt('to', 400, 'too_large', message);
  }
  const isOfPeriod = ({ line: { type }, doneAt }: CurrentLine): boolean =>
    type === 'visit' || type === 'usedPart' || (doneAt !== null && doneAt >= start && doneAt < end);
  return (await currentLines(db, actor, idsByType(found))).filter(isOfPeriod);
}
