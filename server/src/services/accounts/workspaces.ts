import type { Account, WorkspaceSetupForm } from '@emw/core/records/accounts';
import type { SubscriptionStatus } from '@emw/core/records/stored';
import { newValueErrorsOf } from '@emw/core/rules/newValues';
import { trialDaysLeft, trialEndFrom } from '@emw/core/rules/trial';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { ApiError, invalid } from '../../errors';
import { isCurrentOwner, members, workspaces } from '../../models/workspaces';
import { addMember } from './membership';
import type { Session } from './sessions';
import { requireMayCreateWorkspace } from './signupPolicy';
import { createStarterTemplates } from '../templates/starters';
import { actorFrom, type Actor } from '../../base/actor';

/** Creates the workspace, on trial, with this account as its owner. */
export function createWorkspace(
  dependencies: Dependencies,
  owner: Account,
  form: WorkspaceSetupForm,
  asking?: Session,
): Promise<Actor> {
  const now = dependencies.now();
  const id = randomUUID();
  const firstRev = `1-${id.slice(0, 8)}`;
  return dependencies.db.transaction(async (tx) => {
    await requireMayCreateWorkspace(tx, dependencies.config);
    const errors = newValueErrorsOf('workspace', form);
    if (Object.keys(errors).length > 0) throw invalid(errors);
    const [workspace] = await tx
      .insert(workspaces)
      .values({
        ...form,
        id,
        workspaceId: id,
        revs: Object.fromEntries(Object.keys(form).map((field) => [field, firstRev])),
        createdAt: now.toISOString(),
        trialEndsAt: trialEndFrom(now),
        subscriptionStatus: 'trial',
      })
      .returning();
    const member = await addMember(tx, id, owner, 'owner', asking);
    await createStarterTemplates(tx, id, now);
    return actorFrom(member, workspace!, now);
  });
}

/** `trial` gives back what is left of the trial, or a new one if it has run out. */
export async function setSubscription(
  { db, now }: Pick<Dependencies, 'db' | 'now'>,
  workspace: { id: string; trialEndsAt: string },
  subscriptionStatus: SubscriptionStatus,
): Promise<void> {
  const startsAgain = subscriptionStatus === 'trial' && trialDaysLeft(workspace, now()) === 0;
  const trialEndsAt = startsAgain ? trialEndFrom(now()) : workspace.trialEndsAt;
  await db
    .update(workspaces)
    .set({ subscriptionStatus, trialEndsAt })
    .where(eq(workspaces.id, workspace.id));
}

export async function workspaceOwnedBy(
  db: Db,
  email: string,
): Promise<typeof workspaces.$inferSelect> {
  const [found] = await db
    .select({ workspace: workspaces })
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(and(eq(members.email, email), isCurrentOwner));
  if (!found) throw new ApiError(404, 'not_found', `No workspace has ${email} as an owner.`);
  return found.workspace;
}
