import type { Dispatch, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'remeda';

import { CountDots } from '@/components/adventure/count-dots';
import { NotThatButton } from '@/components/adventure/not-that-button';
import { useAdventureLayout } from '@/components/adventure/use-adventure-layout';
import { AppText } from '@/components/ui/app-text';
import { Flag } from '@/components/ui/flag';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { RaisedSurface } from '@/components/ui/raised-surface';
import { TapTarget } from '@/components/ui/tap-target';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { getLine } from '@/content/lines';
import { getVocabItem } from '@/content/vocabulary';
import { getNextLanguage } from '@/game/round/change-language';
import {
  canRejectName,
  type Attempt,
  type RoundEvent,
  type RoundState,
} from '@/game/round/round-state';
import { getWordLineId } from '@/game/round/script';
import { useChildTranslation } from '@/hooks/use-translation';

/** Height of everything in the column except the picture, on a regular and a compact screen. */
const RESERVED_HEIGHT_DP = { regular: 460, compact: 352 };
/** Average width of a character of the word, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

function getCardText({ task, vocabKey }: Attempt, language: Language): string {
  return task.count === null
    ? getVocabItem(vocabKey).words[language]
    : getLine(language, getWordLineId(task, vocabKey)).text;
}

type Props = { state: RoundState; match: Attempt; dispatch: Dispatch<RoundEvent> };

export function WordCard({ state, match, dispatch }: Props): ReactElement {
  const { language } = match.task;
  const t = useChildTranslation(language);
  const { isCompact, scale, columnWidth, bodyHeight } = useAdventureLayout();
  const nextLanguage = getNextLanguage(state.profile.languages, language);
  const text = getCardText(match, language);
  const translation = getCardText(match, nextLanguage);

  const cardWidth = Math.min(columnWidth - 2 * THEME.space.lg, 330 * scale);
  const innerWidth = cardWidth - 2 * THEME.space.lg;
  const reservedHeight = RESERVED_HEIGHT_DP[isCompact ? 'compact' : 'regular'];
  const pictureSize = clamp(bodyHeight - reservedHeight * scale, { min: 88, max: 210 * scale });
  const fontSize = Math.min(
    isCompact ? 36 : 48 * scale,
    innerWidth / (text.length * CHARACTER_WIDTH_RATIO),
  );
  const isCounting = state.phase === 'counting';

  return (
    <View style={[styles.card, { width: cardWidth }]}>
      <RaisedSurface
        radius={36}
        contentStyle={[styles.content, isCompact && styles.compactContent]}
      >
        <TapTarget
          accessibilityLabel={t('adventure.hearWord', { word: text })}
          onPress={() => dispatch({ type: 'wordReplayed', language })}
          style={styles.word}
          testID="word-card"
        >
          {(isPressed) => (
            <>
              <Picture
                name={`word/${match.vocabKey}`}
                size={pictureSize}
                style={isPressed && styles.pressed}
              />
              {!isCounting && (
                <AppText
                  variant="childWord"
                  size={fontSize}
                  align="center"
                  allowFontScaling={false}
                >
                  {text}
                </AppText>
              )}
            </>
          )}
        </TapTarget>
        {isCounting && (
          <CountDots
            state={state}
            maxWidth={innerWidth}
            maxDotSize={THEME.touchTarget.child * scale}
            onCount={(dotIndex) => dispatch({ type: 'dotCounted', dotIndex })}
          />
        )}
        {!isCounting && nextLanguage !== language && (
          <TapTarget
            accessibilityLabel={t('adventure.hearWord', { word: translation })}
            onPress={() => dispatch({ type: 'wordReplayed', language: nextLanguage })}
            testID="translation-button"
          >
            {(isPressed) => (
              <View
                style={[styles.translation, { maxWidth: innerWidth }, isPressed && styles.pressed]}
              >
                <Flag language={nextLanguage} size={26 * scale} />
                <AppText
                  variant="childBody"
                  size={20 * scale}
                  color={THEME.color.mutedText}
                  style={styles.translationText}
                >
                  {translation}
                </AppText>
                <Icon name="volume-high" size={20 * scale} color={THEME.color.skyEdge} />
              </View>
            )}
          </TapTarget>
        )}
      </RaisedSurface>
      {canRejectName(state) && (
        <NotThatButton
          language={language}
          onPress={() => dispatch({ type: 'nameRejected' })}
          style={styles.reject}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding holds "Not that", since Android ignores touches outside a parent's bounds.
  card: { paddingTop: 30, transform: [{ rotate: '-2deg' }] },
  content: { gap: THEME.space.sm, paddingTop: THEME.space.xl, paddingBottom: THEME.space.lg },
  compactContent: { gap: 0, paddingTop: 20, paddingBottom: THEME.space.sm },
  word: { alignSelf: 'stretch', alignItems: 'center' },
  pressed: { transform: [{ scale: 0.94 }] },
  translation: {
    minHeight: THEME.touchTarget.parent,
    flexDirection: 'row',
    alignItems: 'center',
    gap: THEME.space.sm,
    paddingHorizontal: THEME.space.md,
    borderRadius: THEME.radius.pill,
    backgroundColor: THEME.color.paper,
  },
  translationText: { flexShrink: 1 },
  reject: { position: 'absolute', top: 0, right: THEME.space.sm },
});
