import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlanOption } from '@/components/paywall/plan-option';
import { getPlanText } from '@/components/paywall/plan-text';
import { StoreResultNotice } from '@/components/paywall/store-result-notice';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { Purchases } from '@/hooks/use-purchases';
import type { Plan } from '@/services/types';

type Props = { plans: [Plan, ...Plan[]]; purchases: Purchases };

export function PlanPicker({ plans, purchases }: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedPlan, setSelectedPlan] = useState(plans[0]);
  const isWaiting = purchases.runningOperation !== null;

  return (
    <>
      <View role="radiogroup" style={styles.options}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.productId}
            plan={plan}
            isSelected={plan === selectedPlan}
            isDisabled={isWaiting && plan !== selectedPlan}
            onPress={() => setSelectedPlan(plan)}
          />
        ))}
      </View>
      <StoreResultNotice result={purchases.result} />
      <Button
        label={t(isWaiting ? 'paywall.waitingForStore' : 'paywall.subscribe')}
        isLoading={isWaiting}
        onPress={() => purchases.purchasePlan(selectedPlan.productId)}
        testID="paywall-subscribe"
      />
      <AppText variant="caption" size={13} align="center">
        {getPlanText(selectedPlan, t).renewalTerms}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: 10 },
});
