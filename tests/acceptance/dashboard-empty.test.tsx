import { screen } from '@testing-library/react-native';

import { openParentTab } from '@/tests/support/parent-area';
import { renderHome } from '@/tests/support/render-app';

test('acceptance check 9: the Dashboard of a new profile shows the empty message and zero bars', async () => {
  await renderHome();

  await openParentTab('dashboard');

  expect(screen.getByText('No adventures this week yet.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('dashboard-zero-bar')).toHaveLength(7);
  expect(screen.queryByTestId('dashboard-bar')).toBeNull();
});
