const sharedColors = {
  accent: '#F5B942',
  onAccent: '#1B2540',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C3CEE6',
  brand: '#27375A',
  black: '#000000',
  transparent: '#00000000',
};

export const COLORS_BY_SCHEME = {
  light: {
    ...sharedColors,
    background: '#F4F6FA',
    card: '#FFFFFF',
    fill: '#EAEEF5',
    border: '#E2E7F0',
    text: '#1B2540',
    textMuted: '#596580',
    header: '#27375A',
    headerControl: '#415072',
    primary: '#27375A',
    onPrimary: '#FFFFFF',
    private: '#4A5B82',
    rose: '#B83A64',
    teal: '#0B7470',
    violet: '#6B4BC4',
    amber: '#955A00',
    blue: '#1F62B8',
    success: '#1B7545',
    danger: '#BE3232',
    switchTrack: '#C3CBDB',
    toast: '#1B2540',
    backdrop: '#0F152480',
    shadow: '#1B254014',
  },
  dark: {
    ...sharedColors,
    background: '#0F1524',
    card: '#1A2236',
    fill: '#252F48',
    border: '#2B3652',
    text: '#EDF1F9',
    textMuted: '#A0ACC6',
    header: '#1D2945',
    headerControl: '#35425F',
    primary: '#B9CBF5',
    onPrimary: '#121A2E',
    private: '#A9B8DC',
    rose: '#F48FB0',
    teal: '#5CCFC6',
    violet: '#B7A1F5',
    amber: '#F0B860',
    blue: '#84B6F7',
    success: '#6BD39A',
    danger: '#F58C8C',
    switchTrack: '#46537A',
    toast: '#35425F',
    backdrop: '#000000A6',
    shadow: '#00000040',
  },
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {small: 8, control: 14, card: 20, sheet: 28, pill: 999};

export const typography = {
  display: {fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6},
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4},
  heading: {fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  label: {fontSize: 11, lineHeight: 14, fontWeight: '600'},
};

export const MIN_TOUCH_SIZE = 44;

/** The largest text scale in a control of fixed size, such as a tab or an avatar. */
export const MAX_COMPACT_FONT_SCALE = 1.2;

/** Returns the six-digit hex `color` at `opacity`. */
export function getTint(color, opacity = 0.12) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
