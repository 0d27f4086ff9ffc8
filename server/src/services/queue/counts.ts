import type { QueueCounts } from '@emw/core/business/dispatch';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { maintenancePlans } from '../../models/maintenance';
import { conflicts } from '../../models/sync';
import { isNotClosed, needsOfficeLook, parts, requests, visits } from '../../models/work';
import type { Actor } from '../../base/actor';
import type { WorkspaceTable } from '../../base/records/tables';
import { isOverduePlan } from './maintenance';

export async function countQueue(
  { db, now }: Dependencies,
  { workspaceId, workspace }: Actor,
): Promise<QueueCounts> {
  const count = (table: WorkspaceTable, ...conditions: (SQL | undefined)[]): Promise<number> =>
    db.$count(table, and(eq(table.workspaceId, workspaceId), ...conditions));
  return {
    requests: await count(requests, isNotClosed),
    maintenance: await count(maintenancePlans, isOverduePlan(now(), workspace.timeZone)),
    parts: await count(
      parts,
      eq(parts.blocking, true),
      inArray(parts.status, ['to_order', 'ordered']),
    ),
    fieldWork: (await count(conflicts)) + (await count(visits, needsOfficeLook)),
  };
}
