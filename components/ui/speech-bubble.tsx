import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, type TextVariant } from '@/components/ui/app-text';
import { THEME } from '@/constants/theme';

const TAIL_RADIUS = 6;
const TAIL_STYLES = {
  bottomLeft: { borderBottomLeftRadius: TAIL_RADIUS },
  bottomRight: { borderBottomRightRadius: TAIL_RADIUS },
  topLeft: { borderTopLeftRadius: TAIL_RADIUS },
};

type Props = {
  text?: string;
  /** Use `heading` on parent screens. */
  variant?: TextVariant;
  typedText?: string;
  /** The square corner, which points at Kiko. */
  tail?: keyof typeof TAIL_STYLES;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Shown below the text. */
  children?: ReactNode;
};

export function SpeechBubble({
  text,
  variant = 'childBody',
  typedText,
  tail = 'bottomLeft',
  style,
  testID,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.bubble, TAIL_STYLES[tail], style]} testID={testID}>
      {text && (
        <AppText variant={variant} typedText={typedText}>
          {text}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    gap: THEME.space.sm,
    paddingHorizontal: THEME.space.lg,
    paddingVertical: THEME.space.md,
    borderWidth: THEME.border.thick,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.tile,
    backgroundColor: THEME.color.white,
  },
});
