import { finishProfileDeletions } from '@/services/storage/deletion';
import type { MonitoredStore } from '@/services/storage/monitored-store';
import { hasQuarantineNotice } from '@/services/storage/quarantine';
import type { Repositories } from '@/services/storage/repositories';
import { runAllSteps } from '@/services/storage/run-all-steps';

export function loadLaunchData(
  store: MonitoredStore,
  repositories: Repositories,
  now: Date,
): Promise<void> {
  return runAllSteps([
    () => repositories.profiles.readRecords(),
    () => repositories.settings.readRecords(),
    () => repositories.entitlementCache.readRecords(),
    () => restoreQuarantineProblem(store),
    () => finishProfileDeletions(store, repositories),
    () => abandonActiveSessions(repositories, now),
    // Fills the cache that task choice reads.
    () => repositories.finds.readRecentRecords(),
  ]);
}

async function restoreQuarantineProblem(store: MonitoredStore): Promise<void> {
  if (await hasQuarantineNotice(store)) store.reportProblem('dataQuarantined');
}

async function abandonActiveSessions({ sessions }: Repositories, now: Date): Promise<void> {
  const recentSessions = await sessions.readRecentRecords();
  for (const { id } of recentSessions.filter(({ state }) => state === 'active')) {
    await sessions.updateRecord(id, { state: 'abandoned', endedAt: now.toISOString() });
  }
}
