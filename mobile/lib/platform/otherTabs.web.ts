// The browser drops a tab's locks however that tab ends. It offers them only over HTTPS.
const locks: LockManager | undefined = navigator.locks;
const usedHere = new Set<string>();
let usedElsewhere = new Set<string | undefined>();

async function lookAtOtherTabs(): Promise<void> {
  const { held = [] } = (await locks?.query()) ?? {};
  usedElsewhere = new Set(held.map(({ name }) => name).filter((name) => !usedHere.has(name!)));
}

// A screen needs the answer as it opens, which is at launch or follows one of these. So the layout
// loads this module, ahead of any screen.
const look = (): void => void lookAtOtherTabs().catch(() => undefined);
for (const sign of ['focus', 'pointerdown', 'keydown', 'popstate']) {
  window.addEventListener(sign, look, { capture: true });
}
look();

/** Tells other tabs that this one is working on `name`, and returns how to stop. */
export function markInUse(name: string): () => void {
  let stop!: () => void;
  const stopped = new Promise<void>((resolve) => (stop = resolve));
  usedHere.add(name);
  locks
    ?.request(name, { mode: 'shared' }, () => stopped)
    .catch(() => undefined)
    .finally(() => usedHere.delete(name));
  return stop;
}

export const isInUseElsewhere = (name: string): boolean => usedElsewhere.has(name);
