import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** True on tablets and desktops, where the side rail and centred dialogs are used. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}

/** True where a table or two panes fit beside the side rail. */
export function useIsRoomy(): boolean {
  return useWindowDimensions().width >= sizes.roomyFrom;
}
