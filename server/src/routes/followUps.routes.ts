import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import { dismissalForm } from '@emw/core/records/followUps';
import * as z from 'zod';
import { readRecord } from '../base/reads/read';
import { withWriteLock } from '../base/write/context';
import { dismissFollowUp, repairRequestOf } from '../services/followUps/actions';
import { listFollowUps, readFollowUp } from '../services/followUps/reading';
import { defineRoute, idParam } from './define';

const dismissal = dismissalForm.extend({ reasonsSeen: z.int('Enter a whole number.').optional() });

export const followUpRoutes = [
  defineRoute({
    method: 'get',
    path: '/follow-ups',
    access: ROLES,
    handle: ({ db, actor, request }) => listFollowUps(db, actor.workspaceId, request.query),
  }),
  defineRoute({
    method: 'get',
    path: '/follow-ups/:id',
    access: ROLES,
    handle: ({ db, actor, request }) => readFollowUp(db, actor.workspaceId, idParam(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/follow-ups/:id/request',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) =>
      withWriteLock(dependencies, actor, async (context) =>
        readRecord(context.rows, 'request', await repairRequestOf(context, idParam(request))),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/follow-ups/:id/dismiss',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request, body }) =>
      withWriteLock(dependencies, actor, async (context) => {
        await dismissFollowUp(context, idParam(request), dismissal.parse(body));
        return readFollowUp(context.tx, actor.workspaceId, idParam(request));
      }),
  }),
];
