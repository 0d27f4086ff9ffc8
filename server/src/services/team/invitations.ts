import type { Invitation, InvitationForm } from '@emw/core/records/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { notFound, refusedAt } from '../../errors';
import { invitations, members } from '../../models/workspaces';
import type { Actor } from '../../base/actor';
import { deliveriesOf, deliveryOf, dropWaitingEmails, queueEmail } from '../../base/outbox/queue';
import { deliverNow } from '../../base/outbox/send';
import { findUser } from '../accounts/users';
import { markConfirmed } from '../restore/unconfirmed';

const { id, email, role, createdAt, declinedAt } = invitations;
const shown = { id, email, role, createdAt, declinedAt };

const aboutInvitation = (workspaceId: string, address: string): string =>
  `invitation:${workspaceId}:${address}`;

export async function listInvitations(db: Db, { workspaceId }: Actor): Promise<Invitation[]> {
  const open = await db
    .select(shown)
    .from(invitations)
    .where(eq(invitations.workspaceId, workspaceId))
    .orderBy(email);
  const aboutOf = (invitation: Invitation): string =>
    aboutInvitation(workspaceId, invitation.email);
  const deliveries = await deliveriesOf(db, open.map(aboutOf));
  return open.map((each) => ({ ...each, delivery: deliveries.get(aboutOf(each)) ?? null }));
}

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

  const step = (await findUser(db, form.email))
    ? `Accept or decline under My account: ${config.publicUrl}/account`
    : `Create an account with this email address: ${config.publicUrl}/sign-up`;
  const about = aboutInvitation(workspaceId, form.email);
  const saved = await db.transaction(async (tx) => {
    await queueEmail(tx, dependencies, {
      ...{ to: form.email, workspaceId, about },
      subject: `Join ${workspace.name}`,
      text: `${actor.name} has invited you to ${workspace.name}.\n\n${step}`,
    });
    const latest = { role: form.role, createdAt: now().toISOString(), declinedAt: null };
    const [invitation] = await tx
      .insert(invitations)
      .values({ workspaceId, id: randomUUID(), email: form.email, ...latest })
      .onConflictDoUpdate({ target: [email, invitations.workspaceId], set: latest })
      .returning(shown);
    await markConfirmed(tx, workspaceId, [invitation!.id]);
    return invitation!;
  });
  await deliverNow(dependencies, about);
  return { ...saved, delivery: await deliveryOf(db, about) };
}

export async function withdrawInvitation(
  db: Db,
  actor: Actor,
  invitationId: string,
): Promise<void> {
  const [withdrawn] = await db
    .delete(invitations)
    .where(and(eq(invitations.workspaceId, actor.workspaceId), eq(id, invitationId)))
    .returning({ email });
  if (!withdrawn) throw notFound('invitation');
  await dropWaitingEmails(db, aboutInvitation(actor.workspaceId, withdrawn.email));
}
