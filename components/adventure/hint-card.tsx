import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/ui/picture';
import { PopIn } from '@/components/ui/pop-in';
import { RaisedSurface } from '@/components/ui/raised-surface';
import { THEME } from '@/constants/theme';
import { getVocabItem } from '@/content/vocabulary';
import { canAdultConfirm, getCurrentTask, type RoundState } from '@/game/round/round-state';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = { state: RoundState; size: number };

export function HintCard({ state, size }: Props): ReactElement {
  const { type, hintKey, language } = getCurrentTask(state);
  const t = useChildTranslation(language);
  // A mystery stays a silhouette until the adult has to know what to confirm.
  const isSecret = type === 'clue' && !canAdultConfirm(state);
  const word = isSecret ? '?' : getVocabItem(hintKey).words[language];

  return (
    <PopIn style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('adventure.hint', { word })}
        style={styles.tilt}
        testID="hint-card"
      >
        <RaisedSurface
          tone="yellow"
          radius={THEME.radius.tile}
          style={{ width: size, height: size }}
        >
          <Picture name={`word/${hintKey}`} size={size * 0.7} isSilhouette={isSecret} />
        </RaisedSurface>
        <Picture name="ui/lightBulb" size={size * 0.36} style={styles.badge} />
      </View>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  container: { marginLeft: 'auto' },
  tilt: { transform: [{ rotate: '4deg' }] },
  badge: { position: 'absolute', top: -14, right: -4 },
});
