import { ROLES } from '@emw/core/records/define';
import * as field from '@emw/core/records/fields';
import * as z from 'zod';
import { pageQuery } from '../database/paging';
import { listNotifications, markRead } from '../services/notifications/inbox';
import { defineRoute } from './define';

const readMark = z.union(
  [z.object({ id: field.id }), z.object({ upTo: field.instant })],
  'Send the "id" of a notification, or an instant as "upTo".',
);

export const notificationRoutes = [
  defineRoute('GET /notifications', {
    access: ROLES,
    handle: ({ db, actor, query }) => listNotifications(db, actor.memberId, pageQuery.parse(query)),
  }),
  defineRoute('POST /notifications/read', {
    access: ROLES,
    worksAfterTrial: true,
    handle: ({ db, actor, body }) => markRead(db, actor.memberId, readMark.parse(body)),
  }),
];
