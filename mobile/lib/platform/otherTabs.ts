/** A phone runs one copy of the app. */
export const markInUse =
  (_name: string): (() => void) =>
  () =>
    undefined;

export const isInUseElsewhere = (_name: string): boolean => false;
