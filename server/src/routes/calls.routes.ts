import { callForm } from '@emw/core/business/planning';
import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import * as field from '@emw/core/records/fields';
import { randomUUID } from 'node:crypto';
import { withWriteLock } from '../base/write/context';
import { pageQuery } from '../database/paging';
import { coverAtSite, listForCustomer } from '../services/customers/overview';
import { logCall } from '../services/planning/calls';
import { defineRoute, type ApiRoute } from './define';

const sentCall = callForm.safeExtend({ id: field.id.default(randomUUID) });

const customerList = (type: 'request' | 'proposal', access: typeof OFFICE_ROLES): ApiRoute =>
  defineRoute(`GET /customers/:id/${type}s`, {
    access,
    handle: ({ db, actor, id, query }) =>
      listForCustomer(db, actor.workspaceId, id, type, pageQuery.parse(query)),
  });

/** What the office needs with a customer on the phone. */
export const callRoutes = [
  customerList('request', ROLES),
  customerList('proposal', OFFICE_ROLES),
  defineRoute('GET /sites/:id/cover', {
    access: OFFICE_ROLES,
    handle: async ({ dependencies, actor, id }) => ({
      items: await coverAtSite(dependencies, actor, id),
    }),
  }),
  defineRoute('POST /calls', {
    access: OFFICE_ROLES,
    handle({ dependencies, actor, body }) {
      const { id, ...call } = sentCall.parse(body);
      return withWriteLock(dependencies, actor, (lock) => logCall(lock, id, call));
    },
  }),
];
