import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HomeLayout } from '@/components/home/home-layout';
import { AppText } from '@/components/ui/app-text';
import { CornerBadge } from '@/components/ui/corner-badge';
import { fitFontSize } from '@/components/ui/fit-font-size';
import { Picture } from '@/components/ui/picture';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME, type Tone } from '@/constants/theme';
import type { Language, Mode } from '@/content/enums';
import { useChildTranslation } from '@/hooks/use-translation';

const TONE_BY_MODE: Record<Mode, Tone> = {
  colors: 'coral',
  clothes: 'yellow',
  body: 'purple',
  furniture: 'orange',
  explore: 'white',
  mystery: 'blue',
  stories: 'pink',
  numbers: 'mint',
  letters: 'yellow',
  shuffle: 'primary',
};
/** The width that the outline, the padding and the gap take from a label. */
const TILE_INSET_DP = 10;
const WIDE_INSET_DP = 28;
const RESTRICTIONS = {
  locked: { icon: 'lock-closed', labelKey: 'home.lockedTile' },
  cameraOff: { icon: 'videocam-off', labelKey: 'home.cameraOffTile' },
} as const;

export type TileRestriction = keyof typeof RESTRICTIONS;

type Props = {
  mode: Mode;
  language: Language;
  layout: HomeLayout;
  restriction: TileRestriction | null;
  /** Tapped, and about to open. */
  isSelected: boolean;
  onPress(): void;
};

/** Shuffle is a wide button; every other mode is a tile. */
export function ModeTile({
  mode,
  language,
  layout,
  restriction,
  isSelected,
  onPress,
}: Props): ReactElement {
  const t = useChildTranslation(language);
  const label = t(`common.mode.${mode}`);
  const isWide = mode === 'shuffle';
  const { tileWidth, tileHeight, actionHeight } = layout;
  const height = isWide ? actionHeight : tileHeight;
  const pictureSize = isWide ? height * 0.62 : Math.min(tileWidth * 0.64, height * 0.55);
  const fontSize = fitFontSize(label, {
    width: isWide ? tileWidth * 2 - pictureSize - WIDE_INSET_DP : tileWidth - TILE_INSET_DP,
    minSize: 12,
    maxSize: isWide ? Math.min(height * 0.33, tileWidth * 0.25) : Math.min(tileWidth * 0.15, 28),
  });

  return (
    <RaisedPressable
      accessibilityLabel={
        restriction ? t(RESTRICTIONS[restriction].labelKey, { mode: label }) : label
      }
      onPress={onPress}
      tone={TONE_BY_MODE[mode]}
      radius={isWide ? THEME.radius.action : THEME.radius.tile}
      style={[styles.tile, { height }, isSelected && styles.selected]}
      contentStyle={isWide ? styles.wideContent : styles.content}
      testID={`tile-${mode}`}
    >
      <View style={restriction && styles.restrictedPicture}>
        <Picture name={`mode/${mode}`} size={pictureSize} />
      </View>
      <AppText
        variant={isWide ? 'childTitle' : 'childLabel'}
        size={fontSize}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
      {restriction && <CornerBadge icon={RESTRICTIONS[restriction].icon} tone="white" />}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  selected: { transform: [{ scale: 1.06 }] },
  content: { gap: THEME.space.xs, paddingHorizontal: 2 },
  wideContent: { flexDirection: 'row', gap: THEME.space.md, paddingHorizontal: THEME.space.sm },
  restrictedPicture: { opacity: 0.45 },
  label: { flexShrink: 1, maxWidth: '100%' },
});
