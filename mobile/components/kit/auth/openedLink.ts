import { useUnstableGlobalHref } from 'expo-router';
import { useEffect } from 'react';

let link: string | null = null;
let hasBeenInside = false;

/**
 * Remembers a link that was opened while signed out. After a sign-out it remembers nothing: the
 * next person did not ask for the last one's screen.
 */
export function useRememberedLink(isInside: boolean): void {
  const href = useUnstableGlobalHref();
  useEffect(() => {
    hasBeenInside ||= isInside;
    link = hasBeenInside ? null : (link ?? href);
  }, [isInside, href]);
}

export const rememberedLink = (): string | null => link;
