import type { ReactElement, ReactNode, Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, maxWidths, space } from '@/constants/theme';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { useDocumentTitle } from './useDocumentTitle';
import { useIsWide } from './useIsWide';

export { goBack } from './ScreenHeader';

type ScreenWidth = 'form' | 'page' | 'full';

export interface ScreenProps extends HeaderProps {
  /** Stays under the header while the body scrolls: a search field, filters, progress. */
  pinned?: ReactNode;
  /** The main action, in a bar fixed to the bottom. */
  footer?: ReactNode;
  width?: ScreenWidth;
  /** Turn off for a body that scrolls by itself; give its list `useBodyStyle()`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => void;
  refreshing?: boolean;
  children?: ReactNode;
}

function useColumn(width: ScreenWidth): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  const gutter = useIsWide() ? space.xl : space.md;
  return {
    width: '100%',
    maxWidth: maxWidths[width],
    alignSelf: 'center',
    paddingLeft: gutter + left,
    paddingRight: gutter + right,
  };
}

/** The body's gutters, width and spacing, as a `contentContainerStyle`. */
export function useBodyStyle(width: ScreenWidth = 'page'): StyleProp<ViewStyle> {
  return [useColumn(width), styles.body, { paddingBottom: useSafeAreaInsets().bottom + space.lg }];
}

export function Screen({
  pinned,
  footer,
  width = 'page',
  scroll = true,
  scrollRef,
  onRefresh,
  refreshing = false,
  children,
  ...header
}: ScreenProps): ReactElement {
  useDocumentTitle(header.title);
  const wide = useIsWide();
  const column = useColumn(width);
  const body = useBodyStyle(width);
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={styles.screen}>
      <ScreenHeader {...header} column={column} />
      {pinned ? <View style={[column, styles.pinned]}>{pinned}</View> : null}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={body}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
                tintColor={colors.forest}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, 12) }]}>
          <View style={column}>
            <View style={[styles.actions, wide && styles.actionsWide]}>{footer}</View>
          </View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  pinned: { gap: space.sm, paddingVertical: space.sm },
  body: { gap: space.md, paddingTop: space.md },
  footer: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  actions: { gap: space.sm },
  actionsWide: { alignSelf: 'flex-end', width: '100%', maxWidth: 440 },
});
