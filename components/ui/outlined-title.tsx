import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { THEME } from '@/constants/theme';

/** React Native has no text stroke, so ink copies are offset in a circle behind the text. */
const OUTLINE_ANGLES = Array.from({ length: 12 }, (_, index) => (index * Math.PI) / 6);

type Props = {
  text: string;
  size?: number;
  numberOfLines?: number;
  typedText?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** White, centered display text with an ink outline, for use over illustrations. */
export function OutlinedTitle({
  text,
  size = 38,
  numberOfLines = 2,
  typedText,
  style,
  testID,
}: Props): ReactElement {
  const outlineWidth = size / 11;
  const textProps = {
    variant: 'childWord',
    align: 'center',
    size,
    numberOfLines,
    typedText,
  } as const;

  return (
    <View style={[styles.container, style]}>
      {OUTLINE_ANGLES.map((angle) => (
        <AppText
          key={angle}
          {...textProps}
          aria-hidden
          style={[
            StyleSheet.absoluteFill,
            {
              transform: [
                { translateX: Math.cos(angle) * outlineWidth },
                { translateY: Math.sin(angle) * outlineWidth },
              ],
            },
          ]}
        >
          {text}
        </AppText>
      ))}
      <AppText {...textProps} role="heading" color={THEME.color.white} testID={testID}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
});
