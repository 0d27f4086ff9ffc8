/** A phone has no way off a screen that the navigator does not see. */
export const guardBrowserExits =
  (_mayLeave: () => Promise<boolean>): (() => void) =>
  () =>
    undefined;
