import { BACKUP_FAILURES } from '@emw/core/business/backups';
import { groupBy } from 'es-toolkit';
import { withWriteLock } from '../../base/write/context';
import type { Dependencies } from '../../dependencies';
import { isCurrentOwner, members } from '../../models/workspaces';
import { notify } from '../notifications/notify';

export async function tellOwnersOfFailedBackup(
  dependencies: Dependencies,
  cause: keyof typeof BACKUP_FAILURES,
): Promise<void> {
  const owners = await dependencies.db
    .select({ id: members.id, workspaceId: members.workspaceId })
    .from(members)
    .where(isCurrentOwner);
  const message = BACKUP_FAILURES[cause];
  for (const [workspaceId, own] of Object.entries(groupBy(owners, (one) => one.workspaceId))) {
    const to = own.map(({ id }) => id);
    await withWriteLock(dependencies, { workspaceId, memberId: null, role: 'owner' }, (context) =>
      notify(context, [
        { to, kind: 'backup_failed', targetType: 'workspace', targetId: workspaceId, message },
      ]),
    );
  }
}
