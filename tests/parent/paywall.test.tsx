import { fireEvent, screen } from '@testing-library/react-native';

import { NO_ENTITLEMENT, YEARLY_ENTITLEMENT } from '@/dev/fakeBilling';
import type { StandInOptions } from '@/dev/stand-ins/stand-ins';
import { answerGate, countLockedTiles } from '@/tests/support/parent-area';
import { advanceTime, emitLifecycle, pressControl, renderHome } from '@/tests/support/render-app';

/** Opens the Paywall from a locked tile. `switches` apply from the request for the plans on. */
async function openPaywall(switches: StandInOptions['billing'] = {}, isOffline = false) {
  const standIns = await renderHome({ billing: { entitlement: NO_ENTITLEMENT }, isOffline });
  await pressControl('tile-colors');
  await pressControl('ask-grown-up-continue');
  Object.assign(standIns.billing, switches);
  await answerGate();
  return standIns;
}

describe('plans', () => {
  test("shows the store's price, period, trial and renewal terms", async () => {
    await openPaywall();
    expect(screen.getByRole('radio', { name: 'Yearly, $39.99 / year, 7 days free' })).toBeChecked();
    expect(
      screen.getByText(/^7 days free, then \$39\.99 \/ year\. Renews automatically/),
    ).toBeOnTheScreen();
  });

  test('promises no trial for a plan without one', async () => {
    await openPaywall();
    await pressControl('plan-com.sayfari.app.monthly');
    expect(
      screen.getByText(
        '$6.99 / month. Renews automatically until you cancel in your store account.',
      ),
    ).toBeOnTheScreen();
  });

  test('shows a period of several units', async () => {
    const period = { unit: 'month', count: 3 } as const;
    await openPaywall({
      plans: [{ productId: 'quarterly', localizedPrice: '14,99 €', period, trialPeriod: null }],
    });
    expect(screen.getByText('14,99 € / 3 months')).toBeOnTheScreen();
  });

  test('can be closed while the plans are loading', async () => {
    await openPaywall({ latencyMs: 3000 });
    expect(screen.getByText('Loading plans…')).toBeOnTheScreen();
    await pressControl('paywall-close');
    expect(screen.getByTestId('home')).toBeOnTheScreen();
  });

  test('stops loading after 5 s', async () => {
    await openPaywall({ latencyMs: 60_000 });
    await advanceTime(5000);
    expect(screen.getByText("The store isn't answering")).toBeOnTheScreen();
  });

  test('says when the store has no plans', async () => {
    await openPaywall({ plans: [] });
    expect(screen.getByText('No plans right now')).toBeOnTheScreen();
  });

  test('loads the plans on retry after being offline', async () => {
    const standIns = await openPaywall({}, true);
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    standIns.connectivity.isOffline = false;
    await pressControl('paywall-retry');
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('recognizes an existing subscription on retry', async () => {
    const standIns = await openPaywall({ entitlement: YEARLY_ENTITLEMENT }, true);
    standIns.connectivity.isOffline = false;
    await pressControl('paywall-retry');
    expect(screen.getByText("You're already subscribed.")).toBeOnTheScreen();
    expect(screen.queryByTestId('paywall-subscribe')).toBeNull();
  });

  test.each(['terms', 'privacy'])('opens the bundled %s screen', async (document) => {
    await openPaywall();
    await pressControl(`paywall-${document}`);
    expect(screen.getByTestId(`legal-${document}`)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('buys the selected plan', async () => {
    const standIns = await openPaywall();
    await pressControl('plan-com.sayfari.app.monthly');
    await pressControl('paywall-subscribe');
    expect(standIns.billing.entitlement.productId).toBe('com.sayfari.app.monthly');
    expect(screen.getByText('Thank you! Your subscription has started.')).toBeOnTheScreen();
  });

  test('unlocks every mode even when the cache write fails', async () => {
    const standIns = await openPaywall();
    standIns.keyValueStore.faults.failWrites = true;
    await pressControl('paywall-subscribe');
    await pressControl('paywall-continue');
    expect(screen.getByTestId('home')).toBeOnTheScreen();
    expect(countLockedTiles()).toBe(0);
  });

  test('starts one purchase on a double tap', async () => {
    const standIns = await openPaywall();
    const purchase = jest.spyOn(standIns.billing, 'purchase');
    const button = screen.getByTestId('paywall-subscribe');
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('unlocks when the Paywall was closed during the purchase', async () => {
    const standIns = await openPaywall();
    standIns.billing.latencyMs = 3000;
    await pressControl('paywall-subscribe');
    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    await pressControl('paywall-close');
    await advanceTime(3000);
    expect(screen.getByRole('button', { name: 'Colors' })).toBeOnTheScreen();
  });

  test('keeps the gate open when the purchase sheet backgrounds the app', async () => {
    const standIns = await openPaywall();
    standIns.billing.latencyMs = 3000;
    await pressControl('paywall-subscribe');
    await emitLifecycle(standIns, 'background');
    await advanceTime(3000);
    await emitLifecycle(standIns, 'active');
    expect(screen.queryByTestId('gate')).toBeNull();
  });

  test('closes the gate when the app returns long after the purchase has ended', async () => {
    const standIns = await openPaywall({ sheetOutcome: 'cancelled' });
    standIns.billing.latencyMs = 1000;
    await pressControl('paywall-subscribe');
    await emitLifecycle(standIns, 'background');
    await advanceTime(5000);
    await emitLifecycle(standIns, 'active');
    expect(screen.getByTestId('gate')).toBeOnTheScreen();
  });

  test('closes the gate on backgrounding after the purchase sheet has closed', async () => {
    const standIns = await openPaywall({ sheetOutcome: 'cancelled' });
    await pressControl('paywall-subscribe');
    await emitLifecycle(standIns, 'background');
    expect(screen.getByTestId('gate')).toBeOnTheScreen();
  });

  test('is not undone by a check that started before it completed', async () => {
    const standIns = await openPaywall();
    let resolveCheck;
    jest
      .spyOn(standIns.billing, 'getEntitlement')
      .mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
    await emitLifecycle(standIns, 'active');
    await pressControl('paywall-subscribe');

    resolveCheck(NO_ENTITLEMENT);
    await advanceTime();
    expect(screen.getByText('Every adventure is unlocked!')).toBeOnTheScreen();
  });

  test('unlocks on foreground once a pending purchase is approved', async () => {
    const standIns = await openPaywall({ sheetOutcome: 'pending' });
    await pressControl('paywall-subscribe');
    standIns.billing.entitlement = YEARLY_ENTITLEMENT;
    await emitLifecycle(standIns, 'active');
    expect(screen.getByText('Every adventure is unlocked!')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  test('restores a purchase from another device', async () => {
    await openPaywall({ restorableEntitlement: YEARLY_ENTITLEMENT });
    await pressControl('paywall-restore');
    expect(screen.getByText('Your subscription has been restored.')).toBeOnTheScreen();
  });

  test('closes the gate when the app is backgrounded during a restore', async () => {
    const standIns = await openPaywall();
    standIns.billing.latencyMs = 3000;
    await pressControl('paywall-restore');
    await emitLifecycle(standIns, 'background');
    expect(screen.getByTestId('gate')).toBeOnTheScreen();
  });

  test('times out after 60 s', async () => {
    const standIns = await openPaywall();
    standIns.billing.latencyMs = 600_000;
    await pressControl('paywall-restore');
    await advanceTime(60_000);
    expect(screen.getByTestId('store-result-unreachable')).toBeOnTheScreen();
  });
});

test.each([
  ['a pending purchase', 'subscribe', { sheetOutcome: 'pending' }, /^Waiting for approval/],
  ['a cancelled purchase', 'subscribe', { sheetOutcome: 'cancelled' }, /^Purchase canceled/],
  ['a refused purchase', 'subscribe', { refuse: true }, /^The store declined/],
  ['a failed purchase', 'subscribe', { offline: true }, /^The store isn't answering/],
  ['a failed restore', 'restore', { offline: true }, /^The store isn't answering/],
  ['nothing to restore', 'restore', {}, /no subscription to restore/],
])(
  'stays open with a message and changes nothing after %s',
  async (_, action, switches, message) => {
    const standIns = await openPaywall();
    const entriesBefore = standIns.keyValueStore.getEntries();
    Object.assign(standIns.billing, switches);

    await pressControl(`paywall-${action}`);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByTestId('paywall-subscribe')).toBeEnabled();
    expect(standIns.keyValueStore.getEntries()).toEqual(entriesBefore);
  },
);
