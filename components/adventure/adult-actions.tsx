import type { Dispatch, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
  const t = useChildTranslation(getCurrentTask(state).language);
  const canReject = canRejectName(state);
  const canConfirm = canAdultConfirm(state);
  if (!canReject && !canConfirm) return null;

  return (
    <View style={styles.row}>
      {canReject && (
        <Button
          label={t('adventure.notThat')}
          icon="arrow-undo"
          tone="white"
          size="small"
          onPress={() => dispatch({ type: 'nameRejected' })}
          testID="not-that-button"
        />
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
