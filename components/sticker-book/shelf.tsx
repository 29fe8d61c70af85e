import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RaisedSurface } from '@/components/ui/raised-surface';
import { THEME } from '@/constants/theme';

const GAP_DP = THEME.space.md;
const PADDING_DP = THEME.space.lg;

export function getShelfItemWidth(shelfWidth: number, itemCount: number): number {
  return Math.floor((shelfWidth - 2 * PADDING_DP - (itemCount - 1) * GAP_DP) / itemCount);
}

type Props = { children: ReactNode };

/** A row of stickers standing on a board. */
export function Shelf({ children }: Props): ReactElement {
  return (
    <View style={styles.shelf}>
      <View style={styles.items}>{children}</View>
      <RaisedSurface tone="primary" radius={7} edgeHeight={4} style={styles.board} />
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingTop: THEME.space.xl },
  items: { flexDirection: 'row', gap: GAP_DP, paddingHorizontal: PADDING_DP },
  board: { height: 18, marginTop: -THEME.border.thick, marginHorizontal: THEME.space.sm },
});
