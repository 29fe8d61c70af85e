import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Kiko } from '@/components/character/kiko';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import { TapTarget } from '@/components/ui/tap-target';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { getLine } from '@/content/lines';
import { useDatabaseSnapshot } from '@/contexts/database-context';
import { useChildTranslation } from '@/hooks/use-translation';

export const KIKO_HEIGHT_RATIO = 0.17;

type Props = { language: Language; isSpeaking: boolean; onPress(): void };

/** Kiko and the spoken invitation, which a tap replays. */
export function StoryPrompt({ language, isSpeaking, onPress }: Props): ReactElement {
  const t = useChildTranslation(language);
  const { soundOn } = useDatabaseSnapshot().settings;
  const { width, height } = useWindowDimensions();
  const { text } = getLine(language, 'shared.pickStory');

  return (
    <TapTarget
      accessibilityLabel={text}
      accessibilityHint={t('storyPicker.repeatHint')}
      onPress={onPress}
      style={styles.row}
      testID="story-prompt"
    >
      {(isPressed) => (
        <>
          <Kiko pose="wave" size={height * KIKO_HEIGHT_RATIO} isSpeaking={isSpeaking} />
          <SpeechBubble style={[styles.bubble, isPressed && styles.pressedBubble]}>
            <AppText
              variant={width > THEME.maxContentWidth ? 'childTitle' : 'childBody'}
              style={styles.text}
            >
              {text}
            </AppText>
            <Icon
              name={soundOn ? 'volume-high' : 'volume-mute'}
              size={28}
              color={THEME.color.skyEdge}
            />
          </SpeechBubble>
        </>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.xs },
  bubble: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: THEME.space.md },
  pressedBubble: { backgroundColor: THEME.color.skyTint },
  text: { flexShrink: 1 },
});
