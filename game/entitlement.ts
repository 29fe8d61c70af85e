import { millisecondsInDay } from 'date-fns/constants';

import type { EntitlementCache } from '@/services/storage/records';

/** Applies to store requests that show no system sheet. */
export const STORE_TIMEOUT_MS = 5000;
const MAX_CACHE_AGE_MS = 7 * millisecondsInDay;

/** `checking` occurs only at launch, while there is no valid cache and the store has not replied. */
export type EntitlementStatus = 'checking' | 'entitled' | 'notEntitled';

/** A `checkedAt` after `now` is stale, so moving the clock back does not extend the cache. */
export function isCacheValid(cache: EntitlementCache | null, now: Date): boolean {
  if (cache === null) return false;
  const ageMs = now.getTime() - Date.parse(cache.checkedAt);
  return ageMs >= 0 && ageMs <= MAX_CACHE_AGE_MS;
}

/** Ignores `expiresAt`, which is in the past during the store's billing grace period. */
export function getEntitlementStatus(
  cache: EntitlementCache | null,
  now: Date,
  isFirstCheckPending: boolean,
): EntitlementStatus {
  if (isCacheValid(cache, now)) return cache?.active ? 'entitled' : 'notEntitled';
  return isFirstCheckPending ? 'checking' : 'notEntitled';
}
