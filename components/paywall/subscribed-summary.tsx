import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StoreResultNotice } from '@/components/paywall/store-result-notice';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { StoreResult } from '@/hooks/use-purchases';

type Props = { result: StoreResult | null; onContinue(): void };

export function SubscribedSummary({ result, onContinue }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {result === 'purchased' || result === 'restored' ? (
        <StoreResultNotice result={result} />
      ) : (
        <Notice
          kind="success"
          message={t('paywall.subscribed.already')}
          testID="paywall-subscribed"
        />
      )}
      <Button label={t('common.continue')} onPress={onContinue} testID="paywall-continue" />
      <AppText variant="caption" size={13} align="center">
        {t('paywall.subscribed.manage')}
      </AppText>
    </>
  );
}
