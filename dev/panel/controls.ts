import { NO_ENTITLEMENT, YEARLY_ENTITLEMENT, type FakeBilling } from '@/dev/fakeBilling';

export type Choice = { label: string; isSelected?: () => boolean; select(): void | Promise<void> };

/** One row of the dev panel. */
export type Control = { title: string; choices: Choice[] };

/** A row whose choices assign a value to `target[property]`. `values` is keyed by label. */
export function createSwitchControl<Target, Property extends keyof Target>(
  title: string,
  target: Target,
  property: Property,
  values: Record<string, Target[Property]>,
): Control {
  const choices = Object.entries(values).map(([label, value]) => ({
    label,
    isSelected: () => target[property] === value,
    select: () => {
      target[property] = value;
    },
  }));
  return { title, choices };
}

export function createBillingControls(billing: FakeBilling): Control[] {
  return [
    createSwitchControl('Entitlement (relaunch to apply)', billing, 'entitlement', {
      subscribed: YEARLY_ENTITLEMENT,
      none: NO_ENTITLEMENT,
    }),
    createSwitchControl('Store latency', billing, 'latencyMs', {
      '0 s': 0,
      '2 s': 2000,
      '8 s': 8000,
    }),
    createSwitchControl('Store connection', billing, 'offline', { online: false, offline: true }),
    createSwitchControl('Purchases', billing, 'refuse', { accept: false, refuse: true }),
    createSwitchControl('Purchase sheet', billing, 'sheetOutcome', {
      buy: 'purchased',
      cancel: 'cancelled',
      'ask to buy': 'pending',
    }),
  ];
}
