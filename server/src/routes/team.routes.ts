import { invitationForm, roleForm } from '@emw/core/records/accounts';
import { ROLES } from '@emw/core/records/define';
import { invite, listInvitations, withdrawInvitation } from '../services/team/invitations';
import { changeRole, listMembers, removeMember, signMemberOut } from '../services/team/members';
import { defineRoute, idParam } from './define';

export const teamRoutes = [
  defineRoute({
    method: 'get',
    path: '/members',
    access: ROLES,
    handle: async ({ db, actor }) => ({ items: await listMembers(db, actor), next: null }),
  }),
  defineRoute({
    method: 'patch',
    path: '/members/:id',
    access: ['owner'],
    handle: ({ db, actor, request, body }) =>
      changeRole(db, actor, idParam(request), roleForm.parse(body).role),
  }),
  defineRoute({
    method: 'delete',
    path: '/members/:id',
    access: ['owner'],
    worksAfterTrial: true,
    handle: ({ dependencies, actor, request }) =>
      removeMember(dependencies, actor, idParam(request)),
  }),
  defineRoute({
    method: 'delete',
    path: '/members/:id/sessions',
    access: ['owner'],
    worksAfterTrial: true,
    handle: ({ db, actor, session, request }) =>
      signMemberOut(db, actor, idParam(request), session),
  }),
  defineRoute({
    method: 'get',
    path: '/invitations',
    access: ['owner'],
    handle: async ({ db, actor }) => ({ items: await listInvitations(db, actor), next: null }),
  }),
  defineRoute({
    method: 'post',
    path: '/invitations',
    access: ['owner'],
    rateLimits: [{ times: 300, minutes: 60, by: (_request, userId) => userId ?? '' }],
    handle: ({ dependencies, actor, body }) =>
      invite(dependencies, actor, invitationForm.parse(body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/invitations/:id',
    access: ['owner'],
    worksAfterTrial: true,
    handle: ({ db, actor, request }) => withdrawInvitation(db, actor, idParam(request)),
  }),
];
