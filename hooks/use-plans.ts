import pTimeout from 'p-timeout';
import { useEffect, useState } from 'react';
import { hasAtLeast } from 'remeda';

import { useServices } from '@/contexts/services-context';
import { STORE_TIMEOUT_MS } from '@/game/entitlement';
import type { Plan, Services } from '@/services/types';

type PlansState =
  | { status: 'loading' | 'offline' | 'unreachable' | 'empty' }
  | { status: 'loaded'; plans: [Plan, ...Plan[]] };

async function loadPlans({ billing, connectivity }: Services): Promise<PlansState> {
  if (!(await connectivity.isOnline())) return { status: 'offline' };
  const plans = await billing.getPlans();
  return hasAtLeast(plans, 1) ? { status: 'loaded', plans } : { status: 'empty' };
}

export function usePlans(): { plansState: PlansState; reloadPlans(): void } {
  const services = useServices();
  const [plansState, setPlansState] = useState<PlansState>({ status: 'loading' });
  const isLoading = plansState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    pTimeout(loadPlans(services), { milliseconds: STORE_TIMEOUT_MS }).then(setPlansState, () =>
      setPlansState({ status: 'unreachable' }),
    );
  }, [isLoading, services]);

  return { plansState, reloadPlans: () => setPlansState({ status: 'loading' }) };
}
