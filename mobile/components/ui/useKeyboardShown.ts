import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const listeners = events.map((event) => Keyboard.addListener(event, onChange));
  return () => listeners.forEach((listener) => listener.remove());
}

/** Always false in a browser. */
export const useKeyboardShown = (): boolean =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
