import { subDays } from 'date-fns/subDays';

import type { Language } from '@/content/enums';
import type { History, Session } from '@/services/storage/records';

const SKIP_LIMIT = 2;
const SKIP_COOLDOWN_DAYS = 14;

type TargetRecord = {
  /** Index of the newest correct Find in the history. Higher is more recent. */
  lastFindIndex: number;
  lastCount: number | null;
  wasSaid: boolean;
};

/** What task choice knows about a child's earlier rounds. */
export type TargetHistory = {
  /** By vocabulary key and by letter. A target that was never found has no record. */
  records: Map<string, TargetRecord>;
  /** Targets that were skipped twice, most recently within the last 14 days. */
  cooldownTargets: Set<string>;
  isFirstRound: boolean;
};

function listCooldownTargets(sessions: Session[], now: Date): Set<string> {
  const cooldownStart = subDays(now, SKIP_COOLDOWN_DAYS).toISOString();
  const skipCounts = new Map<string, number>();
  const targets = new Set<string>();
  for (const { skippedTargetKeys, startedAt } of sessions) {
    for (const target of skippedTargetKeys) {
      const skipCount = (skipCounts.get(target) ?? 0) + 1;
      skipCounts.set(target, skipCount);
      if (skipCount >= SKIP_LIMIT && startedAt > cooldownStart) targets.add(target);
    }
  }
  return targets;
}

/** Only Finds in `languages` count, since a word is new again in each language. */
export function summarizeHistory(
  history: History,
  languages: Language[],
  now: Date,
): TargetHistory {
  const records = new Map<string, TargetRecord>();
  history.finds.forEach((find, index) => {
    if (!find.correct || !languages.includes(find.language)) return;
    const previous = records.get(find.vocabKey);
    const record = {
      lastFindIndex: index,
      lastCount: find.count ?? previous?.lastCount ?? null,
      wasSaid: find.saidAloud || (previous?.wasSaid ?? false),
    };
    records.set(find.vocabKey, record);
    if (find.mode === 'letters' && find.targetKey !== null) records.set(find.targetKey, record);
  });

  return {
    records,
    cooldownTargets: listCooldownTargets(history.sessions, now),
    isFirstRound: !history.finds.some((find) => find.correct),
  };
}
