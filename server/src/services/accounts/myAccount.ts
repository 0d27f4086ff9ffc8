import type {
  Account,
  EmailChangeForm,
  EmailProofForm,
  PasswordChangeForm,
} from '@emw/core/records/accounts';
import { and, eq, isNull } from 'drizzle-orm';
import { refuseIfTroubled, sendEmail } from '../../base/outbox/send';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { refusedAt } from '../../errors';
import { users } from '../../models/accounts';
import { invitations, members } from '../../models/workspaces';
import { lockTeam } from '../team/members';
import { redeemCode, sendCode } from './codes';
import { endCodesOf } from './liveCodes';
import { latestMembershipOf } from './membership';
import { endSessionsOf, type Session } from './sessions';
import { findUser, hashPassword, isPasswordOf, removeUnverified } from './users';

/** Not a 401, which would tell the app that its session has ended. */
export async function requirePassword(db: Db, { email }: Account, password: string): Promise<void> {
  if (await isPasswordOf(await findUser(db, email), password)) return;
  throw refusedAt('currentPassword', 400, 'password_wrong', 'This is not your current password.');
}

/** A firm that the person has left goes on knowing them as they were. */
async function updateAccount(
  tx: Db,
  { id, name, email }: Account,
  change: { name: string } | { email: string },
): Promise<Account> {
  const member = await latestMembershipOf(tx, id);
  await tx.update(users).set(change).where(eq(users.id, id));
  if (member && !member.removedAt) {
    await lockTeam(tx, member.workspaceId);
    await tx
      .update(members)
      .set(change)
      .where(and(eq(members.userId, id), isNull(members.removedAt)));
  }
  return { id, name, email, ...change };
}

export const changeName = (db: Db, account: Account, name: string): Promise<Account> =>
  db.transaction((tx) => updateAccount(tx, account, { name }));

export async function changePassword(
  db: Db,
  session: Session,
  form: PasswordChangeForm,
): Promise<void> {
  const { user } = session;
  await requirePassword(db, user, form.currentPassword);
  const passwordHash = await hashPassword(form.password);
  await db.transaction(async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await endCodesOf(tx, user.id);
    await endSessionsOf(tx, user.id, session);
  });
}

/** An address that somebody signed up with, and never proved, is free. */
async function requireFreeAddress(db: Db, account: Account, email: string): Promise<void> {
  const holder = await findUser(db, email);
  if (!holder?.verifiedAt) return;
  const message =
    holder.id === account.id
      ? 'This is your address already.'
      : 'This address already has an account.';
  throw refusedAt('email', 409, 'email_taken', message);
}

const changeSubjectOf = ({ id }: Account, email: string): string => `email:${id}:${email}`;

/** The old address stays in force until the code comes back. */
export async function startEmailChange(
  dependencies: Dependencies,
  account: Account,
  { email, currentPassword }: EmailChangeForm,
): Promise<void> {
  await requirePassword(dependencies.db, account, currentPassword);
  await requireFreeAddress(dependencies.db, account, email);
  const delivery = await sendCode(dependencies, {
    subject: changeSubjectOf(account, email),
    to: email,
    purpose: 'verify your new email address',
  });
  refuseIfTroubled(delivery);
}

export async function finishEmailChange(
  dependencies: Dependencies,
  { user, member }: Session,
  { email, code }: EmailProofForm,
): Promise<Account> {
  await redeemCode(dependencies, changeSubjectOf(user, email), code);
  const changed = await dependencies.db.transaction(async (tx) => {
    await requireFreeAddress(tx, user, email);
    await removeUnverified(tx, eq(users.email, email));
    await endCodesOf(tx, user.id);
    if (member && !member.removedAt) {
      const toOwnFirm = eq(invitations.workspaceId, member.workspaceId);
      await tx.delete(invitations).where(and(toOwnFirm, eq(invitations.email, email)));
    }
    return updateAccount(tx, user, { email });
  });
  await sendEmail(dependencies, {
    to: user.email,
    subject: 'Your email address was changed',
    text: `Your account at ${dependencies.config.publicUrl} now uses ${email}. If you did not change it, tell an owner of your workspace at once.`,
  });
  return changed;
}
