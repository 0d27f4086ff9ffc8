import type { NotificationPage, ReadMark } from '@emw/core/records/notifications';
import { and, eq, lte, not } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Db } from '../../database/db';
import { readPage, type PageQuery } from '../../database/paging';
import { notifications } from '../../models/notifications';

const unreadOf = (memberId: string) =>
  and(eq(notifications.memberId, memberId), not(notifications.read));

export async function listNotifications(
  db: Db,
  memberId: string,
  query: PageQuery,
): Promise<NotificationPage> {
  const ordering = { by: [notifications.createdAt, notifications.id], descending: true };
  const [page, unread] = await Promise.all([
    readPage(db, notifications, [eq(notifications.memberId, memberId)], ordering, query),
    db.$count(notifications, unreadOf(memberId)),
  ]);
  return {
    ...page,
    items: page.items.map((item) => omit(item, ['workspaceId', 'subjectId'])),
    unread,
  };
}

export async function markRead(db: Db, memberId: string, mark: ReadMark): Promise<void> {
  const marked =
    'id' in mark ? eq(notifications.id, mark.id) : lte(notifications.createdAt, mark.upTo);
  await db
    .update(notifications)
    .set({ read: true })
    .where(and(unreadOf(memberId), marked));
}
