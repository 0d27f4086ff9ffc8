import {
  acceptanceForm,
  departureForm,
  emailChangeForm,
  emailProofForm,
  nameForm,
  passwordChangeForm,
  type ReceivedInvitations,
} from '@emw/core/records/accounts';
import { PER_NETWORK_ADDRESS, type RateLimit } from '../middleware/rateLimit';
import {
  changeName,
  changePassword,
  finishEmailChange,
  startEmailChange,
} from '../services/accounts/myAccount';
import { endOwnSession, listSessions } from '../services/accounts/sessions';
import { canCreateWorkspace } from '../services/accounts/signupPolicy';
import { leaveWorkspace } from '../services/team/leaving';
import {
  acceptInvitation,
  declineInvitation,
  invitationsTo,
} from '../services/team/receivedInvitations';
import { CODES_PER_PERSON } from './auth.routes';
import { defineRoute } from './define';

/** Whoever holds a stolen phone must not be able to guess its password here. */
const GUESSES_PER_PERSON: RateLimit = {
  times: 15,
  minutes: 15,
  onlyFailures: true,
  by: (_request, userId) => userId ?? '',
};

/** A person's own affairs. They need no workspace, and outlast its trial. */
export const accountRoutes = [
  defineRoute('PATCH /account', {
    access: 'verified',
    handle: ({ db, session, body }) => changeName(db, session.user, nameForm.parse(body).name),
  }),
  defineRoute('POST /account/password', {
    access: 'verified',
    rateLimits: [GUESSES_PER_PERSON],
    handle: ({ db, session, body }) => changePassword(db, session, passwordChangeForm.parse(body)),
  }),
  defineRoute('POST /account/email', {
    access: 'verified',
    rateLimits: [CODES_PER_PERSON],
    handle: ({ dependencies, session, body }) =>
      startEmailChange(dependencies, session.user, emailChangeForm.parse(body)),
  }),
  defineRoute('POST /account/email/verify', {
    access: 'verified',
    rateLimits: [PER_NETWORK_ADDRESS],
    handle: ({ dependencies, session, body }) =>
      finishEmailChange(dependencies, session, emailProofForm.parse(body)),
  }),
  defineRoute('POST /account/leave', {
    access: 'verified',
    rateLimits: [GUESSES_PER_PERSON],
    handle: async ({ dependencies, session, body }) => ({
      token: await leaveWorkspace(dependencies, session, departureForm.parse(body)),
    }),
  }),
  defineRoute('GET /sessions', {
    access: 'verified',
    handle: async ({ db, dependencies, session }) => ({
      items: await listSessions(db, session, dependencies.now()),
      next: null,
    }),
  }),
  defineRoute('DELETE /sessions/:id', {
    access: 'verified',
    handle: ({ db, session, id }) => endOwnSession(db, session, id),
  }),
  defineRoute('GET /my-invitations', {
    access: 'verified',
    handle: async ({ db, dependencies, session }): Promise<ReceivedInvitations> => ({
      items: await invitationsTo(db, session.user.email),
      next: null,
      canCreateWorkspace: await canCreateWorkspace(db, dependencies.config),
    }),
  }),
  defineRoute('POST /my-invitations/:id/accept', {
    access: 'verified',
    rateLimits: [GUESSES_PER_PERSON],
    handle: ({ dependencies, session, id, body }) =>
      acceptInvitation(dependencies, session, id, acceptanceForm.parse(body).leave),
  }),
  defineRoute('POST /my-invitations/:id/decline', {
    access: 'verified',
    handle: ({ dependencies, session, id }) => declineInvitation(dependencies, session, id),
  }),
];
