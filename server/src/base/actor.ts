import type { Role } from '@emw/core/records/define';
import type { Stored } from '@emw/core/records/stored';
import { subscriptionStatusAt } from '@emw/core/rules/trial';
import { ApiError } from '../errors';
import type { members, workspaces } from '../models/workspaces';

/** The member on whose behalf work is done. Every query is limited to their `workspaceId`. */
export interface Actor {
  workspaceId: string;
  memberId: string;
  role: Role;
  name: string;
  email: string;
  /** As of this request: a trial that has run out reads `expired`. */
  workspace: Stored<'workspace'>;
}

export const workspaceAt = (
  { workspaceId: _, ...workspace }: typeof workspaces.$inferSelect,
  now: Date,
): Stored<'workspace'> => ({
  ...workspace,
  subscriptionStatus: subscriptionStatusAt(workspace, now),
});

export const actorFrom = (
  { workspaceId, id, role, name, email }: typeof members.$inferSelect,
  workspace: typeof workspaces.$inferSelect,
  now: Date,
): Actor => ({
  workspaceId,
  memberId: id,
  role,
  name,
  email,
  workspace: workspaceAt(workspace, now),
});

export function requireSubscription({ workspace }: Actor): void {
  if (workspace.subscriptionStatus !== 'expired') return;
  throw new ApiError(
    402,
    'subscription_required',
    'A subscription is needed to create and edit. Records and exports stay available.',
  );
}
