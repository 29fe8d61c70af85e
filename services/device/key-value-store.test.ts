import { NativeModules } from 'react-native';

// AsyncStorage's own JavaScript runs here, on the callbacks of its native module.
const nativeStorage = {
  multiGet: jest.fn(),
  multiSet: jest.fn(),
  multiRemove: jest.fn(),
  getAllKeys: jest.fn(),
};
NativeModules.RNCAsyncStorage = nativeStorage;

const store = jest.requireActual('@/services/device/key-value-store').createKeyValueStore();

function replyWith(method, ...reply) {
  method.mockImplementation((...parameters) => parameters.at(-1)(...reply));
}

test('reads a value', async () => {
  replyWith(nativeStorage.multiGet, null, [['finds', '[]']]);

  await expect(store.getItem('finds')).resolves.toBe('[]');
});

test('reads a missing key as null', async () => {
  replyWith(nativeStorage.multiGet, null, [['finds', null]]);

  await expect(store.getItem('finds')).resolves.toBeNull();
});

test('rejects a failed read, so that it cannot pass for a missing key', async () => {
  replyWith(nativeStorage.multiGet, { message: 'Row too big to fit into CursorWindow' }, null);

  await expect(store.getItem('finds')).rejects.toThrow('Row too big');
});

test('writes one key per call, which is atomic on iOS too', async () => {
  replyWith(nativeStorage.multiSet);

  await store.setItem('finds', '[]');

  expect(nativeStorage.multiSet).toHaveBeenLastCalledWith([['finds', '[]']], expect.any(Function));
});

test('rejects a write to a full disk', async () => {
  replyWith(nativeStorage.multiSet, { message: 'database or disk is full' });

  await expect(store.setItem('finds', '[]')).rejects.toThrow('database or disk is full');
});

test('removes a key', async () => {
  replyWith(nativeStorage.multiRemove);

  await store.removeItem('finds');

  expect(nativeStorage.multiRemove).toHaveBeenLastCalledWith(['finds'], expect.any(Function));
});

test('lists the keys', async () => {
  replyWith(nativeStorage.getAllKeys, null, ['finds', 'finds:1']);

  await expect(store.getAllKeys()).resolves.toEqual(['finds', 'finds:1']);
});
