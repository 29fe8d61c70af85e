import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KikoPose } from '@/components/character/kiko';
import { StoryScene } from '@/components/story/story-scene';
import { AppText } from '@/components/ui/app-text';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME, type Tone } from '@/constants/theme';
import { STORIES } from '@/content/adventures';
import type { StoryKey } from '@/content/enums';

const COVERS: Record<StoryKey, { tone: Tone; pose: KikoPose }> = {
  picnic: { tone: 'yellow', pose: 'wave' },
  bath: { tone: 'blue', pose: 'idle' },
  bedtime: { tone: 'purple', pose: 'sleep' },
  birthday: { tone: 'pink', pose: 'cheer' },
};

type Props = { storyKey: StoryKey; title: string; titleSize: number; onPress(): void };

/** Shows the story's finished scene as its cover, and fills its share of a row. */
export function StoryCard({ storyKey, title, titleSize, onPress }: Props): ReactElement {
  const { tone, pose } = COVERS[storyKey];

  return (
    <RaisedPressable
      accessibilityLabel={title}
      onPress={onPress}
      tone={tone}
      radius={THEME.radius.tile}
      style={styles.card}
      contentStyle={styles.content}
      testID={`story-card-${storyKey}`}
    >
      <StoryScene
        storyKey={storyKey}
        foundKeys={STORIES[storyKey].stepKeys}
        pose={pose}
        style={styles.scene}
      />
      <View style={[styles.titleBar, { height: titleSize * 2.5 + THEME.space.md }]}>
        <AppText
          variant="childLabel"
          size={titleSize}
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
        >
          {title}
        </AppText>
      </View>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { alignItems: 'stretch' },
  scene: {
    flex: 1,
    borderTopLeftRadius: THEME.radius.tile - THEME.border.thick,
    borderTopRightRadius: THEME.radius.tile - THEME.border.thick,
  },
  titleBar: {
    justifyContent: 'center',
    paddingHorizontal: THEME.space.xs,
    borderTopWidth: THEME.border.thick,
    borderColor: THEME.color.ink,
  },
});
