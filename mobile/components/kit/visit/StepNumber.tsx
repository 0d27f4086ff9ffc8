import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { CheckIcon } from '@/constants/icons';
import { colors, radius, space } from '@/constants/theme';

/** A step's or an item's number, which becomes a tick once it is done. */
export function StepNumber({ number, done }: { number: number; done: boolean }): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, done && styles.done]}>
      {done ? (
        <CheckIcon color={colors.onDark} size={18} strokeWidth={3} />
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
  done: { backgroundColor: colors.forest },
});
