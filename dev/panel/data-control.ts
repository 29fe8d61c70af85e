import type { Control } from '@/dev/panel/controls';
import { createSampleHistory, createSampleProfile, createSampleProfiles } from '@/dev/sample-data';
import { createStoreEntries } from '@/dev/seed-entries';
import type { KeyValueStore } from '@/services/types';

const SAMPLE_DAY_COUNT = 56;

/** A row whose choices replace all stored data and relaunch the app. */
export function createDataControl(store: KeyValueStore, relaunchApp: () => void): Control {
  async function replaceEntries(entries: Record<string, string>): Promise<void> {
    for (const key of await store.getAllKeys()) await store.removeItem(key);
    for (const [key, value] of Object.entries(entries)) await store.setItem(key, value);
    relaunchApp();
  }

  function loadSampleData(profileCount: number): Promise<void> {
    const history = createSampleHistory(createSampleProfile(), SAMPLE_DAY_COUNT);
    return replaceEntries(
      createStoreEntries({ profiles: createSampleProfiles(profileCount), ...history }),
    );
  }

  return {
    title: 'Replace all stored data with',
    choices: [
      { label: 'nothing', select: () => replaceEntries({}) },
      { label: 'two children', select: () => loadSampleData(2) },
      { label: 'twelve children', select: () => loadSampleData(12) },
    ],
  };
}
