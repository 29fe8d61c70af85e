import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountCaption, formatCounts } from '@/components/dashboard/count-caption';
import { WordRow } from '@/components/dashboard/word-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Picture } from '@/components/ui/picture';
import { TextButton } from '@/components/ui/text-button';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import type { FocusWordProgress } from '@/game/progress/overall-progress';

const STATUS_ICON_SIZE = 28;

type Props = {
  words: FocusWordProgress[];
  language: Language;
  onPractice(): void;
  onEdit(): void;
};

export function FocusWords({ words, language, onPractice, onEdit }: Props): ReactElement {
  const { t } = useTranslation();

  if (words.length === 0) {
    return (
      <ListRow
        title={t('dashboard.focus.choose')}
        subtitle={t('dashboard.focus.chooseHint')}
        leading={<Picture name="ui/target" size={44} />}
        onPress={onEdit}
        testID="dashboard-edit-focus-words"
      />
    );
  }
  return (
    <Card title={t('dashboard.focus.title')} testID="dashboard-focus-words">
      {words.map((word) => (
        <WordRow
          key={word.vocabKey}
          vocabKey={word.vocabKey}
          language={language}
          summary={formatCounts(t, word)}
          trailing={<StatusIcon word={word} />}
          testID={`dashboard-focus-${word.vocabKey}`}
        >
          <CountCaption counts={word} />
        </WordRow>
      ))}
      <View style={styles.actions}>
        <Button
          label={t('dashboard.focus.practice')}
          icon="play"
          onPress={onPractice}
          testID="dashboard-practice"
        />
        <TextButton
          label={t('dashboard.focus.edit')}
          onPress={onEdit}
          testID="dashboard-edit-focus-words"
        />
      </View>
    </Card>
  );
}

/** As in the Sticker Book, a star marks a word that was said aloud. */
function StatusIcon({ word }: { word: FocusWordProgress }): ReactElement {
  if (word.saidCount > 0) return <Picture name="ui/star" size={STATUS_ICON_SIZE} />;
  if (word.foundCount > 0)
    return <Icon name="checkmark-circle" size={STATUS_ICON_SIZE} color={THEME.tone.success.edge} />;
  return <Icon name="ellipse-outline" size={STATUS_ICON_SIZE} color={THEME.tone.white.edge} />;
}

const styles = StyleSheet.create({
  actions: { gap: THEME.space.xs, marginTop: THEME.space.sm, marginBottom: -THEME.space.sm },
});
