import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { THEME } from '@/constants/theme';
import type { GateQuestion } from '@/game/parent-gate';

/** The figures are already large, and the row must fit a 320 dp screen. */
const MAX_FONT_SCALE = 1.1;

type Props = { question: GateQuestion; answer: string };

export function Question({ question, answer }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <AppText
        variant="display"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-label={t('gate.questionLabel', question)}
        testID="gate-question"
      >
        {`${question.left} × ${question.right} =`}
      </AppText>
      <View
        accessible
        aria-label={answer ? t('gate.answerLabel', { answer }) : t('gate.emptyAnswerLabel')}
        style={styles.answer}
        testID="gate-answer"
      >
        <AppText
          variant="display"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color={answer ? THEME.color.ink : THEME.color.sky}
        >
          {answer || '?'}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: THEME.space.md },
  answer: {
    width: 100,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: THEME.border.thick,
    borderColor: THEME.color.skyEdge,
    borderRadius: THEME.radius.card,
    backgroundColor: THEME.color.white,
  },
});
