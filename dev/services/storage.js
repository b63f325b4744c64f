import { clear, createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';
import { assertFreeSpace } from './conditions';
import { assertNonEmptyPairs, assertSecureStoreKey, assertStringValue } from './deviceConstraints';

/** AsyncStorage's interface on IndexedDB, because localStorage holds only about 5 MB. */
function createKeyValueStorage(databaseName) {
  const store = createStore(databaseName, 'values');

  async function writePairs(pairs) {
    pairs.forEach(([key, value]) => assertStringValue(key, value));
    assertFreeSpace();
    await setMany(pairs, store);
  }

  return {
    getItem: async (key) => (await get(key, store)) || null,
    setItem: (key, value) => writePairs([[key, value]]),
    removeItem: (key) => delMany([key], store),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet(pairs) {
      assertNonEmptyPairs(pairs);
      return writePairs(pairs);
    },
    multiRemove: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys(store),
    clear: () => clear(store),
  };
}

export const storage = createKeyValueStorage('chalkbook-storage');
export const documentStorage = createKeyValueStorage('chalkbook-documents');
const secureStorage = createKeyValueStorage('chalkbook-secure-store');

const addKeyValidation = (method) => async (key, value) => {
  assertSecureStoreKey(key);
  return method(key, value);
};

export const secureStore = {
  getItem: addKeyValidation(secureStorage.getItem),
  setItem: addKeyValidation(secureStorage.setItem),
  removeItem: addKeyValidation(secureStorage.removeItem),
};

export const clearAllStorage = () =>
  Promise.all([storage, secureStorage, documentStorage].map((store) => store.clear()));
