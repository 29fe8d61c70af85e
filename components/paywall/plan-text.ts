import type { TFunction } from 'i18next';

import type { Plan } from '@/services/types';

type PlanText = { name: string; price: string; trial: string | null; renewalTerms: string };

export function getPlanText({ localizedPrice, period, trialPeriod }: Plan, t: TFunction): PlanText {
  const name = t(`paywall.planName.${period.unit}`, { count: period.count });
  const price = t(`paywall.price.${period.unit}`, { count: period.count, price: localizedPrice });
  const trial = trialPeriod && t(`paywall.trial.${trialPeriod.unit}`, { count: trialPeriod.count });
  const renewalTerms = trial
    ? t('paywall.renewalTermsWithTrial', { trial, price })
    : t('paywall.renewalTerms', { price });
  return { name, price, trial, renewalTerms };
}
