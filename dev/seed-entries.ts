import { chunk } from 'remeda';
import type { z } from 'zod';

import {
  encodeValue,
  formatNumberedKey,
  MAX_RECORDS_PER_KEY,
  STORAGE_KEYS,
} from '@/services/storage/format';
import type {
  childProfileSchema,
  EntitlementCache,
  findSchema,
  sessionSchema,
  Settings,
} from '@/services/storage/records';

/** A field that has a schema default may be left out. */
export type SeedData = {
  profiles?: z.input<typeof childProfileSchema>[];
  settings?: Partial<Settings>;
  sessions?: z.input<typeof sessionSchema>[];
  finds?: z.input<typeof findSchema>[];
  entitlementCache?: EntitlementCache | null;
};

/** The keys and values of a store that holds `data`. */
export function createStoreEntries(data: SeedData = {}): Record<string, string> {
  return Object.fromEntries([
    ...createEntries(STORAGE_KEYS.profiles, data.profiles),
    ...createEntries(STORAGE_KEYS.settings, data.settings && [data.settings]),
    ...createEntries(
      STORAGE_KEYS.entitlementCache,
      data.entitlementCache ? [data.entitlementCache] : [],
    ),
    ...createEntries(STORAGE_KEYS.sessions, data.sessions),
    ...createEntries(STORAGE_KEYS.finds, data.finds),
  ]);
}

function createEntries(baseKey: string, records: object[] = []): [string, string][] {
  return chunk(records, MAX_RECORDS_PER_KEY).map((keyRecords, index) => [
    formatNumberedKey(baseKey, index),
    encodeValue(keyRecords),
  ]);
}
