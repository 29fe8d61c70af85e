import { z } from 'zod';

import { STORAGE_KEYS } from '@/services/storage/format';
import type { MonitoredStore } from '@/services/storage/monitored-store';
import { applyChanges, RecordList } from '@/services/storage/record-list';
import { RecordLog } from '@/services/storage/record-log';
import {
  childProfileSchema,
  entitlementCacheSchema,
  findSchema,
  sessionSchema,
  settingsSchema,
  type ChildProfile,
  type EntitlementCache,
  type Find,
  type Session,
  type Settings,
} from '@/services/storage/records';

export const DEFAULT_SETTINGS = settingsSchema.parse({});

/** Replaces a deleted profile until every record of that child has been removed. */
const tombstoneSchema = z.object({ id: z.uuid(), isDeleted: z.literal(true) });
const profileEntrySchema = z.union([tombstoneSchema, childProfileSchema]);
type ProfileEntry = z.infer<typeof profileEntrySchema>;

export type Repositories = {
  profiles: RecordList<ProfileEntry>;
  /** At most one record. */
  settings: RecordList<Settings>;
  /** At most one record. */
  entitlementCache: RecordList<EntitlementCache>;
  sessions: RecordLog<Session>;
  finds: RecordLog<Find>;
};

export function createRepositories(store: MonitoredStore): Repositories {
  return {
    profiles: new RecordList(store, STORAGE_KEYS.profiles, profileEntrySchema),
    settings: new RecordList(store, STORAGE_KEYS.settings, settingsSchema),
    entitlementCache: new RecordList(store, STORAGE_KEYS.entitlementCache, entitlementCacheSchema),
    // Without a JIT, a compiled schema validates about four times as fast.
    sessions: new RecordLog(store, STORAGE_KEYS.sessions, z.compile(sessionSchema)),
    finds: new RecordLog(store, STORAGE_KEYS.finds, z.compile(findSchema)),
  };
}

export function isProfile(entry: ProfileEntry): entry is ChildProfile {
  return !('isDeleted' in entry);
}

export async function readProfiles({ profiles }: Repositories): Promise<ChildProfile[]> {
  return (await profiles.readRecords()).filter(isProfile);
}

export function writeSettings(
  repositories: Repositories,
  changes: Partial<Settings>,
): Promise<void> {
  return repositories.settings.updateRecords(([settings = DEFAULT_SETTINGS]) => [
    applyChanges(settingsSchema, settings, changes),
  ]);
}
