import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundColumn } from '@/components/adventure/round-column';
import {
  MAX_PANEL_WIDTH_DP,
  useAdventureLayout,
} from '@/components/adventure/use-adventure-layout';
import { StoryScene } from '@/components/story/story-scene';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Confetti } from '@/components/ui/confetti';
import { PopIn } from '@/components/ui/pop-in';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import type { StoryKey } from '@/content/enums';
import { listMatches } from '@/game/round/round-state';
import type { RoundController } from '@/hooks/round/use-round';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = { controller: RoundController; storyKey: StoryKey };

/** The opening, the scene after each find, and the ending. */
export function StoryView({ controller, storyKey }: Props): ReactElement {
  const { state, dispatch, isSpeaking } = controller;
  const t = useChildTranslation(state.language);
  const { isCompact, scale } = useAdventureLayout();
  const isOpening = state.phase === 'storyOpening';
  const text = state.cue?.utterance.lines.map((line) => line.text).join(' ');

  return (
    <View style={styles.screen}>
      <StoryScene
        storyKey={storyKey}
        foundKeys={listMatches(state).map(({ vocabKey }) => vocabKey)}
        pose={isOpening ? 'wave' : 'cheer'}
        isSpeaking={isSpeaking}
        style={StyleSheet.absoluteFill}
      />
      <RoundColumn>
        {text && (
          <PopIn key={state.phase} style={styles.caption}>
            <SpeechBubble testID="story-caption">
              <AppText variant="childBody" size={isCompact ? 18 : 22 * scale}>
                {text}
              </AppText>
            </SpeechBubble>
          </PopIn>
        )}
        <Button
          label={t(isOpening ? 'adventure.letsGo' : 'common.continue')}
          icon="play"
          size="child"
          onPress={() => dispatch({ type: 'continued' })}
          style={styles.button}
          testID="continue-button"
        />
      </RoundColumn>
      {state.phase === 'storyEnding' && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  caption: { maxWidth: '100%', alignSelf: 'center' },
  button: { width: '100%', maxWidth: MAX_PANEL_WIDTH_DP, alignSelf: 'center', marginTop: 'auto' },
});
