import { useCallback, useLayoutEffect, useRef } from 'react';

/** The latest handler under one identity, so that a keystroke redraws none of the buttons using it. */
export function useStableCallback<Args extends unknown[]>(
  handler: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
