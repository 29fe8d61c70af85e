import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormField } from '@/components/profile/form-field';
import type { WordListName } from '@/components/profile/word-picker';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Picture } from '@/components/ui/picture';
import { THEME } from '@/constants/theme';
import {
  MAX_FOCUS_WORD_COUNT,
  SELECTABLE_WORDS,
  type ProfileFormValues,
} from '@/game/profile-form';
import { useParentLanguage } from '@/hooks/use-translation';

type Props = { name: WordListName; onOpenPicker(name: WordListName): void };

/** The selected words as removable chips, and the row that opens the picker. */
export function WordListField({ name, onOpenPicker }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useParentLanguage();
  const { field } = useController<ProfileFormValues, WordListName>({ name });
  const selectedWords = SELECTABLE_WORDS.filter(({ key }) => field.value.includes(key));
  const counts = { selectedCount: selectedWords.length, maxCount: MAX_FOCUS_WORD_COUNT };

  return (
    <FormField
      label={t(`profiles.words.${name}.title`)}
      hint={t(`profiles.words.${name}.hint`, counts)}
    >
      {selectedWords.length > 0 && (
        <View style={styles.chips}>
          {selectedWords.map(({ key, words }) => (
            <Chip
              key={key}
              label={words[language]}
              accessibilityLabel={t('profiles.words.remove', { word: words[language] })}
              leading={<Picture name={`word/${key}`} size={28} />}
              trailing={<Icon name="close" size={18} />}
              onPress={() => field.onChange(field.value.filter((otherKey) => otherKey !== key))}
              testID={`remove-word-${key}`}
            />
          ))}
        </View>
      )}
      <ListRow
        title={t(`profiles.words.${name}.choose`)}
        subtitle={t(`profiles.words.${name}.count`, counts)}
        leading={
          <Picture name={name === 'focusWordKeys' ? 'ui/target' : 'mode/furniture'} size={36} />
        }
        onPress={() => onOpenPicker(name)}
        testID={name === 'focusWordKeys' ? 'choose-focus-words' : 'choose-excluded-words'}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: THEME.space.sm },
});
