import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { chunk } from 'remeda';

import { THEME } from '@/constants/theme';

type Props<Item> = {
  items: readonly Item[];
  columnCount: number;
  gap?: number;
  /** Give the result `flexGrow: 1` to match the tallest cell of its row. */
  renderItem(item: Item): ReactNode;
};

/** Equal columns. A short last row keeps the column width. */
export function Grid<Item>({
  items,
  columnCount,
  gap = THEME.space.md,
  renderItem,
}: Props<Item>): ReactElement {
  return (
    <View style={{ gap }}>
      {chunk(items, columnCount).map((rowItems, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const item = rowItems[columnIndex];
            return (
              <View key={columnIndex} style={styles.cell}>
                {item !== undefined && renderItem(item)}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
});
