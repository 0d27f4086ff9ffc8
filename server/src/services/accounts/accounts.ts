import type { Account, SignInForm, SignUpForm } from '@emw/core/records/accounts';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { ApiError, refusedAt } from '../../errors';
import { users } from '../../models/accounts';
import { acceptInvitation } from './membership';
import { redeemCode, sendCode } from './codes';
import { openSession } from './sessions';

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

export async function findUser(
  db: Db,
  email: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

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

export const sendVerification = (dependencies: Dependencies, account: Account): Promise<void> =>
  sendCode(dependencies, {
    subject: `verify:${account.id}`,
    to: account.email,
    purpose: 'verify your email address',
  });

export async function signUp(dependencies: Dependencies, form: SignUpForm): Promise<string> {
  const { db, now } = dependencies;
  const account = await createAccount(dependencies, form);
  try {
    await sendVerification(dependencies, account);
  } catch (error) {
    // Otherwise trying again would find the address taken.
    await db.delete(users).where(eq(users.id, account.id));
    throw error;
  }
  return openSession(db, account.id, now());
}

export async function verifyEmail(
  dependencies: Dependencies,
  account: Account,
  code: string,
): Promise<void> {
  await redeemCode(dependencies, `verify:${account.id}`, code);
  await dependencies.db.transaction(async (tx) => {
    const verifiedAt = dependencies.now().toISOString();
    await tx.update(users).set({ verifiedAt }).where(eq(users.id, account.id));
    await acceptInvitation(tx, account.email);
  });
}

export async function signIn({ db, now }: Dependencies, form: SignInForm): Promise<string> {
  const user = await findUser(db, form.email);
  if (!user || !(await verify(user.passwordHash, form.password.normalize()))) {
    throw new ApiError(401, 'invalid_credentials', 'The email or password is wrong.');
  }
  return db.transaction(async (tx) => {
    await acceptInvitation(tx, user.email);
    return openSession(tx, user.id, now());
  });
}
