import { palette } from '@emw/core/brand';
import { Platform, type TextStyle } from 'react-native';

export const colors = {
  ...palette,
  onDark: palette.surface,
  onDarkMuted: '#D5EDCB',
  switchOff: '#858F89',
  glass: 'rgba(255, 255, 255, 0.12)',
  onDarkEdge: 'rgba(255, 255, 255, 0.24)',
  scrim: 'rgba(2, 24, 12, 0.55)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  header: [colors.night, colors.pine, colors.forest],
  rail: [colors.night, colors.pine],
  accent: [colors.lime, colors.green],
} as const;

/** Each meaning has an ink for text and icons, and a soft ground that the ink is readable on. */
export const tones = {
  neutral: { ink: colors.neutral, soft: colors.neutralSoft },
  success: { ink: colors.forest, soft: colors.mint },
  info: { ink: colors.info, soft: colors.infoSoft },
  warning: { ink: colors.warning, soft: colors.warningSoft },
  danger: { ink: colors.danger, soft: colors.dangerSoft },
} as const;

export type Tone = keyof typeof tones;

export const space = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export type SpaceName = keyof typeof space;

export const radius = {
  sm: 10,
  tile: 14,
  button: 16,
  input: 18,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  target: 48,
  button: 54,
  input: 56,
  icon: 20,
  rail: 224,
  wideFrom: 800,
  roomyFrom: 1000,
} as const;

export const maxWidths = { dialog: 520, form: 720, page: 1120, full: undefined } as const;

export const shadows = {
  card: '0 4px 14px rgba(6, 64, 26, 0.06)',
  floating: '0 8px 28px rgba(2, 24, 12, 0.16)',
  focusInvalid: `0 0 0 1px ${colors.danger}, 0 0 0 4px ${colors.dangerSoft}`,
  focus: `0 0 0 1px ${colors.forest}, 0 0 0 4px ${colors.divider}`,
} as const;

// Left alone, a browser draws the scripts that the typeface lacks, such as Cyrillic, with serifs.
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const fonts = {
  regular: family('PlusJakartaSans_400Regular'),
  medium: family('PlusJakartaSans_500Medium'),
  semibold: family('PlusJakartaSans_600SemiBold'),
  bold: family('PlusJakartaSans_700Bold'),
  extrabold: family('PlusJakartaSans_800ExtraBold'),
} as const;

export const typeScale = {
  display: { fontFamily: fonts.extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
