import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { FailurePage } from '@/components/root/failure-page';
import { Button } from '@/components/ui/button';
import { useActiveProfile } from '@/contexts/database-context';
import { useChildTranslation, useParentLanguage } from '@/hooks/use-translation';

export function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const parentLanguage = useParentLanguage();
  const t = useChildTranslation(useActiveProfile()?.activeLanguage ?? parentLanguage);

  return (
    <FailurePage title={t('root.crashTitle')} message={t('root.crashMessage')} testID="crash-view">
      <Button
        label={t('root.goHome')}
        icon="home"
        size="child"
        onPress={() => resetErrorBoundary()}
        testID="crash-home-button"
      />
    </FailurePage>
  );
}
