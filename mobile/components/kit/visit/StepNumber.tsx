import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { CheckIcon, XIcon } from '@/constants/icons';
import { colors, radius, space } from '@/constants/theme';

interface StepNumberProps {
  number: number;
  done: boolean;
  failed?: boolean;
}

/** A step's or an item's number, which becomes a tick once it is done, or a cross if it failed. */
export function StepNumber({ number, done, failed }: StepNumberProps): ReactElement {
  const Icon = failed ? XIcon : CheckIcon;
  return (
    <View aria-hidden style={[styles.tile, done && styles.done, failed && styles.failed]}>
      {done ? (
        <Icon color={colors.onDark} size={18} strokeWidth={3} />
      ) : (
        <Text variant="label" color="forest">
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: space.xl,
    minHeight: space.xl,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.mint,
  },
  failed: { backgroundColor: colors.danger },
  done: { backgroundColor: colors.forest },
});
