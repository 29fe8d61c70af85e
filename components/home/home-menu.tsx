import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HomeLayout } from '@/components/home/home-layout';
import { ModeTile, type TileRestriction } from '@/components/home/mode-tile';
import { AppText } from '@/components/ui/app-text';
import { Grid } from '@/components/ui/grid';
import { Picture } from '@/components/ui/picture';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import { MODES, type Language, type Mode } from '@/content/enums';
import { useChildTranslation } from '@/hooks/use-translation';

const GRID_MODES = MODES.filter((mode) => mode !== 'shuffle');

type Props = {
  language: Language;
  layout: HomeLayout;
  selectedMode: Mode | null;
  getRestriction(mode: Mode): TileRestriction | null;
  onSelectMode(mode: Mode): void;
  onOpenStickerBook(): void;
};

export function HomeMenu({
  language,
  layout,
  selectedMode,
  getRestriction,
  onSelectMode,
  onOpenStickerBook,
}: Props): ReactElement {
  const t = useChildTranslation(language);
  const { gap, menuWidth, tileWidth, actionHeight } = layout;

  function renderTile(mode: Mode): ReactElement {
    return (
      <ModeTile
        mode={mode}
        language={language}
        layout={layout}
        restriction={getRestriction(mode)}
        isSelected={mode === selectedMode}
        onPress={() => onSelectMode(mode)}
      />
    );
  }

  return (
    <View style={{ width: menuWidth, gap }}>
      <Grid items={GRID_MODES} columnCount={3} gap={gap} renderItem={renderTile} />
      <View style={[styles.actions, { gap }]}>
        <View style={styles.shuffle}>{renderTile('shuffle')}</View>
        <RaisedPressable
          accessibilityLabel={t('home.stickerBook')}
          onPress={onOpenStickerBook}
          radius={THEME.radius.action}
          style={{ width: tileWidth }}
          testID="open-sticker-book"
        >
          <Picture name="ui/stickerBook" size={actionHeight * 0.5} />
          <AppText
            variant="childLabel"
            size={Math.max(actionHeight * 0.19, 13)}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {t('home.stickerBook')}
          </AppText>
        </RaisedPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  shuffle: { flex: 1 },
  label: { maxWidth: '90%' },
});
