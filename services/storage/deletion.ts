import { encodeValue, STORAGE_KEYS } from '@/services/storage/format';
import { removeQuarantinedTexts } from '@/services/storage/quarantine';
import {
  isProfile,
  readProfiles,
  writeSettings,
  type Repositories,
} from '@/services/storage/repositories';
import { runAllSteps } from '@/services/storage/run-all-steps';
import type { KeyValueStore } from '@/services/types';

// The store is atomic per key only. So a deletion is committed by a single write, and the
// removals that follow can be repeated by the next launch.

const ERASE_MARKER_KEY = 'eraseInProgress';

/** Replaces the profile with a tombstone. That shrinks the value, so it fits in a full store. */
export function commitProfileDeletion({ profiles }: Repositories, id: string): Promise<void> {
  return profiles.updateRecords((entries) =>
    entries.map((entry) => (entry.id === id ? { id, isDeleted: true } : entry)),
  );
}

export async function finishProfileDeletions(
  store: KeyValueStore,
  repositories: Repositories,
): Promise<void> {
  const entries = await repositories.profiles.readRecords();
  const deletedIds = entries.filter((entry) => !isProfile(entry)).map(({ id }) => id);
  await runAllSteps(deletedIds.map((id) => () => removeChildData(store, repositories, id)));
}

async function removeChildData(
  store: KeyValueStore,
  repositories: Repositories,
  childId: string,
): Promise<void> {
  await runAllSteps([
    () => replaceActiveChild(repositories, childId),
    () => repositories.finds.removeChildRecords(childId),
    () => repositories.sessions.removeChildRecords(childId),
    // After the records, because reading their keys can add to the quarantine.
    () => removeQuarantinedTexts(store, childId),
  ]);
  await repositories.profiles.removeRecords(({ id }) => id === childId);
}

async function replaceActiveChild(repositories: Repositories, childId: string): Promise<void> {
  const [settings] = await repositories.settings.readRecords();
  if (settings?.activeChildId !== childId) return;
  const [nextProfile] = await readProfiles(repositories);
  await writeSettings(repositories, { activeChildId: nextProfile?.id ?? null });
}

export function commitErase(store: KeyValueStore): Promise<void> {
  return store.setItem(ERASE_MARKER_KEY, encodeValue([]));
}

export async function isEraseCommitted(store: KeyValueStore): Promise<boolean> {
  return (await store.getItem(ERASE_MARKER_KEY)) !== null;
}

export async function removeAllKeys(store: KeyValueStore): Promise<void> {
  // Where no marker could be written, the remaining profiles show that the erase is incomplete.
  const lastKeys = [STORAGE_KEYS.profiles, ERASE_MARKER_KEY];
  const otherKeys = (await store.getAllKeys()).filter((key) => !lastKeys.includes(key));
  for (const key of [...otherKeys, ...lastKeys]) await store.removeItem(key);
}
