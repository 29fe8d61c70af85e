import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = { language: Language; size: number; isRecognizing: boolean; onPress(): void };

export function SpotButton({ language, size, isRecognizing, onPress }: Props): ReactElement {
  const t = useChildTranslation(language);
  const label = t(isRecognizing ? 'adventure.looking' : 'adventure.spot');
  const iconSize = size * 0.4;

  return (
    <View style={styles.ring}>
      <RaisedPressable
        accessibilityLabel={label}
        onPress={onPress}
        tone="primary"
        radius={THEME.radius.pill}
        style={{ width: size, height: size }}
        testID="spot-button"
      >
        <View style={[styles.icon, { height: iconSize }]}>
          {isRecognizing ? (
            <ActivityIndicator size="large" color={THEME.color.ink} />
          ) : (
            <Icon name="camera" size={iconSize} />
          )}
        </View>
        <AppText
          variant="childTitle"
          size={size * (label.length > 9 ? 0.125 : 0.155)}
          allowFontScaling={false}
          align="center"
          numberOfLines={2}
          style={{ maxWidth: size * 0.8 }}
        >
          {label}
        </AppText>
      </RaisedPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 6,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.color.translucentWhite,
  },
  icon: { justifyContent: 'center' },
});
