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
  async function loadDocuments() {
    namespace = (await storage.getItem(NAMESPACE_KEY)) ?? DEFAULT_NAMESPACE;
    const indexText = await storage.getItem(getKey('index'));
    if (!indexText) {
      const { length } = await listStoredKeys(KEY_PREFIX);
      if (length > 0) throw new Error(`Storage has ${length} keys but no "${getKey('index')}".`);
      return new Map();
    }

    index = JSON.parse(indexText);
    const partsByKey = new Map(await storage.multiGet(listIndexedKeys()));
    function getPart(key) {
      if (!partsByKey.get(key)) {
        throw new Error(`Storage key "${key}" is in the index but has no value.`);
      }
      return partsByKey.get(key);
    }
    return new Map(
      Object.entries(index.documents).map(([name, entry]) => [
        name,
        listPartKeys(name, entry).map(getPart).join(''),
      ]),
    );
  }

  const overwriteKey = (key, text) => storage.setItem(key, text.padEnd(MIN_OVERWRITE_LENGTH));

  async function writeIndex(nextIndex) {
    await overwriteKey(getKey('index'), JSON.stringify(nextIndex));
    index = nextIndex;
  }

  async function removeUnindexedKeys() {
    const indexedKeys = new Set([getKey('index'), ...listIndexedKeys()]);
    const staleKeys = (await listStoredKeys(getKey(''))).filter((key) => !indexedKeys.has(key));
    if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
  }

  /** Writes new keys first and the index last, because multiSet is not atomic on iOS. */
  async function commitRevision(changes) {
    // With an index present from the start, a missing one always means a failed read.
    if (!index) await writeIndex(EMPTY_INDEX);

    const revision = index.revision + 1;
    const documents = { ...index.documents };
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
    await storage.multiSet(keyValuePairs);
    await writeIndex({ revision, documents });
    // The commit is complete. The next one removes any key that this cleanup fails to.
    await removeUnindexedKeys().catch(() => {});
  }

  const fitsExistingKey = ({ name, text }) =>
    text !== null && text.length <= MAX_PART_LENGTH && index?.documents[name]?.partCount === 1;

  /** `changes` is `[{ name, text }]`, where a null text deletes the document. */
  async function commitDocuments(changes) {
    if (changes.length === 1 && fitsExistingKey(changes[0])) {
      // A single setItem is atomic by itself. Saving a score takes this path.
      const [{ name, text }] = changes;
      await overwriteKey(listPartKeys(name, index.documents[name])[0], text);
    } else if (changes.length > 0) {
      await commitRevision(changes);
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

  return { loadDocuments, commitDocuments, startNamespace };
}
