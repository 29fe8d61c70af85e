import { isFuture } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { StoreResultNotice } from '@/components/paywall/store-result-notice';
import { RowIcon } from '@/components/settings/row-icon';
import { SettingsSection } from '@/components/settings/settings-section';
import { ListRow } from '@/components/ui/list-row';
import { THEME } from '@/constants/theme';
import { useEntitlement } from '@/contexts/entitlement-context';
import { usePurchases } from '@/hooks/use-purchases';
import { useParentLanguage } from '@/hooks/use-translation';

type Props = { onOpenPaywall(): void };

export function SubscriptionSection({ onOpenPaywall }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useParentLanguage();
  const { status, cache } = useEntitlement();
  const { runningOperation, result, restorePurchases } = usePurchases();
  const isEntitled = status === 'entitled';
  const isRestoring = runningOperation !== null;
  // An active cache without access has passed its 7 days.
  const textKey = status === 'notEntitled' && cache?.active ? 'unconfirmed' : status;

  function getSubtitle(): string {
    if (!isEntitled || !cache?.expiresAt || !isFuture(cache.expiresAt)) {
      return t(`settings.subscription.${textKey}.description`);
    }
    const date = new Date(cache.expiresAt).toLocaleDateString(language, { dateStyle: 'medium' });
    return t('settings.subscription.periodEnd', { date });
  }

  return (
    <SettingsSection heading={t('settings.subscription.heading')}>
      <ListRow
        title={t(`settings.subscription.${textKey}.title`)}
        subtitle={getSubtitle()}
        tone={isEntitled ? 'mint' : 'yellow'}
        leading={
          <RowIcon
            name={isEntitled ? 'star' : 'lock-closed'}
            tone={isEntitled ? 'success' : 'primary'}
          />
        }
        onPress={onOpenPaywall}
        testID="settings-subscription"
      />
      <ListRow
        title={t('settings.subscription.restore')}
        leading={<RowIcon name="refresh" tone="blue" />}
        trailing={isRestoring ? <ActivityIndicator color={THEME.color.ink} /> : undefined}
        isDisabled={isRestoring}
        onPress={restorePurchases}
        testID="settings-restore"
      />
      <StoreResultNotice result={result} />
    </SettingsSection>
  );
}
