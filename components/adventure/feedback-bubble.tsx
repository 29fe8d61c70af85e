import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { AppText } from '@/components/ui/app-text';
import { Picture, type PictureName } from '@/components/ui/picture';
import { PopIn } from '@/components/ui/pop-in';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import { THEME } from '@/constants/theme';
import { getLine } from '@/content/lines';
import { getFeedbackLineIds, type Feedback } from '@/game/round/script';
import type { Task } from '@/game/tasks/task';

const PICTURE_BY_KIND: Partial<Record<Feedback['kind'], PictureName>> = {
  hazard: 'ui/grownUp',
  unrecognized: 'ui/footprints',
  tooDark: 'ui/moon',
  blurry: 'ui/raisedHand',
  captureFailed: 'ui/camera',
};

type Props = { task: Task; feedback: Feedback };

export function FeedbackBubble({ task, feedback }: Props): ReactElement {
  const { isCompact, scale } = useAdventureLayout();
  const text = getFeedbackLineIds(task, feedback)
    .map((id) => getLine(task.language, id).text)
    .join(' ');

  return (
    <PopIn style={styles.container}>
      <SpeechBubble style={styles.bubble} testID="feedback-bubble">
        <View aria-live="polite" style={styles.row}>
          <Picture
            name={PICTURE_BY_KIND[feedback.kind] ?? `word/${feedback.vocabKey}`}
            size={isCompact ? 36 : 52 * scale}
          />
          <AppText variant="childBody" size={isCompact ? 16 : 20 * scale} style={styles.text}>
            {text}
          </AppText>
        </View>
      </SpeechBubble>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  bubble: { paddingHorizontal: THEME.space.md, paddingVertical: THEME.space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.sm },
  text: { flexShrink: 1 },
});
