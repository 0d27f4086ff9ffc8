import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import { groupedJobsForm } from '@emw/core/business/dispatch';
import { handoverForm, placement } from '@emw/core/business/planning';
import * as field from '@emw/core/records/fields';
import * as z from 'zod';
import { withWriteLock } from '../base/write/context';
import { pageQuery } from '../database/paging';
import { groupJobs } from '../services/planning/groupJobs';
import { handOver, placeJob } from '../services/planning/placing';
import {
  foreseeClashes,
  listStuckVisits,
  readBoardTag,
  readPlanner,
} from '../services/planning/planner';
import { defineRoute, idParam } from './define';

const plannerQuery = z.object({
  from: field.date,
  days: z.coerce.number('Enter a whole number.').pipe(field.wholeNumber(7)).default(7),
});

const intendedVisit = z.object({
  id: field.id.optional(),
  technicianId: field.id,
  helperIds: field.text
    .default('')
    .transform((ids): unknown => ids.split(',').filter(Boolean))
    .pipe(field.ids),
  siteId: field.id.optional(),
  startAt: field.instant,
  endAt: field.instant,
});

export const plannerRoutes = [
  defineRoute({
    method: 'get',
    path: '/planner',
    access: OFFICE_ROLES,
    handle: async ({ db, actor, request }) => ({
      // Read first, so that a change made meanwhile is fetched again, and never missed.
      tag: await readBoardTag(db, actor.workspaceId),
      items: await readPlanner(db, actor, plannerQuery.parse(request.query)),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/planner/tag',
    access: OFFICE_ROLES,
    handle: async ({ db, actor }) => ({ tag: await readBoardTag(db, actor.workspaceId) }),
  }),
  defineRoute({
    method: 'get',
    path: '/planner/stuck',
    access: OFFICE_ROLES,
    handle: ({ db, actor, request }) =>
      listStuckVisits(db, actor.workspaceId, pageQuery.parse(request.query)),
  }),
  defineRoute({
    method: 'post',
    path: '/planner/handover',
    access: OFFICE_ROLES,
    async handle({ dependencies, actor, body }) {
      const form = handoverForm.parse(body);
      return { items: await withWriteLock(dependencies, actor, (lock) => handOver(lock, form)) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/requests/:id/visits',
    access: OFFICE_ROLES,
    handle({ dependencies, actor, request, body }) {
      const [id, form] = [idParam(request), placement.parse(body)];
      return withWriteLock(dependencies, actor, (lock) => placeJob(lock, id, form));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/planner/clashes',
    access: ROLES,
    handle: async ({ db, actor, request }) => ({
      items: await foreseeClashes(db, actor, intendedVisit.parse(request.query)),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/sites/:id/grouped-visits',
    access: OFFICE_ROLES,
    handle: async ({ dependencies, actor, request, body }) => ({
      items: await groupJobs(dependencies, actor, idParam(request), groupedJobsForm.parse(body)),
    }),
  }),
];
