import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet } from 'react-native';

import { PICTURES } from '@/assets/pictures';
import { THEME } from '@/constants/theme';

/** Vocabulary keys are plain strings, so a test checks the names that contain one. */
export type PictureName = keyof typeof PICTURES | `${'word' | 'clue' | 'story'}/${string}`;

const SOURCE_BY_NAME: Partial<Record<PictureName, number>> = PICTURES;

type Props = {
  name: PictureName;
  /** Width and height, in dp. */
  size: number;
  style?: StyleProp<ImageStyle>;
  isSilhouette?: boolean;
};

/** Hidden from screen readers: the control or card around a picture carries its label. */
export function Picture({ name, size, style, isSilhouette = false }: Props): ReactElement {
  return (
    <Image
      testID={`picture-${name}`}
      source={SOURCE_BY_NAME[name]}
      contentFit="contain"
      tintColor={isSilhouette ? THEME.color.skyEdge : undefined}
      accessible={false}
      accessibilityLabel=""
      style={[{ width: size, height: size }, isSilhouette && styles.silhouette, style]}
    />
  );
}

const styles = StyleSheet.create({
  silhouette: { opacity: 0.35 },
});
