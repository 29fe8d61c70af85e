import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { fitFontSize } from '@/components/ui/fit-font-size';
import { Picture } from '@/components/ui/picture';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { getVocabItem } from '@/content/vocabulary';
import { useChildTranslation } from '@/hooks/use-translation';

/** Height divided by width. */
export const STICKER_ASPECT_RATIO = 1.22;
const WORD_INSET_DP = 12;

type Props = {
  vocabKey: string;
  language: Language;
  saidAloud: boolean;
  /** False shows a silhouette. */
  isEarned?: boolean;
  width: number;
  onPress(): void;
};

export function StickerCard({
  vocabKey,
  language,
  saidAloud,
  isEarned = true,
  width,
  onPress,
}: Props): ReactElement {
  const t = useChildTranslation(language);
  const word = getVocabItem(vocabKey).words[language];
  const earnedLabel = saidAloud ? t('reward.stickerSaidAloud', { word }) : word;
  const wordSize = fitFontSize(word, {
    width: width - WORD_INSET_DP,
    minSize: 9,
    maxSize: width * (word.includes(' ') ? 0.145 : 0.175),
  });

  return (
    <RaisedPressable
      accessibilityLabel={isEarned ? earnedLabel : t('stickerBook.stickerMissing', { word })}
      onPress={onPress}
      tone={isEarned ? 'white' : 'selected'}
      radius={width * 0.21}
      borderWidth={isEarned ? THEME.border.thick : 0}
      edgeHeight={isEarned ? THEME.border.bottomEdge : 0}
      style={{ width, height: width * STICKER_ASPECT_RATIO }}
      contentStyle={{ paddingTop: width * 0.06 }}
      testID={`sticker-${vocabKey}`}
    >
      <Picture name={`word/${vocabKey}`} size={width * 0.66} isSilhouette={!isEarned} />
      <View style={[styles.word, { height: width * 0.36 }]}>
        <AppText
          variant="childLabel"
          size={wordSize}
          color={isEarned ? THEME.color.ink : THEME.color.mutedText}
          align="center"
          numberOfLines={2}
          allowFontScaling={false}
          style={{ lineHeight: Math.round(wordSize * 1.15) }}
        >
          {word}
        </AppText>
      </View>
      {saidAloud && (
        <Picture
          name="ui/glowingStar"
          size={width * 0.38}
          style={[styles.star, { top: -width * 0.15, right: -width * 0.09 }]}
        />
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  word: { alignSelf: 'stretch', justifyContent: 'center' },
  star: { position: 'absolute' },
});
