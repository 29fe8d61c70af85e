import { addMonths, addYears } from 'date-fns';

import { PRODUCT_IDS } from '@/constants/products';
import { delay } from '@/dev/stand-ins/delay';
import type { Billing, Entitlement, Plan } from '@/services/types';

export const NO_ENTITLEMENT: Entitlement = { active: false, productId: null, expiresAt: null };
export const YEARLY_ENTITLEMENT: Entitlement = {
  active: true,
  productId: PRODUCT_IDS.yearly,
  expiresAt: null,
};

const SAMPLE_PLANS: Plan[] = [
  {
    productId: PRODUCT_IDS.yearly,
    localizedPrice: '$39.99',
    period: { unit: 'year', count: 1 },
    trialPeriod: { unit: 'day', count: 7 },
  },
  {
    productId: PRODUCT_IDS.monthly,
    localizedPrice: '$6.99',
    period: { unit: 'month', count: 1 },
    trialPeriod: null,
  },
];

export type FakeBillingSwitches = {
  latencyMs: number;
  /** Every call throws a network error. */
  offline: boolean;
  /** The store refuses purchases. */
  refuse: boolean;
  /** What the parent does in the purchase sheet. */
  sheetOutcome: 'purchased' | 'cancelled' | 'pending';
  entitlement: Entitlement;
  /** A purchase made on another device, which only `restore` finds. */
  restorableEntitlement: Entitlement | null;
  plans: Plan[];
};

/** Assign to a switch at any time; a call reads the switches once its latency has passed. */
export type FakeBilling = Billing & FakeBillingSwitches;

export function createFakeBilling(switches: Partial<FakeBillingSwitches> = {}): FakeBilling {
  async function connectToStore(): Promise<void> {
    await delay(billing.latencyMs);
    if (billing.offline)
      throw new Error('Network request to the fake store failed: offline is true.');
  }

  const billing: FakeBilling = {
    latencyMs: 0,
    offline: false,
    refuse: false,
    sheetOutcome: 'purchased',
    entitlement: NO_ENTITLEMENT,
    restorableEntitlement: null,
    plans: SAMPLE_PLANS,
    ...switches,

    async getPlans() {
      await connectToStore();
      return billing.plans;
    },
    async purchase(productId) {
      await connectToStore();
      if (billing.refuse) return 'refused';
      if (billing.sheetOutcome === 'purchased') {
        const addPeriods = productId === PRODUCT_IDS.yearly ? addYears : addMonths;
        billing.entitlement = {
          active: true,
          productId,
          expiresAt: addPeriods(new Date(), 1).toISOString(),
        };
      }
      return billing.sheetOutcome;
    },
    async restore() {
      await connectToStore();
      billing.entitlement = billing.restorableEntitlement ?? billing.entitlement;
      return billing.entitlement;
    },
    async getEntitlement() {
      await connectToStore();
      return billing.entitlement;
    },
  };
  return billing;
}
