import { createSampleFind, createSampleSession } from '@/dev/sample-data';
import type { Database } from '@/services/storage/types';
import {
  createEntries,
  createFinds,
  LEO,
  listKeysContaining,
  listQuarantinedTexts,
  loadFinds,
  MIA,
  openStorage,
  restartStorage,
  type StorageSetup,
} from '@/tests/support/storage';

type Outcome = StorageSetup & { isAcknowledged: boolean };

/**
 * Kills the app before the first write of `operation`, then before the second, and so on until
 * no write is cut off. Returns the next launch after each run.
 */
async function interruptEveryWrite(
  entries: Record<string, string>,
  operation: (database: Database) => Promise<unknown>,
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (let writeCount = 0; ; writeCount++) {
    const { store, database } = await openStorage(entries);
    store.faults.remainingWriteCount = writeCount;
    const [result] = await Promise.allSettled([operation(database)]);
    outcomes.push({
      ...(await restartStorage(store)),
      isAcknowledged: result.status === 'fulfilled',
    });
    if (store.faults.remainingWriteCount > 0) return outcomes;
  }
}

describe.each([
  ['an append', 3],
  ['the append that starts a new key', 1000],
])('%s', (_, findCount) => {
  test('stores the Find once if acknowledged, and otherwise changes nothing', async () => {
    const finds = createFinds(findCount);
    const find = createSampleFind();

    const outcomes = await interruptEveryWrite(createEntries({ finds }), (database) =>
      database.appendFind(find),
    );

    expect(outcomes.map(({ isAcknowledged }) => isAcknowledged)).toEqual([false, true, true]);
    for (const { database, isAcknowledged } of outcomes) {
      expect(await loadFinds(database)).toEqual(isAcknowledged ? [...finds, find] : finds);
    }
  });
});

test.each([0, 1, 2])(
  'a launch that is killed after %i writes of a repair leaves one quarantined copy',
  async (remainingWriteCount) => {
    const killed = await openStorage(
      { ...createEntries(), finds: 'damaged' },
      { remainingWriteCount },
    );

    const { store } = await restartStorage(killed.store);

    expect(listQuarantinedTexts(store)).toEqual(['damaged']);
  },
);

test('an interrupted first profile is stored only if acknowledged', async () => {
  const outcomes = await interruptEveryWrite({}, (database) => database.createProfile(MIA));

  for (const { database, isAcknowledged } of outcomes) {
    expect(database.getSnapshot().profiles).toEqual(isAcknowledged ? [MIA] : []);
  }
});

describe('deletions', () => {
  const leoFinds = createFinds(4, { childId: LEO.id });
  const entries = {
    ...createEntries({
      finds: [...leoFinds.slice(0, 2), ...createFinds(1000), ...leoFinds.slice(2)],
      sessions: [createSampleSession(), createSampleSession({ childId: LEO.id })],
    }),
    'quarantine:finds:copy': `{"childId":"${MIA.id}`,
  };
  const deleteMia = (database: Database) => database.deleteProfile(MIA.id);

  test('an interrupted profile deletion leaves everything or nothing of the child', async () => {
    const [unstarted, ...committed] = await interruptEveryWrite(entries, deleteMia);

    expect(unstarted.store.getEntries()).toEqual(entries);
    expect(committed).toHaveLength(8);
    expect(committed.flatMap(({ store }) => listKeysContaining(store, MIA.id))).toEqual([]);
  });

  test("an interrupted profile deletion keeps the other child's Finds", async () => {
    for (const { database } of await interruptEveryWrite(entries, deleteMia)) {
      expect(await loadFinds(database, LEO.id)).toEqual(leoFinds);
    }
  });

  test('an interrupted erase leaves everything or nothing', async () => {
    const [unstarted, ...committed] = await interruptEveryWrite(entries, (database) =>
      database.eraseAllData(),
    );

    expect(unstarted.store.getEntries()).toEqual(entries);
    expect(committed).toHaveLength(9);
    expect(committed.flatMap(({ store }) => Object.keys(store.getEntries()))).toEqual([]);
  });

  test('a profile created after a half-finished erase survives the next launch', async () => {
    const { store, database } = await openStorage(entries);
    store.faults.remainingWriteCount = 2;
    await database.eraseAllData();
    store.faults.remainingWriteCount = Infinity;

    await database.createProfile(LEO);

    expect((await restartStorage(store)).database.getSnapshot().profiles).toEqual([LEO]);
  });

  test('an interrupted erase of a full store never hides remaining data behind onboarding', async () => {
    const { store, database } = await openStorage(entries);
    store.faults.capacityBytes = store.getByteCount();
    store.faults.remainingWriteCount = 3;

    await expect(database.eraseAllData()).rejects.toThrow('Injected write failure');

    expect((await restartStorage(store)).database.getSnapshot().profiles).toEqual([MIA, LEO]);
  });
});
