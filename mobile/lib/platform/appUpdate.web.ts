import { Workbox } from 'workbox-window';
import { create } from 'zustand';

const CHECK_EVERY_MS = 30 * 60 * 1000;

const useUpdate = create<{ apply: (() => void) | null }>(() => ({ apply: null }));

function watchForBuilds(): void {
  const worker = new Workbox('/sw.js');
  const reload = (): void => window.location.reload();
  const activate = (): void => {
    worker.addEventListener('controlling', reload);
    worker.messageSkipWaiting();
  };
  worker.addEventListener('waiting', () => useUpdate.setState({ apply: activate }));
  // Another tab took the update. This one reloads only when its user asks.
  worker.addEventListener('controlling', ({ isUpdate }) => {
    if (isUpdate || useUpdate.getState().apply) useUpdate.setState({ apply: reload });
  });
  // Both fail while offline, and are tried again at the next launch or check.
  worker.register().catch(() => undefined);
  setInterval(() => worker.update().catch(() => undefined), CHECK_EVERY_MS);
}

if (!__DEV__ && 'serviceWorker' in navigator) watchForBuilds();

/** What switches to a newer build, once one is ready. */
export function useAppUpdate(): (() => void) | null {
  return useUpdate(({ apply }) => apply);
}
