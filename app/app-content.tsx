import type { ReactElement } from 'react';

import { RootNavigator } from '@/app/root-navigator';
import { EntitlementProvider } from '@/contexts/entitlement-context';

type Props = { onReopenDatabase(): void };

export function AppContent(_props: Props): ReactElement {
  return (
    <EntitlementProvider>
      <RootNavigator />
    </EntitlementProvider>
  );
}
