import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { THEME, type Tone } from '@/constants/theme';

type Props = { icon?: IconName; tone?: Tone };

/** A round mark that overhangs the top right corner of its parent. */
export function CornerBadge({ icon = 'checkmark', tone = 'success' }: Props): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: THEME.tone[tone].face }]}>
      <Icon name={icon} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -9,
    right: -7,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: THEME.border.thin,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.pill,
  },
});
