import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent, useState } from 'react';

import type { AdventureParams } from '@/app/routes';
import { useActiveProfile, useDatabase } from '@/contexts/database-context';
import { useEntitlement } from '@/contexts/entitlement-context';
import { useServices } from '@/contexts/services-context';
import { createRound, type Round } from '@/game/round/create-round';
import type { History } from '@/services/storage/records';

const HISTORY_TIMEOUT_MS = 3000;
const EMPTY_HISTORY: History = { finds: [], sessions: [] };

/** Null while loading. The round is created once, so a later lapse cannot interrupt it. */
export function useNewRound(params: AdventureParams): Round | null {
  const { getRandom } = useServices();
  const database = useDatabase();
  const profile = useActiveProfile();
  const { status } = useEntitlement();
  const [round, setRound] = useState<Round | null>(null);

  const startRound = useEffectEvent((history: History) => {
    if (profile === null) return;
    const isEntitled = status === 'entitled';
    setRound(createRound({ ...params, isEntitled, profile, history, now: new Date(), getRandom }));
  });

  const childId = round === null && status !== 'checking' ? profile?.id : undefined;
  useEffect(() => {
    if (childId === undefined) return;
    let isCancelled = false;
    void pTimeout(database.loadRecentHistory(childId), {
      milliseconds: HISTORY_TIMEOUT_MS,
      fallback: () => EMPTY_HISTORY,
    }).then((history) => {
      if (!isCancelled) startRound(history);
    });
    return () => {
      isCancelled = true;
    };
  }, [childId, database]);

  return round;
}
