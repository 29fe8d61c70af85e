import { getEntitlementStatus } from '@/game/entitlement';
import type { EntitlementCache } from '@/services/storage/records';

const NOW = new Date('2026-03-10T12:00:00.000Z');

function createCache(changes: Partial<EntitlementCache>): EntitlementCache {
  return {
    active: true,
    productId: 'yearly',
    expiresAt: null,
    checkedAt: '2026-03-08T12:00:00.000Z',
    ...changes,
  };
}

test('uses a cache that is exactly 7 days old', () => {
  const cache = createCache({ checkedAt: '2026-03-03T12:00:00.000Z' });
  expect(getEntitlementStatus(cache, NOW, false)).toBe('entitled');
});

test('rejects a cache that is 1 ms older than 7 days', () => {
  const cache = createCache({ checkedAt: '2026-03-03T11:59:59.999Z' });
  expect(getEntitlementStatus(cache, NOW, false)).toBe('notEntitled');
});

test('rejects a cache whose checkedAt is in the future', () => {
  const cache = createCache({ checkedAt: '2026-03-10T12:00:00.001Z' });
  expect(getEntitlementStatus(cache, NOW, false)).toBe('notEntitled');
});

test('keeps access during a grace period, when expiresAt has passed', () => {
  const cache = createCache({ expiresAt: '2026-03-01T00:00:00.000Z' });
  expect(getEntitlementStatus(cache, NOW, false)).toBe('entitled');
});

test.each([
  [true, 'entitled'],
  [false, 'notEntitled'],
])(
  'does not wait for the first check with a valid cache whose active is %s',
  (active, expected) => {
    expect(getEntitlementStatus(createCache({ active }), NOW, true)).toBe(expected);
  },
);

test('waits for the first check without a cache', () => {
  expect(getEntitlementStatus(null, NOW, true)).toBe('checking');
});

test('denies access without a cache once the first check has failed', () => {
  expect(getEntitlementStatus(null, NOW, false)).toBe('notEntitled');
});
