import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { useChildTranslation } from '@/hooks/use-translation';

/** The height of a child-sized Button. */
const HOME_BUTTON_SIZE_DP = 80;

type Props = { language: Language; onHome(): void; onPlayAgain(): void };

export function RewardActions({ language, onHome, onPlayAgain }: Props): ReactElement {
  const t = useChildTranslation(language);

  return (
    <View style={styles.row}>
      <IconButton
        icon="home"
        size="child"
        radius={THEME.radius.action}
        accessibilityLabel={t('common.home')}
        onPress={onHome}
        style={styles.homeButton}
        testID="reward-home-button"
      />
      <Button
        label={t('reward.playAgain')}
        icon="play"
        size="child"
        onPress={onPlayAgain}
        style={styles.playAgainButton}
        testID="play-again-button"
      />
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
  homeButton: { width: HOME_BUTTON_SIZE_DP, height: HOME_BUTTON_SIZE_DP },
  playAgainButton: { flex: 1 },
});
