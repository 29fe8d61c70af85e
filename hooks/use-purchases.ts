import pTimeout from 'p-timeout';
import { useRef, useState } from 'react';

import { useEntitlement } from '@/contexts/entitlement-context';
import { useGate } from '@/contexts/gate-context';
import { useServices } from '@/contexts/services-context';
import type { PurchaseOutcome } from '@/services/types';

/** Leaves time for the store's sign-in sheet, which a restore may show. */
const RESTORE_TIMEOUT_MS = 60_000;

type StoreOperation = 'purchase' | 'restore';

export type StoreResult =
  PurchaseOutcome | 'restored' | 'nothingToRestore' | 'offline' | 'unreachable';

export type Purchases = {
  runningOperation: StoreOperation | null;
  /** The result of the last operation; null while one is running. */
  result: StoreResult | null;
  purchasePlan(productId: string): Promise<void>;
  restorePurchases(): Promise<void>;
};

export function usePurchases(): Purchases {
  const { billing, connectivity } = useServices();
  const { grantEntitlement } = useEntitlement();
  const { runWithGateOpen } = useGate();
  const [runningOperation, setRunningOperation] = useState<StoreOperation | null>(null);
  const [result, setResult] = useState<StoreResult | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function runOperation(
    operation: StoreOperation,
    callStore: () => Promise<StoreResult>,
  ): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningOperation(operation);
    setResult(null);
    try {
      setResult((await connectivity.isOnline()) ? await callStore() : 'offline');
    } catch {
      setResult('unreachable');
    }
    isRunning.current = false;
    setRunningOperation(null);
  }

  function purchasePlan(productId: string): Promise<void> {
    return runOperation('purchase', async () => {
      const outcome = await runWithGateOpen(() => billing.purchase(productId));
      // The next check fills in `expiresAt`. Access does not wait for a second store request.
      if (outcome === 'purchased') grantEntitlement({ active: true, productId, expiresAt: null });
      return outcome;
    });
  }

  function restorePurchases(): Promise<void> {
    return runOperation('restore', async () => {
      const entitlement = await pTimeout(billing.restore(), { milliseconds: RESTORE_TIMEOUT_MS });
      if (!entitlement.active) return 'nothingToRestore';
      grantEntitlement(entitlement);
      return 'restored';
    });
  }

  return { runningOperation, result, purchasePlan, restorePurchases };
}
