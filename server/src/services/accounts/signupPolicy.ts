// With SIGNUP=invited a server holds one firm. Until it has had one, anybody may start it.
import { isNull, sql } from 'drizzle-orm';
import type { Db } from '../../database/db';
import type { AppSettings } from '../../dependencies';
import { ApiError, refusedAt } from '../../errors';
import { members, workspaces } from '../../models/workspaces';
import { invitationsTo } from '../team/receivedInvitations';

export const canCreateWorkspace = async (db: Db, { signup }: AppSettings): Promise<boolean> =>
  signup === 'open' || (await db.$count(members, isNull(members.removedAt))) === 0;

export async function requireMaySignUp(db: Db, config: AppSettings, email: string): Promise<void> {
  if (config.signup === 'open' || (await db.$count(workspaces)) === 0) return;
  if ((await invitationsTo(db, email)).length > 0) return;
  const message = 'This server takes invited people only. Ask an owner to invite this address.';
  throw refusedAt('email', 403, 'invitation_required', message);
}

export async function requireMayCreateWorkspace(tx: Db, config: AppSettings): Promise<void> {
  // Two people may have signed up before either had set it up.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('new workspace'))`);
  if (await canCreateWorkspace(tx, config)) return;
  const message = 'This server already has its workspace. Ask an owner to invite you.';
  throw new ApiError(403, 'invitation_required', message);
}
