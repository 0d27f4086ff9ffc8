import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import { generatedVisitForm, plansForUnitsForm } from '@emw/core/records/maintenance';
import { companionsOf, generateVisit, passPlanOn } from '../services/maintenance/booking';
import { countDue, listDueSites, listPlans } from '../services/maintenance/due';
import { planUnits } from '../services/maintenance/plans';
import { withWriteLock } from '../base/write/context';
import { defineRoute, idParam } from './define';

export const maintenanceRoutes = [
  defineRoute({
    method: 'get',
    path: '/maintenance/due',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) => listDueSites(dependencies, actor, request.query),
  }),
  defineRoute({
    method: 'get',
    path: '/maintenance/due/counts',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor }) => countDue(dependencies, actor),
  }),
  defineRoute({
    method: 'get',
    path: '/maintenance/plans',
    access: ROLES,
    handle: ({ dependencies, actor, request }) => listPlans(dependencies, actor, request.query),
  }),
  defineRoute({
    method: 'post',
    path: '/maintenance-plans/for-units',
    access: OFFICE_ROLES,
    async handle({ dependencies, actor, body }) {
      const form = plansForUnitsForm.parse(body);
      return { items: await withWriteLock(dependencies, actor, (lock) => planUnits(lock, form)) };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/maintenance-plans/:id/companions',
    access: OFFICE_ROLES,
    handle: ({ db, actor, request }) => companionsOf(db, actor.workspaceId, idParam(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/maintenance-plans/:id/update-visit',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) =>
      withWriteLock(dependencies, actor, (lock) => passPlanOn(lock, idParam(request))),
  }),
  defineRoute({
    method: 'post',
    path: '/maintenance-plans/:id/visits',
    access: OFFICE_ROLES,
    handle({ dependencies, actor, request, body }) {
      const [id, form] = [idParam(request), generatedVisitForm.parse(body)];
      return withWriteLock(dependencies, actor, (lock) => generateVisit(lock, id, form));
    },
  }),
];
