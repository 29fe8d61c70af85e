import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MicrophoneNotice } from '@/components/settings/microphone-notice';
import { RowIcon } from '@/components/settings/row-icon';
import { SettingsSection } from '@/components/settings/settings-section';
import { ListRow } from '@/components/ui/list-row';
import { Toggle } from '@/components/ui/toggle';
import { useDatabaseSnapshot } from '@/contexts/database-context';
import { useSaveSettings } from '@/hooks/use-save-settings';

export function PlaySection(): ReactElement {
  const { t } = useTranslation();
  const { soundOn, voiceWaitOn } = useDatabaseSnapshot().settings;
  const saveSettings = useSaveSettings();

  return (
    <SettingsSection heading={t('settings.play.heading')}>
      <ListRow
        title={t('settings.play.sound')}
        subtitle={t('settings.play.soundDescription')}
        leading={<RowIcon name={soundOn ? 'volume-high' : 'volume-mute'} tone="yellow" />}
        trailing={
          <Toggle
            value={soundOn}
            onValueChange={(value) => saveSettings({ soundOn: value })}
            accessibilityLabel={t('settings.play.sound')}
            testID="settings-sound"
          />
        }
      />
      <ListRow
        title={t('settings.play.voiceWait')}
        subtitle={t('settings.play.voiceWaitDescription')}
        leading={<RowIcon name={voiceWaitOn ? 'mic' : 'mic-off'} tone="mint" />}
        trailing={
          <Toggle
            value={voiceWaitOn}
            onValueChange={(value) => saveSettings({ voiceWaitOn: value })}
            accessibilityLabel={t('settings.play.voiceWait')}
            testID="settings-voice-wait"
          />
        }
      />
      {voiceWaitOn && <MicrophoneNotice />}
    </SettingsSection>
  );
}
