import { screen } from '@testing-library/react-native';

import { createSampleFind } from '@/dev/sample-data';
import { pressControl, renderHome } from '@/tests/support/render-app';

/** Mia has said "ball" and found a cup in English, and found a book in Spanish. */
function renderHomeWithFinds() {
  const finds = [
    createSampleFind({ vocabKey: 'ball', saidAloud: true }),
    createSampleFind({ vocabKey: 'cup', saidAloud: false }),
    createSampleFind({ vocabKey: 'book', saidAloud: false, language: 'es' }),
  ];
  return renderHome({ data: { finds } });
}

async function openStickerBook() {
  const standIns = await renderHomeWithFinds();
  await pressControl('open-sticker-book');
  return standIns;
}

test.each([
  ['ball', 'ball, said aloud'],
  ['cup', 'cup'],
  ['book', 'book, not found yet'],
])('labels the %s sticker "%s"', async (vocabKey, expectedLabel) => {
  await openStickerBook();

  expect(screen.getByTestId(`sticker-${vocabKey}`)).toHaveAccessibleName(expectedLabel);
});

test.each([
  ['cup', ['word.cup.word']],
  ['book', ['word.book.word', 'shared.stickerMissing']],
])('a tap on the %s sticker speaks %j', async (vocabKey, expectedLineIds) => {
  const { audioOutput } = await openStickerBook();

  await pressControl(`sticker-${vocabKey}`);

  expect(audioOutput.utterances.at(-1).lines.map(({ id }) => id)).toEqual(expectedLineIds);
});

test("the flag shows the next language's stickers", async () => {
  await openStickerBook();

  await pressControl('sticker-book-language-button');

  expect(screen.getByTestId('sticker-book')).toHaveAccessibleName('libro');
});

test('a tab shows the stickers of its category', async () => {
  await openStickerBook();

  await pressControl('category-tab-number');

  expect(
    screen.getAllByTestId(/^picture-word\/(one|ten|ball)$/).map(({ props }) => props.testID),
  ).toEqual(['picture-word/one', 'picture-word/ten']);
});

test('a page without an earned sticker invites a search', async () => {
  await openStickerBook();

  await pressControl('category-tab-color');

  expect(screen.getByText("Let's go find some!")).toBeOnTheScreen();
});

test('shows the loading state while the history is read', async () => {
  const { keyValueStore } = await renderHomeWithFinds();
  keyValueStore.faults.waitBeforeCall = () => new Promise(() => {});

  await pressControl('open-sticker-book');

  expect(screen.getByTestId('sticker-book-loading')).toBeOnTheScreen();
});

test('a retry opens the book after a failed read', async () => {
  const { keyValueStore } = await renderHomeWithFinds();
  keyValueStore.faults.failReads = true;
  await pressControl('open-sticker-book');
  keyValueStore.faults.failReads = false;

  await pressControl('sticker-book-retry-button');

  expect(screen.getByTestId('sticker-ball')).toBeOnTheScreen();
});

test('the home button returns to Home', async () => {
  await openStickerBook();

  await pressControl('sticker-book-home-button');

  expect(screen.getByTestId('open-sticker-book')).toBeVisible();
});
