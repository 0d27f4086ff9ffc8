import type { Account, SignInForm, SignUpForm } from '@emw/core/records/accounts';
import type { Delivery } from '@emw/core/records/emails';
import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { ApiError, refusedAt } from '../../errors';
import { users } from '../../models/accounts';
import { joinSoleInviter } from '../team/receivedInvitations';
import { codeDeliveryOf, redeemCode, sendCode } from './codes';
import { hasLiveCode } from './liveCodes';
import { openSession } from './sessions';
import { requireMaySignUp } from './signupPolicy';
import { findUser, hashPassword, isPasswordOf } from './users';

export async function createAccount(
  { db, now }: Dependencies,
  { name, email, password }: SignUpForm,
  { verified = false } = {},
): Promise<Account> {
  const account = { id: randomUUID(), name, email };
  const createdAt = now().toISOString();
  const passwordHash = await hashPassword(password);
  const created = await db
    .insert(users)
    .values({ ...account, passwordHash, createdAt, verifiedAt: verified ? createdAt : null })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (created.length === 0) {
    const message = 'This address already has an account. Sign in, or reset its password.';
    throw refusedAt('email', 409, 'email_taken', message);
  }
  return account;
}

export const sendVerification = (dependencies: Dependencies, account: Account): Promise<Delivery> =>
  sendCode(dependencies, {
    subject: `verify:${account.id}`,
    to: account.email,
    purpose: 'verify your email address',
  });

export const verificationDeliveryOf = (db: Db, account: Account): Promise<Delivery | null> =>
  codeDeliveryOf(db, `verify:${account.id}`);

export async function signUp(
  dependencies: Dependencies,
  form: SignUpForm,
  device: string | null,
): Promise<string> {
  const { db, now, config } = dependencies;
  await requireMaySignUp(db, config, form.email);
  const account = await createAccount(dependencies, form);
  await sendVerification(dependencies, account);
  return openSession(db, account.id, now(), device);
}

/** Does nothing for an account that is verified already. */
export async function markVerified(tx: Db, account: Account, now: Date): Promise<void> {
  const verified = await tx
    .update(users)
    .set({ verifiedAt: now.toISOString() })
    .where(and(eq(users.id, account.id), isNull(users.verifiedAt)))
    .returning({ id: users.id });
  if (verified.length > 0) await joinSoleInviter(tx, account);
}

export async function verifyEmail(
  dependencies: Dependencies,
  account: Account,
  code: string,
): Promise<void> {
  await redeemCode(dependencies, `verify:${account.id}`, code);
  await dependencies.db.transaction((tx) => markVerified(tx, account, dependencies.now()));
}

export async function signIn(
  dependencies: Dependencies,
  form: SignInForm,
  device: string | null,
): Promise<string> {
  const { db, now } = dependencies;
  const user = await findUser(db, form.email);
  if (user && !user.passwordHash) {
    const message = 'The server was restored from a backup, so everyone chooses a new password.';
    throw new ApiError(401, 'password_reset_required', message);
  }
  if (!user || !(await isPasswordOf(user, form.password))) {
    throw new ApiError(401, 'invalid_credentials', 'The email or password is wrong.');
  }
  // One code at a time, or signing in again and again would buy guesses without end.
  if (!user.verifiedAt && !(await hasLiveCode(db, `verify:${user.id}`, now()))) {
    await sendVerification(dependencies, user);
  }
  return openSession(db, user.id, now(), device);
}
