import { CommonActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { doNothing } from 'remeda';

import type { AdventureParams, ParentStackParams } from '@/app/routes';
import { ChildProgress } from '@/components/dashboard/child-progress';
import { ChildSwitcher } from '@/components/dashboard/child-switcher';
import { WindowShell } from '@/components/ui/window-shell';
import { useActiveProfile, useDatabase, useDatabaseSnapshot } from '@/contexts/database-context';
import { useEntitlement } from '@/contexts/entitlement-context';

const FOCUS_PRACTICE: AdventureParams = { mode: 'explore', isFocusPractice: true };

export function DashboardScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ParentStackParams>>();
  const database = useDatabase();
  const { profiles } = useDatabaseSnapshot();
  const activeProfile = useActiveProfile();
  const { status } = useEntitlement();
  const [viewedChildId, setViewedChildId] = useState<string | null>(null);

  const profile = profiles.find(({ id }) => id === viewedChildId) ?? activeProfile;
  if (!profile) return null;

  async function startFocusPractice(childId: string): Promise<void> {
    if (status === 'notEntitled') return navigation.navigate('Paywall');
    if (childId !== activeProfile?.id) await database.updateSettings({ activeChildId: childId });
    // Only the root stack has these routes. Resetting it also closes the gate.
    navigation.dispatch(
      CommonActions.reset({
        index: 1,
        routes: [{ name: 'Home' }, { name: 'Adventure', params: FOCUS_PRACTICE }],
      }),
    );
  }

  return (
    <WindowShell title={t('dashboard.title')} onBack={navigation.goBack} testID="dashboard-screen">
      <ChildSwitcher profiles={profiles} childId={profile.id} onChange={setViewedChildId} />
      <ChildProgress
        key={profile.id}
        profile={profile}
        // After a failed write no round starts, and the parent area shows the problem.
        onPractice={() => startFocusPractice(profile.id).catch(doNothing())}
        onEditFocusWords={() =>
          navigation.navigate('ProfileEditor', { childId: profile.id, opensFocusWords: true })
        }
      />
    </WindowShell>
  );
}
