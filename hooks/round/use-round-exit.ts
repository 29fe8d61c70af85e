import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { RootScreenProps } from '@/app/routes';
import { isRoundOver, listMatches, type RoundState } from '@/game/round/round-state';

/** Opens Reward or Home when the round is over. Until then, Android's back button calls `onBack`. */
export function useRoundExit(
  state: RoundState,
  { navigation, route }: RootScreenProps<'Adventure'>,
  onBack: () => void,
): void {
  const isOver = isRoundOver(state.phase);

  usePreventRemove(!isOver, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') onBack();
    else navigation.dispatch(action);
  });

  const exitRound = useEffectEvent(() => {
    if (state.phase === 'abandoned') return navigation.popTo('Home');
    const stickers = listMatches(state).map(({ vocabKey, task, saidAloud }) => ({
      vocabKey,
      language: task.language,
      saidAloud,
    }));
    navigation.replace('Reward', { adventure: route.params, stickers });
  });

  useEffect(() => {
    if (isOver) exitRound();
  }, [isOver]);
}
