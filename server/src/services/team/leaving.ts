import type { Departure } from '@emw/core/records/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { ApiError, notFound } from '../../errors';
import { incidentLinks } from '../../models/incidents';
import { proposalLinks } from '../../models/proposals';
import { invitations, members, workspaces } from '../../models/workspaces';
import { latestMembershipOf } from '../accounts/membership';
import { requirePassword } from '../accounts/myAccount';
import { openSession, type Session } from '../accounts/sessions';
import { currentMembersOf, lockTeam, requireOwner, updateMember } from './members';

/** Nothing is erased, but no way in is left: nobody would see what a customer sent. */
async function closeWorkspace(tx: Db, workspaceId: string, now: string): Promise<void> {
  await tx.delete(invitations).where(eq(invitations.workspaceId, workspaceId));
  await tx.delete(proposalLinks).where(eq(proposalLinks.workspaceId, workspaceId));
  await tx
    .update(incidentLinks)
    .set({ revokedAt: now })
    .where(and(eq(incidentLinks.workspaceId, workspaceId), isNull(incidentLinks.revokedAt)));
  await tx
    .update(workspaces)
    .set({ subscriptionStatus: 'expired' })
    .where(eq(workspaces.id, workspaceId));
}

/** Ends the caller's membership, and with it every session of theirs. */
export async function depart(
  tx: Db,
  { user }: Session,
  { workspaceId, giveUp, currentPassword }: Departure,
  now: Date,
): Promise<void> {
  await requirePassword(tx, user, currentPassword);
  const member = await latestMembershipOf(tx, user.id);
  if (member?.workspaceId !== workspaceId) throw notFound('workspace');
  await lockTeam(tx, workspaceId);
  await updateMember(tx, workspaceId, member.id, { removedAt: now.toISOString() });
  // Before the count: deleting an invitation waits for whoever is accepting it.
  if (giveUp) await closeWorkspace(tx, workspaceId, now.toISOString());

  if ((await tx.$count(members, currentMembersOf(workspaceId))) > 0) {
    if (!giveUp) return requireOwner(tx, workspaceId);
    throw new ApiError(409, 'has_members', 'This workspace has other members, so it stays open.');
  }
  if (!giveUp) {
    const message = 'You are the only member, so leaving gives the workspace up. Export it first.';
    throw new ApiError(409, 'only_member', message);
  }
}

/** Returns the session that replaces the caller's. */
export const leaveWorkspace = (
  { db, now }: Dependencies,
  session: Session,
  departure: Departure,
): Promise<string> =>
  db.transaction(async (tx) => {
    await depart(tx, session, departure, now());
    return openSession(tx, session.user.id, now(), session.device);
  });
