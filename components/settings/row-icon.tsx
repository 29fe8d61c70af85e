import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { THEME, type Tone } from '@/constants/theme';

/** Below this window width ÷ font scale, the row's text needs the icon's space. */
const MIN_SCALED_WIDTH_DP = 260;

type Props = { name: IconName; tone: Tone };

export function RowIcon({ name, tone }: Props): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_SCALED_WIDTH_DP) return null;

  const { face, edge } = THEME.tone[tone];
  return (
    <View style={[styles.tile, { backgroundColor: face, borderColor: edge }]}>
      <Icon name={name} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: THEME.border.thin,
    borderRadius: 12,
  },
});
