import { Mutex } from 'async-mutex';
import { isDeepEqual } from 'remeda';

import {
  commitErase,
  commitProfileDeletion,
  finishProfileDeletions,
  isEraseCommitted,
  removeAllKeys,
} from '@/services/storage/deletion';
import { loadLaunchData } from '@/services/storage/launch';
import { ignoreReportedError, monitorStore } from '@/services/storage/monitored-store';
import { removeQuarantineNotice } from '@/services/storage/quarantine';
import { applyChanges } from '@/services/storage/record-list';
import {
  childProfileSchema,
  entitlementCacheSchema,
  type History,
} from '@/services/storage/records';
import {
  createRepositories,
  DEFAULT_SETTINGS,
  isProfile,
  readProfiles,
  writeSettings,
} from '@/services/storage/repositories';
import type { Database, DatabaseSnapshot, StorageProblem } from '@/services/storage/types';
import type { KeyValueStore } from '@/services/types';

/** Reads what the first screen needs and completes what a killed app left. Never rejects. */
export async function openDatabase(keyValueStore: KeyValueStore, now: Date): Promise<Database> {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  const problems = new Set<StorageProblem>();
  const store = monitorStore(keyValueStore, (problem) => problems.add(problem));
  let repositories = createRepositories(store);
  /** Null until the store has been asked. */
  let isErasePending: boolean | null = null;
  let snapshot = createSnapshot();

  function createSnapshot(): DatabaseSnapshot {
    const profileEntries = repositories.profiles.getCachedRecords();
    return {
      profiles: profileEntries?.filter(isProfile) ?? [],
      areProfilesUnreadable: profileEntries === null && !isErasePending,
      settings: repositories.settings.getCachedRecords()?.[0] ?? DEFAULT_SETTINGS,
      entitlementCache: repositories.entitlementCache.getCachedRecords()?.[0] ?? null,
      problems: [...problems],
    };
  }

  function publishSnapshot(): void {
    const nextSnapshot = createSnapshot();
    if (isDeepEqual(nextSnapshot, snapshot)) return;
    snapshot = nextSnapshot;
    listeners.forEach((listener) => listener());
  }

  async function finishPendingErase(): Promise<void> {
    isErasePending ??= await isEraseCommitted(store);
    if (!isErasePending) return;
    await removeAllKeys(store);
    problems.clear();
    await repositories.profiles.readRecords();
    isErasePending = false;
  }

  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        // Otherwise the next launch would resume the erase and remove what is written now.
        await finishPendingErase();
        return await operation();
      } finally {
        publishSnapshot();
      }
    });
  }

  async function runWrite(write: () => Promise<void>): Promise<void> {
    try {
      await runOperation(write);
    } catch (error) {
      problems.add('writeFailed');
      publishSnapshot();
      throw error;
    }
  }

  async function assertProfileExists(childId: string): Promise<void> {
    const profiles = await readProfiles(repositories);
    if (!profiles.some(({ id }) => id === childId)) {
      throw new Error(`No profile has childId ${childId}.`);
    }
  }

  await runOperation(() => loadLaunchData(store, repositories, now)).catch(ignoreReportedError);

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dismissProblem: (problem) =>
      mutex.runExclusive(async () => {
        if (problem === 'dataQuarantined') {
          await removeQuarantineNotice(store).catch(ignoreReportedError);
        }
        problems.delete(problem);
        publishSnapshot();
      }),

    createProfile: (profile) =>
      runWrite(async () => {
        const isFirstProfile = (await readProfiles(repositories)).length === 0;
        await repositories.profiles.updateRecords((entries) => [
          ...entries,
          childProfileSchema.parse(profile),
        ]);
        if (!isFirstProfile) return;
        // The profile is stored; without an `activeChildId`, the first profile plays anyway.
        await writeSettings(repositories, { activeChildId: profile.id }).catch(ignoreReportedError);
      }),
    updateProfile: (id, changes) =>
      runWrite(() =>
        repositories.profiles.updateRecords((entries) =>
          entries.map((entry) =>
            entry.id === id && isProfile(entry)
              ? applyChanges(childProfileSchema, entry, changes)
              : entry,
          ),
        ),
      ),
    deleteProfile: (id) =>
      runWrite(async () => {
        await commitProfileDeletion(repositories, id);
        await finishProfileDeletions(store, repositories).catch(ignoreReportedError);
      }),
    updateSettings: (changes) => runWrite(() => writeSettings(repositories, changes)),
    saveEntitlementCache: (cache) =>
      runWrite(() =>
        repositories.entitlementCache.updateRecords(([storedCache = cache]) => [
          applyChanges(entitlementCacheSchema, storedCache, cache),
        ]),
      ),

    appendSession: (session) =>
      runWrite(async () => {
        await assertProfileExists(session.childId);
        await repositories.sessions.appendRecord(session);
      }),
    updateSession: (id, changes) => runWrite(() => repositories.sessions.updateRecord(id, changes)),
    appendFind: (find) =>
      runWrite(async () => {
        await assertProfileExists(find.childId);
        await repositories.finds.appendRecord(find);
      }),
    updateFind: (id, changes) => runWrite(() => repositories.finds.updateRecord(id, changes)),
    removeFind: (id) => runWrite(() => repositories.finds.removeRecord(id)),

    loadRecentHistory: (childId) =>
      runOperation(async () => ({
        finds: (await repositories.finds.readRecentRecords()).filter(
          (find) => find.childId === childId,
        ),
        sessions: (await repositories.sessions.readRecentRecords()).filter(
          (session) => session.childId === childId,
        ),
      })).catch((): History => ({ finds: [], sessions: [] })),
    loadFullHistory: (childId) =>
      runOperation(async () => ({
        finds: await repositories.finds.readChildRecords(childId),
        sessions: await repositories.sessions.readChildRecords(childId),
      })),

    eraseAllData: () =>
      runWrite(async () => {
        // A full store has no room for the marker, and must still be erasable.
        await commitErase(store).catch(() => removeAllKeys(store));
        isErasePending = true;
        repositories = createRepositories(store);
        await finishPendingErase().catch(ignoreReportedError);
      }),
  };
}
