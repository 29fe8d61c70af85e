import { useEffect, useState } from 'react';

import { useDatabase } from '@/contexts/database-context';
import type { History } from '@/services/storage/records';

type FullHistoryState =
  | { status: 'loading' }
  | { status: 'failed'; retry(): void }
  | { status: 'loaded'; history: History };

/** Loads every Session and Find of a child, on mount and when `childId` changes. */
export function useFullHistory(childId: string): FullHistoryState {
  const database = useDatabase();
  /** `history` is null after a failure. */
  const [result, setResult] = useState<{ childId: string; history: History | null } | null>(null);
  const isLoading = result?.childId !== childId;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    void database
      .loadFullHistory(childId)
      .catch(() => null)
      .then((history) => {
        if (isCurrent) setResult({ childId, history });
      });
    return () => {
      isCurrent = false;
    };
  }, [database, childId, isLoading]);

  function retry(): void {
    // The database reports the problem again if this attempt fails too.
    void database.dismissProblem('readFailed');
    setResult(null);
  }

  if (isLoading) return { status: 'loading' };
  if (!result.history) return { status: 'failed', retry };
  return { status: 'loaded', history: result.history };
}
