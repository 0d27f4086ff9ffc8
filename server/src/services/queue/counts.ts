import type { QueueCounts } from '@emw/core/business/dispatch';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { maintenancePlans } from '../../models/maintenance';
import { followUps } from '../../models/followUps';
import { conflicts } from '../../models/sync';
import { isNotClosed, needsOfficeLook, parts, requests, visits } from '../../models/work';
import type { Actor } from '../../base/actor';
import { inUse } from '../../base/records/inUse';
import type { WorkspaceTable } from '../../base/records/tables';
import { followUpInUse } from '../followUps/reading';
import { countEndingCover } from './cover';
import { isDueSoon } from '../maintenance/due';
import { isStuck } from '../planning/stuck';
import { isOverduePlan } from './maintenance';

export async function countQueue(dependencies: Dependencies, actor: Actor): Promise<QueueCounts> {
  const { db, now } = dependencies;
  const { workspaceId, workspace } = actor;
  const count = (table: WorkspaceTable, ...conditions: (SQL | undefined)[]): Promise<number> =>
    db.$count(table, and(eq(table.workspaceId, workspaceId), ...conditions));
  return {
    requests: await count(requests, isNotClosed, inUse('request', workspaceId)),
    followUps: await count(followUps, eq(followUps.status, 'open'), followUpInUse(workspaceId)),
    cover: await countEndingCover(dependencies, actor),
    maintenance: await count(maintenancePlans, isOverduePlan(now(), actor)),
    maintenanceDue: await count(
      maintenancePlans,
      isDueSoon(now(), workspace.timeZone, workspaceId),
    ),
    visitsToReplan: await count(visits, isStuck(workspaceId)),
    parts: await count(
      parts,
      eq(parts.blocking, true),
      inUse('part', workspaceId),
      inArray(parts.status, ['to_order', 'ordered']),
    ),
    fieldWork: (await count(conflicts)) + (await count(visits, needsOfficeLook)),
  };
}
