/** What switches to a newer build, once one is ready. A phone app is updated by its store. */
export function useAppUpdate(): (() => void) | null {
  return null;
}
