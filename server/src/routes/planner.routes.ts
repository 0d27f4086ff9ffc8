import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import { groupedJobsForm } from '@emw/core/business/dispatch';
import * as field from '@emw/core/records/fields';
import * as z from 'zod';
import { groupJobs } from '../services/planning/groupJobs';
import { foreseeClashes, readPlanner } from '../services/planning/planner';
import { defineRoute, idParam } from './define';

const plannerQuery = z.object({
  from: field.date,
  days: z.coerce.number('Enter a whole number.').pipe(field.wholeNumber(7)).default(7),
});

const intendedVisit = z.object({
  id: field.id.optional(),
  technicianId: field.id,
  siteId: field.id,
  startAt: field.instant,
  endAt: field.instant,
});

export const plannerRoutes = [
  defineRoute({
    method: 'get',
    path: '/planner',
    access: OFFICE_ROLES,
    handle: async ({ db, actor, request }) => ({
      items: await readPlanner(db, actor, plannerQuery.parse(request.query)),
    }),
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
