import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '@/components/ui/useIsWide';
import { sizes } from '@/constants/theme';
import { useRole } from '@/stores/session';
import { railFor, tabsFor, type Destination } from './destinations';

/** The firm's name, the link to More and the gaps between groups. */
const RAIL_FRAME = 168;
/** A lower rail scrolls, so that no count of waiting things is hidden. */
const FEWEST_LINKS = 7;

/** What the side rail or the dock has room for. The rest is under More. */
export function useShortcuts(): Destination[] {
  const role = useRole();
  const { top, bottom } = useSafeAreaInsets();
  const free = useWindowDimensions().height - top - bottom - RAIL_FRAME;
  const room = Math.max(FEWEST_LINKS, Math.floor(free / sizes.target));
  return useIsWide() ? railFor(role, room) : tabsFor(role);
}
