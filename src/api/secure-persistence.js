import { getReactNativePersistence } from 'firebase/auth';

// Some iOS releases refuse keychain values above about 2,048 bytes.
const CHUNK_PATTERN = /[^]{1,1500}/g;

/** Adapts `secureStorage` to the keys and value sizes of Firebase Auth. */
export function createChunkedStorage(secureStorage) {
  const toIndexKey = (key) => key.replace(/[^\w.-]/g, '_');

  async function readChunkKeys(key) {
    return JSON.parse((await secureStorage.getItem(toIndexKey(key))) ?? '[]');
  }

  function deleteItems(keys) {
    return Promise.all(keys.map((key) => secureStorage.deleteItem(key)));
  }

  return {
    async getItem(key) {
      const chunkKeys = await readChunkKeys(key);
      const chunks = await Promise.all(chunkKeys.map((name) => secureStorage.getItem(name)));
      return chunks.join('') || null;
    },

    // New chunks use the other slot and the index is written last, so a crash keeps the old value.
    async setItem(key, value) {
      const previousKeys = await readChunkKeys(key);
      const slot = previousKeys[0]?.endsWith('.a') ? 'b' : 'a';
      const chunks = value.match(CHUNK_PATTERN);
      const chunkKeys = chunks.map((chunk, index) => `${toIndexKey(key)}.${index}.${slot}`);
      await Promise.all(
        chunks.map((chunk, index) => secureStorage.setItem(chunkKeys[index], chunk)),
      );
      await secureStorage.setItem(toIndexKey(key), JSON.stringify(chunkKeys));
      await deleteItems(previousKeys);
    },

    async removeItem(key) {
      await deleteItems([toIndexKey(key), ...(await readChunkKeys(key))]);
    },
  };
}

export function createSecurePersistence(secureStorage) {
  return getReactNativePersistence(createChunkedStorage(secureStorage));
}
