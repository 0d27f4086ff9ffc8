import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** True on tablets and desktops, where the side rail, tables and centred dialogs are used. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}
