import { useEffect, useState } from 'react';

import { useDatabase } from '@/contexts/database-context';
import type { Database } from '@/services/storage/types';

/** The root component opens one database per launch, so the instance identifies the launch. */
const launchesWithSafetyCard = new WeakSet<Database>();

/** True for the first round of each launch. */
export function useSafetyCard(): boolean {
  const database = useDatabase();
  const [isFirstRound] = useState(() => !launchesWithSafetyCard.has(database));
  useEffect(() => void launchesWithSafetyCard.add(database), [database]);
  return isFirstRound;
}
