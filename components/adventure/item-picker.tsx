import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { RoundColumn } from '@/components/adventure/round-column';
import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Landscape } from '@/components/ui/landscape';
import { Picture } from '@/components/ui/picture';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import { listAnswerItems, type Task } from '@/game/tasks/task';
import { useChildTranslation } from '@/hooks/use-translation';

const MIN_TILE_WIDTH = 96;
const TILE_GAP = THEME.space.sm;
const GRID_PADDING = THEME.space.md;

type Props = { task: Task; onPick(vocabKey: string): void; onClose(): void };

/** The adult names the find of an open task. */
export function ItemPicker({ task, onPick, onClose }: Props): ReactElement {
  const t = useChildTranslation(task.language);
  const { columnWidth, scale } = useAdventureLayout();
  const items = useMemo(() => listAnswerItems(task), [task]);
  const gridWidth = columnWidth - 2 * (GRID_PADDING + THEME.border.thick);
  const columnCount = Math.max(3, Math.floor(gridWidth / (MIN_TILE_WIDTH * scale + TILE_GAP)));
  const tileWidth = (gridWidth + TILE_GAP) / columnCount - TILE_GAP;

  return (
    <Landscape>
      <RoundColumn testID="item-picker">
        <View style={styles.window}>
          <View style={styles.titleBar}>
            <AppText variant="childBody" weight="bold" role="heading" style={styles.title}>
              {t('adventure.pickerTitle')}
            </AppText>
            <IconButton
              icon="close"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
              testID="picker-close"
            />
          </View>
          <FlatList
            key={columnCount}
            data={items}
            numColumns={columnCount}
            contentContainerStyle={styles.grid}
            columnWrapperStyle={styles.row}
            renderItem={({ item, index }) => {
              const word = item.words[task.language];
              return (
                <RaisedPressable
                  accessibilityLabel={word}
                  onPress={() => onPick(item.key)}
                  tone={index === 0 ? 'yellow' : 'white'}
                  borderWidth={THEME.border.thin}
                  style={{ width: tileWidth, minHeight: tileWidth * 1.1 }}
                  contentStyle={styles.tile}
                  testID={`picker-item-${item.key}`}
                >
                  <Picture name={`word/${item.key}`} size={tileWidth * 0.6} />
                  <AppText
                    variant="childLabel"
                    size={tileWidth * (word.length > 10 ? 0.125 : 0.155)}
                    align="center"
                  >
                    {word}
                  </AppText>
                </RaisedPressable>
              );
            }}
          />
        </View>
      </RoundColumn>
    </Landscape>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: THEME.border.thick,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.action,
    backgroundColor: THEME.color.paper,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: THEME.space.sm,
    padding: THEME.space.sm,
    paddingLeft: THEME.space.lg,
    borderBottomWidth: THEME.border.thick,
    borderColor: THEME.color.ink,
    backgroundColor: THEME.color.white,
  },
  title: { flex: 1 },
  grid: { gap: TILE_GAP, padding: GRID_PADDING },
  row: { gap: TILE_GAP },
  tile: { gap: 2, paddingVertical: THEME.space.xs },
});
