import type { ReactElement } from 'react';
import { Image } from 'react-native';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('@/assets/mark.png')}
      style={{ width: size, height: size }}
    />
  );
}
