import { invitationForm, roleForm } from '@emw/core/records/accounts';
import { ROLES } from '@emw/core/records/define';
import { invite, listInvitations, withdrawInvitation } from '../services/team/invitations';
import { changeRole, listMembers, removeMember, signMemberOut } from '../services/team/members';
import { defineRoute } from './define';

export const teamRoutes = [
  defineRoute('GET /members', {
    access: ROLES,
    handle: async ({ db, actor }) => ({ items: await listMembers(db, actor), next: null }),
  }),
  defineRoute('PATCH /members/:id', {
    access: ['owner'],
    handle: ({ db, actor, id, body }) => changeRole(db, actor, id, roleForm.parse(body).role),
  }),
  defineRoute('DELETE /members/:id', {
    access: ['owner'],
    worksAfterTrial: true,
    handle: ({ dependencies, actor, id }) => removeMember(dependencies, actor, id),
  }),
  defineRoute('DELETE /members/:id/sessions', {
    access: ['owner'],
    worksAfterTrial: true,
    handle: ({ db, actor, session, id }) => signMemberOut(db, actor, id, session),
  }),
  defineRoute('GET /invitations', {
    access: ['owner'],
    handle: async ({ db, actor }) => ({ items: await listInvitations(db, actor), next: null }),
  }),
  defineRoute('POST /invitations', {
    access: ['owner'],
    rateLimits: [{ times: 300, minutes: 60, by: (_request, userId) => userId ?? '' }],
    handle: ({ dependencies, actor, body }) =>
      invite(dependencies, actor, invitationForm.parse(body)),
  }),
  defineRoute('DELETE /invitations/:id', {
    access: ['owner'],
    worksAfterTrial: true,
    handle: ({ db, actor, id }) => withdrawInvitation(db, actor, id),
  }),
];
