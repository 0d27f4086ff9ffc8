import type { Invitation, InvitationForm } from '@emw/core/records/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { notFound, refusedAt } from '../../errors';
import { invitations, members } from '../../models/workspaces';
import type { Actor } from '../../base/actor';
import { acceptInvitation } from '../accounts/membership';

const { id, email, role, createdAt } = invitations;
const shown = { id, email, role, createdAt };

export const listInvitations = (db: Db, { workspaceId }: Actor): Promise<Invitation[]> =>
  db.select(shown).from(invitations).where(eq(invitations.workspaceId, workspaceId)).orderBy(email);

/** Inviting an address again sends the email again, with the role now given. */
export async function invite(
  dependencies: Dependencies,
  actor: Actor,
  form: InvitationForm,
): Promise<Invitation> {
  const { db, now, config } = dependencies;
  const { workspaceId, workspace } = actor;
  const alreadyHere = and(
    eq(members.workspaceId, workspaceId),
    eq(members.email, form.email),
    isNull(members.removedAt),
  );
  if (await db.$count(members, alreadyHere)) {
    throw refusedAt('email', 409, 'already_member', 'This person is already in the team.');
  }

  await dependencies.email.send({
    to: form.email,
    subject: `Join ${workspace.name}`,
    text:
      `${actor.name} has invited you to ${workspace.name}.\n\n` +
      `Create an account with this email address, or sign in if you have one: ${config.publicUrl}/sign-up`,
  });
  return db.transaction(async (tx) => {
    const latest = { role: form.role, createdAt: now().toISOString() };
    const [invitation] = await tx
      .insert(invitations)
      .values({ workspaceId, id: randomUUID(), email: form.email, ...latest })
      .onConflictDoUpdate({ target: [email, invitations.workspaceId], set: latest })
      .returning(shown);
    await acceptInvitation(tx, form.email);
    return invitation!;
  });
}

export async function withdrawInvitation(
  db: Db,
  actor: Actor,
  invitationId: string,
): Promise<void> {
  const withdrawn = await db
    .delete(invitations)
    .where(and(eq(invitations.workspaceId, actor.workspaceId), eq(id, invitationId)))
    .returning({ id });
  if (withdrawn.length === 0) throw notFound('invitation');
}
