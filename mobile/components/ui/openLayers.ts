import { useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { rememberFocus } from '@/lib/platform/focus';

export interface OpenLayer {
  /** A later layer lies over an earlier one. */
  order: number;
  /** Gives the focus back to the control that opened it. */
  restoreFocus(): void;
}

/** From the lowest to the top one. */
export const useOpenLayers = create<readonly OpenLayer[]>(() => []);

let opened = 0;

/** Counts among the open layers while the caller is mounted. */
export function useOpenLayer(): OpenLayer {
  // Numbered while rendering, since a layer inside another runs its effects first.
  const [layer] = useState(() => ({ order: ++opened, restoreFocus: rememberFocus() }));
  useLayoutEffect(() => {
    // Or typing would go on into a field that is covered.
    Keyboard.dismiss();
    useOpenLayers.setState((open) => [...open, layer].sort((a, b) => a.order - b.order), true);
    return () => useOpenLayers.setState((open) => open.filter((each) => each !== layer), true);
  }, [layer]);
  return layer;
}

/** A layer that takes another's place returns the focus to whatever opened the first. */
export function useFocusReturn(layers: readonly OpenLayer[]): void {
  const firstAtDepth = useRef<OpenLayer[]>([]);
  useLayoutEffect(() => {
    const firsts = firstAtDepth.current;
    const [lowestClosed] = firsts.splice(layers.length);
    lowestClosed?.restoreFocus();
    firsts.push(...layers.slice(firsts.length));
  }, [layers]);
}
