import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParentStackParams } from '@/app/routes';
import { PaywallSheet } from '@/components/paywall/paywall-sheet';
import { PlanPicker } from '@/components/paywall/plan-picker';
import { PlansPlaceholder } from '@/components/paywall/plans-placeholder';
import { SubscribedSummary } from '@/components/paywall/subscribed-summary';
import { TextButton } from '@/components/ui/text-button';
import { THEME } from '@/constants/theme';
import { useEntitlement } from '@/contexts/entitlement-context';
import { usePlans } from '@/hooks/use-plans';
import { usePurchases } from '@/hooks/use-purchases';

type Props = NativeStackScreenProps<ParentStackParams, 'Paywall'>;

export function PaywallScreen({ navigation }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, isLapseNoticeDue, checkEntitlement, dismissLapseNotice } = useEntitlement();
  const { plansState, reloadPlans } = usePlans();
  const purchases = usePurchases();
  const isEntitled = status === 'entitled';
  const hasStoreFailed = plansState.status !== 'loading' && plansState.status !== 'loaded';

  // This visit is the lapse's one offer, so Home does not lead here again.
  useEffect(() => {
    if (isLapseNoticeDue) dismissLapseNotice();
  }, [isLapseNoticeDue, dismissLapseNotice]);

  function handleRetry(): void {
    // A subscriber whose cache expired offline gets access back without restoring.
    checkEntitlement();
    reloadPlans();
  }

  function renderOffer(): ReactElement {
    if (isEntitled)
      return <SubscribedSummary result={purchases.result} onContinue={navigation.goBack} />;
    if (plansState.status === 'loaded')
      return <PlanPicker plans={plansState.plans} purchases={purchases} />;
    return (
      <PlansPlaceholder status={plansState.status} purchases={purchases} onRetry={handleRetry} />
    );
  }

  return (
    <PaywallSheet
      title={t(isEntitled ? 'paywall.subscribed.title' : 'paywall.title')}
      pose={hasStoreFailed && !isEntitled ? 'think' : 'cheer'}
      hasConfetti={purchases.result === 'purchased'}
      onClose={navigation.goBack}
    >
      {renderOffer()}
      <View style={styles.links}>
        {!isEntitled && (
          <TextButton
            label={t('paywall.restore')}
            isDisabled={purchases.runningOperation !== null}
            onPress={purchases.restorePurchases}
            testID="paywall-restore"
          />
        )}
        {(['terms', 'privacy'] as const).map((document) => (
          <TextButton
            key={document}
            label={t(`paywall.${document}`)}
            onPress={() => navigation.navigate('Legal', { document })}
            testID={`paywall-${document}`}
          />
        ))}
      </View>
    </PaywallSheet>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: THEME.space.sm,
    marginTop: -THEME.space.md,
  },
});
