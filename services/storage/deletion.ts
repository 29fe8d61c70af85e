import { encodeValue } from '@/services/storage/format';
import { removeQuarantinedTexts } from '@/services/storage/quarantine';
import {
  isProfile,
  readProfiles,
  writeSettings,
  type Repositories,
} from '@/services/storage/repositories';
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
  const tombstones = (await repositories.profiles.readRecords()).filter(
    (entry) => !isProfile(entry),
  );
  for (const { id } of tombstones) {
    const [settings] = await repositories.settings.readRecords();
    if (settings?.activeChildId === id) {
      const [nextProfile] = await readProfiles(repositories);
      await writeSettings(repositories, { activeChildId: nextProfile?.id ?? null });
    }
    await repositories.finds.removeChildRecords(id);
    await repositories.sessions.removeChildRecords(id);
    // After the records, because reading their keys can add to the quarantine.
    await removeQuarantinedTexts(store, id);
    await repositories.profiles.removeRecords((entry) => entry.id === id);
  }
}

export function commitErase(store: KeyValueStore): Promise<void> {
  return store.setItem(ERASE_MARKER_KEY, encodeValue([]));
}

export async function isEraseCommitted(store: KeyValueStore): Promise<boolean> {
  return (await store.getItem(ERASE_MARKER_KEY)) !== null;
}

export async function removeAllKeys(store: KeyValueStore): Promise<void> {
  const dataKeys = (await store.getAllKeys()).filter((key) => key !== ERASE_MARKER_KEY);
  for (const key of dataKeys) await store.removeItem(key);
  await store.removeItem(ERASE_MARKER_KEY);
}
