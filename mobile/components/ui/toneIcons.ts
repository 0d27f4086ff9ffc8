import {
  CircleAlertIcon,
  CircleCheckIcon,
  CircleIcon,
  InfoIcon,
  TriangleAlertIcon,
  type IconType,
} from '@/constants/icons';
import type { Tone } from '@/constants/theme';

/** A status is never told by colour alone, so every tone has an icon to fall back on. */
export const toneIcons: Record<Tone, IconType> = {
  neutral: CircleIcon,
  success: CircleCheckIcon,
  info: InfoIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
};
