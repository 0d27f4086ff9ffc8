import { OFFICE_ROLES } from '@emw/core/records/define';
import { instant } from '@emw/core/records/fields';
import * as z from 'zod';
import { pageQuery } from '../database/paging';
import { countQueue } from '../services/queue/counts';
import { listEndingCover } from '../services/queue/cover';
import { listVisitsToCheck, markLateWorkSeen } from '../services/queue/fieldWork';
import { listOverduePlans } from '../services/queue/maintenance';
import { listQueue } from '../services/queue/requests';
import { readRecord } from '../base/reads/read';
import { RowCache } from '../base/records/rowCache';
import { blockersOf } from '../services/requests/status';
import { defineRoute } from './define';

const seenLateWork = z.object({ lateWorkAt: instant });

export const queueRoutes = [
  defineRoute('GET /queue', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, query }) => listQueue(dependencies, actor, query),
  }),
  defineRoute('GET /queue/counts', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor }) => countQueue(dependencies, actor),
  }),
  defineRoute('GET /queue/maintenance', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, query }) =>
      listOverduePlans(dependencies, actor, pageQuery.parse(query)),
  }),
  defineRoute('GET /queue/cover', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, query }) => listEndingCover(dependencies, actor, query),
  }),
  defineRoute('GET /queue/visits', {
    access: OFFICE_ROLES,
    handle: ({ db, actor, query }) =>
      listVisitsToCheck(db, actor.workspaceId, pageQuery.parse(query)),
  }),
  defineRoute('GET /requests/:id/blockers', {
    access: OFFICE_ROLES,
    async handle({ db, actor, id }) {
      const rows = new RowCache(db, actor.workspaceId);
      await readRecord(rows, 'request', id);
      return { items: await blockersOf(rows, id) };
    },
  }),
  defineRoute('POST /visits/:id/late-work-seen', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id, body }) =>
      markLateWorkSeen(dependencies, actor, id, seenLateWork.parse(body).lateWorkAt),
  }),
];
