import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { PopIn } from '@/components/ui/pop-in';
import { THEME } from '@/constants/theme';
import { listMatches, type RoundState } from '@/game/round/round-state';
import { useChildTranslation } from '@/hooks/use-translation';

/** Width of one star's slot, in dp. */
export const STAR_SLOT_WIDTH = 30;
/** Time from the start of a cheer until its sticker reaches the star. */
export const STICKER_FLIGHT_MS = 1200;
const STAR_SIZE = 26;

type Props = { state: RoundState };

export function ProgressStars({ state }: Props): ReactElement {
  const { phase, taskIndex, tasks } = state;
  const t = useChildTranslation(state.language);
  const isAwaitingCheer = phase === 'counting' || phase === 'naming' || phase === 'listening';
  const starIndexes = listMatches(state)
    .map((match) => match.taskIndex)
    .filter((index) => !(isAwaitingCheer && index === taskIndex));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('adventure.progress', {
        foundCount: starIndexes.length,
        taskCount: tasks.length,
      })}
      style={styles.pill}
      testID="progress-stars"
    >
      {tasks.map((_, index) => (
        <View key={index} style={styles.slot}>
          <Icon
            name="star"
            size={index < taskIndex ? STAR_SIZE / 2 : STAR_SIZE - 4}
            color={index === taskIndex ? THEME.color.white : THEME.color.translucentWhite}
          />
          {starIndexes.includes(index) && (
            <PopIn delayMs={STICKER_FLIGHT_MS} style={styles.star}>
              <Picture name="ui/star" size={STAR_SIZE + 4} />
            </PopIn>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    paddingHorizontal: THEME.space.sm,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.color.mutedText,
  },
  slot: { width: STAR_SLOT_WIDTH, height: 44, alignItems: 'center', justifyContent: 'center' },
  star: { position: 'absolute' },
});
