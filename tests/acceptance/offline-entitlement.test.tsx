import { screen } from '@testing-library/react-native';

import { countLockedTiles, createActiveCache } from '@/tests/support/parent-area';
import { pressControl, renderHome, waitUntil } from '@/tests/support/render-app';

test('acceptance check 10: an entitlement checked 2 days ago gives full play offline', async () => {
  await renderHome({
    data: { entitlementCache: createActiveCache(2) },
    isOffline: true,
    billing: { offline: true },
  });
  expect(countLockedTiles()).toBe(0);

  await pressControl('tile-colors');
  await waitUntil(() => screen.queryByTestId('adventure-screen'));
  expect(screen.getByTestId('adventure-screen')).toBeOnTheScreen();
});
