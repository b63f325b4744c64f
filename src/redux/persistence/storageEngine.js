import { buildObject } from '../../domain';
import { createDocumentStore } from './documentStore';
import { extendJournal } from './journal';
import { decodeState } from './stateDecoder';
import { encodeStateChanges } from './stateEncoder';

const RETRY_DELAY_MS = 3000;

// Each group is committed on its own, so that a save or a keystroke is a single write. Drafts come
// last, so that a draft is never dropped before its score is stored.
const SLICE_GROUPS = [['tables', 'meetIndex', 'settings', 'lockout'], ['drafts']];

export const PERSISTED_SLICE_NAMES = SLICE_GROUPS.flat();

/**
 * A redux-persist storage engine that receives unserialized state and writes only what changed.
 * It ignores writes while `isWritable()` is false, because redux-persist would overwrite what it
 * could not load. `onSuccess` is called only once the latest state is stored. `onDamage(state,
 * { names, hasReadableData })` resolves to the state to start with if some documents cannot be read.
 */
export function createStorageEngine(
  { storage, crypto },
  { isWritable, onDamage, onSuccess, onFailure },
) {
  const documentStore = createDocumentStore(storage);
  let storedState = {};
  let revisions = new Map();
  let pendingState = null;
  let hasWriteFailed = false;
  let queue = Promise.resolve();
  let retryTimer;

  function enqueueTask(task) {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  }

  async function commitSlices(sliceNames, state) {
    const slices = buildObject(sliceNames, (name) => state[name]);
    if (slices.meetIndex) slices.journal = extendJournal(storedState, slices.meetIndex);
    const changes = encodeStateChanges(storedState, slices, crypto.createId);
    // The first commit after a migration also drops the documents of the earlier version.
    await documentStore.commitDocuments(changes, { replacesAll: revisions.size === 0 });
    storedState = { ...storedState, ...slices };
    for (const { name, revision, text } of changes) {
      if (text === null) revisions.delete(name);
      else revisions.set(name, revision);
    }
  }

  async function writePendingState() {
    const state = pendingState;
    if (!state || !isWritable()) return;
    clearTimeout(retryTimer);
    try {
      for (const sliceNames of SLICE_GROUPS) await commitSlices(sliceNames, state);
    } catch {
      hasWriteFailed = true;
      retryTimer = setTimeout(() => enqueueTask(writePendingState), RETRY_DELAY_MS);
      onFailure();
      return;
    }
    hasWriteFailed = false;
    if (state !== pendingState) return;
    pendingState = null;
    onSuccess();
  }

  async function loadState() {
    const textsByName = await documentStore.loadDocuments();
    const decoded = decodeState(textsByName);
    const { state, journal, damagedNames: names } = decoded;
    if (names.length > 0) {
      return onDamage(state, { names, hasReadableData: names.length < textsByName.size });
    }
    revisions = decoded.revisions;
    // Migrated documents have no revision, and are all written anew.
    if (revisions.size > 0) storedState = { ...state, journal };
    return state;
  }

  return {
    getItem: () => loadState().catch(() => onDamage({}, { names: [], hasReadableData: false })),

    setItem(_key, state) {
      // redux-persist reuses and mutates the `state` object.
      pendingState = { ...state };
      return enqueueTask(writePendingState);
    },

    /** Resolves to true once every change so far is stored, or to false if the write failed. */
    waitForWrites: () => enqueueTask(() => isWritable() && !hasWriteFailed),

    /**
     * Stores `getState()` and only then calls `onStored`, which must put that state into the store.
     * Rejects, with nothing changed, if the write fails. After a failed load it writes under a new
     * key prefix, which leaves the unreadable keys untouched.
     */
    writeAhead: (getState, onStored) =>
      enqueueTask(async () => {
        if (!isWritable()) documentStore.startNamespace(crypto.createId());
        await commitSlices(SLICE_GROUPS[0], getState());
        onStored();
      }),

    /**
     * Resolves to `[{ name, revision, text? }]` for every stored document. The text is read only if
     * `needsText(document)`.
     */
    readSnapshot: (needsText) =>
      enqueueTask(async () => {
        const documents = [...revisions].map(([name, revision]) => ({ name, revision }));
        const textsByName = await documentStore.readDocuments(
          documents.filter(needsText).map(({ name }) => name),
        );
        return documents.map((document) => ({ ...document, text: textsByName.get(document.name) }));
      }),
  };
}
