import { workspaceSetupForm, type Me } from '@emw/core/records/accounts';
import { actorOf } from '../middleware/access';
import { createWorkspace } from '../services/accounts/workspaces';
import { needsReview } from '../services/restore/review';
import { describeMember } from '../services/team/members';
import { invitationsTo } from '../services/team/receivedInvitations';
import { defineRoute } from './define';

export const workspaceRoutes = [
  defineRoute('GET /me', {
    access: 'verified',
    async handle({ db, dependencies, session }): Promise<Me> {
      const { id, name, email } = session.user;
      const account = { id, name, email };
      if (!session.member) return { account, member: null, workspace: null };
      const { workspace, role } = actorOf(session, dependencies.now());
      const waiting = {
        invitations: (await invitationsTo(db, email)).length,
        restoreReview: role === 'owner' && (await needsReview(db, workspace.id)),
      };
      return { account, member: describeMember(session.member), workspace, waiting };
    },
  }),
  defineRoute('POST /workspaces', {
    access: 'verified',
    async handle({ dependencies, session, body }) {
      const form = workspaceSetupForm.parse(body);
      return (await createWorkspace(dependencies, session.user, form, session)).workspace;
    },
  }),
];
