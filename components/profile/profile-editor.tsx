import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AgeField,
  AvatarField,
  LanguagesField,
  SayBackTimeoutField,
  SpeechLevelField,
} from '@/components/profile/choice-fields';
import { DeleteProfileButton } from '@/components/profile/delete-profile-button';
import { getErrorText } from '@/components/profile/error-text';
import { NameField } from '@/components/profile/name-field';
import { WordListField } from '@/components/profile/word-list-field';
import { WordPicker, type WordListName } from '@/components/profile/word-picker';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { WindowShell } from '@/components/ui/window-shell';
import { THEME } from '@/constants/theme';
import { useProfileForm } from '@/hooks/use-profile-form';
import type { ChildProfile } from '@/services/storage/records';

type Props = {
  /** Without it, the editor adds a child. */
  profile?: ChildProfile;
  /** Starts on the focus word picker instead of the form. */
  opensFocusWords?: boolean;
};

export function ProfileEditor({ profile, opensFocusWords }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useWindowDimensions().width >= THEME.maxContentWidth;
  const { form, hasSaveFailed, saveProfile } = useProfileForm(profile);
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const [isSaved, setIsSaved] = useState(false);
  const [openWordList, setOpenWordList] = useState<WordListName | null>(
    opensFocusWords ? 'focusWordKeys' : null,
  );
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // The invalid field may be scrolled out of view, so the footer repeats its error.
  const firstError = errors.name ?? errors.age ?? errors.speechLevel ?? errors.languages;
  const errorText = isSubmitted ? getErrorText(t, firstError?.message) : undefined;

  usePreventRemove(!isSaved && (isDirty || openWordList !== null), ({ data }) => {
    Keyboard.dismiss();
    if (openWordList) setOpenWordList(null);
    else setBlockedAction(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function openWordPicker(name: WordListName): void {
    Keyboard.dismiss();
    setOpenWordList(name);
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <FormProvider {...form}>
      {/* The form stays mounted under the picker, which keeps its scroll position. */}
      <View aria-hidden={openWordList !== null} collapsable={false} style={styles.form}>
        <WindowShell
          title={t(profile ? 'profiles.editor.title' : 'profiles.addChild')}
          onBack={navigation.goBack}
          contentStyle={styles.content}
          testID="profile-editor"
          footer={
            <>
              {hasSaveFailed && <Notice kind="error" message={t('profiles.saveFailed')} />}
              {errorText && (
                <Notice
                  kind="error"
                  message={t('profiles.editor.invalid', { reason: errorText })}
                />
              )}
              <Button
                label={t(profile ? 'profiles.editor.save' : 'onboarding.createProfile')}
                isLoading={isSubmitting}
                onPress={() => saveProfile(() => setIsSaved(true))}
                testID="save-profile"
              />
            </>
          }
        >
          <NameField />
          <AgeField />
          <SpeechLevelField />
          <LanguagesField label={t('profiles.fields.languages')} />
          <AvatarField label={t('profiles.fields.avatar')} columnCount={isWide ? 6 : 4} />
          <SayBackTimeoutField />
          <WordListField name="focusWordKeys" onOpenPicker={openWordPicker} />
          <WordListField name="excludedWordKeys" onOpenPicker={openWordPicker} />
          {profile && <DeleteProfileButton profile={profile} />}
        </WindowShell>
      </View>
      {openWordList && (
        <View style={StyleSheet.absoluteFill}>
          <WordPicker name={openWordList} onClose={() => setOpenWordList(null)} />
        </View>
      )}
      <ConfirmDialog
        isVisible={blockedAction !== null}
        title={t('profiles.editor.discardTitle')}
        message={t('profiles.editor.discardMessage')}
        confirmLabel={t('profiles.editor.discard')}
        cancelLabel={t('profiles.editor.keepEditing')}
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
        testID="discard-dialog"
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  content: { gap: THEME.space.xl },
});
