import { type ReactElement, useCallback, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '@/app/routes';
import { StoryGrid } from '@/components/story/story-grid';
import { KIKO_HEIGHT_RATIO, StoryPrompt } from '@/components/story/story-prompt';
import { IconButton } from '@/components/ui/icon-button';
import { Landscape } from '@/components/ui/landscape';
import { LanguageButton } from '@/components/ui/language-button';
import { THEME } from '@/constants/theme';
import { STORY_KEYS, type StoryKey } from '@/content/enums';
import { createUtterance, type LineId } from '@/content/lines';
import { useActiveProfile } from '@/contexts/database-context';
import { useSpeech } from '@/hooks/use-speech';
import { useChildTranslation } from '@/hooks/use-translation';

const PROMPT_LINE_IDS: LineId[] = [
  'shared.pickStory',
  ...STORY_KEYS.map((storyKey): LineId => `story.${storyKey}.title`),
];

export function StoryPickerScreen({ navigation }: RootScreenProps<'StoryPicker'>): ReactElement {
  const language = useActiveProfile()?.activeLanguage ?? 'en';
  const t = useChildTranslation(language);
  const { speak, isSpeaking } = useSpeech();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const paddingTop = insets.top + THEME.space.sm;
  const paddingBottom = Math.max(insets.bottom, THEME.space.md);

  const speakPrompt = useCallback((): void => {
    void speak(createUtterance(language, PROMPT_LINE_IDS));
  }, [language, speak]);
  useEffect(speakPrompt, [speakPrompt]);

  // The screen still takes taps during its exit transition, when it is no longer focused.
  function startStory(storyKey: StoryKey): void {
    if (navigation.isFocused()) navigation.replace('Adventure', { mode: 'stories', storyKey });
  }

  return (
    <Landscape
      horizon={paddingTop + THEME.touchTarget.child + height * KIKO_HEIGHT_RATIO}
      hasHouse={false}
      testID="story-picker-screen"
    >
      <View style={[styles.content, { paddingTop, paddingBottom }]}>
        <View style={styles.topBar}>
          <IconButton
            icon="home"
            size="child"
            accessibilityLabel={t('common.home')}
            onPress={() => navigation.popTo('Home')}
            testID="story-picker-home-button"
          />
          <LanguageButton testID="story-picker-language-button" />
        </View>
        <StoryPrompt language={language} isSpeaking={isSpeaking} onPress={speakPrompt} />
        <StoryGrid language={language} onPress={startStory} />
      </View>
    </Landscape>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: THEME.space.sm,
    width: '100%',
    maxWidth: 900,
    alignSelf: 'center',
    paddingHorizontal: THEME.space.lg,
  },
  topBar: { flexDirection: 'row', justifyContent: 'space-between' },
});
