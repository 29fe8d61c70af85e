import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Kiko } from '@/components/character/kiko';
import { fitFontSize } from '@/components/ui/fit-font-size';
import { Confetti } from '@/components/ui/confetti';
import { Landscape } from '@/components/ui/landscape';
import { OutlinedTitle } from '@/components/ui/outlined-title';
import { THEME } from '@/constants/theme';

const MAX_KIKO_WIDTH_RATIO = 0.74;
const MAX_KIKO_SIZE_DP = 500;
const MAX_TITLE_SIZE_DP = 72;

type Props = {
  title: string;
  /** The part of `title` that a parent typed. */
  childName: string;
  isSpeaking: boolean;
  /** Shown below Kiko, who takes the height that they leave. */
  children: ReactNode;
};

/** Kiko cheering on the hills, under a title and confetti. */
export function Celebration({ title, childName, isSpeaking, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [kikoFrame, setKikoFrame] = useState<LayoutRectangle | null>(null);

  const kikoSize = Math.min(kikoFrame?.height ?? 0, width * MAX_KIKO_WIDTH_RATIO, MAX_KIKO_SIZE_DP);
  const verticalGap = height * 0.018;
  const titleSize = fitFontSize(title, {
    width: width - 2 * THEME.space.lg,
    minSize: 17,
    maxSize: Math.min(width * 0.1, height * 0.065, MAX_TITLE_SIZE_DP),
  });

  return (
    <Landscape
      horizon={kikoFrame ? kikoFrame.y + kikoFrame.height - kikoSize * 0.04 : '45%'}
      // On a phone Kiko would cover half of the house.
      hasHouse={width > THEME.maxContentWidth}
      testID="reward-screen"
    >
      <Confetti isLooping />
      <View
        style={[
          styles.content,
          {
            gap: verticalGap,
            paddingTop: insets.top + verticalGap,
            paddingBottom: Math.max(insets.bottom, THEME.space.md),
          },
        ]}
      >
        <OutlinedTitle
          text={title}
          typedText={childName}
          size={titleSize}
          numberOfLines={3}
          testID="reward-title"
        />
        <View style={styles.kikoFrame} onLayout={(event) => setKikoFrame(event.nativeEvent.layout)}>
          <Kiko pose="cheer" size={kikoSize} isSpeaking={isSpeaking} style={styles.kiko} />
        </View>
        {children}
      </View>
    </Landscape>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', paddingHorizontal: THEME.space.lg },
  kikoFrame: { flex: 1, alignSelf: 'stretch', alignItems: 'center' },
  kiko: { position: 'absolute', bottom: 0 },
});
