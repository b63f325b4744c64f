/*
 * Stores named JSON documents in AsyncStorage so that a commit is all or nothing.
 *
 *   chalkbook/<namespace>/index                      { revision, documents }
 *   chalkbook/<namespace>/<name>/<revision>/<part>   one part of a document
 *   chalkbook/namespace                              absent until a recovery starts a new one
 *
 * `documents` is { [name]: { revision, partCount } }.
 */

const KEY_PREFIX = 'chalkbook/';
const NAMESPACE_KEY = `${KEY_PREFIX}namespace`;
const DEFAULT_NAMESPACE = 'main';
const INDEX_NAME = 'index';
const EMPTY_INDEX = { revision: 0, documents: {} };
// Android cannot read a value over 2 MiB. This many UTF-16 units are under 1 MB as UTF-8.
const MAX_PART_LENGTH = 300000;

// On iOS, a value that shrinks below this length moves from its own file into a shared manifest, in
// two steps. Documents are JSON, so padding them with spaces is harmless and keeps the write
// atomic.
const MIN_OVERWRITE_LENGTH = 1025;

function splitIntoParts(text) {
  const parts = [];
  for (let start = 0; start < text.length; start += parts.at(-1).length) {
    const end = start + MAX_PART_LENGTH;
    // Half of a surrogate pair would be corrupted by the conversion to UTF-8.
    const splitsSurrogatePair = text.codePointAt(end - 1) > 0xffff;
    parts.push(text.slice(start, splitsSurrogatePair ? end - 1 : end));
  }
  return parts;
}

/** Derives an index from key suffixes, taking the latest revision of each document. */
function rebuildIndex(suffixes) {
  const documents = {};
  for (const suffix of suffixes) {
    const [, name, revisionText] = /^(.+)\/(\d+)\/\d+$/.exec(suffix) ?? [];
    const revision = Number(revisionText);
    if (!name || revision < documents[name]?.revision) continue;
    const partCount = revision === documents[name]?.revision ? documents[name].partCount + 1 : 1;
    documents[name] = { revision, partCount };
  }
  return { ...EMPTY_INDEX, documents };
}

export function createDocumentStore(storage) {
  let namespace = DEFAULT_NAMESPACE;
  let isNamespaceActive = true;
  let index = null;

  const getKey = (suffix) => `${KEY_PREFIX}${namespace}/${suffix}`;

  const listPartKeys = (name, { revision, partCount }) =>
    Array.from({ length: partCount }, (_, partIndex) => getKey(`${name}/${revision}/${partIndex}`));

  const listIndexedKeys = () =>
    Object.entries(index.documents).flatMap(([name, entry]) => listPartKeys(name, entry));

  const listStoredKeys = async (prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  /** Returns a Map from name to text. On iOS an unreadable key looks absent, so that throws too. */
  async function readDocuments(names) {
    const keysByName = names.map((name) => [name, listPartKeys(name, index.documents[name])]);
    const keys = keysByName.flatMap(([, partKeys]) => partKeys);
    const partsByKey = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
    const missingKey = keys.find((key) => !partsByKey.get(key));
    if (missingKey) {
      throw new Error(`Storage key "${missingKey}" is in the index but has no value.`);
    }
    return new Map(
      keysByName.map(([name, partKeys]) => [
        name,
        partKeys.map((key) => partsByKey.get(key)).join(''),
      ]),
    );
  }

  /** Resolves to null on a fresh install. */
  async function readIndex() {
    const indexText = await storage.getItem(getKey(INDEX_NAME));
    if (!indexText && (await listStoredKeys(KEY_PREFIX)).length === 0) return null;
    const { revision, documents } = JSON.parse(indexText);
    if (!Number.isInteger(revision) || !documents) {
      throw new TypeError(`"${getKey(INDEX_NAME)}" is not an index.`);
    }
    return { revision, documents };
  }

  /** Returns a Map from the name of each document to its text, or to null if that is unreadable. */
  async function loadDocuments() {
    namespace = (await storage.getItem(NAMESPACE_KEY)) ?? DEFAULT_NAMESPACE;
    const unreadableIndex = [];
    index = await readIndex().catch(async () => {
      unreadableIndex.push([INDEX_NAME, null]);
      const keys = await listStoredKeys(getKey(''));
      return rebuildIndex(keys.map((key) => key.slice(getKey('').length)));
    });
    const names = Object.keys(index?.documents ?? {});
    const readDocument = (name) =>
      readDocuments([name]).then(
        (texts) => [name, texts.get(name)],
        () => [name, null],
      );
    // One unreadable key fails a whole multiGet, so the documents are then read one by one.
    const texts = await readDocuments(names).catch(async () => {
      const results = [];
      for (const name of names) results.push(await readDocument(name));
      return results;
    });
    return new Map([...unreadableIndex, ...texts]);
  }

  const overwriteKey = (key, text) => storage.setItem(key, text.padEnd(MIN_OVERWRITE_LENGTH));

  async function writeIndex(nextIndex) {
    await overwriteKey(getKey(INDEX_NAME), JSON.stringify(nextIndex));
    index = nextIndex;
  }

  async function removeUnindexedKeys() {
    const indexedKeys = new Set([getKey(INDEX_NAME), ...listIndexedKeys()]);
    const staleKeys = (await listStoredKeys(getKey(''))).filter((key) => !indexedKeys.has(key));
    if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
  }

  /** Writes new keys first and the index last, because multiSet is not atomic on iOS. */
  async function commitRevision(changes, replacesAll) {
    // With an index present from the start, a missing one always means a failed read.
    if (!index) await writeIndex(EMPTY_INDEX);

    const revision = index.revision + 1;
    const documents = replacesAll ? {} : { ...index.documents };
    const keyValuePairs = [];
    for (const { name, text } of changes) {
      if (text === null) {
        delete documents[name];
        continue;
      }
      const parts = splitIntoParts(text);
      documents[name] = { revision, partCount: parts.length };
      listPartKeys(name, documents[name]).forEach((key, partIndex) =>
        keyValuePairs.push([key, parts[partIndex]]),
      );
    }
    try {
      if (keyValuePairs.length > 0) await storage.multiSet(keyValuePairs);
      await writeIndex({ revision, documents });
    } finally {
      // Frees the replaced keys, or those of a failed commit. The next commit removes any left over.
      await removeUnindexedKeys().catch(() => {});
    }
  }

  const fitsExistingKey = ({ name, text }) =>
    text !== null && text.length <= MAX_PART_LENGTH && index?.documents[name]?.partCount === 1;

  /** `changes` is `[{ name, text }]`, where a null text deletes the document. `replacesAll` deletes all others. */
  async function commitDocuments(changes, { replacesAll = false } = {}) {
    if (changes.length === 1 && fitsExistingKey(changes[0])) {
      // A single setItem is atomic by itself. Saving a score takes this path.
      const [{ name, text }] = changes;
      await overwriteKey(listPartKeys(name, index.documents[name])[0], text);
    } else if (changes.length > 0) {
      await commitRevision(changes, replacesAll);
    }
    if (!isNamespaceActive) {
      await storage.setItem(NAMESPACE_KEY, namespace);
      isNamespaceActive = true;
    }
  }

  /** Leaves all existing keys untouched. The next commit activates `newNamespace`. */
  function startNamespace(newNamespace) {
    namespace = newNamespace;
    isNamespaceActive = false;
    index = null;
  }

  return { loadDocuments, readDocuments, commitDocuments, startNamespace };
}
