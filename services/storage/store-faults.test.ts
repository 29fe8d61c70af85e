import fc from 'fast-check';

import { createSampleFind, createSampleSession } from '@/dev/sample-data';
import {
  createEntries,
  createFinds,
  LEO,
  listKeysContaining,
  loadFinds,
  MIA,
  openStorage,
  restartStorage,
  type StorageSetup,
} from '@/tests/support/storage';

describe('concurrent writes', () => {
  test('keep every Find across a new key, in any completion order of store calls', async () => {
    const entries = createEntries({ finds: createFinds(998) });
    const newFinds = createFinds(4);

    await fc.assert(
      fc.asyncProperty(fc.scheduler(), async (scheduler) => {
        const { store, database } = await openStorage(entries);
        store.faults.waitBeforeCall = () => scheduler.schedule(Promise.resolve());

        await scheduler.waitFor(Promise.all(newFinds.map((find) => database.appendFind(find))));

        expect((await loadFinds((await restartStorage(store)).database)).slice(998)).toEqual(
          newFinds,
        );
      }),
      { seed: 1, numRuns: 10 },
    );
  });

  test('keep both changes to one record', async () => {
    const { store, database } = await openStorage();

    await Promise.all([
      database.updateSettings({ soundOn: false }),
      database.updateSettings({ voiceWaitOn: false }),
    ]);

    expect((await restartStorage(store)).database.getSnapshot().settings).toMatchObject({
      soundOn: false,
      voiceWaitOn: false,
    });
  });
});

test('stores exactly the acknowledged Finds when writes fail at random', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 12 }), async (failures) => {
      const { store, database } = await openStorage();
      const finds = createFinds(failures.length);

      for (const [index, find] of finds.entries()) {
        store.faults.failWrites = failures[index];
        await Promise.allSettled([database.appendFind(find)]);
      }

      expect(await loadFinds((await restartStorage(store)).database)).toEqual(
        finds.filter((_, index) => !failures[index]),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe('full store', () => {
  async function openFullStorage(): Promise<StorageSetup> {
    const setup = await openStorage(createEntries({ finds: createFinds(2) }));
    setup.store.faults.capacityBytes = setup.store.getByteCount();
    return setup;
  }

  test('reports a failed append', async () => {
    const { database } = await openFullStorage();

    await expect(database.appendFind(createSampleFind())).rejects.toThrow('full');
    expect(database.getSnapshot().problems).toEqual(['writeFailed']);
  });

  test('does not show a change that was not stored', async () => {
    const { database } = await openFullStorage();

    await Promise.allSettled([database.updateProfile(MIA.id, { name: 'Mia Sophie' })]);

    expect(database.getSnapshot().profiles[0].name).toBe('Mia');
  });

  test('still deletes a profile', async () => {
    const { store, database } = await openFullStorage();

    await database.deleteProfile(MIA.id);

    expect(listKeysContaining(store, MIA.id)).toEqual([]);
  });

  test('still erases all data', async () => {
    const { store, database } = await openFullStorage();

    await database.eraseAllData();

    expect(store.getEntries()).toEqual({});
  });
});

describe('failed read', () => {
  const finds = createFinds(2);
  const sessions = [createSampleSession()];
  const entries = createEntries({ finds, sessions });

  test.each([
    ['the profiles', { unreadableKeys: ['profiles'] }],
    ['every key', { failReads: true }],
  ])('of %s does not look like a first launch', async (_, faults) => {
    const { database } = await openStorage(entries, faults);

    expect(database.getSnapshot()).toMatchObject({
      areProfilesUnreadable: true,
      problems: ['readFailed'],
    });
  });

  test('blocks writes to its key and quarantines nothing', async () => {
    const { store, database } = await openStorage(entries, { unreadableKeys: ['finds'] });

    await expect(database.appendFind(createSampleFind())).rejects.toThrow('read failure');
    expect(store.getEntries()).toEqual(entries);
  });

  test('stops blocking writes once a read succeeds', async () => {
    const { store, database } = await openStorage(entries, { unreadableKeys: ['settings'] });
    store.faults.unreadableKeys = [];

    await database.updateSettings({ soundOn: false });

    expect(database.getSnapshot().settings).toMatchObject({
      soundOn: false,
      activeChildId: MIA.id,
    });
  });

  test('rejects the full history', async () => {
    const { database } = await openStorage(entries, { unreadableKeys: ['finds'] });

    await expect(database.loadFullHistory(MIA.id)).rejects.toThrow('read failure');
  });

  test('of the Sessions leaves the Finds in the recent history', async () => {
    const { database } = await openStorage(entries, { unreadableKeys: ['sessions'] });

    expect(await database.loadRecentHistory(MIA.id)).toEqual({ finds, sessions: [] });
  });

  test('delays a profile deletion only for that key', async () => {
    const { store, database } = await openStorage(entries, { unreadableKeys: ['finds'] });

    await database.deleteProfile(MIA.id);

    // `profiles` holds the tombstone that makes the next launch try again.
    expect(listKeysContaining(store, MIA.id)).toEqual(['profiles', 'finds']);
  });

  test("does not let one child's pending deletion delay another's", async () => {
    const leoSessions = [createSampleSession({ childId: LEO.id })];
    const { store, database } = await openStorage(createEntries({ finds, sessions: leoSessions }), {
      unreadableKeys: ['finds'],
    });

    await database.deleteProfile(MIA.id);
    await database.deleteProfile(LEO.id);

    expect(listKeysContaining(store, LEO.id)).toEqual(['profiles']);
  });
});

describe("value above Android's 2 MB read limit", () => {
  const entries = { ...createEntries(), finds: 'x'.repeat(2 * 1024 * 1024 + 1) };

  test('is not overwritten', async () => {
    const { database } = await openStorage(entries);

    await expect(database.appendFind(createSampleFind())).rejects.toThrow('exceeds');
  });

  test('is removed by Erase all data', async () => {
    const { store, database } = await openStorage(entries);

    await database.eraseAllData();

    expect(Object.keys(store.getEntries())).toEqual([]);
  });
});
