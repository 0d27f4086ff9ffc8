import type { ResetPasswordForm } from '@emw/core/records/accounts';
import { eq } from 'drizzle-orm';
import { refuseIfTroubled } from '../../base/outbox/send';
import type { Dependencies } from '../../dependencies';
import { users } from '../../models/accounts';
import { markVerified } from './accounts';
import { redeemCode, sendCode, wrongCode } from './codes';
import { endCodesOf } from './liveCodes';
import { endSessionsOf, openSession } from './sessions';
import { findUser, hashPassword } from './users';

export async function sendResetCode(dependencies: Dependencies, email: string): Promise<void> {
  const user = await findUser(dependencies.db, email);
  if (!user) return;
  const delivery = await sendCode(dependencies, {
    subject: `reset:${user.id}`,
    to: email,
    purpose: 'reset your password',
  });
  refuseIfTroubled(delivery);
}

/** The code proves the address, so this also takes back one that a stranger signed up with. */
export async function resetPassword(
  dependencies: Dependencies,
  form: ResetPasswordForm,
  device: string | null,
): Promise<string> {
  const { db, now } = dependencies;
  const user = await findUser(db, form.email);
  if (!user) throw wrongCode();
  await redeemCode(dependencies, `reset:${user.id}`, form.code);

  const passwordHash = await hashPassword(form.password);
  return db.transaction(async (tx) => {
    await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    await markVerified(tx, user, now());
    await endCodesOf(tx, user.id);
    await endSessionsOf(tx, user.id);
    return openSession(tx, user.id, now(), device);
  });
}
