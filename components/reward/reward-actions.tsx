import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'remeda';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = { language: Language; onHome(): void; onPlayAgain(): void };

/** The two buttons scale with the screen, so that the label fits on a 320 dp phone. */
export function RewardActions({ language, onHome, onPlayAgain }: Props): ReactElement {
  const t = useChildTranslation(language);
  const { width } = useWindowDimensions();
  const buttonHeight = clamp(width * 0.22, { min: THEME.touchTarget.child, max: 104 });
  const radius = buttonHeight / 3;

  return (
    <View style={[styles.row, { height: buttonHeight }]}>
      <RaisedPressable
        accessibilityLabel={t('common.home')}
        onPress={onHome}
        radius={radius}
        style={{ width: buttonHeight }}
        testID="reward-home-button"
      >
        <Icon name="home" size={buttonHeight * 0.46} />
      </RaisedPressable>
      <RaisedPressable
        accessibilityLabel={t('reward.playAgain')}
        onPress={onPlayAgain}
        tone="primary"
        radius={radius}
        style={styles.playAgainButton}
        contentStyle={styles.playAgainContent}
        testID="play-again-button"
      >
        <Icon name="play" size={buttonHeight * 0.42} />
        <AppText
          variant="childTitle"
          size={buttonHeight * 0.31}
          numberOfLines={2}
          allowFontScaling={false}
          style={styles.label}
        >
          {t('reward.playAgain')}
        </AppText>
      </RaisedPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: THEME.space.md,
    width: '100%',
    maxWidth: THEME.maxContentWidth,
    marginTop: THEME.space.xs,
  },
  playAgainButton: { flex: 1 },
  playAgainContent: {
    flexDirection: 'row',
    gap: THEME.space.sm,
    paddingHorizontal: THEME.space.sm,
  },
  label: { flexShrink: 1 },
});
