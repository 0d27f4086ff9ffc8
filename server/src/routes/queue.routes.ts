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
import { defineRoute, idParam } from './define';

const seenLateWork = z.object({ lateWorkAt: instant });

export const queueRoutes = [
  defineRoute({
    method: 'get',
    path: '/queue',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) => listQueue(dependencies, actor, request.query),
  }),
  defineRoute({
    method: 'get',
    path: '/queue/counts',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor }) => countQueue(dependencies, actor),
  }),
  defineRoute({
    method: 'get',
    path: '/queue/maintenance',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) =>
      listOverduePlans(dependencies, actor, pageQuery.parse(request.query)),
  }),
  defineRoute({
    method: 'get',
    path: '/queue/cover',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) =>
      listEndingCover(dependencies, actor, request.query),
  }),
  defineRoute({
    method: 'get',
    path: '/queue/visits',
    access: OFFICE_ROLES,
    handle: ({ db, actor, request }) =>
      listVisitsToCheck(db, actor.workspaceId, pageQuery.parse(request.query)),
  }),
  defineRoute({
    method: 'get',
    path: '/requests/:id/blockers',
    access: OFFICE_ROLES,
    async handle({ db, actor, request }) {
      const rows = new RowCache(db, actor.workspaceId);
      const { id } = await readRecord(rows, 'request', idParam(request));
      return { items: await blockersOf(rows, id) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/visits/:id/late-work-seen',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request, body }) =>
      markLateWorkSeen(dependencies, actor, idParam(request), seenLateWork.parse(body).lateWorkAt),
  }),
];
