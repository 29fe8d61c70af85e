import { useDatabase } from '@/contexts/database-context';
import type { Database } from '@/services/storage/types';

/** The root component opens one database per launch, so the instance identifies the launch. */
const launchesWithSafetyCard = new WeakSet<Database>();

type SafetyCard = { isDue(): boolean; markShown(): void };

/** The card is due until it has been shown once in this launch. */
export function useSafetyCard(): SafetyCard {
  const database = useDatabase();
  return {
    isDue: () => !launchesWithSafetyCard.has(database),
    markShown: () => launchesWithSafetyCard.add(database),
  };
}
