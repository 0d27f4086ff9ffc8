import type { GroupedJobsForm } from '@emw/core/business/dispatch';
import { consecutiveSlot } from '@emw/core/rules/scheduling';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isAnyOf } from '../../database/bulk';
import type { Dependencies } from '../../dependencies';
import { invalid, notFound } from '../../errors';
import { requests } from '../../models/work';
import type { Actor } from '../../base/actor';
import { isUnplanned } from '../queue/requests';
import { answersOf } from '../../base/reads/read';
import type { RecordRow } from '../../base/records/tables';
import { withWriteLock } from '../../base/write/context';
import { saveRecords } from '../../base/write/saveRecords';

/** Plans all the visits or none. Only unplanned requests are taken, so a retry plans nothing twice. */
export function groupJobs(
  dependencies: Dependencies,
  actor: Actor,
  siteId: string,
  { requestIds, startAt, minutesEach, ...shared }: GroupedJobsForm,
): Promise<RecordRow[]> {
  return withWriteLock(dependencies, actor, async (context) => {
    const { tx, rows, workspaceId } = context;
    if ((await rows.loadIds('site', [siteId])).length === 0) throw notFound('site');
    const waiting = await tx.$count(
      requests,
      and(
        eq(requests.workspaceId, workspaceId),
        eq(requests.siteId, siteId),
        isAnyOf(requests.id, requestIds),
        isUnplanned,
      ),
    );
    if (waiting < requestIds.length) {
      throw invalid({
        requestIds:
          'One of these jobs is no longer waiting for a visit at this site. Choose again.',
      });
    }
    const saves = requestIds.map((requestId, position) => ({
      type: 'visit' as const,
      id: randomUUID(),
      values: { ...shared, requestId, ...consecutiveSlot(startAt, minutesEach, position) },
    }));
    await saveRecords(context, saves);
    return answersOf(
      rows,
      'visit',
      await rows.loadIds(
        'visit',
        saves.map(({ id }) => id),
      ),
    );
  });
}
