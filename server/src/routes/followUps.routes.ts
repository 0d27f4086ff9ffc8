import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import { dismissalForm } from '@emw/core/records/followUps';
import * as z from 'zod';
import { readRecord } from '../base/reads/read';
import { withWriteLock } from '../base/write/context';
import { dismissFollowUp, repairRequestOf } from '../services/followUps/actions';
import { listFollowUps, readFollowUp } from '../services/followUps/reading';
import { defineRoute } from './define';

const dismissal = dismissalForm.extend({ reasonsSeen: z.int('Enter a whole number.').optional() });

export const followUpRoutes = [
  defineRoute('GET /follow-ups', {
    access: ROLES,
    handle: ({ db, actor, query }) => listFollowUps(db, actor.workspaceId, query),
  }),
  defineRoute('GET /follow-ups/:id', {
    access: ROLES,
    handle: ({ db, actor, id }) => readFollowUp(db, actor.workspaceId, id),
  }),
  defineRoute('POST /follow-ups/:id/request', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id }) =>
      withWriteLock(dependencies, actor, async (context) =>
        readRecord(context.rows, 'request', await repairRequestOf(context, id)),
      ),
  }),
  defineRoute('POST /follow-ups/:id/dismiss', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id, body }) =>
      withWriteLock(dependencies, actor, async (context) => {
        await dismissFollowUp(context, id, dismissal.parse(body));
        return readFollowUp(context.tx, actor.workspaceId, id);
      }),
  }),
];
