import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unique } from 'remeda';

import { SettingsSection } from '@/components/settings/settings-section';
import { VoiceCard } from '@/components/settings/voice-card';
import { useDatabaseSnapshot } from '@/contexts/database-context';

/** Lists every language that a child on this device plays in. */
export function VoiceSection(): ReactElement {
  const { t } = useTranslation();
  const { profiles, settings } = useDatabaseSnapshot();
  const languages = unique(profiles.flatMap((profile) => profile.languages));

  return (
    <SettingsSection
      heading={t('settings.voices.heading')}
      description={t(settings.soundOn ? 'settings.voices.description' : 'settings.voices.soundOff')}
    >
      {languages.map((language) => (
        <VoiceCard key={language} language={language} />
      ))}
    </SettingsSection>
  );
}
