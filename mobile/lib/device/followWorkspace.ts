import type { DeviceEngine } from '@emw/core/sync/device/types';
import { knownMe } from '@/lib/api/savedSession';
import { refreshQuietly, useSession } from '@/stores/session';

function disagreesWithSession({ view }: DeviceEngine): boolean {
  const { me } = useSession.getState();
  if (!me) return false;
  const synced = knownMe.safeParse({
    member: { ...me.member, ...view.get('member', me.member.id)?.values },
    workspace: { ...me.workspace, ...view.get('workspace', me.workspace.id)?.values },
  });
  return JSON.stringify(synced.data) !== JSON.stringify(me);
}

/**
 * Each sync brings the member's role and the workspace's settings and subscription. When they have
 * changed the session is read again, so the write lock falls and lifts with nobody touching the app.
 */
export function followWorkspace(engine: DeviceEngine): () => void {
  let wasBusy = false;
  return engine.subscribe(() => {
    const { busy } = engine.status();
    if (wasBusy && !busy && disagreesWithSession(engine)) refreshQuietly();
    wasBusy = busy;
  });
}
