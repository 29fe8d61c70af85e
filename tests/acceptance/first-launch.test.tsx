import { screen, within } from '@testing-library/react-native';

import { completeOnboarding } from '@/tests/support/profile-steps';
import { pressControl, readStoredData, renderApp } from '@/tests/support/render-app';

function getShownFlag() {
  return within(screen.getByTestId('language-button')).getByTestId(/^picture-flag/).props.testID;
}

test('acceptance check 1: onboarding ends on Home with the name of the new profile', async () => {
  const standIns = await renderApp();

  await completeOnboarding('Mia', ['es', 'en']);

  expect(within(screen.getByTestId('home')).getByText('Mia')).toBeOnTheScreen();
  expect((await readStoredData(standIns)).profiles).toMatchObject([
    { name: 'Mia', age: 3, speechLevel: 'firstWords', languages: ['es', 'en'] },
  ]);
});

test('acceptance check 1: the flag on Home cycles between Spanish and English', async () => {
  await renderApp();
  await completeOnboarding('Mia', ['es', 'en']);

  const flags = [getShownFlag()];
  await pressControl('language-button');
  flags.push(getShownFlag());
  await pressControl('language-button');
  flags.push(getShownFlag());

  expect(flags).toEqual(['picture-flag/es', 'picture-flag/us', 'picture-flag/es']);
});
