import { createFakeDevice } from '../../dev/fakes/device';
import { createChunkedStorage } from '../../src/api/secure-persistence';

const KEY = 'firebase:authUser:key:[DEFAULT]';
const LONG_VALUE = 'abcdefghij'.repeat(500);

function createStorage() {
  const { device, phone } = createFakeDevice();
  return { device, items: phone.secureItems, storage: createChunkedStorage(device.secureStorage) };
}

test('a long value is read back whole', async () => {
  const { storage } = createStorage();

  await storage.setItem(KEY, LONG_VALUE);

  expect(await storage.getItem(KEY)).toBe(LONG_VALUE);
});

test('each stored key and value is within the limits of the secure store', async () => {
  const { storage, items } = createStorage();

  await storage.setItem(KEY, LONG_VALUE);

  const invalidItems = [...items].filter(
    ([key, value]) => !/^[\w.-]+$/.test(key) || value.length > 2048,
  );
  expect(invalidItems).toEqual([]);
});

test('an interrupted write keeps the previous value', async () => {
  const { device, storage, items } = createStorage();
  await storage.setItem(KEY, 'previous');
  device.secureStorage.setItem = async (key, value) => {
    if (items.size === 3) throw new Error('process killed');
    items.set(key, value);
  };

  await expect(storage.setItem(KEY, LONG_VALUE)).rejects.toThrow('process killed');

  expect(await storage.getItem(KEY)).toBe('previous');
});

test('removing a rewritten value leaves nothing behind', async () => {
  const { storage, items } = createStorage();
  await storage.setItem(KEY, LONG_VALUE);
  await storage.setItem(KEY, 'short');

  await storage.removeItem(KEY);

  expect(items.size).toBe(0);
});
