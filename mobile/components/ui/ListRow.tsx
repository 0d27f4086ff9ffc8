import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon, type IconType } from '@/constants/icons';
import { colors, sizes, space, type Tone } from '@/constants/theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Divider, Stack } from './Layout';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface ListRowProps extends Pick<TappableProps, 'onPress' | 'href' | 'disabled' | 'testID'> {
  title: string;
  subtitle?: string | null;
  icon?: IconType;
  tone?: Tone;
  /** A badge or a value. A button belongs here only when the row itself cannot be pressed. */
  trailing?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  children,
  ...press
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Stack grow style={styles.lines}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Stack>
      {trailing}
    </>
  );
  if (!press.onPress && !press.href)
    return (
      <View testID={press.testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Tappable
      {...press}
      style={[styles.row, press.disabled && styles.disabled]}
      hoverStyle={styles.hovered}
    >
      {content}
      <ChevronRightIcon color={colors.inputBorder} size={sizes.icon} />
    </Tappable>
  );
}

/** A card of rows with lines between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    outlineOffset: -3,
  },
  lines: { gap: 2 },
  hovered: { backgroundColor: colors.page },
  disabled: { opacity: 0.55 },
});
