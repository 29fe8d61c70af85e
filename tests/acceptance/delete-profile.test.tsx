import { screen } from '@testing-library/react-native';
import { times } from 'remeda';

import { createSampleFind, createSampleProfiles, createSampleSession } from '@/dev/sample-data';
import { openParentTab } from '@/tests/support/parent-area';
import { pressControl, readStoredData, renderApp } from '@/tests/support/render-app';

/** Deletes Mia, who has 20 Finds. Leo has 3. */
async function deleteMia() {
  const [mia, leo] = createSampleProfiles(2);
  const leoSession = createSampleSession({ childId: leo.id });
  const leoFinds = times(3, () => createSampleFind({ childId: leo.id, sessionId: leoSession.id }));
  const standIns = await renderApp({
    data: {
      profiles: [mia, leo],
      sessions: [createSampleSession(), leoSession],
      finds: [...times(20, () => createSampleFind()), ...leoFinds],
    },
  });
  expect((await readStoredData(standIns, mia.id)).finds).toHaveLength(20);

  await openParentTab('profiles');
  await pressControl(`edit-profile-${mia.id}`);
  await pressControl('delete-profile');
  await pressControl('delete-dialog-confirm');
  return { standIns, mia, leo, leoSession, leoFinds };
}

test('acceptance check 11: deleting a profile removes it and its 20 Finds', async () => {
  const { standIns, mia } = await deleteMia();

  expect(JSON.stringify(standIns.keyValueStore.getEntries())).not.toContain(mia.id);
  expect(screen.getByTestId('profiles')).not.toHaveTextContent(/Mia/);
});

test("acceptance check 11: deleting a profile leaves another profile's data unchanged", async () => {
  const { standIns, leo, leoSession, leoFinds } = await deleteMia();

  expect(await readStoredData(standIns, leo.id)).toMatchObject({
    profiles: [leo],
    sessions: [leoSession],
    finds: leoFinds,
  });
});
