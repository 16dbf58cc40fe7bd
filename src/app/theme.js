import {configureFonts, DefaultTheme} from 'react-native-paper';

// Each weight is a font file of its own. Asking for a fontWeight as well makes Android fall back to its own font.
const REGULAR = {fontFamily: 'AtkinsonHyperlegibleNext-Regular', fontWeight: 'normal'};
const SEMIBOLD = {fontFamily: 'AtkinsonHyperlegibleNext-SemiBold', fontWeight: 'normal'};
const BOLD = {fontFamily: 'AtkinsonHyperlegibleNext-Bold', fontWeight: 'normal'};

const TYPE = {
  result: {...BOLD, fontSize: 36, lineHeight: 42, fontVariant: ['tabular-nums']},
  heading: {...BOLD, fontSize: 24, lineHeight: 30},
  title: {...BOLD, fontSize: 19, lineHeight: 25},
  large: {...REGULAR, fontSize: 20, lineHeight: 28},
  strong: {...SEMIBOLD, fontSize: 16, lineHeight: 22},
  body: {...REGULAR, fontSize: 16, lineHeight: 22},
  label: {...SEMIBOLD, fontSize: 14, lineHeight: 20},
  small: {...REGULAR, fontSize: 14, lineHeight: 20},
};

// A tone is an ink, and the ground that sets it off. Red is kept for what is clinically critical.
const LIGHT = {
  dark: false,
  background: '#ffffff',
  onAction: '#ffffff',
  outline: '#768684',
  hairline: '#dde6e5',
  tones: {
    plain: {ink: '#14201f', ground: '#ffffff'},
    muted: {ink: '#4d5d5c', ground: '#eff4f3'},
    action: {ink: '#00696b', ground: '#ddf3f2'},
    good: {ink: '#1c6534', ground: '#e1f4e5'},
    caution: {ink: '#7d4e00', ground: '#fff1d2'},
    critical: {ink: '#b3141c', ground: '#fde7e6'},
  },
};

const DARK = {
  dark: true,
  background: '#0e1514',
  onAction: '#002f30',
  outline: '#758684',
  hairline: '#2c3938',
  tones: {
    plain: {ink: '#e2ebea', ground: '#182221'},
    muted: {ink: '#a8b8b6', ground: '#222e2d'},
    action: {ink: '#66d4d3', ground: '#103736'},
    good: {ink: '#8ad8a0', ground: '#15321f'},
    caution: {ink: '#f3c268', ground: '#392a0a'},
    critical: {ink: '#ff948d', ground: '#481413'},
  },
};

// Both themes start from Paper's default. Importing MD3DarkTheme would put all of Paper into the bundle.
function buildTheme({dark, background, onAction, outline, hairline, tones}) {
  return {
    ...DefaultTheme,
    dark,
    type: TYPE,
    tones,
    shadows: {card: '0 2px 6px rgba(0, 30, 30, 0.08)', floating: '0 4px 12px rgba(0, 0, 0, 0.28)'},
    fonts: configureFonts({config: {...REGULAR, letterSpacing: 0}}),
    colors: {
      ...DefaultTheme.colors,
      primary: tones.action.ink,
      onPrimary: onAction,
      background,
      onBackground: tones.plain.ink,
      surface: tones.plain.ground,
      onSurface: tones.plain.ink,
      surfaceVariant: tones.muted.ground,
      onSurfaceVariant: tones.muted.ink,
      inverseSurface: tones.plain.ink,
      inverseOnSurface: background,
      inversePrimary: tones.action.ground,
      outline,
      outlineVariant: hairline,
      error: tones.caution.ink,
      backdrop: 'rgba(0, 10, 10, 0.6)',
    },
    navigation: {
      dark,
      fonts: {regular: REGULAR, medium: SEMIBOLD, bold: BOLD, heavy: BOLD},
      colors: {
        primary: tones.action.ink,
        background,
        card: background,
        text: tones.plain.ink,
        border: hairline,
        notification: tones.action.ink,
      },
    },
  };
}

export const lightTheme = buildTheme(LIGHT);
export const darkTheme = buildTheme(DARK);
