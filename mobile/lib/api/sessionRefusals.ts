import { isAxiosError } from 'axios';
import * as z from 'zod';
import { problemOf } from './problem';
import { SIGNED_OUT, type Session } from './savedSession';

const aboutMember = z
  .object({ memberId: z.string(), workspaceId: z.string(), sessionEnded: z.boolean() })
  .partial()
  .catch({});

/** What a refusal says of the membership that it concerns. */
export const membershipIn = (error: unknown): z.output<typeof aboutMember> =>
  aboutMember.parse(isAxiosError(error) && error.response?.data);

/** A member with work on this device stays in the app, whatever the server says. */
export function afterRefusal(session: Session, error: unknown): Session {
  const { me } = session;
  const { status, code } = problemOf(error);
  const { workspaceId = null, sessionEnded = false } = membershipIn(error);
  if (status === 401) return me ? { ...session, token: null, expired: true } : SIGNED_OUT;
  if (code === 'member_removed') {
    // The token stays, so that the next sync hears this too and drops the firm's records.
    if (me) return { ...session, stage: 'member', removed: true, expired: sessionEnded };
    return sessionEnded ? SIGNED_OUT : { ...session, stage: 'no_workspace', removed: true };
  }
  if (code === 'member_unconfirmed') {
    return { ...session, stage: me ? 'member' : 'unconfirmed', unconfirmedIn: workspaceId };
  }
  if (status !== 402 || !me) return session;
  return {
    ...session,
    me: { ...me, workspace: { ...me.workspace, subscriptionStatus: 'expired' } },
  };
}
