let guard: { here: string; steps: number; mayLeave(): Promise<boolean> } | undefined;

// Added at launch: a window calls its listeners in order, and this one must come before the router's.
window.addEventListener('popstate', async (event) => {
  if (!guard) return;
  event.stopImmediatePropagation();
  const { here, steps, mayLeave } = guard;
  if (location.href !== here) {
    guard.steps += 1;
    return history.forward();
  }
  guard.steps = 0;
  if (steps === 0 || !(await mayLeave())) return;
  guard = undefined;
  history.go(-steps);
});

/**
 * Asks before the browser's own Back, a reload or a closed tab, which the navigator cannot refuse.
 * Returns how to stop.
 */
export function guardBrowserExits(mayLeave: () => Promise<boolean>): () => void {
  const ask = (event: Event): void => event.preventDefault();
  guard = { here: location.href, steps: 0, mayLeave };
  window.addEventListener('beforeunload', ask);
  return () => {
    guard = undefined;
    window.removeEventListener('beforeunload', ask);
  };
}
