import { Children, type ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  useWindowDimensions,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { THEME } from '@/constants/theme';

export const MAX_PARENT_FONT_SCALE = 2;
/** Child screens do not scroll, and their text is also spoken. */
const MAX_CHILD_FONT_SCALE = 1.15;
const LINE_HEIGHT_RATIO = 1.25;
const HANGUL_PATTERN = /[\u1100-\u11FF\u3130-\u318F\uAC00-\uD7AF]/;
const SYSTEM_FONT_WEIGHTS = { medium: '500', semiBold: '600', bold: '700' } as const;

type FontWeight = keyof typeof SYSTEM_FONT_WEIGHTS;
type VariantStyle = { size: number; weight: FontWeight; isMuted?: true; isChildText?: true };

const VARIANTS = {
  display: { size: 44, weight: 'bold' },
  title: { size: 26, weight: 'bold' },
  heading: { size: 20, weight: 'semiBold' },
  label: { size: 17, weight: 'semiBold' },
  body: { size: 16, weight: 'medium' },
  caption: { size: 14, weight: 'medium', isMuted: true },
  /** Upper-case section title. */
  overline: { size: 13, weight: 'bold', isMuted: true },
  childWord: { size: 46, weight: 'bold', isChildText: true },
  childTitle: { size: 27, weight: 'bold', isChildText: true },
  childBody: { size: 21, weight: 'semiBold', isChildText: true },
  childLabel: { size: 17, weight: 'semiBold', isChildText: true },
} satisfies Record<string, VariantStyle>;

export type TextVariant = keyof typeof VARIANTS;

type Props = TextProps & {
  /** `child*` variants barely follow the system font scale; the others follow it to 200%. */
  variant?: TextVariant;
  /** Overrides the variant's font size; the line height follows. */
  size?: number;
  weight?: FontWeight;
  color?: string;
  align?: TextStyle['textAlign'];
  /** The part of the text that a user typed, such as a child's name. */
  typedText?: string;
};

/** Fredoka has no Hangul, and Jua has only the common syllables, so typed Hangul uses neither. */
export function getFontStyle(weight: FontWeight, text: string, typedText = ''): TextStyle {
  if (HANGUL_PATTERN.test(typedText)) return { fontWeight: SYSTEM_FONT_WEIGHTS[weight] };
  return { fontFamily: HANGUL_PATTERN.test(text) ? THEME.font.korean : THEME.font[weight] };
}

function scaleTextSize(style: TextStyle, scale: number): TextStyle {
  const { fontSize = 0, lineHeight = 0 } = style;
  return { ...style, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function AppText({
  variant = 'body',
  size,
  weight,
  color,
  align,
  typedText,
  allowFontScaling = true,
  maxFontSizeMultiplier,
  style,
  children,
  ...textProps
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const variantStyle: VariantStyle = VARIANTS[variant];
  const fontSize = size ?? variantStyle.size;
  const text = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
  const textStyle = StyleSheet.flatten<TextStyle>([
    getFontStyle(weight ?? variantStyle.weight, text, typedText),
    {
      fontSize,
      lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
      color: color ?? (variantStyle.isMuted ? THEME.color.mutedText : THEME.color.ink),
      textAlign: align,
    },
    variant === 'overline' && { textTransform: 'uppercase', letterSpacing: 0.6 },
    style,
  ]);
  const maxFontScale =
    maxFontSizeMultiplier ??
    (variantStyle.isChildText ? MAX_CHILD_FONT_SCALE : MAX_PARENT_FONT_SCALE);
  // Android does not apply `maxFontSizeMultiplier` to the line height, so the limit is applied here.
  const isScaleLimited = allowFontScaling && fontScale > maxFontScale;

  return (
    <Text
      allowFontScaling={allowFontScaling && !isScaleLimited}
      lineBreakStrategyIOS="hangul-word"
      style={isScaleLimited ? scaleTextSize(textStyle, maxFontScale) : textStyle}
      {...textProps}
    >
      {children}
    </Text>
  );
}
