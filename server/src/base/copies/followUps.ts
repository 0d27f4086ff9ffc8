import type { CopyRecord } from '@emw/core/sync/wire';
import { and, eq } from 'drizzle-orm';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { followUpIsUnsettled, followUps } from '../../models/followUps';
import { readOnly } from './sections';

/** What the next technician should know of each unit or site: its one unsettled follow-up, if any. */
export async function loadUnsettled(
  db: Db,
  workspaceId: string,
  ownerIds: string[],
): Promise<(ownerId: string) => CopyRecord[]> {
  if (ownerIds.length === 0) return () => [];
  const isTheirs = and(
    eq(followUps.workspaceId, workspaceId),
    isAnyOf(followUps.ownerId, ownerIds),
  );
  const found = await selectRows(db, followUps, and(isTheirs, followUpIsUnsettled), {
    only: ['id', 'ownerId', 'status', 'reasons', 'repairRequestId'],
  });
  const byOwner = new Map(
    found.map(({ id, ...values }) => [values.ownerId, [readOnly('followUp', id, values)]]),
  );
  return (ownerId) => byOwner.get(ownerId) ?? [];
}
