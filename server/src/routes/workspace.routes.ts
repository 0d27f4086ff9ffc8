import { workspaceSetupForm, type Me } from '@emw/core/records/accounts';
import { actorOf } from '../middleware/access';
import { endOtherSessions } from '../services/accounts/sessions';
import { createWorkspace } from '../services/accounts/workspaces';
import { describeMember } from '../services/team/members';
import { defineRoute } from './define';

export const workspaceRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    access: 'verified',
    handle({ dependencies, session }): Me {
      const { id, name, email } = session.user;
      const account = { id, name, email };
      if (!session.member) return { account, member: null, workspace: null };
      const { workspace } = actorOf(session, dependencies.now());
      return { account, member: describeMember(session.member), workspace };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/workspaces',
    access: 'verified',
    async handle({ dependencies, session, body }) {
      const form = workspaceSetupForm.parse(body);
      // A device still signed in for a former firm must not send that firm's work to this one.
      if (session.member?.removedAt) await endOtherSessions(dependencies.db, session);
      return (await createWorkspace(dependencies, session.user, form)).workspace;
    },
  }),
];
