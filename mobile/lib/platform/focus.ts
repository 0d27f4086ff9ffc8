import { AccessibilityInfo, type GestureResponderEvent, type HostInstance } from 'react-native';

// A phone does not say where its screen reader is, so the control pressed last stands for that.
let pressed: HostInstance | undefined;

export function notePress(event?: GestureResponderEvent): void {
  pressed = event?.currentTarget as HostInstance | undefined;
}

/** Has a screen reader go on from this view. It can be given as a `ref`. */
export function readFrom(view?: HostInstance | null): void {
  if (!view) return;
  // A view that has only just been drawn or uncovered cannot take the focus yet.
  requestAnimationFrame(() => {
    if (view.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  });
}

/** Returns how to put the focus back where it is now. */
export function rememberFocus(): () => void {
  const opener = pressed;
  return () => readFrom(opener);
}
