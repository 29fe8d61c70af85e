import { doNothing } from 'remeda';

import { useDatabase } from '@/contexts/database-context';
import type { Settings } from '@/services/storage/records';

/** The returned function never rejects: a failed write is shown through the database's `problems`. */
export function useSaveSettings(): (changes: Partial<Settings>) => Promise<void> {
  const database = useDatabase();
  return (changes) => database.updateSettings(changes).catch(doNothing());
}
