import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { NO_ENTITLEMENT, YEARLY_ENTITLEMENT } from '@/dev/fakeBilling';
import { createSampleFind } from '@/dev/sample-data';
import { answerGate, countLockedTiles, createActiveCache } from '@/tests/support/parent-area';
import {
  advanceTime,
  emitLifecycle,
  launchApp,
  pressBack,
  pressControl,
  readStoredData,
  renderHome,
  waitUntil,
} from '@/tests/support/render-app';

describe('checks', () => {
  test('caches the reply of the launch check', async () => {
    const launchedAt = new Date().toISOString();
    const standIns = await renderHome();
    expect((await readStoredData(standIns)).entitlementCache).toEqual({
      active: true,
      productId: 'com.sayfari.app.yearly',
      expiresAt: null,
      checkedAt: expect.stringContaining(launchedAt.slice(0, 19)),
    });
  });

  test('checks again on foreground', async () => {
    const standIns = await renderHome({ billing: { entitlement: NO_ENTITLEMENT } });
    expect(countLockedTiles()).toBe(9);
    standIns.billing.entitlement = YEARLY_ENTITLEMENT;
    await emitLifecycle(standIns, 'active');
    expect(countLockedTiles()).toBe(0);
  });

  test('does not call the store while offline', async () => {
    const standIns = await renderHome({ isOffline: true });
    const getEntitlement = jest.spyOn(standIns.billing, 'getEntitlement');
    await emitLifecycle(standIns, 'active');
    expect(getEntitlement).not.toHaveBeenCalled();
  });

  test('starts a round before a slow store replies when the cache is valid', async () => {
    await renderHome({
      data: { entitlementCache: createActiveCache(2) },
      billing: { latencyMs: 60_000 },
    });
    await pressControl('tile-colors');
    await advanceTime(2000);
    expect(screen.getByTestId('adventure-screen')).toBeOnTheScreen();
  });

  test.each([
    ['replies after 5 s', { latencyMs: 5100, entitlement: NO_ENTITLEMENT }],
    ['is unreachable', { offline: true }],
  ])('leaves the cache unchanged when the store %s', async (_, billing) => {
    const entitlementCache = createActiveCache(2);
    const standIns = await renderHome({ data: { entitlementCache }, billing });
    await advanceTime(6000);
    expect((await readStoredData(standIns)).entitlementCache).toEqual(entitlementCache);
  });

  test('denies access after 5 s without a cache or a reply', async () => {
    await renderHome({ billing: { latencyMs: 60_000 } });
    await advanceTime(5000);
    expect(countLockedTiles()).toBe(9);
  });

  test.each([
    ['8 days ago', 8],
    ['in the future', -1],
  ])('denies access offline when checkedAt is %s', async (_, ageDays) => {
    await renderHome({ data: { entitlementCache: createActiveCache(ageDays) }, isOffline: true });
    expect(countLockedTiles()).toBe(9);
  });

  test('ignores an older reply that arrives after a newer one', async () => {
    const standIns = await renderHome({ billing: { entitlement: NO_ENTITLEMENT } });
    let resolveOlderRequest;
    jest
      .spyOn(standIns.billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => (resolveOlderRequest = resolve)))
      .mockResolvedValueOnce(YEARLY_ENTITLEMENT);
    await emitLifecycle(standIns, 'active');
    await emitLifecycle(standIns, 'active');

    resolveOlderRequest(NO_ENTITLEMENT);
    await advanceTime();
    expect((await readStoredData(standIns)).entitlementCache.active).toBe(true);
  });
});

describe('lapse', () => {
  async function endSubscription(standIns) {
    standIns.billing.entitlement = NO_ENTITLEMENT;
    await emitLifecycle(standIns, 'active');
  }

  test('leads through the gate to the Paywall', async () => {
    await endSubscription(await renderHome());
    await answerGate();
    expect(screen.getByTestId('paywall')).toBeOnTheScreen();
  });

  test('leads to the gate at an offline launch 8 days after the last check', async () => {
    const standIns = await renderHome();
    screen.unmount();
    jest.setSystemTime(addDays(new Date(), 8));
    standIns.connectivity.isOffline = true;
    await launchApp(standIns);
    expect(screen.getByTestId('gate')).toBeOnTheScreen();
  });

  test('leads to the gate on a return to Home after the cache expired in the foreground', async () => {
    const standIns = await renderHome();
    await pressControl('open-sticker-book');
    jest.setSystemTime(addDays(new Date(), 8));
    standIns.connectivity.isOffline = true;
    await pressBack();
    expect(screen.getByTestId('gate')).toBeOnTheScreen();
  });

  test('does not occur when the store confirms an expired cache', async () => {
    const standIns = await renderHome();
    jest.setSystemTime(addDays(new Date(), 8));
    standIns.billing.latencyMs = 2000;
    await emitLifecycle(standIns, 'active');
    await advanceTime(2000);
    expect(screen.queryByTestId('gate')).toBeNull();
  });

  test('does not occur for a parent who never subscribed', async () => {
    await renderHome({ billing: { entitlement: NO_ENTITLEMENT } });
    expect(screen.queryByTestId('gate')).toBeNull();
  });

  test('is not offered again after a restart', async () => {
    const standIns = await renderHome();
    await endSubscription(standIns);
    screen.unmount();
    await launchApp(standIns);
    expect(screen.queryByTestId('gate')).toBeNull();
  });

  test('is offered only once when writes fail', async () => {
    const standIns = await renderHome();
    standIns.keyValueStore.faults.failWrites = true;
    await endSubscription(standIns);
    await pressBack();
    expect(screen.getByTestId('home')).toBeOnTheScreen();
  });

  test('is offered again after a second lapse', async () => {
    const standIns = await renderHome();
    await endSubscription(standIns);
    await pressBack();
    standIns.billing.entitlement = YEARLY_ENTITLEMENT;
    await emitLifecycle(standIns, 'active');
    await endSubscription(standIns);
    expect(screen.getByTestId('gate')).toBeOnTheScreen();
  });

  test('does not interrupt a running round', async () => {
    const standIns = await renderHome();
    await pressControl('tile-colors');
    await waitUntil(() => screen.queryByTestId('adventure-screen'));
    await endSubscription(standIns);
    expect(screen.getByTestId('adventure-screen')).toBeOnTheScreen();
  });

  test('keeps all data', async () => {
    const standIns = await renderHome({ data: { finds: [createSampleFind()] } });
    await endSubscription(standIns);
    expect((await readStoredData(standIns)).finds).toHaveLength(1);
  });
});
