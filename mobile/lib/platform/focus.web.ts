/** A browser knows where its focus is. */
export const notePress = (): void => undefined;

/** A browser's screen reader follows the focus into a dialog. */
export const readFrom = (): void => undefined;

/** Returns how to put the focus back where it is now. */
export function rememberFocus(): () => void {
  const opener = document.activeElement as HTMLElement | null;
  return () => opener?.focus();
}
