import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import { generatedVisitForm, plansForUnitsForm } from '@emw/core/records/maintenance';
import { companionsOf, generateVisit, passPlanOn } from '../services/maintenance/booking';
import { countDue, listDueSites, listPlans } from '../services/maintenance/due';
import { planUnits } from '../services/maintenance/plans';
import { withWriteLock } from '../base/write/context';
import { defineRoute } from './define';

export const maintenanceRoutes = [
  defineRoute('GET /maintenance/due', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, query }) => listDueSites(dependencies, actor, query),
  }),
  defineRoute('GET /maintenance/due/counts', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor }) => countDue(dependencies, actor),
  }),
  defineRoute('GET /maintenance/plans', {
    access: ROLES,
    handle: ({ dependencies, actor, query }) => listPlans(dependencies, actor, query),
  }),
  defineRoute('POST /maintenance-plans/for-units', {
    access: OFFICE_ROLES,
    async handle({ dependencies, actor, body }) {
      const form = plansForUnitsForm.parse(body);
      return { items: await withWriteLock(dependencies, actor, (lock) => planUnits(lock, form)) };
    },
  }),
  defineRoute('GET /maintenance-plans/:id/companions', {
    access: OFFICE_ROLES,
    handle: ({ db, actor, id }) => companionsOf(db, actor.workspaceId, id),
  }),
  defineRoute('POST /maintenance-plans/:id/update-visit', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id }) =>
      withWriteLock(dependencies, actor, (lock) => passPlanOn(lock, id)),
  }),
  defineRoute('POST /maintenance-plans/:id/visits', {
    access: OFFICE_ROLES,
    handle({ dependencies, actor, id, body }) {
      const form = generatedVisitForm.parse(body);
      return withWriteLock(dependencies, actor, (lock) => generateVisit(lock, id, form));
    },
  }),
];
