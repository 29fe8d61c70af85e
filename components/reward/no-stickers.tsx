import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Picture } from '@/components/ui/picture';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { getLine } from '@/content/lines';

type Props = { language: Language };

/** Replaces the stickers after a round in which every task was skipped. */
export function NoStickers({ language }: Props): ReactElement {
  return (
    <SpeechBubble tail="topLeft" style={styles.bubble} testID="reward-no-stickers">
      <Picture name="mode/explore" size={72} />
      <AppText variant="childTitle" style={styles.text}>
        {getLine(language, 'shared.findMore').text}
      </AppText>
    </SpeechBubble>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: THEME.space.lg,
    maxWidth: 320,
    marginVertical: THEME.space.xl,
    paddingVertical: THEME.space.xl,
  },
  text: { flexShrink: 1 },
});
