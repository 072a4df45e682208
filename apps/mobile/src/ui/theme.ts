import { useColorScheme, type TextStyle } from 'react-native';

const DARK_COLORS = {
  background: '#0E0F11',
  surface: '#191B1F',
  surfaceRaised: '#25282E',
  border: '#30343B',
  text: '#F5F4F0',
  textMuted: '#A0A5AF',
  accent: '#FF6B1F',
  onAccent: '#140A03',
  accentText: '#FF8A4C',
  accentSurface: '#38200F',
  gold: '#FFC83D',
  goldSurface: '#30270E',
  success: '#45D68A',
  successSurface: '#11301F',
  danger: '#FF7A7A',
  dangerSurface: '#3A1719',
  /** The fill of a live map pin. */
  live: '#45D68A',
  liveHalo: 'rgba(69, 214, 138, 0.28)',
  /** Text on an avatar, a court header or the brand colour. */
  onColor: '#FFFFFF',
  brand: '#E4560C',
  scrim: 'rgba(0, 0, 0, 0.6)',
  overlay: 'rgba(0, 0, 0, 0.35)',
  transparent: 'transparent',
};

export type ColorToken = keyof typeof DARK_COLORS;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorToken, string>;
}

const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS };

const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: {
    ...DARK_COLORS,
    background: '#F6F5F1',
    surface: '#FFFFFF',
    surfaceRaised: '#EBE9E3',
    border: '#DDDAD2',
    text: '#131417',
    textMuted: '#5C616B',
    accentText: '#B03F00',
    accentSurface: '#FFE8D9',
    gold: '#835C00',
    goldSurface: '#FFF0C2',
    success: '#0B6E3D',
    successSurface: '#D9F4E4',
    danger: '#B8232A',
    dangerSurface: '#FDE2E2',
    scrim: 'rgba(19, 20, 23, 0.45)',
  },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export const TONES = {
  neutral: { foreground: 'text', background: 'surfaceRaised' },
  accent: { foreground: 'accentText', background: 'accentSurface' },
  gold: { foreground: 'gold', background: 'goldSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const;

export type Tone = keyof typeof TONES;

export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 44;
export const MAX_FONT_SCALE = 2;
/** For a label that shares its row and cannot move to another. */
export const MAX_INLINE_FONT_SCALE = 1.5;
export const RADII = { card: 18, control: 14, tag: 8, pill: 999 };
export const FLOATING_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.22)';

// A weight is a separate family, because Android does not select among custom fonts by fontWeight.
export const TEXT_STYLES = {
  title: { fontFamily: 'BarlowCondensed_800ExtraBold', fontSize: 36, lineHeight: 40 },
  heading: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 24, lineHeight: 29 },
  number: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 24, lineHeight: 28, fontVariant: ['tabular-nums'] },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16, letterSpacing: 0.5 },
} satisfies Record<string, TextStyle>;

const AVATAR_COLORS = ['#B8432F', '#2F66B8', '#1F7A5C', '#7A4BB8', '#96601A', '#B03A72', '#24758C'] as const;
const COURT_COLORS = ['#17506A', '#1E5A44', '#7A2E22', '#44357A', '#1F3F7A', '#6B2A4D'] as const;

function selectColor(palette: readonly [string, ...string[]], id: string): string {
  const hash = Array.from(id).reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521, 0);
  return palette[hash % palette.length] ?? palette[0];
}

export function getAvatarColor(id: string): string {
  return selectColor(AVATAR_COLORS, id);
}

export function getCourtColor(id: string): string {
  return selectColor(COURT_COLORS, id);
}
