import { sortBy } from 'remeda';

import { PRODUCT_IDS } from '@/constants/products';
import { StoreBilling } from '@/modules/store-billing';
import {
  activePurchasesReplySchema,
  productsReplySchema,
  purchaseReplySchema,
} from '@/services/device/store-replies';
import type { Billing, Entitlement, Plan } from '@/services/types';

const KNOWN_PRODUCT_IDS: string[] = Object.values(PRODUCT_IDS);

export function createBilling(): Billing {
  return {
    getPlans: async () => parsePlans(await StoreBilling.getProducts(KNOWN_PRODUCT_IDS)),
    purchase: async (productId) =>
      purchaseReplySchema.parse(await StoreBilling.purchaseProduct(productId)),
    restore: async () => parseEntitlement(await StoreBilling.restorePurchases()),
    getEntitlement: async () => parseEntitlement(await StoreBilling.getActivePurchases()),
  };
}

function parsePlans(reply: unknown): Plan[] {
  const plans = productsReplySchema.parse(reply).map(({ trial, ...product }) => ({
    ...product,
    trialPeriod: trial
      ? { unit: trial.period.unit, count: trial.period.count * trial.periodCount }
      : null,
  }));
  // Neither store keeps the order of the request.
  return sortBy(plans, (plan) => KNOWN_PRODUCT_IDS.indexOf(plan.productId));
}

/** The store decides what is active: during a billing grace period the expiry is in the past. */
function parseEntitlement(reply: unknown): Entitlement {
  const purchase = activePurchasesReplySchema
    .parse(reply)
    .find(({ productId }) => KNOWN_PRODUCT_IDS.includes(productId));
  if (!purchase) return { active: false, productId: null, expiresAt: null };

  const { productId, expiresAtMs } = purchase;
  return {
    active: true,
    productId,
    expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null,
  };
}
