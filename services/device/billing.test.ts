import { ZodError } from 'zod';

import { StoreBilling } from '@/modules/store-billing';
import { createBilling } from '@/services/device/billing';

jest.mock('@/modules/store-billing', () => ({
  StoreBilling: {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    getActivePurchases: jest.fn(),
    restorePurchases: jest.fn(),
  },
}));

const YEARLY = { productId: 'com.sayfari.app.yearly', localizedPrice: '39,99 €', period: 'P1Y' };
const MONTHLY = { productId: 'com.sayfari.app.monthly', localizedPrice: '6,99 €', period: 'P1M' };
const INACTIVE = { active: false, productId: null, expiresAt: null };

const billing = createBilling();

function getPlansFor(reply) {
  StoreBilling.getProducts.mockResolvedValue(reply);
  return billing.getPlans();
}

function getEntitlementFor(reply) {
  StoreBilling.getActivePurchases.mockResolvedValue(reply);
  return billing.getEntitlement();
}

beforeEach(() => jest.resetAllMocks());

describe('getPlans', () => {
  test('returns the price, period and trial of a product', async () => {
    await expect(
      getPlansFor([{ ...YEARLY, trial: { period: 'P1W', periodCount: 1 } }]),
    ).resolves.toEqual([
      {
        productId: 'com.sayfari.app.yearly',
        localizedPrice: '39,99 €',
        period: { unit: 'year', count: 1 },
        trialPeriod: { unit: 'week', count: 1 },
      },
    ]);
  });

  test('lists the yearly plan first', async () => {
    const plans = await getPlansFor([MONTHLY, YEARLY]);

    expect(plans.map((plan) => plan.period.unit)).toEqual(['year', 'month']);
  });

  test.each([
    [undefined, null],
    [null, null],
    [
      { period: 'P3D', periodCount: 2 },
      { unit: 'day', count: 6 },
    ],
    [
      { period: 'P4W2D', periodCount: 1 },
      { unit: 'day', count: 30 },
    ],
  ])('reads the trial %j as %j', async (trial, expectedPeriod) => {
    const [plan] = await getPlansFor([{ ...YEARLY, trial }]);

    expect(plan.trialPeriod).toEqual(expectedPeriod);
  });

  test('returns no plans when the store has no products', async () => {
    await expect(getPlansFor([])).resolves.toEqual([]);
  });

  test.each([
    [null],
    [[{ ...YEARLY, localizedPrice: '' }]],
    [[{ ...YEARLY, period: 'unknown' }]],
    [[{ ...YEARLY, period: 'P0D' }]],
  ])('rejects the malformed reply %j', async (reply) => {
    await expect(getPlansFor(reply)).rejects.toThrow(ZodError);
  });
});

describe('purchase', () => {
  test.each(['purchased', 'cancelled', 'refused', 'pending'])(
    'returns the outcome %s',
    async (outcome) => {
      StoreBilling.purchaseProduct.mockResolvedValue(outcome);

      await expect(billing.purchase(YEARLY.productId)).resolves.toBe(outcome);
    },
  );

  test.each([true, undefined, 'ok'])('rejects the malformed reply %j', async (reply) => {
    StoreBilling.purchaseProduct.mockResolvedValue(reply);

    await expect(billing.purchase(YEARLY.productId)).rejects.toThrow(ZodError);
  });
});

describe('getEntitlement', () => {
  test('is active with the expiry that the App Store gives', async () => {
    await expect(
      getEntitlementFor([{ productId: YEARLY.productId, expiresAtMs: 4_102_444_800_000.4 }]),
    ).resolves.toEqual({
      active: true,
      productId: 'com.sayfari.app.yearly',
      expiresAt: '2100-01-01T00:00:00.000Z',
    });
  });

  test('is active without an expiry on Google Play', async () => {
    await expect(getEntitlementFor([{ productId: MONTHLY.productId }])).resolves.toMatchObject({
      active: true,
      expiresAt: null,
    });
  });

  test('is active during a grace period, when the expiry is in the past', async () => {
    await expect(
      getEntitlementFor([{ productId: YEARLY.productId, expiresAtMs: 1000 }]),
    ).resolves.toMatchObject({ active: true });
  });

  test('is inactive without purchases', async () => {
    await expect(getEntitlementFor([])).resolves.toEqual(INACTIVE);
  });

  test('is inactive for an unknown product', async () => {
    await expect(getEntitlementFor([{ productId: 'com.example.other' }])).resolves.toEqual(
      INACTIVE,
    );
  });

  test.each([
    [undefined],
    [{ active: true }],
    [[{}]],
    [[{ productId: YEARLY.productId, expiresAtMs: 'never' }]],
    [[{ productId: YEARLY.productId, expiresAtMs: NaN }]],
    [[{ productId: YEARLY.productId, expiresAtMs: 1e20 }]],
  ])('rejects the malformed reply %j', async (reply) => {
    await expect(getEntitlementFor(reply)).rejects.toThrow(ZodError);
  });

  test('rejects when the store is unreachable', async () => {
    StoreBilling.getActivePurchases.mockRejectedValue(new Error('response code 2'));

    await expect(billing.getEntitlement()).rejects.toThrow('response code 2');
  });

  test('does not start a restore, which can show a sign-in prompt', async () => {
    await getEntitlementFor([]);

    expect(StoreBilling.restorePurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('returns the restored entitlement', async () => {
    StoreBilling.restorePurchases.mockResolvedValue([{ productId: MONTHLY.productId }]);

    await expect(billing.restore()).resolves.toEqual({
      active: true,
      productId: 'com.sayfari.app.monthly',
      expiresAt: null,
    });
  });

  test('rejects a malformed reply', async () => {
    StoreBilling.restorePurchases.mockResolvedValue(true);

    await expect(billing.restore()).rejects.toThrow(ZodError);
  });
});
