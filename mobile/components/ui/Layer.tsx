import { createContext, use, type ReactElement, type ReactNode } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- the app's only one
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { colors } from '@/constants/theme';
import { Coverable, Dialog } from '@/lib/platform/Dialog';
import { Portal, PortalRoot } from '@/lib/platform/Portal';
import { useFocusReturn, useOpenLayer, useOpenLayers, type OpenLayer } from './openLayers';

/** A screen is told only of the edges that the dock and the notices leave it. A layer meets all. */
const WindowInsets = createContext<EdgeInsets | null>(null);

interface LayerProps {
  label: string;
  /** Asked for by Android's Back, Escape, or a screen reader's gesture. */
  onClose: () => void;
  children: ReactNode;
}

function StackedDialog({
  layer,
  children,
  ...dialog
}: LayerProps & { layer: OpenLayer }): ReactElement | null {
  const layers = useOpenLayers();
  const insets = use(WindowInsets);
  // Waits for the layer below to let go of the focus, so that a field in this one can take it.
  if (!layers.includes(layer)) return null;
  return (
    <Dialog {...dialog} order={layer.order} isTop={layers.at(-1) === layer}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </Dialog>
  );
}

/**
 * Covers the whole app while it is mounted: the base of sheets, questions and the camera.
 * React Native's `Modal` is no substitute. On iOS each is a presented view controller, and when two
 * close or change places in one commit, one stays behind and swallows every touch.
 */
export function Layer(props: LayerProps): ReactElement {
  const layer = useOpenLayer();
  return (
    <Portal>
      <StackedDialog {...props} layer={layer} />
    </Portal>
  );
}

/**
 * Draws every `Layer` over the app, and keeps both clear of the keyboard. It must fill the window:
 * `KeyboardAvoidingView` takes its place in its parent for its place on the display.
 */
export function LayerHost({ children }: { children: ReactNode }): ReactElement {
  const layers = useOpenLayers();
  useFocusReturn(layers);
  return (
    <WindowInsets value={useSafeAreaInsets()}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PortalRoot>
            <Coverable covered={layers.length > 0}>{children}</Coverable>
          </PortalRoot>
        </View>
      </KeyboardAvoidingView>
    </WindowInsets>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.page } });
