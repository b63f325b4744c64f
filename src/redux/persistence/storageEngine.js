import { createDocumentStore } from './documentStore';
import { decodeState, encodeStateChanges } from './stateCodec';

const RETRY_DELAY_MS = 3000;

/**
 * A redux-persist storage engine that receives unserialized state and writes only what changed.
 * It ignores writes while `isWritable()` is false, because redux-persist responds to a failed load
 * by writing the initial state. `onSuccess` is called only once the latest state is stored.
 */
export function createStorageEngine(storage, { isWritable, onSuccess, onFailure }) {
  const documentStore = createDocumentStore(storage);
  let storedState = {};
  let latestState = storedState;
  let writeQueue = Promise.resolve(true);
  let retryTimer;

  async function writeLatestState() {
    if (!isWritable()) return false;
    clearTimeout(retryTimer);
    const state = latestState;
    if (state === storedState) return true;
    try {
      await documentStore.commitDocuments(encodeStateChanges(storedState, state));
    } catch {
      retryTimer = setTimeout(enqueueWrite, RETRY_DELAY_MS);
      onFailure();
      return false;
    }
    storedState = state;
    if (state === latestState) onSuccess();
    return true;
  }

  function enqueueWrite() {
    writeQueue = writeQueue.then(writeLatestState);
    return writeQueue;
  }

  return {
    async getItem() {
      const textsByName = await documentStore.loadDocuments();
      if (textsByName.size === 0) return undefined;
      storedState = decodeState(textsByName);
      return storedState;
    },

    async setItem(_key, state) {
      // redux-persist reuses and mutates the `state` object.
      latestState = { ...state };
      await enqueueWrite();
    },

    /** Resolves to true once every change so far is stored, or to false if the write failed. */
    waitForWrites: () => writeQueue,

    /** After a failed load, directs all further writes away from the unreadable keys. */
    startNamespace(namespace) {
      documentStore.startNamespace(namespace);
      storedState = {};
    },
  };
}
