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
import { defineRoute } from './define';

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
  defineRoute('GET /planner', {
    access: OFFICE_ROLES,
    handle: async ({ db, actor, query }) => ({
      // Read first, so that a change made meanwhile is fetched again, and never missed.
      tag: await readBoardTag(db, actor.workspaceId),
      items: await readPlanner(db, actor, plannerQuery.parse(query)),
    }),
  }),
  defineRoute('GET /planner/tag', {
    access: OFFICE_ROLES,
    handle: async ({ db, actor }) => ({ tag: await readBoardTag(db, actor.workspaceId) }),
  }),
  defineRoute('GET /planner/stuck', {
    access: OFFICE_ROLES,
    handle: ({ db, actor, query }) =>
      listStuckVisits(db, actor.workspaceId, pageQuery.parse(query)),
  }),
  defineRoute('POST /planner/handover', {
    access: OFFICE_ROLES,
    async handle({ dependencies, actor, body }) {
      const form = handoverForm.parse(body);
      return { items: await withWriteLock(dependencies, actor, (lock) => handOver(lock, form)) };
    },
  }),
  defineRoute('POST /requests/:id/visits', {
    access: OFFICE_ROLES,
    handle({ dependencies, actor, id, body }) {
      const form = placement.parse(body);
      return withWriteLock(dependencies, actor, (lock) => placeJob(lock, id, form));
    },
  }),
  defineRoute('GET /planner/clashes', {
    access: ROLES,
    handle: async ({ db, actor, query }) => ({
      items: await foreseeClashes(db, actor, intendedVisit.parse(query)),
    }),
  }),
  defineRoute('POST /sites/:id/grouped-visits', {
    access: OFFICE_ROLES,
    handle: async ({ dependencies, actor, id, body }) => ({
      items: await groupJobs(dependencies, actor, id, groupedJobsForm.parse(body)),
    }),
  }),
];
