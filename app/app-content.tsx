import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RootNavigator } from '@/app/root-navigator';
import { CrashView } from '@/components/root/crash-view';
import { UnreadableDataView } from '@/components/root/unreadable-data-view';
import { useDatabaseSnapshot } from '@/contexts/database-context';
import { EntitlementProvider } from '@/contexts/entitlement-context';

type Props = { onReopenDatabase(): void };

export function AppContent({ onReopenDatabase }: Props): ReactElement {
  const { areProfilesUnreadable } = useDatabaseSnapshot();
  if (areProfilesUnreadable) return <UnreadableDataView onRetry={onReopenDatabase} />;

  return (
    <EntitlementProvider>
      {/* Resetting the boundary remounts the navigator, which starts on Home. */}
      <ErrorBoundary FallbackComponent={CrashView}>
        <RootNavigator />
      </ErrorBoundary>
    </EntitlementProvider>
  );
}
