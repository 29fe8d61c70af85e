import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentStackParams } from '@/app/routes';
import { EraseSection } from '@/components/settings/erase-section';
import { PlaySection } from '@/components/settings/play-section';
import { RowIcon } from '@/components/settings/row-icon';
import { SettingsSection } from '@/components/settings/settings-section';
import { ShuffleSection } from '@/components/settings/shuffle-section';
import { SubscriptionSection } from '@/components/settings/subscription-section';
import { VoiceSection } from '@/components/settings/voice-section';
import { ListRow } from '@/components/ui/list-row';
import { WindowShell } from '@/components/ui/window-shell';
import { useActiveProfile } from '@/contexts/database-context';

const LEGAL_ROWS = [
  { document: 'privacy', icon: 'shield-checkmark', tone: 'purple' },
  { document: 'terms', icon: 'document-text', tone: 'orange' },
  { document: 'credits', icon: 'heart', tone: 'pink' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ParentStackParams>>();
  const profile = useActiveProfile();

  return (
    <WindowShell title={t('parent.tabs.settings')} onBack={navigation.goBack} testID="settings">
      <PlaySection />
      {profile && <ShuffleSection key={profile.id} profile={profile} />}
      <VoiceSection />
      <SubscriptionSection onOpenPaywall={() => navigation.navigate('Paywall')} />
      <SettingsSection heading={t('settings.about.heading')}>
        {LEGAL_ROWS.map(({ document, icon, tone }) => (
          <ListRow
            key={document}
            title={t(`legal.${document}.title`)}
            leading={<RowIcon name={icon} tone={tone} />}
            onPress={() => navigation.navigate('Legal', { document })}
            testID={`settings-${document}`}
          />
        ))}
      </SettingsSection>
      <EraseSection />
    </WindowShell>
  );
}
