import { router, type Href } from 'expo-router';
import type { KeyboardEvent, MouseEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { notePress } from '@/lib/platform/focus';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  /** Opens this address, and is a real link in a browser. With `onPress` too, that runs instead. */
  href?: Href;
  style?: StyleProp<ViewStyle>;
  hoverStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const TICKED_ROLES: unknown[] = ['radio', 'checkbox', 'switch', 'tab'];

/** The base of everything that can be pressed: it shows the press, and works by keyboard. */
export function Tappable({
  href,
  onPress,
  role = href ? 'link' : 'button',
  style,
  hoverStyle,
  ...rest
}: TappableProps): ReactElement {
  function press(event: GestureResponderEvent): void {
    if (href && Platform.OS === 'web') {
      const click = event as unknown as MouseEvent;
      const opensElsewhere = click.metaKey || click.ctrlKey || click.shiftKey;
      if (opensElsewhere) return;
      click.preventDefault();
    }
    notePress(event);
    if (onPress) onPress();
    else if (href) router.push(href);
  }

  // react-native-web answers the space bar on buttons only.
  function pressOnSpace(event: KeyboardEvent): void {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  }

  const browserProps = Platform.OS === 'web' && {
    href: typeof href === 'string' && !rest.disabled ? href : undefined,
    onKeyDown: TICKED_ROLES.includes(role) ? pressOnSpace : undefined,
  };

  return (
    <Pressable
      {...rest}
      {...browserProps}
      role={role}
      onPress={press}
      style={({ pressed, hovered }) => [
        style,
        hovered && (hoverStyle ?? styles.hovered),
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.92 },
  pressed: { opacity: 0.7 },
});
