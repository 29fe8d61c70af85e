import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { range } from 'remeda';

import { getErrorText } from '@/components/profile/error-text';
import { FormField } from '@/components/profile/form-field';
import { LanguagePicker } from '@/components/profile/language-picker';
import { Chip } from '@/components/ui/chip';
import { CornerBadge } from '@/components/ui/corner-badge';
import { Grid } from '@/components/ui/grid';
import { Picture } from '@/components/ui/picture';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { Select } from '@/components/ui/select';
import { THEME } from '@/constants/theme';
import { AVATAR_KEYS, SPEECH_LEVELS } from '@/content/enums';
import type { ProfileFormValues } from '@/game/profile-form';
import { MAX_AGE, MIN_AGE, SAY_BACK_TIMEOUT_OPTIONS_SECONDS } from '@/services/storage/records';

export const LEVEL_PICTURES = {
  firstWords: 'ui/seedling',
  phrases: 'ui/herb',
  sentences: 'ui/tree',
} as const;

export function AgeField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormValues, 'age'>({ name: 'age' });
  const label = t('profiles.fields.age');

  return (
    <FormField label={label} errorText={getErrorText(t, fieldState.error?.message)}>
      <Select
        options={range(MIN_AGE, MAX_AGE + 1).map((age) => ({
          value: age,
          label: t('profiles.fields.ageOption', { count: age }),
        }))}
        value={field.value}
        onChange={field.onChange}
        accessibilityLabel={label}
        placeholder={t('profiles.fields.agePlaceholder')}
        hasError={fieldState.invalid}
        testID="profile-age"
      />
    </FormField>
  );
}

export function SpeechLevelField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormValues, 'speechLevel'>({
    name: 'speechLevel',
  });
  const label = t('profiles.fields.speechLevel');

  return (
    <FormField label={label} errorText={getErrorText(t, fieldState.error?.message)}>
      <Select
        options={SPEECH_LEVELS.map((level) => ({
          value: level,
          label: t(`common.speechLevel.${level}`),
          description: t(`profiles.levelExamples.${level}`),
          leading: <Picture name={LEVEL_PICTURES[level]} size={32} />,
        }))}
        value={field.value}
        onChange={field.onChange}
        accessibilityLabel={label}
        placeholder={t('profiles.fields.speechLevelPlaceholder')}
        hasError={fieldState.invalid}
        testID="profile-level"
      />
    </FormField>
  );
}

export function LanguagesField({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormValues, 'languages'>({
    name: 'languages',
  });

  return (
    <FormField label={label} errorText={getErrorText(t, fieldState.error?.message)}>
      <LanguagePicker value={field.value} onChange={field.onChange} />
    </FormField>
  );
}

type AvatarFieldProps = { label?: string; columnCount: number };

export function AvatarField({ label, columnCount }: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<ProfileFormValues, 'avatarKey'>({ name: 'avatarKey' });
  const columnWidth = Math.min(useWindowDimensions().width, THEME.maxContentWidth) / columnCount;

  return (
    <FormField label={label}>
      <Grid
        items={AVATAR_KEYS}
        columnCount={columnCount}
        renderItem={(avatarKey) => (
          <RaisedPressable
            role="radio"
            accessibilityLabel={t(`profiles.avatars.${avatarKey}`)}
            isSelected={avatarKey === field.value}
            onPress={() => field.onChange(avatarKey)}
            tone={avatarKey === field.value ? 'selected' : 'white'}
            borderWidth={THEME.border.thin}
            contentStyle={styles.avatar}
            testID={`avatar-${avatarKey}`}
          >
            <Picture name={`avatar/${avatarKey}`} size={columnWidth * 0.52} />
            {avatarKey === field.value && <CornerBadge />}
          </RaisedPressable>
        )}
      />
    </FormField>
  );
}

export function SayBackTimeoutField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController<ProfileFormValues, 'sayBackTimeoutSeconds'>({
    name: 'sayBackTimeoutSeconds',
  });

  return (
    <FormField label={t('profiles.fields.timeout')} hint={t('profiles.fields.timeoutHint')}>
      <View role="radiogroup" style={styles.timeouts}>
        {SAY_BACK_TIMEOUT_OPTIONS_SECONDS.map((seconds) => (
          <Chip
            key={seconds}
            role="radio"
            label={t('profiles.fields.timeoutOption', { seconds })}
            accessibilityLabel={t('profiles.fields.timeoutOptionLabel', { seconds })}
            isSelected={seconds === field.value}
            onPress={() => field.onChange(seconds)}
            style={styles.timeout}
            testID={`timeout-${seconds}`}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  avatar: { paddingVertical: 10 },
  timeouts: { flexDirection: 'row', gap: THEME.space.sm },
  timeout: { flex: 1 },
});
