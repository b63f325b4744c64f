import { clear, createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';
import { assertFreeSpace } from './conditions';

/** AsyncStorage's interface on IndexedDB, because localStorage holds only about 5 MB. */
function createKeyValueStorage(databaseName) {
  const store = createStore(databaseName, 'values');

  async function multiSet(pairs) {
    assertFreeSpace();
    await setMany(pairs, store);
  }

  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => delMany([key], store),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet,
    multiRemove: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys(store),
    clear: () => clear(store),
  };
}

export const storage = createKeyValueStorage('chalkbook-storage');
export const secureStore = createKeyValueStorage('chalkbook-secure-store');
export const documentStorage = createKeyValueStorage('chalkbook-documents');

export const clearAllStorage = () =>
  Promise.all([storage, secureStore, documentStorage].map((store) => store.clear()));
