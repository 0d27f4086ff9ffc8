import { OFFICE_ROLES } from '@emw/core/records/define';
import { incidentLinkForm } from '@emw/core/records/incidents';
import { takenAnswerForm } from '@emw/core/records/proposals';
import * as z from 'zod';
import { createLink, listLinks, replaceLink, revokeLink } from '../services/incidents/links';
import { resendProposal, sendProposal, withdrawProposal } from '../services/proposals/sending';
import { takeAnswer } from '../services/proposals/takenAnswers';
import { defineRoute, idParam } from './define';
import { baseRevs } from './records.routes';

const sending = z.object({ baseRevs });

/** The office's side of everything that reaches a customer as a link. */
export const customerLinkRoutes = [
  defineRoute({
    method: 'post',
    path: '/proposals/:id/send',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request, body }) =>
      sendProposal(dependencies, actor, idParam(request), sending.parse(body).baseRevs),
  }),
  defineRoute({
    method: 'post',
    path: '/proposals/:id/resend',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) =>
      resendProposal(dependencies, actor, idParam(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/proposals/:id/answer',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request, body }) =>
      takeAnswer(dependencies, actor, idParam(request), takenAnswerForm.parse(body)),
  }),
  defineRoute({
    method: 'post',
    path: '/proposals/:id/withdraw',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) =>
      withdrawProposal(dependencies, actor, idParam(request)),
  }),
  defineRoute({
    method: 'get',
    path: '/incident-links',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) => listLinks(dependencies, actor, request.query),
  }),
  defineRoute({
    method: 'post',
    path: '/incident-links',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, body }) =>
      createLink(dependencies, actor, incidentLinkForm.parse(body)),
  }),
  defineRoute({
    method: 'post',
    path: '/incident-links/:id/revoke',
    access: OFFICE_ROLES,
    worksAfterTrial: true,
    handle: ({ dependencies, actor, request }) => revokeLink(dependencies, actor, idParam(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/incident-links/:id/replace',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) =>
      replaceLink(dependencies, actor, idParam(request)),
  }),
];
