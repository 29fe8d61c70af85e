import { screen, within } from '@testing-library/react-native';
import { addWeeks } from 'date-fns';
import { times } from 'remeda';

import { NO_ENTITLEMENT } from '@/dev/fakeBilling';
import {
  createSampleFind,
  createSampleProfile,
  createSampleProfiles,
  createSampleSession,
} from '@/dev/sample-data';
import type { StandInOptions } from '@/dev/stand-ins/stand-ins';
import type { Find } from '@/services/storage/records';
import { answerGate, openParentTab } from '@/tests/support/parent-area';
import { selectOption } from '@/tests/support/profile-steps';
import {
  emitLifecycle,
  pressControl,
  readStoredData,
  renderHome,
  waitUntil,
} from '@/tests/support/render-app';

// The tests run on Wednesday, 13 January 2027.
const MONDAY = new Date(2027, 0, 11, 9).toISOString();
const LAST_WEEK = new Date(2027, 0, 6, 9).toISOString();
const TWO_WEEKS_AGO = new Date(2026, 11, 30, 9).toISOString();
const LEO_ID = '00000000-0000-4000-8000-00000000000b';

async function renderDashboard(data: StandInOptions['data'] = {}, options: StandInOptions = {}) {
  const standIns = await renderHome({ ...options, data });
  await openParentTab('dashboard');
  return standIns;
}

const createFinds = (...overrides: Partial<Find>[]) =>
  overrides.map((find) => createSampleFind(find));
const getLabel = (testId: string) => screen.getByTestId(testId).props['aria-label'];

describe('week', () => {
  test('shows words found, new words and words said aloud apart', async () => {
    await renderDashboard({
      finds: createFinds(
        { vocabKey: 'ball', at: LAST_WEEK },
        { vocabKey: 'ball', saidAloud: true },
        { vocabKey: 'cup', saidAloud: false },
        { vocabKey: 'shoe', saidAloud: false },
      ),
    });

    expect(['found', 'new', 'said'].map((name) => getLabel(`dashboard-total-${name}`))).toEqual([
      '3 words found',
      '2 new words',
      '1 said aloud',
    ]);
  });

  test('lists a word with its language and mode', async () => {
    await renderDashboard({
      finds: createFinds({ vocabKey: 'shoe', language: 'es', mode: 'stories' }),
    });

    expect(getLabel('dashboard-word-es-shoe')).toBe(
      'zapato, Español, New, Stories, Found once · Said once',
    );
  });

  test('lists more than five words after "Show all"', async () => {
    const vocabKeys = ['ball', 'cup', 'shoe', 'book', 'hat', 'sock'];
    await renderDashboard({ finds: vocabKeys.map((vocabKey) => createSampleFind({ vocabKey })) });
    expect(screen.getAllByTestId(/^dashboard-word-/)).toHaveLength(5);

    await pressControl('dashboard-toggle-words');

    expect(screen.getAllByTestId(/^dashboard-word-/)).toHaveLength(6);
  });

  test('steps back to the words of the previous week', async () => {
    await renderDashboard({ finds: createFinds({ vocabKey: 'cup', at: LAST_WEEK }) });

    await pressControl('dashboard-previous-week');

    expect(screen.getByText('Jan 4 – Jan 10')).toBeOnTheScreen();
    expect(screen.getByTestId('dashboard-word-en-cup')).toBeOnTheScreen();
  });

  test('cannot step into the future or before the profile was created', async () => {
    await renderDashboard({ profiles: [createSampleProfile({ createdAt: MONDAY })] });

    expect(screen.getByTestId('dashboard-next-week')).toBeDisabled();
    expect(screen.getByTestId('dashboard-previous-week')).toBeDisabled();
  });

  test('is the new current week after a week in the background', async () => {
    const standIns = await renderDashboard();
    await emitLifecycle(standIns, 'background');
    jest.setSystemTime(addWeeks(new Date(), 1));

    await emitLifecycle(standIns, 'active');
    await answerGate();

    expect(screen.getByTestId('dashboard-week')).toHaveTextContent('Jan 18 – Jan 24This week');
  });

  test("writes dates in the parent's language", async () => {
    await renderDashboard({}, { locale: { languageCode: 'de', regionCode: 'DE' } });

    expect(screen.getByTestId('dashboard-week')).toHaveTextContent(/11\. Jan\..*17\. Jan\./);
  });
});

describe('screen reader summary', () => {
  test('of the bar chart names each day', async () => {
    await renderDashboard({
      sessions: [MONDAY, MONDAY].map((startedAt) => createSampleSession({ startedAt })),
    });

    expect(getLabel('dashboard-adventures-chart')).toBe(
      'Monday: 2, Tuesday: 0, Wednesday: 0, Thursday: 0, Friday: 0, Saturday: 0, Sunday: 0',
    );
  });

  test('of the line chart names each week', async () => {
    await renderDashboard({ finds: createFinds({ at: LAST_WEEK }) });

    expect(getLabel('dashboard-new-words-chart')).toMatch(
      /^Week of November 23: 0, .*, Week of January 4: 1, Week of January 11: 0$/,
    );
  });
});

test('shows the totals of each language for the week and for all time', async () => {
  await renderDashboard({
    finds: createFinds(
      { vocabKey: 'cup', language: 'es', at: LAST_WEEK },
      { vocabKey: 'ball', language: 'es', saidAloud: false },
      { vocabKey: 'ball', language: 'en' },
    ),
  });

  expect(screen.getByTestId('dashboard-language-es')).toHaveTextContent(
    /This week1 found0 said aloudAll time2 found1 said aloud/,
  );
});

describe('child switcher', () => {
  const createFamily = () => ({
    profiles: [createSampleProfile(), createSampleProfile({ id: LEO_ID, name: 'Leo' })],
    settings: { activeChildId: createSampleProfile().id },
    finds: createFinds({ vocabKey: 'ball' }, { vocabKey: 'cup', childId: LEO_ID }),
  });

  test("shows only the chosen child's words", async () => {
    await renderDashboard(createFamily());

    await pressControl('dashboard-child-1');

    expect(screen.getAllByTestId(/^dashboard-word-/).map(({ props }) => props.testID)).toEqual([
      'dashboard-word-en-cup',
    ]);
  });

  test('does not change who is playing', async () => {
    const standIns = await renderDashboard(createFamily());

    await pressControl('dashboard-child-1');

    expect((await readStoredData(standIns)).settings.activeChildId).toBe(createSampleProfile().id);
  });

  test('is a dropdown above three profiles', async () => {
    await renderDashboard({ profiles: createSampleProfiles(4) });

    expect(within(screen.getByTestId('dashboard-child-select')).getByText('Mia')).toBeOnTheScreen();
    expect(screen.queryByTestId('dashboard-child-0')).toBeNull();
  });

  test('shows the words of the child chosen from the dropdown', async () => {
    const profiles = createSampleProfiles(4);
    const childId = profiles[3].id;
    await renderDashboard({ profiles, finds: createFinds({ vocabKey: 'cup', childId }) });

    await selectOption('dashboard-child-select', childId);

    expect(screen.getByTestId('dashboard-word-en-cup')).toBeOnTheScreen();
  });

  test('leaves no open dropdown above the gate after backgrounding', async () => {
    const profiles = createSampleProfiles(4);
    const optionTestId = `dashboard-child-select-${profiles[3].id}`;
    const standIns = await renderDashboard({ profiles });
    await pressControl('dashboard-child-select');
    expect(screen.getByTestId(optionTestId)).toBeOnTheScreen();

    await emitLifecycle(standIns, 'background');

    expect(screen.queryByTestId(optionTestId, { includeHiddenElements: true })).toBeNull();
  });
});

describe('level proposal', () => {
  const createHighResults = () => ({
    finds: [TWO_WEEKS_AGO, LAST_WEEK].flatMap((at) =>
      times(10, () => createSampleFind({ mode: 'colors', at })),
    ),
  });

  test('by results says that it measures finding, not talking', async () => {
    await renderDashboard(createHighResults());

    expect(screen.getByTestId('dashboard-proposal')).toHaveTextContent(
      /measures finding, not talking.*Does Mia already speak in short phrases\?/,
    );
  });

  test('by age names the new age', async () => {
    await renderDashboard({ profiles: [createSampleProfile({ age: 4, hasAgeIncreased: true })] });

    expect(screen.getByTestId('dashboard-proposal')).toHaveTextContent(/Mia is 4 now/);
  });

  test('raises the level when the parent accepts', async () => {
    const standIns = await renderDashboard(createHighResults());

    await pressControl('dashboard-proposal-accept');

    expect((await readStoredData(standIns)).profiles[0].speechLevel).toBe('phrases');
    expect(screen.getByTestId('dashboard-level-accepted')).toHaveTextContent(/Short phrases/);
  });

  test('closes and keeps the level when the parent dismisses it', async () => {
    const standIns = await renderDashboard(createHighResults());

    await pressControl('dashboard-proposal-dismiss');

    expect((await readStoredData(standIns)).profiles[0].speechLevel).toBe('firstWords');
    expect(screen.queryByTestId('dashboard-proposal')).toBeNull();
  });

  test('stays open with a message when the answer cannot be saved', async () => {
    const standIns = await renderDashboard(createHighResults());
    standIns.keyValueStore.faults.failWrites = true;

    await pressControl('dashboard-proposal-accept');

    expect(screen.getByTestId('dashboard-proposal')).toBeOnTheScreen();
    expect(screen.getByTestId('storage-problem')).toHaveTextContent(/could not be saved/);
  });
});

describe('focus words', () => {
  const createFamily = () => ({
    profiles: [
      createSampleProfile(),
      createSampleProfile({ id: LEO_ID, name: 'Leo', focusWordKeys: ['ball', 'cup'] }),
    ],
    finds: createFinds({ childId: LEO_ID }, { childId: LEO_ID, saidAloud: false }),
  });

  test('shows the progress of each', async () => {
    await renderDashboard(createFamily());

    await pressControl('dashboard-child-1');

    expect(['ball', 'cup'].map((key) => getLabel(`dashboard-focus-${key}`))).toEqual([
      'ball, English, Found 2 times · Said once',
      'cup, English, Not found yet',
    ]);
  });

  test('choosing focus words opens the word picker directly', async () => {
    await renderHome();
    await openParentTab('dashboard');

    await pressControl('dashboard-edit-focus-words');

    expect(screen.getByTestId('word-picker')).toBeOnTheScreen();
  });

  test('"Practise now" leaves the parent area for a round of the viewed child', async () => {
    const standIns = await renderDashboard(createFamily());
    await pressControl('dashboard-child-1');

    await pressControl('dashboard-practice');
    await waitUntil(() => screen.queryByTestId('adventure-screen'));

    expect((await readStoredData(standIns, LEO_ID)).sessions).toHaveLength(1);
    expect(screen.queryByTestId('dashboard-screen', { includeHiddenElements: true })).toBeNull();
  });

  test('"Practise now" opens the Paywall without entitlement', async () => {
    await renderDashboard(createFamily(), { billing: { entitlement: NO_ENTITLEMENT } });
    await pressControl('dashboard-child-1');

    await pressControl('dashboard-practice');

    expect(screen.getByTestId('paywall')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('shows a message while the history is read', async () => {
    const standIns = await renderHome({ data: { finds: createFinds({}) } });
    standIns.keyValueStore.faults.waitBeforeCall = (key) =>
      key === 'finds' ? new Promise(() => {}) : Promise.resolve();

    await openParentTab('dashboard');

    expect(screen.getByText("Gathering Mia's words…")).toBeOnTheScreen();
  });

  test('shows the words after a retry of a failed read', async () => {
    const standIns = await renderHome({ data: { finds: createFinds({}) } });
    standIns.keyValueStore.faults.unreadableKeys = ['finds'];
    await openParentTab('dashboard');
    standIns.keyValueStore.faults.unreadableKeys = [];

    await pressControl('dashboard-retry');

    expect(screen.getByTestId('dashboard-word-en-ball')).toBeOnTheScreen();
  });
});

test('the back button leaves the parent area', async () => {
  await renderDashboard();

  await pressControl('back');

  expect(screen.queryByTestId('dashboard-screen', { includeHiddenElements: true })).toBeNull();
});
