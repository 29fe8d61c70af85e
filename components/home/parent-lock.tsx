import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { THEME } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';

const HOLD_DURATION_MS = 2000;
const MAX_HOLD_DRIFT_DP = 48;
/** How long the instruction stays after a press that was too short. */
const HINT_DURATION_MS = 2500;

type Props = { onOpen(): void };

/** Opens after a 2 s hold. The progress shows below the lock, clear of the finger. */
export function ParentLock({ onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const [status, setStatus] = useState<'idle' | 'holding' | 'released'>('idle');

  useEffect(() => {
    if (status !== 'released') return;
    const timer = setTimeout(() => setStatus('idle'), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function completeHold(): void {
    setStatus('idle');
    system.triggerHaptic('success');
    onOpen();
  }

  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_HOLD_DRIFT_DP)
    .shouldCancelWhenOutside(false)
    .onBegin(() => setStatus('holding'))
    .onStart(completeHold)
    .onFinalize(() => setStatus((previous) => (previous === 'holding' ? 'released' : previous)))
    .withTestId('parent-lock');

  return (
    <View>
      <GestureDetector gesture={hold}>
        <View
          accessible
          collapsable={false}
          role="button"
          aria-label={t('home.parentArea')}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onOpen}
          onAccessibilityTap={onOpen}
          style={[styles.lock, status === 'holding' && styles.heldLock]}
          testID="parent-lock"
        >
          <Icon name="lock-closed" size={22} color={THEME.color.white} />
        </View>
      </GestureDetector>
      {status !== 'idle' && (
        <Card style={styles.hint} testID="parent-lock-hint">
          <AppText variant="childLabel" size={15} align="center">
            {t('home.holdHint')}
          </AppText>
          <View style={styles.track}>
            {status === 'holding' && (
              <Animated.View
                style={[
                  styles.progress,
                  {
                    animationName: { from: { width: '0%' }, to: { width: '100%' } },
                    animationDuration: HOLD_DURATION_MS,
                    animationTimingFunction: 'linear',
                  },
                ]}
                testID="parent-lock-progress"
              />
            )}
          </View>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lock: {
    width: THEME.touchTarget.parent,
    height: THEME.touchTarget.parent,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.color.translucentInk,
  },
  heldLock: { backgroundColor: THEME.color.ink },
  hint: {
    position: 'absolute',
    top: 62,
    right: 0,
    width: 230,
    minHeight: 92,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  track: {
    height: 14,
    overflow: 'hidden',
    borderWidth: THEME.border.thin,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.color.skyTint,
  },
  progress: { height: '100%', backgroundColor: THEME.tone.primary.face },
});
