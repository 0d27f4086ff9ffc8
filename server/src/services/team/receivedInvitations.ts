import type { Account, Departure, ReceivedInvitation } from '@emw/core/records/accounts';
import { and, desc, eq, isNull, not } from 'drizzle-orm';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { invitations, workspaces } from '../../models/workspaces';
import { addMember, latestMembershipOf } from '../accounts/membership';
import { openSession, type Session } from '../accounts/sessions';
import { isUnconfirmed } from '../restore/unconfirmed';
import { depart } from './leaving';

const openTo = (email: string) =>
  and(
    eq(invitations.email, email),
    isNull(invitations.declinedAt),
    not(isUnconfirmed(invitations)),
  );

export function invitationsTo(db: Db, email: string): Promise<ReceivedInvitation[]> {
  const { id, workspaceId, role, createdAt } = invitations;
  return db
    .select({ id, workspaceId, workspaceName: workspaces.name, role, createdAt })
    .from(invitations)
    .innerJoin(workspaces, eq(workspaces.id, workspaceId))
    .where(openTo(email))
    .orderBy(desc(createdAt));
}

const noLongerOpen = (): ApiError =>
  new ApiError(404, 'not_found', 'This invitation is no longer open. Ask the firm for a new one.');

/** Deleting it first settles a race with an owner who withdraws it. */
async function take(
  tx: Db,
  { email }: Account,
  id: string,
): Promise<typeof invitations.$inferSelect | undefined> {
  const [taken] = await tx
    .delete(invitations)
    .where(and(openTo(email), eq(invitations.id, id)))
    .returning();
  return taken;
}

/** For an account that has just been verified: it was made for its one invitation. */
export async function joinSoleInviter(tx: Db, account: Account): Promise<void> {
  const [sole, ...others] = await invitationsTo(tx, account.email);
  const taken = sole && others.length === 0 && (await take(tx, account, sole.id));
  if (taken) await addMember(tx, taken.workspaceId, account, taken.role);
}

/** With `leave`, both happen or neither, and the answer is the session that replaces the caller's. */
export function acceptInvitation(
  { db, now }: Dependencies,
  session: Session,
  id: string,
  leave?: Departure,
): Promise<{ token?: string }> {
  const { user, device } = session;
  return db.transaction(async (tx) => {
    await latestMembershipOf(tx, user.id);
    const taken = await take(tx, user, id);
    if (!taken) throw noLongerOpen();
    if (leave) await depart(tx, session, leave, now());
    await addMember(tx, taken.workspaceId, user, taken.role, session);
    return leave ? { token: await openSession(tx, user.id, now(), device) } : {};
  });
}

export async function declineInvitation(
  { db, now }: Dependencies,
  { user }: Session,
  id: string,
): Promise<void> {
  const declined = await db
    .update(invitations)
    .set({ declinedAt: now().toISOString() })
    .where(and(openTo(user.email), eq(invitations.id, id)))
    .returning({ id: invitations.id });
  if (declined.length === 0) throw noLongerOpen();
}
