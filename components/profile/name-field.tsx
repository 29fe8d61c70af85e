import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { getErrorText } from '@/components/profile/error-text';
import { FormField } from '@/components/profile/form-field';
import { getFontStyle, MAX_PARENT_FONT_SCALE } from '@/components/ui/app-text';
import { THEME } from '@/constants/theme';
import type { ProfileFormValues } from '@/game/profile-form';

type Props = { onSubmit?(): void };

export function NameField({ onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<ProfileFormValues, 'name'>({ name: 'name' });
  const [isFocused, setIsFocused] = useState(false);
  const placeholder = t('profiles.fields.namePlaceholder');

  return (
    <FormField label={t('profiles.fields.name')} errorText={getErrorText(t, error?.message)}>
      {/* No `maxLength`: it counts UTF-16 units, which would cut an emoji in half. */}
      <TextInput
        ref={ref}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
        aria-label={t('profiles.fields.name')}
        placeholder={placeholder}
        placeholderTextColor={THEME.color.mutedText}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType={onSubmit ? 'next' : 'done'}
        maxFontSizeMultiplier={MAX_PARENT_FONT_SCALE}
        style={[
          styles.input,
          getFontStyle('semiBold', value || placeholder, value),
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        testID="profile-name"
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 56,
    paddingHorizontal: THEME.space.lg,
    borderWidth: THEME.border.thin,
    borderColor: THEME.color.ink,
    borderRadius: THEME.radius.card,
    backgroundColor: THEME.color.white,
    color: THEME.color.ink,
    fontSize: 18,
  },
  focused: {
    borderColor: THEME.color.skyEdge,
    outlineColor: THEME.tone.white.edge,
    outlineStyle: 'solid',
    outlineWidth: THEME.border.thick,
  },
  invalid: { borderColor: THEME.color.danger, outlineColor: THEME.tone.coral.face },
});
