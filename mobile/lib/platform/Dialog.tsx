import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import type { CoverableProps, DialogProps } from './dialogProps';

export function Coverable({ covered, children }: CoverableProps): ReactElement {
  return (
    // Never flattened away, or covering it would move its native children to a new parent.
    <View collapsable={false} aria-hidden={covered} style={[styles.fill, covered && styles.inert]}>
      {children}
    </View>
  );
}

export function Dialog({ label, order, isTop, onClose, children }: DialogProps): ReactElement {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isTop) return undefined;
    // The latest listener is asked first, so this one comes before the navigator's.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [isTop]);
  return (
    <View
      collapsable={false}
      role={isTop ? 'dialog' : undefined}
      aria-label={isTop ? label : undefined}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { zIndex: order }]}
    >
      <Coverable covered={!isTop}>{children}</Coverable>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, inert: { pointerEvents: 'none' } });
