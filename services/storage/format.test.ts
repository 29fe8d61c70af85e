import { mapValues, omit } from 'remeda';

import { createSampleFind } from '@/dev/sample-data';
import fixture from '@/services/storage/fixtures/format-version-1.json';
import { createEntries, createFinds, loadFinds, MIA, openStorage } from '@/tests/support/storage';

// The fixture stands for the data on users' phones. Never edit it to make a test pass.
describe('format version 1', () => {
  const entries = mapValues(fixture, (value) => JSON.stringify(value));

  test('opens its profiles, settings and entitlement whole', async () => {
    const { database } = await openStorage(entries);

    expect(database.getSnapshot()).toMatchObject({
      profiles: fixture.profiles.records,
      settings: fixture.settings.records[0],
      entitlementCache: fixture.entitlementCache.records[0],
      problems: [],
    });
  });

  test('opens its history whole', async () => {
    const { database } = await openStorage(entries);

    expect(await database.loadFullHistory(fixture.profiles.records[0].id)).toMatchObject({
      sessions: fixture.sessions.records,
      finds: [...fixture.finds.records, ...fixture['finds:1'].records],
    });
  });
});

describe('fields added later', () => {
  test('gives a missing field its default', async () => {
    const profiles = [omit(MIA, ['sayBackTimeoutSeconds'])];
    const { database } = await openStorage(createEntries({ profiles }));

    expect(database.getSnapshot().profiles[0].sayBackTimeoutSeconds).toBe(6);
  });

  test('keeps an unknown field when its record is updated', async () => {
    const { store, database } = await openStorage(
      createEntries({ profiles: [{ ...MIA, nickname: 'Mimi' }] }),
    );

    await database.updateProfile(MIA.id, { age: 4 });

    expect(JSON.parse(store.getEntries().profiles).records[0]).toMatchObject({
      age: 4,
      nickname: 'Mimi',
    });
  });

  test('keeps an unknown field when another record is appended to its key', async () => {
    const finds = [{ ...createSampleFind(), durationMs: 900 }];
    const { store, database } = await openStorage(createEntries({ finds }));

    await database.appendFind(createSampleFind());

    expect(JSON.parse(store.getEntries().finds).records[0].durationMs).toBe(900);
  });
});

describe('numbered keys', () => {
  test('appends the 1,001st Find to the next key', async () => {
    const { store, database } = await openStorage(createEntries({ finds: createFinds(999) }));

    for (const find of createFinds(2)) await database.appendFind(find);

    const entries = store.getEntries();
    expect(
      [entries.finds, entries['finds:1']].map((text) => JSON.parse(text).records.length),
    ).toEqual([1000, 1]);
  });

  test('reads `finds:10` after `finds:9`', async () => {
    const encodeFind = (vocabKey: string) =>
      JSON.stringify({ version: 1, records: [createSampleFind({ vocabKey })] });
    const { database } = await openStorage({
      ...createEntries(),
      'finds:10': encodeFind('cup'),
      'finds:9': encodeFind('ball'),
    });

    expect((await loadFinds(database)).map(({ vocabKey }) => vocabKey)).toEqual(['ball', 'cup']);
  });

  test('reads only the two newest keys for recent history', async () => {
    const entries = createEntries({ finds: createFinds(2001) });
    const { database } = await openStorage(entries, { unreadableKeys: ['finds'] });

    expect((await database.loadRecentHistory(MIA.id)).finds).toHaveLength(1001);
  });

  test("reads back more Finds than fit in Android's 2 MB read limit", async () => {
    const { store, database } = await openStorage(createEntries({ finds: createFinds(8000) }));

    await database.appendFind(createSampleFind());

    expect(store.getByteCount()).toBeGreaterThan(2 * 1024 * 1024);
    expect(await loadFinds((await openStorage(store.getEntries())).database)).toHaveLength(8001);
  });
});
