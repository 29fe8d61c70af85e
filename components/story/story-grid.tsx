import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { chunk, clamp } from 'remeda';

import { StoryCard } from '@/components/story/story-card';
import { fitFontSize } from '@/components/ui/fit-font-size';
import { THEME } from '@/constants/theme';
import { type Language, STORY_KEYS, type StoryKey } from '@/content/enums';
import { getLine } from '@/content/lines';

const COLUMN_COUNT = 2;
/** Per card: its share of the screen's margins and the gap, its outline and its padding. */
const TITLE_INSET_DP = 36;

type Props = { language: Language; onPress(storyKey: StoryKey): void };

export function StoryGrid({ language, onPress }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const getTitle = (storyKey: StoryKey): string =>
    getLine(language, `story.${storyKey}.title`).text;
  const titleLimits = {
    width: width / COLUMN_COUNT - TITLE_INSET_DP,
    minSize: 12,
    maxSize: clamp(height * 0.025, { min: 16, max: 30 }),
  };
  const titleSize = Math.min(
    ...STORY_KEYS.map((storyKey) => fitFontSize(getTitle(storyKey), titleLimits)),
  );

  return (
    <View style={styles.grid}>
      {chunk(STORY_KEYS, COLUMN_COUNT).map((storyKeys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {storyKeys.map((storyKey) => (
            <StoryCard
              key={storyKey}
              storyKey={storyKey}
              title={getTitle(storyKey)}
              titleSize={titleSize}
              onPress={() => onPress(storyKey)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: THEME.space.md },
  row: { flex: 1, flexDirection: 'row', gap: THEME.space.md },
});
