import { createPermission } from '@/services/device/permission';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };

test.each([
  ['a grant', 'granted', GRANTED],
  ['a permission that was never requested', 'undetermined', UNDETERMINED],
  ['a permission that cannot be requested again', 'denied', BLOCKED],
  ['an expired one-time grant on Android', 'undetermined', DENIED_ONCE],
])('reports %s as %s', async (_description, expectedStatus, response) => {
  const permission = createPermission(async () => response, jest.fn());

  await expect(permission.getPermission()).resolves.toBe(expectedStatus);
});

test('stays denied after a refusal, although Android would prompt again', async () => {
  const permission = createPermission(
    async () => DENIED_ONCE,
    async () => DENIED_ONCE,
  );

  await permission.requestPermission();

  await expect(permission.getPermission()).resolves.toBe('denied');
});

test('reports a grant made in system settings after a refusal', async () => {
  const permission = createPermission(
    async () => GRANTED,
    async () => BLOCKED,
  );

  await permission.requestPermission();

  await expect(permission.getPermission()).resolves.toBe('granted');
});
