import { screen } from '@testing-library/react-native';

import { failGate, openGate } from '@/tests/support/parent-area';
import { advanceTime, renderHome } from '@/tests/support/render-app';

test('acceptance check 8: three incorrect answers lock the input for 60 s', async () => {
  await renderHome();
  await openGate();

  await failGate(3);
  await advanceTime(59_900);
  expect(screen.getByTestId('gate-key-5')).toBeDisabled();
  expect(screen.getByTestId('gate-submit')).toBeDisabled();

  await advanceTime(100);
  expect(screen.getByTestId('gate-key-5')).toBeEnabled();
  expect(screen.getByText('3 tries left')).toBeOnTheScreen();
});
