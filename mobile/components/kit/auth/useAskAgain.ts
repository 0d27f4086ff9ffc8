import { useEffect, useEffectEvent } from 'react';
import { isOnline } from '@/stores/connection';

const EVERY_MS = 5000;

/** For someone who can only wait for another person: asks the server until the screen goes. */
export function useAskAgain(ask: () => void): void {
  const askNow = useEffectEvent(ask);
  useEffect(() => {
    const timer = setInterval(() => isOnline() && askNow(), EVERY_MS);
    return () => clearInterval(timer);
  }, []);
}
