import type { TextStyle, ViewStyle } from 'react-native';

import type { ThemeName } from '../domain/settings';

export const COLORS = {
  background: '#0B0C10',
  surface: '#16181F',
  raised: '#21242E',
  selected: '#323644',
  border: '#2C303C',
  divider: '#23262F',
  track: '#3A3F4E',
  waveform: '#5C6273',
  letterbox: '#000000',
  overVideo: 'rgba(14, 15, 20, 0.84)',
  overVideoBorder: 'rgba(255, 255, 255, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  thumb: '#FFFFFF',
  textPrimary: '#F4F5F8',
  textSecondary: '#A6ACBB',
  textTertiary: '#868D9E',
  onAccent: '#0B0C10',
  onDestructive: '#FFFFFF',
  early: '#5CC8FF',
  late: '#FF7A7A',
  record: '#FF4D5E',
  destructive: '#D92D3F',
  /** For text and icons: `destructive` has a contrast below 4.5 on the surfaces. */
  error: '#FF7A7A',
} as const;

export const ACCENT_COLORS: Record<ThemeName, string> = {
  orange: '#FF8A3D',
  blue: '#4DA3FF',
  gray: '#B4BBCA',
  green: '#3DDC97',
  pink: '#FF6BAE',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADII = { control: 14, card: 20, sheet: 28, pill: 999 } as const;

export const GUTTER_PT = 16;
export const MIN_TOUCH_TARGET_PT = 44;
const MAX_CONTENT_WIDTH_PT = 640;
export const ANIMATION_DURATION_MS = 200;

/** Largest text scale inside a control that shares a row with others and cannot wrap. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** One family per weight: Android does not select a loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export const TEXT_STYLES = {
  hero: { fontFamily: FONT_FAMILIES.bold, fontSize: 56, lineHeight: 64, letterSpacing: -1 },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 15 },
  label: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** The translucent surface of a control that floats over the video. */
export const OVER_VIDEO_STYLE = {
  backgroundColor: COLORS.overVideo,
  // Unlike a border, an outline leaves the control's size unchanged.
  outlineColor: COLORS.overVideoBorder,
  outlineStyle: 'solid',
  outlineWidth: 1,
  outlineOffset: -1,
} as const satisfies ViewStyle;

/** Centers a column and limits its width on tablets and in landscape. */
export const READABLE_WIDTH_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH_PT,
  alignSelf: 'center',
} as const satisfies ViewStyle;
