import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { StoreResultNotice } from '@/components/paywall/store-result-notice';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { THEME } from '@/constants/theme';
import type { Purchases } from '@/hooks/use-purchases';

const ICON_BY_STATUS = {
  offline: 'cloud-offline-outline',
  unreachable: 'storefront-outline',
  empty: 'pricetags-outline',
} as const;

type Props = {
  status: 'loading' | keyof typeof ICON_BY_STATUS;
  purchases: Purchases;
  onRetry(): void;
};

/** Takes the place of the plans while they load, or explains why there are none. */
export function PlansPlaceholder({ status, purchases, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const isWaiting = purchases.runningOperation !== null;
  const actionLabel = t(status === 'loading' ? 'paywall.subscribe' : 'common.retry');

  return (
    <>
      <View accessible aria-live="polite" style={styles.panel} testID={`plans-${status}`}>
        {status === 'loading' ? (
          <>
            <ActivityIndicator size="large" color={THEME.color.skyEdge} />
            <AppText color={THEME.color.mutedText}>{t('paywall.loading')}</AppText>
          </>
        ) : (
          <>
            <Icon name={ICON_BY_STATUS[status]} size={40} color={THEME.color.skyEdge} />
            <AppText variant="heading" align="center">
              {t(`paywall.unavailable.${status}.title`)}
            </AppText>
            <AppText color={THEME.color.mutedText} align="center">
              {t(`paywall.unavailable.${status}.message`)}
            </AppText>
          </>
        )}
      </View>
      <StoreResultNotice result={purchases.result} />
      <Button
        label={isWaiting ? t('paywall.waitingForStore') : actionLabel}
        isLoading={isWaiting}
        isDisabled={status === 'loading'}
        onPress={onRetry}
        testID="paywall-retry"
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    // The height of two plans and their terms, so that the sheet does not jump when they arrive.
    minHeight: 210,
    alignItems: 'center',
    justifyContent: 'center',
    gap: THEME.space.xs,
    padding: THEME.space.lg,
    borderWidth: THEME.border.thin,
    borderColor: THEME.tone.white.edge,
    borderRadius: 18,
    backgroundColor: THEME.color.paper,
  },
});
