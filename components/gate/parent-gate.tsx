import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clamp } from 'remeda';

import { Kiko } from '@/components/character/kiko';
import { Keypad } from '@/components/gate/keypad';
import { LockCountdown } from '@/components/gate/lock-countdown';
import { Question } from '@/components/gate/question';
import { AppText } from '@/components/ui/app-text';
import { WindowShell } from '@/components/ui/window-shell';
import { THEME } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useGateChallenge } from '@/hooks/use-gate-challenge';

/** The title bar, the question, two lines of text and the spacing, in dp. */
const FIXED_CONTENT_HEIGHT = 276;
/** The height that the text gains at a font scale of 2, in dp. */
const TEXT_GROWTH_HEIGHT = 120;
const MIN_KIKO_SIZE = 64;
const MAX_KIKO_SIZE = 156;

type Props = { onPass(): void; onBack(): void };

export function ParentGate({ onPass, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const challenge = useGateChallenge(onPass);
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  // The whole keypad stays on screen; Kiko takes the height that is left.
  const textGrowth = (fontScale - 1) * TEXT_GROWTH_HEIGHT;
  const freeHeight = height - insets.top - insets.bottom - FIXED_CONTENT_HEIGHT - textGrowth;
  const keyHeight = clamp(freeHeight / 6.2, { min: 52, max: 80 });
  const kikoSize = Math.min(freeHeight - 4 * keyHeight, MAX_KIKO_SIZE);

  const isLocked = challenge.remainingLockSeconds > 0;
  const count = challenge.remainingTryCount;
  const triesText = t(challenge.hasFailed ? 'gate.incorrect' : 'gate.triesLeft', { count });
  const instruction = t(isLocked ? 'gate.locked' : 'gate.instruction');
  useAnnouncement(isLocked ? instruction : triesText);

  return (
    <WindowShell
      title={t('gate.title')}
      onBack={onBack}
      contentStyle={styles.content}
      testID="gate"
    >
      {kikoSize >= MIN_KIKO_SIZE && <Kiko pose={isLocked ? 'sleep' : 'think'} size={kikoSize} />}
      <AppText color={THEME.color.mutedText} align="center">
        {instruction}
      </AppText>
      {isLocked ? (
        <LockCountdown remainingSeconds={challenge.remainingLockSeconds} />
      ) : (
        <Question question={challenge.question} answer={challenge.answer} />
      )}
      <AppText
        variant="caption"
        color={challenge.hasFailed ? THEME.color.danger : undefined}
        align="center"
        style={styles.tries}
      >
        {isLocked ? t('gate.lockedHint') : triesText}
      </AppText>
      <Keypad
        keyHeight={keyHeight}
        isDisabled={isLocked}
        onDigit={challenge.enterDigit}
        onDelete={challenge.deleteDigit}
        onSubmit={challenge.submitAnswer}
      />
    </WindowShell>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: THEME.space.sm },
  tries: { marginBottom: THEME.space.sm },
});
