import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Kiko, type KikoPose } from '@/components/character/kiko';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import { THEME } from '@/constants/theme';

const MIN_REGULAR_WIDTH_DP = 360;

type Props = { text: string; pose: KikoPose; typedText?: string };

export function KikoQuestion({ text, pose, typedText }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_REGULAR_WIDTH_DP;

  return (
    <View style={styles.row}>
      <Kiko pose={pose} size={isCompact ? 80 : 116} />
      <SpeechBubble
        text={text}
        variant={isCompact ? 'label' : 'heading'}
        typedText={typedText}
        style={styles.bubble}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.sm },
  bubble: { flex: 1 },
});
