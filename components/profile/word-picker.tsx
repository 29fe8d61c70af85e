import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FormField } from '@/components/profile/form-field';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { CornerBadge } from '@/components/ui/corner-badge';
import { Grid } from '@/components/ui/grid';
import { Picture } from '@/components/ui/picture';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { WindowShell } from '@/components/ui/window-shell';
import { THEME } from '@/constants/theme';
import type { VocabItem } from '@/content/vocabulary';
import {
  MAX_FOCUS_WORD_COUNT,
  SELECTABLE_WORDS,
  type ProfileFormValues,
} from '@/game/profile-form';
import { useParentLanguage } from '@/hooks/use-translation';

const MIN_COLUMN_WIDTH_DP = 104;
const WORD_GROUPS = (['object', 'clothes', 'furniture', 'color', 'body'] as const).map(
  (category) => ({
    category,
    items: SELECTABLE_WORDS.filter((item) => item.category === category),
  }),
);

export type WordListName = 'focusWordKeys' | 'excludedWordKeys';

type Props = { name: WordListName; onClose(): void };

/** Edits one word list of the profile form. A word is never in both lists. */
export function WordPicker({ name, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useParentLanguage();
  const { width, fontScale } = useWindowDimensions();
  const isFocusList = name === 'focusWordKeys';
  const { field: list } = useController<ProfileFormValues, WordListName>({ name });
  const { field: otherList } = useController<ProfileFormValues, WordListName>({
    name: isFocusList ? 'excludedWordKeys' : 'focusWordKeys',
  });
  const isFull = isFocusList && list.value.length >= MAX_FOCUS_WORD_COUNT;
  const counts = { selectedCount: list.value.length, maxCount: MAX_FOCUS_WORD_COUNT };
  const contentWidth = Math.min(width, THEME.maxContentWidth);
  const columnCount = Math.max(Math.floor(contentWidth / (MIN_COLUMN_WIDTH_DP * fontScale)), 2);

  function toggleWord(key: string): void {
    const isOtherKey = (otherKey: string): boolean => otherKey !== key;
    list.onChange(list.value.includes(key) ? list.value.filter(isOtherKey) : [...list.value, key]);
    otherList.onChange(otherList.value.filter(isOtherKey));
  }

  function renderWord({ key, words }: VocabItem): ReactElement {
    const isSelected = list.value.includes(key);
    const isSwitchedOff = isSelected && !isFocusList;
    return (
      <RaisedPressable
        role="checkbox"
        accessibilityLabel={words[language]}
        isSelected={isSelected}
        isDisabled={isFull && !isSelected}
        onPress={() => toggleWord(key)}
        tone={isSelected ? 'selected' : 'white'}
        borderWidth={THEME.border.thin}
        edgeHeight={4}
        style={styles.word}
        contentStyle={styles.wordContent}
        testID={`word-${key}`}
      >
        <Picture name={`word/${key}`} size={52} isSilhouette={isSwitchedOff} />
        <AppText variant="label" size={14} align="center" style={styles.wordLabel}>
          {words[language]}
        </AppText>
        {isSelected && (isFocusList ? <CornerBadge /> : <CornerBadge icon="remove" tone="white" />)}
      </RaisedPressable>
    );
  }

  return (
    <WindowShell
      title={t(`profiles.words.${name}.title`)}
      onBack={onClose}
      contentStyle={styles.content}
      testID="word-picker"
      footer={
        <>
          <AppText variant="caption" align="center" aria-live="polite">
            {t(isFull ? 'profiles.words.limitReached' : `profiles.words.${name}.count`, counts)}
          </AppText>
          <Button label={t('common.done')} onPress={onClose} testID="word-picker-done" />
        </>
      }
    >
      <AppText color={THEME.color.mutedText}>{t(`profiles.words.${name}.hint`, counts)}</AppText>
      {WORD_GROUPS.map(({ category, items }) => (
        <FormField key={category} label={t(`profiles.words.categories.${category}`)}>
          <Grid items={items} columnCount={columnCount} renderItem={renderWord} />
        </FormField>
      ))}
    </WindowShell>
  );
}

const styles = StyleSheet.create({
  content: { gap: THEME.space.lg },
  word: { flexGrow: 1 },
  wordContent: { gap: 2, paddingVertical: THEME.space.sm, paddingHorizontal: 2 },
  wordLabel: { maxWidth: '100%' },
});
