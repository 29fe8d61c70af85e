import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Picture } from '@/components/ui/picture';
import { THEME } from '@/constants/theme';

type Props = { remainingSeconds: number };

export function LockCountdown({ remainingSeconds }: Props): ReactElement {
  const { t } = useTranslation();
  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');

  return (
    <Card
      accessible
      role="timer"
      aria-label={t('gate.countdownLabel', { count: remainingSeconds })}
      tone="yellow"
      style={styles.card}
      testID="gate-countdown"
    >
      <Picture name="ui/hourglass" size={44} />
      <View style={styles.time}>
        <AppText variant="display" maxFontSizeMultiplier={1.1}>
          {`${minutes}:${seconds}`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    height: 72,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    borderWidth: THEME.border.thick,
  },
  // A fixed width, because the font's digits are proportional.
  time: { width: 112, alignItems: 'center' },
});
