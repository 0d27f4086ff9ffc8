import { OFFICE_ROLES } from '@emw/core/records/define';
import type { Notice } from '@emw/core/records/notifications';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { insertRows, isAnyOf } from '../../database/bulk';
import { notifications } from '../../models/notifications';
import { members } from '../../models/workspaces';
import type { WriteContext } from '../../base/write/context';

export async function officeMemberIds({ tx, workspaceId }: WriteContext): Promise<string[]> {
  const office = await tx
    .select({ id: members.id })
    .from(members)
    .where(
      and(
        eq(members.workspaceId, workspaceId),
        isAnyOf(members.role, OFFICE_ROLES),
        isNull(members.removedAt),
      ),
    );
  return office.map(({ id }) => id);
}

/** An unread notification of the same kind about the same record is renewed, not repeated. */
export async function notify(
  { tx, workspaceId, now }: WriteContext,
  notices: (Notice & { to: string[] })[],
): Promise<void> {
  const rows = notices.flatMap(({ to, ...notice }) =>
    to.map((memberId) => ({
      ...notice,
      ...{ workspaceId, memberId, id: randomUUID(), read: false, createdAt: now },
    })),
  );
  await insertRows(
    tx,
    notifications,
    uniqBy(rows, ({ memberId, kind, targetId }) => `${memberId} ${kind} ${targetId}`),
    sql`on conflict (member_id, kind, target_id) where not read
      do update set message = excluded.message, created_at = excluded.created_at`,
  );
}
