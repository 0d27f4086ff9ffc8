import { cancellationForm } from '@emw/core/business/dispatch';
import { OFFICE_ROLES } from '@emw/core/records/define';
import * as z from 'zod';
import { readRecord } from '../base/reads/read';
import { withWriteLock, type WriteContext } from '../base/write/context';
import { cancelRequest, waiveVisit } from '../services/requests/decisions';
import { defineRoute, type ApiRoute } from './define';

const waiver = z.object({ keys: z.array(z.string(), 'Send the keys of the needs.').optional() });

const decisionRoute = (
  name: string,
  decide: (context: WriteContext, id: string, body: unknown) => Promise<void>,
): ApiRoute =>
  defineRoute(`POST /requests/:id/${name}`, {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id, body }) =>
      withWriteLock(dependencies, actor, async (context) => {
        await decide(context, id, body);
        return readRecord(context.rows, 'request', id);
      }),
  });

export const requestRoutes = [
  decisionRoute('no-visit-needed', (context, id, body) =>
    waiveVisit(context, id, waiver.parse(body).keys),
  ),
  decisionRoute('cancel', (context, id, body) =>
    cancelRequest(context, id, cancellationForm.parse(body).cancelReason),
  ),
];
