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
} from '@/tests/support/storage';

describe('launch', () => {
  test('opens an empty store as a first launch', async () => {
    const { database } = await openStorage({});

    expect(database.getSnapshot()).toMatchObject({
      profiles: [],
      areProfilesUnreadable: false,
      problems: [],
    });
  });

  test('abandons a Session that a killed app left active', async () => {
    const sessions = [createSampleSession({ state: 'active', endedAt: null })];
    const { database } = await openStorage(createEntries({ sessions }));

    expect((await database.loadFullHistory(MIA.id)).sessions).toMatchObject([
      { state: 'abandoned', endedAt: '2026-06-10T10:00:00.000Z' },
    ]);
  });
});

describe('profiles', () => {
  test('activates only the first profile that is created', async () => {
    const { database } = await openStorage({});

    await database.createProfile(LEO);
    await database.createProfile(MIA);

    expect(database.getSnapshot().settings.activeChildId).toBe(LEO.id);
  });

  test('rejects an invalid change', async () => {
    const { database } = await openStorage();

    await expect(database.updateProfile(MIA.id, { age: 9 })).rejects.toThrow('age');
  });

  test('activates another profile when the active one is deleted', async () => {
    const { database } = await openStorage();

    await database.deleteProfile(MIA.id);

    expect(database.getSnapshot().settings.activeChildId).toBe(LEO.id);
  });

  test("keeps another child's Finds when a profile is deleted", async () => {
    const leoFinds = createFinds(2, { childId: LEO.id });
    const { database } = await openStorage(
      createEntries({ finds: [...createFinds(2), ...leoFinds] }),
    );

    await database.deleteProfile(MIA.id);

    expect(await loadFinds(database, LEO.id)).toEqual(leoFinds);
  });

  test('stores no Find that arrives after the deletion of its child', async () => {
    const { store, database } = await openStorage();

    await Promise.allSettled([
      database.deleteProfile(MIA.id),
      database.appendFind(createSampleFind()),
    ]);

    expect(listKeysContaining(store, MIA.id)).toEqual([]);
  });
});

describe('Finds', () => {
  test('updates a Find that is no longer in the newest key', async () => {
    const finds = createFinds(1001, { saidAloud: false });
    const { store, database } = await openStorage(createEntries({ finds }));

    await database.updateFind(finds[999].id, { saidAloud: true });

    const storedFinds = await loadFinds((await restartStorage(store)).database);
    expect(storedFinds.findIndex(({ saidAloud }) => saidAloud)).toBe(999);
  });

  test('removes one Find', async () => {
    const finds = createFinds(2);
    const { database } = await openStorage(createEntries({ finds }));

    await database.removeFind(finds[0].id);

    expect(await loadFinds(database)).toEqual([finds[1]]);
  });

  test('does not store a field that the schema lacks', async () => {
    const { store, database } = await openStorage();

    await database.appendFind({ ...createSampleFind(), image: 'pixels' });

    expect(listKeysContaining(store, 'pixels')).toEqual([]);
  });
});

describe('subscribers', () => {
  test('are notified of a changed setting', async () => {
    const { database } = await openStorage();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.updateSettings({ soundOn: false });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('keep the same profile objects when only a setting changes', async () => {
    const { database } = await openStorage();
    const { profiles } = database.getSnapshot();

    await database.updateSettings({ soundOn: false });

    expect(database.getSnapshot().profiles[0]).toBe(profiles[0]);
  });

  test('are not notified of an appended Find', async () => {
    const { database } = await openStorage();
    const listener = jest.fn();
    database.subscribe(listener);

    await database.appendFind(createSampleFind());

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('Erase all data', () => {
  test('removes every key', async () => {
    const { store, database } = await openStorage({
      ...createEntries({ finds: createFinds(2) }),
      sessions: '{',
    });

    await database.eraseAllData();

    expect(store.getEntries()).toEqual({});
  });

  test('returns to the snapshot of a first launch', async () => {
    const { database } = await openStorage({ ...createEntries(), sessions: '{' });

    await database.eraseAllData();

    expect(database.getSnapshot()).toEqual((await openStorage({})).database.getSnapshot());
  });
});
