import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailurePage } from '@/components/root/failure-page';
import { Button } from '@/components/ui/button';

type Props = { onRetry(): void };

export function UnreadableDataView({ onRetry }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <FailurePage
      title={t('root.unreadableTitle')}
      message={t('root.unreadableMessage')}
      testID="unreadable-data-view"
    >
      <Button label={t('root.retry')} icon="refresh" onPress={onRetry} testID="reopen-button" />
    </FailurePage>
  );
}
