import { screen } from '@testing-library/react-native';

import { createSampleProfile, createSampleProfiles } from '@/dev/sample-data';
import type { StandIns } from '@/dev/stand-ins/stand-ins';
import { SELECTABLE_WORDS } from '@/game/profile-form';
import type { ChildProfile } from '@/services/storage/records';
import { openParentTab } from '@/tests/support/parent-area';
import { selectOption, typeName } from '@/tests/support/profile-steps';
import {
  emitLifecycle,
  pressBack,
  pressControl,
  readStoredData,
  renderHome,
} from '@/tests/support/render-app';

async function openEditor(overrides: Partial<ChildProfile> = {}) {
  const profile = createSampleProfile(overrides);
  const standIns = await renderHome({ data: { profiles: [profile] } });
  await openParentTab('profiles');
  await pressControl(`edit-profile-${profile.id}`);
  return standIns;
}

async function readProfile(standIns: StandIns) {
  return (await readStoredData(standIns)).profiles[0];
}

describe('Profiles', () => {
  test('lists an added child', async () => {
    await renderHome();
    await openParentTab('profiles');
    await pressControl('add-child');
    await typeName('Leo');
    await selectOption('profile-age', 5);
    await selectOption('profile-level', 'phrases');
    await pressControl('language-de');

    await pressControl('save-profile');

    expect(screen.getByTestId('profiles')).toHaveTextContent(/LeoAge 5 · Short phrases/);
  });

  test('"Play as" returns to Home with that child', async () => {
    const profiles = createSampleProfiles(2);
    await renderHome({ data: { profiles } });
    await openParentTab('profiles');

    await pressControl(`play-as-${profiles[1]?.id}`);

    expect(screen.getByText('Hi, Leo!')).toBeOnTheScreen();
  });
});

describe('saving in the Profile Editor', () => {
  test('stores the edited fields', async () => {
    const standIns = await openEditor();
    await typeName(' Mila ');
    await selectOption('profile-age', 4);
    await pressControl('timeout-15');

    await pressControl('save-profile');

    expect(await readProfile(standIns)).toMatchObject({
      name: 'Mila',
      age: 4,
      hasAgeIncreased: true,
      sayBackTimeoutSeconds: 15,
    });
  });

  test('is refused without a language', async () => {
    const standIns = await openEditor({ languages: ['en'] });
    await pressControl('language-en');

    await pressControl('save-profile');

    expect(screen.getByText('Pick at least one language.')).toBeOnTheScreen();
    expect((await readProfile(standIns))?.languages).toEqual(['en']);
  });

  test('shows a failed write and keeps the edits', async () => {
    const standIns = await openEditor();
    await typeName('Mila');
    standIns.keyValueStore.faults.failWrites = true;

    await pressControl('save-profile');

    expect(screen.getByText(/^That couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('profile-name')).toHaveDisplayValue('Mila');
  });
});

describe('the word picker', () => {
  test('switches a word back on when it becomes a focus word', async () => {
    const standIns = await openEditor({ excludedWordKeys: ['ball', 'couch'] });
    await pressControl('choose-focus-words');
    await pressControl('word-ball');
    await pressControl('word-picker-done');

    await pressControl('save-profile');

    expect(await readProfile(standIns)).toMatchObject({
      focusWordKeys: ['ball'],
      excludedWordKeys: ['couch'],
    });
  });

  test('disables an eleventh focus word', async () => {
    const keys = SELECTABLE_WORDS.map(({ key }) => key);
    await openEditor({ focusWordKeys: keys.slice(0, 10) });

    await pressControl('choose-focus-words');

    expect(screen.getByTestId(`word-${keys[10]}`)).toBeDisabled();
  });

  test("returns to the form on Android's back button", async () => {
    await openEditor();
    await pressControl('choose-focus-words');

    await pressBack();

    expect(screen.getByTestId('profile-editor')).toBeOnTheScreen();
  });
});

describe('leaving the Profile Editor', () => {
  test('needs no confirmation without edits', async () => {
    await openEditor();

    await pressBack();

    expect(screen.getByTestId('profiles')).toBeOnTheScreen();
  });

  test('keeps the edits after "Keep editing"', async () => {
    await openEditor();
    await typeName('Mila');

    await pressBack();
    await pressControl('discard-dialog-cancel');

    expect(screen.getByTestId('profile-name')).toHaveDisplayValue('Mila');
  });

  test('drops the edits after "Discard"', async () => {
    await openEditor();
    await typeName('Mila');

    await pressBack();
    await pressControl('discard-dialog-confirm');

    expect(screen.getByTestId('profiles')).toHaveTextContent(/MiaAge 3/);
  });
});

describe('deleting in the Profile Editor', () => {
  test('returns to onboarding after the last profile, also with unsaved edits', async () => {
    await openEditor();
    await typeName('Mila');
    await pressControl('delete-profile');

    await pressControl('delete-dialog-confirm');

    expect(screen.getByTestId('welcome')).toBeOnTheScreen();
  });

  test('shows a failed write', async () => {
    const standIns = await openEditor();
    await pressControl('delete-profile');
    standIns.keyValueStore.faults.failWrites = true;

    await pressControl('delete-dialog-confirm');

    expect(screen.getByText(/couldn't be deleted/)).toBeOnTheScreen();
  });

  test('leaves no confirm dialog above the gate after backgrounding', async () => {
    const standIns = await openEditor();
    await pressControl('delete-profile');

    await emitLifecycle(standIns, 'background');

    expect(screen.queryByTestId('delete-dialog', { includeHiddenElements: true })).toBeNull();
  });
});
