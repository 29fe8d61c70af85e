import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelBars } from '@/components/adventure/level-bars';
import { RoundColumn } from '@/components/adventure/round-column';
import { Sunburst } from '@/components/adventure/sunburst';
import {
  MAX_PANEL_WIDTH_DP,
  useAdventureLayout,
} from '@/components/adventure/use-adventure-layout';
import { WordCard } from '@/components/adventure/word-card';
import { Kiko, type KikoPose } from '@/components/character/kiko';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Confetti } from '@/components/ui/confetti';
import { OutlinedTitle } from '@/components/ui/outlined-title';
import { Picture } from '@/components/ui/picture';
import { PopIn } from '@/components/ui/pop-in';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import { THEME } from '@/constants/theme';
import { getLine, type LineId } from '@/content/lines';
import type { Attempt, Phase, RoundState } from '@/game/round/round-state';
import { getModelLineId } from '@/game/round/script';
import type { RoundController } from '@/hooks/round/use-round';
import { useChildTranslation } from '@/hooks/use-translation';

const POSE_BY_PHASE: Partial<Record<Phase, KikoPose>> = { listening: 'listen', cheering: 'cheer' };

function getBubbleLineId({ phase, profile }: RoundState, { task, vocabKey }: Attempt): LineId {
  if (phase === 'counting') return 'shared.countWithMe';
  if (phase === 'naming' && task.count === null) return `word.${vocabKey}.name`;
  return getModelLineId(task, vocabKey, profile.speechLevel);
}

/** The title has two lines, and a name has up to 20 characters. */
function getCheerFontSize(name: string, isCompact: boolean): number {
  if (name.length > 12) return 20;
  return name.length > 7 || isCompact ? 28 : 40;
}

type Props = { controller: RoundController; match: Attempt };

/** From the match to the cheer: counting, naming, the say-back and the celebration. */
export function WordView({ controller, match }: Props): ReactElement {
  const { state, dispatch, sayBack, isSpeaking } = controller;
  const { phase, profile } = state;
  const { language } = match.task;
  const t = useChildTranslation(language);
  const { isCompact, scale } = useAdventureLayout();
  const isListening = phase === 'listening';
  const isCheering = phase === 'cheering';
  const lineText = getLine(language, getBubbleLineId(state, match)).text;
  const textSize = isCompact ? 17 : 22 * scale;
  // A single word is already on the card; the adult needs to read only a longer model.
  const showsLine = !isListening || profile.speechLevel !== 'firstWords' || !sayBack.isMetering;
  const showsTitle = isListening && !(isCompact && showsLine && sayBack.isMetering);

  return (
    <Sunburst isBright={isCheering}>
      <StatusBar style="light" />
      <RoundColumn>
        <View style={styles.stage}>
          <PopIn>
            <WordCard state={state} match={match} dispatch={dispatch} />
          </PopIn>
          <View style={[styles.kikoRow, { height: isCompact ? 108 : 150 * scale }]}>
            <Kiko
              pose={POSE_BY_PHASE[phase] ?? 'wave'}
              size={isCompact ? 100 : 144 * scale}
              isSpeaking={isSpeaking}
            />
            <SpeechBubble style={[styles.bubble, isCompact && styles.compactBubble]}>
              {showsTitle && (
                <AppText variant="childTitle" size={textSize + 2}>
                  {t('adventure.yourTurn')}
                </AppText>
              )}
              {showsLine && (
                <AppText variant="childBody" size={showsTitle ? textSize - 3 : textSize}>
                  {lineText}
                </AppText>
              )}
              {sayBack.isMetering && (
                <LevelBars level={sayBack.level} label={t('adventure.listening')} />
              )}
            </SpeechBubble>
          </View>
        </View>
        <View style={styles.footer}>
          {isListening && (
            <Button
              label={t('adventure.said')}
              leading={<Picture name="ui/thumbsUp" size={42} />}
              tone="success"
              size="child"
              onPress={() => dispatch({ type: 'sayBackConfirmed' })}
              testID="said-button"
            />
          )}
          {isCheering && (
            <PopIn>
              <OutlinedTitle
                text={t('adventure.cheer', { name: profile.name })}
                typedText={profile.name}
                size={getCheerFontSize(profile.name, isCompact)}
                testID="cheer-title"
              />
            </PopIn>
          )}
        </View>
      </RoundColumn>
      {isCheering && <Confetti />}
    </Sunburst>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  kikoRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: THEME.space.sm },
  bubble: { gap: THEME.space.xs },
  compactBubble: { gap: 0, paddingVertical: THEME.space.xs, paddingHorizontal: THEME.space.md },
  footer: {
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH_DP,
    height: 80,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
