import { callForm } from '@emw/core/business/planning';
import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import * as field from '@emw/core/records/fields';
import { randomUUID } from 'node:crypto';
import { withWriteLock } from '../base/write/context';
import { pageQuery } from '../database/paging';
import { coverAtSite, listForCustomer } from '../services/customers/overview';
import { logCall } from '../services/planning/calls';
import { defineRoute, idParam, type ApiRoute } from './define';

const sentCall = callForm.safeExtend({ id: field.id.default(randomUUID) });

const customerList = (type: 'request' | 'proposal', access: typeof OFFICE_ROLES): ApiRoute =>
  defineRoute({
    method: 'get',
    path: `/customers/:id/${type}s`,
    access,
    handle: ({ db, actor, request }) =>
      listForCustomer(
        db,
        actor.workspaceId,
        idParam(request),
        type,
        pageQuery.parse(request.query),
      ),
  });

/** What the office needs with a customer on the phone. */
export const callRoutes = [
  customerList('request', ROLES),
  customerList('proposal', OFFICE_ROLES),
  defineRoute({
    method: 'get',
    path: '/sites/:id/cover',
    access: OFFICE_ROLES,
    handle: async ({ dependencies, actor, request }) => ({
      items: await coverAtSite(dependencies, actor, idParam(request)),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/calls',
    access: OFFICE_ROLES,
    handle({ dependencies, actor, body }) {
      const { id, ...call } = sentCall.parse(body);
      return withWriteLock(dependencies, actor, (lock) => logCall(lock, id, call));
    },
  }),
];
