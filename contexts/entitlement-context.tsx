import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { doNothing } from 'remeda';

import { createRequiredContext } from '@/contexts/create-required-context';
import { useDatabase, useDatabaseSnapshot } from '@/contexts/database-context';
import { useServices } from '@/contexts/services-context';
import {
  getEntitlementStatus,
  isCacheValid,
  STORE_TIMEOUT_MS,
  type EntitlementStatus,
} from '@/game/entitlement';
import { useLifecycle } from '@/hooks/use-lifecycle';
import { useSaveSettings } from '@/hooks/use-save-settings';
import type { EntitlementCache } from '@/services/storage/records';
import type { Entitlement } from '@/services/types';

type EntitlementValue = {
  status: EntitlementStatus;
  /** The store's last reply, however old. */
  cache: EntitlementCache | null;
  /** Access has ended, and the Paywall has not been offered since. */
  isLapseNoticeDue: boolean;
  /** A failed check leaves the cache unchanged. */
  checkEntitlement(): void;
  /** Covers a cache that expires while the app stays in the foreground. */
  checkEntitlementIfExpired(): void;
  /** Applies the result of a purchase or restore, which supersedes every running check. */
  grantEntitlement(entitlement: Entitlement): void;
  dismissLapseNotice(): void;
};

const [EntitlementContext, useEntitlement] =
  createRequiredContext<EntitlementValue>('EntitlementContext');
export { useEntitlement };

type Props = { children: ReactNode };

export function EntitlementProvider({ children }: Props): ReactNode {
  const { billing, connectivity } = useServices();
  const database = useDatabase();
  const saveSettings = useSaveSettings();
  const { entitlementCache: storedCache, settings } = useDatabaseSnapshot();
  // The last reply and the dismissal are also held in memory, so they apply when a write fails.
  const [lastReply, setLastReply] = useState<EntitlementCache | null>(null);
  const [isLapseNoticeDismissed, setIsLapseNoticeDismissed] = useState(false);
  // The time advances only when a check ends, so an old cache does not lapse while one is running.
  const [evaluatedAt, setEvaluatedAt] = useState(() => new Date());
  const [isFirstCheckPending, setIsFirstCheckPending] = useState(true);
  const requestCount = useRef(0);
  const appliedRequestNumber = useRef(0);

  const cache = lastReply ?? storedCache;
  const status = getEntitlementStatus(cache, evaluatedAt, isFirstCheckPending);
  const isLapseNoticeDue =
    status === 'notEntitled' && settings.isLapseNoticeArmed && !isLapseNoticeDismissed;

  function applyReply(entitlement: Entitlement, requestNumber: number): void {
    if (requestNumber < appliedRequestNumber.current) return;
    appliedRequestNumber.current = requestNumber;

    const now = new Date();
    const reply = { ...entitlement, checkedAt: now.toISOString() };
    setLastReply(reply);
    setEvaluatedAt(now);
    // The database reports a failed write in `problems`.
    database.saveEntitlementCache(reply).catch(doNothing());
    if (entitlement.active) armLapseNotice();
  }

  function armLapseNotice(): void {
    setIsLapseNoticeDismissed(false);
    void saveSettings({ isLapseNoticeArmed: true });
  }

  function dismissLapseNotice(): void {
    setIsLapseNoticeDismissed(true);
    void saveSettings({ isLapseNoticeArmed: false });
  }

  async function requestEntitlement(): Promise<Entitlement> {
    if (!(await connectivity.isOnline())) throw new Error('The device is offline.');
    return billing.getEntitlement();
  }

  function checkEntitlement(): void {
    const requestNumber = ++requestCount.current;
    pTimeout(requestEntitlement(), { milliseconds: STORE_TIMEOUT_MS })
      .then((entitlement) => applyReply(entitlement, requestNumber))
      .catch(() => setEvaluatedAt(new Date()))
      .finally(() => setIsFirstCheckPending(false));
  }

  function checkEntitlementIfExpired(): void {
    if (status === 'entitled' && !isCacheValid(cache, new Date())) checkEntitlement();
  }

  function grantEntitlement(entitlement: Entitlement): void {
    applyReply(entitlement, ++requestCount.current);
  }

  const handleLaunch = useEffectEvent(checkEntitlement);
  useEffect(() => handleLaunch(), []);
  useLifecycle((state) => {
    if (state === 'active') checkEntitlement();
  });

  return (
    <EntitlementContext
      value={{
        status,
        cache,
        isLapseNoticeDue,
        checkEntitlement,
        checkEntitlementIfExpired,
        grantEntitlement,
        dismissLapseNotice,
      }}
    >
      {children}
    </EntitlementContext>
  );
}
