import { createFocusTrap } from 'focus-trap';
import { useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { CoverableProps, DialogProps } from './dialogProps';

const FILL = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' } as const;

export function Coverable({ covered, children }: CoverableProps): ReactElement {
  return (
    <div inert={covered} style={{ ...FILL, zIndex: 0 }}>
      {children}
    </div>
  );
}

export function Dialog({ label, order, isTop, onClose, children }: DialogProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const closeOnEscape = useEffectEvent(({ key, repeat, isComposing }: KeyboardEvent) => {
    if (key === 'Escape' && !repeat && !isComposing) onClose();
  });
  useLayoutEffect(() => {
    if (!isTop) return undefined;
    const trap = createFocusTrap(element.current!, {
      fallbackFocus: element.current!,
      delayInitialFocus: false,
      escapeDeactivates: false,
      returnFocusOnDeactivate: false,
      // A toast can be put away, and a hidden file input can be clicked.
      allowOutsideClick: true,
    }).activate();
    // Captured, because a text field keeps its keys from bubbling.
    const listener = (event: KeyboardEvent): void => closeOnEscape(event);
    document.addEventListener('keydown', listener, true);
    return () => {
      document.removeEventListener('keydown', listener, true);
      trap.deactivate();
    };
  }, [isTop]);
  const asDialog = isTop && { role: 'dialog', 'aria-modal': true, 'aria-label': label };
  return (
    <div
      {...asDialog}
      ref={element}
      tabIndex={-1}
      inert={!isTop}
      style={{ ...FILL, zIndex: order, outline: 'none' }}
    >
      {children}
    </div>
  );
}
