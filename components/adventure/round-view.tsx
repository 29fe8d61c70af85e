import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '@/app/routes';
import { FlyingSticker } from '@/components/adventure/flying-sticker';
import { PhaseView } from '@/components/adventure/phase-view';
import { TopBar } from '@/components/adventure/top-bar';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { Round } from '@/game/round/create-round';
import { findCurrentMatch, isRoundOver } from '@/game/round/round-state';
import type { ForegroundStatus } from '@/hooks/round/use-foreground';
import { useRound } from '@/hooks/round/use-round';
import { useRoundExit } from '@/hooks/round/use-round-exit';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = RootScreenProps<'Adventure'> & { round: Round; foregroundStatus: ForegroundStatus };

export function RoundView({ round, foregroundStatus, navigation, route }: Props): ReactElement {
  const isFocused = useIsFocused();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const controller = useRound(round, { foregroundStatus, isFocused, isConfirmingLeave });
  const { state, dispatch, blocker } = controller;
  const t = useChildTranslation(state.language);
  const cheeredMatch = state.phase === 'cheering' ? findCurrentMatch(state) : undefined;

  function leaveRound(): void {
    dispatch({ type: 'abandoned' });
  }

  function requestLeave(): void {
    // A round that cannot be played needs no confirmation.
    if (blocker) leaveRound();
    else setIsConfirmingLeave(true);
  }

  function handleBack(): void {
    if (state.phase === 'picking') dispatch({ type: 'pickerClosed' });
    else requestLeave();
  }

  useRoundExit(state, { navigation, route }, handleBack);

  return (
    <View style={styles.screen} testID="adventure-screen">
      <PhaseView
        controller={controller}
        onOpenSettings={() => navigation.navigate('Parent', { destination: 'systemSettings' })}
      />
      <TopBar
        state={state}
        onLeave={requestLeave}
        onChangeLanguage={(language) => dispatch({ type: 'languageChanged', language })}
      />
      {cheeredMatch && (
        <FlyingSticker
          vocabKey={cheeredMatch.vocabKey}
          taskIndex={state.taskIndex}
          taskCount={state.tasks.length}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingLeave && !isRoundOver(state.phase)}
        size="child"
        title={t('adventure.leave.title')}
        confirmLabel={t('adventure.leave.confirm')}
        confirmIcon="home"
        cancelLabel={t('adventure.leave.cancel')}
        cancelIcon="play"
        onConfirm={leaveRound}
        onCancel={() => setIsConfirmingLeave(false)}
        testID="leave-dialog"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
