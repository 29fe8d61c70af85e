import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { doNothing } from 'remeda';

import { LanguagePicker } from '@/components/profile/language-picker';
import { SettingsSection } from '@/components/settings/settings-section';
import { Notice } from '@/components/ui/notice';
import type { Language } from '@/content/enums';
import { useDatabase } from '@/contexts/database-context';
import type { ChildProfile } from '@/services/storage/records';

type Props = { profile: ChildProfile };

export function ShuffleSection({ profile }: Props): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const [wasEmptyListRejected, setWasEmptyListRejected] = useState(false);
  const { id, name, languages, shuffleLanguages } = profile;

  function handleChange(selectedLanguages: Language[]): void {
    setWasEmptyListRejected(selectedLanguages.length === 0);
    if (selectedLanguages.length === 0) return;
    // A failed write is shown through the database's `problems`.
    database.updateProfile(id, { shuffleLanguages: selectedLanguages }).catch(doNothing());
  }

  return (
    <SettingsSection
      heading={t('settings.shuffle.heading')}
      description={t(
        languages.length > 1 ? 'settings.shuffle.description' : 'settings.shuffle.singleLanguage',
        { name },
      )}
      typedText={name}
    >
      <LanguagePicker
        options={languages}
        value={shuffleLanguages}
        onChange={handleChange}
        testID="shuffle-language"
      />
      {wasEmptyListRejected && <Notice message={t('settings.shuffle.lastLanguage')} />}
    </SettingsSection>
  );
}
