import { OFFICE_ROLES } from '@emw/core/records/define';
import { incidentLinkForm } from '@emw/core/records/incidents';
import { takenAnswerForm } from '@emw/core/records/proposals';
import * as z from 'zod';
import { createLink, listLinks, replaceLink, revokeLink } from '../services/incidents/links';
import { resendProposal, sendProposal, withdrawProposal } from '../services/proposals/sending';
import { takeAnswer } from '../services/proposals/takenAnswers';
import { defineRoute } from './define';
import { baseRevs } from './records.routes';

const sending = z.object({ baseRevs });

/** The office's side of everything that reaches a customer as a link. */
export const customerLinkRoutes = [
  defineRoute('POST /proposals/:id/send', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id, body }) =>
      sendProposal(dependencies, actor, id, sending.parse(body).baseRevs),
  }),
  defineRoute('POST /proposals/:id/resend', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id }) => resendProposal(dependencies, actor, id),
  }),
  defineRoute('POST /proposals/:id/answer', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id, body }) =>
      takeAnswer(dependencies, actor, id, takenAnswerForm.parse(body)),
  }),
  defineRoute('POST /proposals/:id/withdraw', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id }) => withdrawProposal(dependencies, actor, id),
  }),
  defineRoute('GET /incident-links', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, query }) => listLinks(dependencies, actor, query),
  }),
  defineRoute('POST /incident-links', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, body }) =>
      createLink(dependencies, actor, incidentLinkForm.parse(body)),
  }),
  defineRoute('POST /incident-links/:id/revoke', {
    access: OFFICE_ROLES,
    worksAfterTrial: true,
    handle: ({ dependencies, actor, id }) => revokeLink(dependencies, actor, id),
  }),
  defineRoute('POST /incident-links/:id/replace', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id }) => replaceLink(dependencies, actor, id),
  }),
];
