import type { Role } from '@emw/core/records/define';
import type { Request } from 'express';
import type { Dependencies } from '../dependencies';
import { ApiError, forbidden } from '../errors';
import { actorFrom, type Actor } from '../base/actor';
import { findSession, type Session } from '../services/accounts/sessions';

/** Anyone; any signed-in account; a verified account; or a current member with one of these roles. */
export type Access = 'public' | 'account' | 'verified' | readonly Role[];

export type Identity<A extends Access> = A extends 'public'
  ? unknown
  : A extends 'account' | 'verified'
    ? { session: Session }
    : { session: Session; actor: Actor };

function removal({ member, workspace, hasEnded }: Session): ApiError {
  const message = `You are no longer a member of ${workspace?.name}.`;
  return new ApiError(403, 'member_removed', message, {
    memberId: member?.id,
    sessionEnded: hasEnded,
    // A new sign-in may be to a restored server, which does not know that the member came back.
    ...(!hasEnded && { removedAt: member?.removedAt }),
  });
}

export function actorOf(session: Session, now: Date): Actor {
  const { member, workspace } = session;
  if (!member || !workspace) {
    throw new ApiError(403, 'workspace_required', 'Set up or join a workspace first.');
  }
  if (member.removedAt || session.hasEnded) throw removal(session);
  if (session.isUnconfirmed) {
    const message = `The server was restored from a backup. An owner of ${workspace.name} has to confirm you before you can go on.`;
    throw new ApiError(403, 'member_unconfirmed', message, {
      memberId: member.id,
      workspaceId: workspace.id,
    });
  }
  return actorFrom(member, workspace, now);
}

export async function admit(
  { db, now }: Dependencies,
  request: Request,
  access: Access,
): Promise<{ session?: Session; actor?: Actor }> {
  if (access === 'public') return {};

  const token = /^Bearer +(\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
  const session = token && (await findSession(db, token, now()));
  if (!session) throw new ApiError(401, 'unauthenticated', 'Sign in to continue.');
  if (access === 'account') return { session };

  const { email, verifiedAt } = session.user;
  if (!verifiedAt) {
    throw new ApiError(403, 'email_unverified', 'Verify your email address first.', { email });
  }
  if (session.hasEnded) throw removal(session);
  if (access === 'verified') return { session };

  const actor = actorOf(session, now());
  if (!access.includes(actor.role)) throw forbidden();
  return { session, actor };
}
