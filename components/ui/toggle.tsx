import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { TapTarget } from '@/components/ui/tap-target';
import { THEME } from '@/constants/theme';

const THUMB_TRAVEL_DP = 22;

type Props = {
  value: boolean;
  onValueChange(value: boolean): void;
  accessibilityLabel: string;
  isDisabled?: boolean;
  testID?: string;
};

/** An on/off switch, usually the `trailing` of a ListRow. */
export function Toggle({ value, onValueChange, ...tapProps }: Props): ReactElement {
  return (
    <TapTarget
      {...tapProps}
      role="switch"
      isSelected={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? THUMB_TRAVEL_DP : 0 }],
              transitionProperty: 'transform',
              transitionDuration: 140,
            },
          ]}
        >
          {value && <Icon name="checkmark" size={16} />}
        </Animated.View>
      </View>
    </TapTarget>
  );
}

const outline = {
  borderWidth: THEME.border.thin,
  borderColor: THEME.color.ink,
  borderRadius: THEME.radius.pill,
};

const styles = StyleSheet.create({
  target: { minHeight: THEME.touchTarget.parent, justifyContent: 'center' },
  track: { ...outline, width: 56, padding: 2, backgroundColor: THEME.color.skyTint },
  activeTrack: { backgroundColor: THEME.tone.success.face },
  thumb: {
    ...outline,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: THEME.color.white,
  },
});
