import { finishProfileDeletions } from '@/services/storage/deletion';
import { ignoreReportedError, type MonitoredStore } from '@/services/storage/monitored-store';
import { hasQuarantineNotice } from '@/services/storage/quarantine';
import type { Repositories } from '@/services/storage/repositories';

/** Each step runs even if an earlier one failed, so one unreadable key hides nothing else. */
export async function loadLaunchData(
  store: MonitoredStore,
  repositories: Repositories,
  now: Date,
): Promise<void> {
  await repositories.profiles.readRecords().catch(ignoreReportedError);
  await repositories.settings.readRecords().catch(ignoreReportedError);
  await repositories.entitlementCache.readRecords().catch(ignoreReportedError);
  await restoreQuarantineProblem(store).catch(ignoreReportedError);
  await finishProfileDeletions(store, repositories).catch(ignoreReportedError);
  await abandonActiveSessions(repositories, now).catch(ignoreReportedError);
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
