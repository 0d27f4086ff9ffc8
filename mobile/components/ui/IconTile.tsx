import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconType } from '@/constants/icons';
import { radius, tones, type Tone } from '@/constants/theme';

export function IconTile({
  icon: Icon,
  tone = 'success',
}: {
  icon: IconType;
  tone?: Tone;
}): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].soft }]}>
      <Icon color={tones[tone].ink} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
});
