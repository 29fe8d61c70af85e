import fc from 'fast-check';

import { createSampleFind } from '@/dev/sample-data';
import {
  createEntries,
  createFinds,
  LEO,
  listQuarantinedTexts,
  loadFinds,
  MIA,
  openStorage,
  restartStorage,
} from '@/tests/support/storage';

const INVALID_FIND = { ...createSampleFind(), language: 'tlh' };
const TRUNCATED_VALUE = '{"version":1,"records":[{"id":"';

describe.each([
  ['truncated', TRUNCATED_VALUE],
  ['empty', ''],
  ['unversioned', '[]'],
  ['newer-version', '{"version":2,"records":[]}'],
])('%s value', (_, text) => {
  test('is copied verbatim before its key is written', async () => {
    const { store, database } = await openStorage({ ...createEntries(), finds: text });

    await database.appendFind(createSampleFind());

    expect(listQuarantinedTexts(store)).toEqual([text]);
  });

  test('does not stop the other keys from opening', async () => {
    const { database } = await openStorage({ ...createEntries(), settings: text });

    expect(database.getSnapshot()).toMatchObject({
      profiles: [MIA, LEO],
      problems: ['dataQuarantined'],
    });
  });
});

test('quarantines a value that is cut at any offset', async () => {
  const entries = createEntries();
  const offsets = fc.nat({ max: entries.profiles.length - 1 });

  await fc.assert(
    fc.asyncProperty(offsets, async (offset) => {
      const profiles = entries.profiles.slice(0, offset);
      const { store } = await openStorage({ ...entries, profiles });

      expect(listQuarantinedTexts(store)).toEqual([profiles]);
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe('invalid record', () => {
  const validFinds = createFinds(2);
  const entries = createEntries({ finds: [validFinds[0], INVALID_FIND, null, validFinds[1]] });

  test('does not hide the valid records of its key', async () => {
    const { database } = await openStorage(entries);

    expect(await loadFinds(database)).toEqual(validFinds);
  });

  test('is copied to a key of its own', async () => {
    const { store, database } = await openStorage(entries);

    await loadFinds(database);

    expect(listQuarantinedTexts(store)).toEqual([JSON.stringify(INVALID_FIND), 'null']);
  });

  test('blocks writes to its key while there is no room for the copy', async () => {
    const { store, database } = await openStorage(entries, { capacityBytes: 0 });

    await expect(database.removeFind(validFinds[0].id)).rejects.toThrow('full');
    expect(store.getEntries().finds).toBe(entries.finds);
  });
});

test('keeps the earlier copy when the same key is damaged again', async () => {
  const first = await openStorage({ ...createEntries(), settings: 'first' });

  const { store } = await openStorage({ ...first.store.getEntries(), settings: 'second' });

  expect(listQuarantinedTexts(store)).toEqual(['first', 'second']);
});

test('reports the quarantine again after a restart', async () => {
  const { store } = await openStorage({ ...createEntries(), settings: TRUNCATED_VALUE });

  const { database } = await restartStorage(store);

  expect(database.getSnapshot().problems).toEqual(['dataQuarantined']);
});

test('does not report a dismissed quarantine after a restart', async () => {
  const { store, database } = await openStorage({ ...createEntries(), settings: TRUNCATED_VALUE });

  await database.dismissProblem('dataQuarantined');

  expect((await restartStorage(store)).database.getSnapshot().problems).toEqual([]);
});

test("deletes only the quarantined values that contain a deleted child's id", async () => {
  const leoFind = { ...INVALID_FIND, childId: LEO.id };
  const { store, database } = await openStorage(createEntries({ finds: [INVALID_FIND, leoFind] }));

  await database.deleteProfile(MIA.id);

  expect(listQuarantinedTexts(store)).toEqual([JSON.stringify(leoFind)]);
});
