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

/** An unread notification of the same kind and subject, by default its target, is renewed and not repeated. */
export async function notify(
  { tx, workspaceId, now }: WriteContext,
  notices: (Notice & { to: string[]; subjectId?: string })[],
): Promise<void> {
  const rows = notices.flatMap(({ to, subjectId, ...notice }) =>
    to.map((memberId) => ({
      ...notice,
      subjectId: subjectId ?? notice.targetId,
      ...{ workspaceId, memberId, id: randomUUID(), read: false, createdAt: now },
    })),
  );
  await insertRows(
    tx,
    notifications,
    uniqBy(rows, ({ memberId, kind, subjectId }) => `${memberId} ${kind} ${subjectId}`),
    sql`on conflict (member_id, kind, subject_id) where not read
      do update set message = excluded.message, created_at = excluded.created_at`,
  );
}
