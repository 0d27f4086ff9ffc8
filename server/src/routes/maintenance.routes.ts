import { OFFICE_ROLES } from '@emw/core/records/define';
import { generatedVisitForm, plansForUnitsForm } from '@emw/core/records/maintenance';
import { companionsOf, generateVisit, planUnits } from '../services/maintenance/plans';
import { withWriteLock } from '../base/write/context';
import { defineRoute, idParam } from './define';

export const maintenanceRoutes = [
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
    handle: async ({ dependencies, actor, request }) => ({
      items: await companionsOf(dependencies.db, actor.workspaceId, idParam(request)),
    }),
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
