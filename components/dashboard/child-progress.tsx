import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressReport } from '@/components/dashboard/progress-report';
import { Button } from '@/components/ui/button';
import { KikoMessage } from '@/components/ui/kiko-message';
import { useFullHistory } from '@/hooks/use-full-history';

type Props = Omit<ComponentProps<typeof ProgressReport>, 'history'>;

/** Loads the child's history, and shows the report once it is there. */
export function ChildProgress(props: Props): ReactElement {
  const { t } = useTranslation();
  const { id, name } = props.profile;
  const state = useFullHistory(id);

  if (state.status === 'loading') {
    return (
      <KikoMessage
        isLoading
        title={t('dashboard.loading', { name })}
        typedText={name}
        testID="dashboard-loading"
      />
    );
  }
  if (state.status === 'failed') {
    return (
      <KikoMessage
        title={t('dashboard.failed.title', { name })}
        message={t('dashboard.failed.message')}
        typedText={name}
        testID="dashboard-failed"
      >
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={state.retry}
          testID="dashboard-retry"
        />
      </KikoMessage>
    );
  }
  return <ProgressReport {...props} history={state.history} />;
}
