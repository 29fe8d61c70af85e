import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureCard } from '@/components/adventure/picture-card';
import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Picture } from '@/components/ui/picture';
import { THEME } from '@/constants/theme';
import type { RoundController } from '@/hooks/round/use-round';
import { useChildTranslation } from '@/hooks/use-translation';

const RULES = [
  { picture: 'ui/grownUp', textKey: 'adventure.safety.grownUp', tone: 'yellow' },
  { picture: 'ui/footprints', textKey: 'adventure.safety.walk', tone: 'blue' },
] as const;

type Props = { controller: RoundController };

export function SafetyCard({ controller }: Props): ReactElement {
  const { state, dispatch, isSpeaking } = controller;
  const t = useChildTranslation(state.language);
  const { isCompact, scale } = useAdventureLayout();

  return (
    <PictureCard
      pose="wave"
      isSpeaking={isSpeaking}
      testID="safety-card"
      action={
        <Button
          label={t('adventure.letsGo')}
          icon="play"
          size="child"
          onPress={() => dispatch({ type: 'continued' })}
          testID="continue-button"
        />
      }
    >
      {RULES.map(({ picture, textKey, tone }) => (
        <View key={textKey} style={styles.rule}>
          <View style={[styles.badge, { backgroundColor: THEME.tone[tone].face }]}>
            <Picture name={picture} size={isCompact ? 56 : 72 * scale} />
          </View>
          <AppText variant="childBody" size={isCompact ? 20 : 24 * scale} style={styles.text}>
            {t(textKey)}
          </AppText>
        </View>
      ))}
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  rule: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: THEME.space.lg },
  badge: { padding: THEME.space.md, borderRadius: THEME.radius.tile },
  text: { flex: 1 },
});
