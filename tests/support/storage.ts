import { times } from 'remeda';

import { createMemoryStore, type MemoryStore } from '@/dev/memory-store';
import { createSampleFind, createSampleProfile } from '@/dev/sample-data';
import { createStoreEntries, type SeedData } from '@/dev/seed-entries';
import { openDatabase } from '@/services/storage/database';
import type { Find } from '@/services/storage/records';
import type { Database } from '@/services/storage/types';

const LAUNCH_TIME = new Date('2026-06-10T10:00:00.000Z');
export const MIA = createSampleProfile();
export const LEO = createSampleProfile({ id: '00000000-0000-4000-8000-00000000000b', name: 'Leo' });

export type StorageSetup = { store: MemoryStore; database: Database };

/** Mia and Leo, with Mia active, unless `data` says otherwise. */
export function createEntries(data: SeedData = {}): Record<string, string> {
  return createStoreEntries({ profiles: [MIA, LEO], settings: { activeChildId: MIA.id }, ...data });
}

export async function openStorage(
  entries = createEntries(),
  faults: Partial<MemoryStore['faults']> = {},
): Promise<StorageSetup> {
  const store = createMemoryStore(entries);
  Object.assign(store.faults, faults);
  return { store, database: await openDatabase(store, LAUNCH_TIME) };
}

/** A new launch on what `store` holds, without its faults. */
export function restartStorage(store: MemoryStore): Promise<StorageSetup> {
  return openStorage(store.getEntries());
}

export function createFinds(findCount: number, overrides: Partial<Find> = {}): Find[] {
  return times(findCount, () => createSampleFind(overrides));
}

export async function loadFinds(database: Database, childId = MIA.id): Promise<Find[]> {
  return (await database.loadFullHistory(childId)).finds;
}

export function listKeysContaining(store: MemoryStore, text: string): string[] {
  return Object.entries(store.getEntries())
    .filter(([, value]) => value.includes(text))
    .map(([key]) => key);
}

export function listQuarantinedTexts(store: MemoryStore): string[] {
  return Object.entries(store.getEntries())
    .filter(([key]) => key.startsWith('quarantine:'))
    .map(([, value]) => value);
}
