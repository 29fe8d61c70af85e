const color = {
  ink: '#1B2140',
  mutedText: '#566089',
  white: '#FFFFFF',
  paper: '#F0F6FF',
  sky: '#5C94FC',
  skyEdge: '#3A6BC8',
  skyTint: '#DCE9FF',
  /** Sky edge, darkened to a contrast of 4.5 on sky tint. */
  link: '#2F5FBF',
  accent: '#FF6B57',
  /** Error text; the accent color is too light for text. */
  danger: '#C0281B',
  /** Over the camera preview. */
  scrim: 'rgba(27, 33, 64, 0.68)',
  translucentInk: 'rgba(27, 33, 64, 0.5)',
  translucentWhite: 'rgba(255, 255, 255, 0.5)',
  transparent: 'transparent',
} as const;

/** The face and the bottom edge of a button, tile or card. */
const tone = {
  white: { face: color.white, edge: '#BFD3FB' },
  selected: { face: color.skyTint, edge: color.sky },
  primary: { face: '#FFCB2E', edge: '#E39A0B' },
  success: { face: '#3DD082', edge: '#1FA866' },
  coral: { face: '#FFE0DB', edge: '#FF9C8F' },
  yellow: { face: '#FFF1C2', edge: '#F5C84B' },
  purple: { face: '#E9E0FF', edge: '#B9A2F7' },
  orange: { face: '#FFE7CF', edge: '#F7B573' },
  blue: { face: '#DDF3FF', edge: '#86CDF5' },
  pink: { face: '#FFE0F0', edge: '#F79FCB' },
  mint: { face: '#DCF8EE', edge: '#7DDBB8' },
} as const;

export type Tone = keyof typeof tone;

export const THEME = {
  color,
  tone,
  border: { thin: 2, thick: 3, bottomEdge: 6 },
  radius: { card: 16, tile: 24, action: 28, pill: 999 },
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  /** Minimum touch target sizes, in dp. */
  touchTarget: { parent: 48, child: 64, tile: 96, capture: 120 },
  font: {
    medium: 'Fredoka_500Medium',
    semiBold: 'Fredoka_600SemiBold',
    bold: 'Fredoka_700Bold',
    korean: 'Jua_400Regular',
  },
  /** Content is centered at this width on tablets. */
  maxContentWidth: 640,
} as const;
