import type {TextStyle} from 'react-native';

export const colors = {
  surface: '#FFFFFF',
  canvas: '#F6F6F6',
  hairline: '#EEEEEE',
  fill: '#F1F1F1',
  /** Outlines a tinted surface, which is otherwise as light as the canvas. */
  tintOutline: 'rgba(0, 0, 0, 0.08)',
  border: '#8F8F8F',
  translucentSurface: 'rgba(255, 255, 255, 0.92)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  /** For outlines, pins and icons only: it is 2.5:1 against white. */
  accent: '#FF7F50',
  primary: '#C2410C',
  primaryTint: '#FFF4EF',
  text: '#222222',
  secondaryText: '#666666',
  inverseText: '#FFFFFF',
  success: '#166534',
  successTint: '#E3F5E9',
  warning: '#854D0E',
  warningTint: '#FFF6DB',
  danger: '#B91C1C',
  dangerTint: '#FDEDED',
  mapBackground: '#2B3530',
  doubt: '#FACC15',
  mapPosition: '#1D7BFF',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  neutral: {foreground: 'secondaryText', background: 'fill'},
  primary: {foreground: 'primary', background: 'primaryTint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
} as const satisfies Record<
  string,
  {foreground: ColorName; background: ColorName}
>;
export type Tone = keyof typeof tones;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {
  small: 8,
  control: 12,
  card: 16,
  sheet: 20,
  pill: 999,
} as const;

export const shadows = {
  card: '0 1px 4px rgba(0, 0, 0, 0.07)',
  floating: '0 2px 8px rgba(0, 0, 0, 0.22)',
} as const;

export const typography = {
  title: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  heading: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 22},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  detail: {fontSize: 14, lineHeight: 20},
  tag: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  caption: {fontSize: 12, lineHeight: 16},
} as const satisfies Record<string, TextStyle>;

/** Limits of the system's text size, which passes 300% on iOS. Pinned text cannot scroll. */
export const maxFontScales = {content: 2, pinned: 1.5, overMap: 1.3} as const;

export const MIN_TOUCH_SIZE = 44;
export const opacities = {pressed: 0.6, disabled: 0.45} as const;
