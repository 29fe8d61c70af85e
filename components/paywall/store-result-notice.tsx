import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { StoreResult } from '@/hooks/use-purchases';

const KIND_BY_RESULT = {
  purchased: 'success',
  restored: 'success',
  pending: 'info',
  cancelled: 'info',
  nothingToRestore: 'info',
  refused: 'error',
  offline: 'error',
  unreachable: 'error',
} as const;

type Props = { result: StoreResult | null };

export function StoreResultNotice({ result }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (result === null) return null;

  return (
    <Notice
      kind={KIND_BY_RESULT[result]}
      message={t(`paywall.result.${result}`)}
      testID={`store-result-${result}`}
    />
  );
}
