import { memo, useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ReportLayout } from '@emw/core/report/blocks';
import { RowHeights } from '@/components/kit/visit/rowHeights';
import { colors, radius, space } from '@/constants/theme';
import { PreviewBlock } from './PreviewBlock';
import { estimatedHeightOf, piecesOf } from './previewPieces';

interface LongReportProps {
  layout: ReportLayout;
  columnStyle?: StyleProp<ViewStyle>;
}

/** A whole report that scrolls by itself, and draws only the part that is near. */
export const LongReport = memo(function LongReport({
  layout,
  columnStyle,
}: LongReportProps): ReactElement {
  const [pieces, heights] = useMemo(() => {
    const all = piecesOf(layout);
    return [all, new RowHeights(all.map((piece) => estimatedHeightOf(piece) + space.md))];
  }, [layout]);
  return (
    <FlatList
      role="article"
      aria-label={layout.title}
      tabIndex={0}
      data={pieces}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.piece,
            index === 0 && styles.top,
            index === pieces.length - 1 && styles.foot,
          ]}
          onLayout={({ nativeEvent }) => heights.measure(index, nativeEvent.layout.height)}
        >
          <PreviewBlock block={item} />
        </View>
      )}
      getItemLayout={(_, index) => heights.layoutOf(index)}
      initialNumToRender={5}
      maxToRenderPerBatch={6}
      windowSize={7}
      removeClippedSubviews={false}
      contentContainerStyle={[columnStyle, styles.joined]}
    />
  );
});

const styles = StyleSheet.create({
  joined: { gap: 0 },
  piece: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  foot: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
