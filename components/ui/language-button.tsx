import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { doNothing } from 'remeda';

import { Flag } from '@/components/ui/flag';
import { RaisedPressable } from '@/components/ui/raised-pressable';
import { LANGUAGE_NAMES } from '@/constants/language-names';
import { THEME } from '@/constants/theme';
import type { Language } from '@/content/enums';
import { useActiveProfile, useDatabase } from '@/contexts/database-context';
import { getNextLanguage } from '@/game/round/change-language';
import { useChildTranslation } from '@/hooks/use-translation';

type Props = {
  /** The flag to show instead of the profile's `activeLanguage`, as in a Shuffle task. */
  language?: Language;
  /** Called with the next language after it has been stored. */
  onChange?(language: Language): void;
  /** Defaults to `language-button`. */
  testID?: string;
};

/** Shows the play language and cycles the active profile's `activeLanguage`. */
export function LanguageButton({
  language,
  onChange,
  testID = 'language-button',
}: Props): ReactElement | null {
  const database = useDatabase();
  const profile = useActiveProfile();
  const shownLanguage = language ?? profile?.activeLanguage ?? 'en';
  const t = useChildTranslation(shownLanguage);
  if (!profile) return null;

  const { id, languages } = profile;
  const nextLanguage = getNextLanguage(languages, shownLanguage);

  function switchLanguage(): void {
    database.updateProfile(id, { activeLanguage: nextLanguage }).then(
      () => onChange?.(nextLanguage),
      // The flag stays as it is, and the database reports the failed write in the parent area.
      doNothing(),
    );
  }

  return (
    <RaisedPressable
      accessibilityLabel={t('common.switchLanguage', { language: LANGUAGE_NAMES[shownLanguage] })}
      onPress={switchLanguage}
      radius={THEME.radius.pill}
      style={styles.button}
      testID={testID}
    >
      <Flag language={shownLanguage} size={46} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: THEME.touchTarget.child, height: THEME.touchTarget.child },
});
