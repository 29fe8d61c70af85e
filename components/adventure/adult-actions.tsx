import type { Dispatch, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotThatButton } from '@/components/adventure/not-that-button';
import { Button } from '@/components/ui/button';
import { THEME } from '@/constants/theme';
import {
  canAdultConfirm,
  canRejectName,
  getCurrentTask,
  type RoundEvent,
  type RoundState,
} from '@/game/round/round-state';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = { state: RoundState; dispatch: Dispatch<RoundEvent> };

/** "Not that" below Kiko's answer, and "We found it!", each while it applies. */
export function AdultActions({ state, dispatch }: Props): ReactElement | null {
  const { language } = getCurrentTask(state);
  const t = useChildTranslation(language);
  const canReject = canRejectName(state);
  const canConfirm = canAdultConfirm(state);
  if (!canReject && !canConfirm) return null;

  return (
    <View style={styles.row}>
      {canReject && (
        <NotThatButton language={language} onPress={() => dispatch({ type: 'nameRejected' })} />
      )}
      {canConfirm && (
        <Button
          label={t('adventure.found')}
          icon="checkmark-circle"
          tone="success"
          size="small"
          onPress={() => dispatch({ type: 'adultConfirmed' })}
          style={styles.foundButton}
          testID="found-button"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: THEME.space.sm },
  foundButton: { flexShrink: 1, marginLeft: 'auto' },
});
