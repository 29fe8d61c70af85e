import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParentStackParams, RootStackParams } from '@/app/routes';
import { ProfileCard } from '@/components/profile/profile-card';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { WindowShell } from '@/components/ui/window-shell';
import { useActiveProfile, useDatabase, useDatabaseSnapshot } from '@/contexts/database-context';

export function ProfilesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParams & ParentStackParams>>();
  const database = useDatabase();
  const { profiles } = useDatabaseSnapshot();
  const activeProfile = useActiveProfile();
  const [hasSwitchFailed, setHasSwitchFailed] = useState(false);

  function goHome(): void {
    navigation.popTo('Home');
  }

  function playAs(activeChildId: string): void {
    database.updateSettings({ activeChildId }).then(goHome, () => setHasSwitchFailed(true));
  }

  return (
    <WindowShell
      title={t('profiles.title')}
      onBack={goHome}
      testID="profiles"
      footer={
        <>
          {hasSwitchFailed && <Notice kind="error" message={t('profiles.saveFailed')} />}
          <Button
            label={t('profiles.addChild')}
            icon="add"
            onPress={() => navigation.navigate('ProfileEditor', {})}
            testID="add-child"
          />
        </>
      }
    >
      {profiles.map((profile) => (
        <ProfileCard
          key={profile.id}
          profile={profile}
          isActive={profile.id === activeProfile?.id}
          onEdit={() => navigation.navigate('ProfileEditor', { childId: profile.id })}
          onPlay={() => playAs(profile.id)}
        />
      ))}
    </WindowShell>
  );
}
