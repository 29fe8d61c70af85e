import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '@/contexts/create-required-context';
import type { ChildProfile } from '@/services/storage/records';
import type { Database, DatabaseSnapshot } from '@/services/storage/types';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');

export function useDatabaseSnapshot(): DatabaseSnapshot {
  const database = useDatabase();
  return useSyncExternalStore(database.subscribe, database.getSnapshot);
}

/** The child who is playing, or null when no profile exists. */
export function useActiveProfile(): ChildProfile | null {
  const { profiles, settings } = useDatabaseSnapshot();
  return profiles.find(({ id }) => id === settings.activeChildId) ?? profiles[0] ?? null;
}
