import { encodeStateChanges } from './stateEncoder';

/*
 * A restore point is a copy of the stored documents, kept as files so that it outlasts damage to
 * the database:
 *
 *   point-<id>.json            { fileName, reason, createdAt, rowCounts, revisions }
 *   document-<revision>.json   the text of one document
 *
 * `revisions` is { [document name]: revision }. Points share the documents that have not changed, so
 * making one costs only as much as was edited since the last.
 */

const MANIFEST_PREFIX = 'point-';
const DOCUMENT_PREFIX = 'document-';
const EXCLUDED_NAMES = ['lockout', 'drafts'];

// Counted per reason, so that a few small syncs cannot push out the copy made before a restore.
export const MAX_POINT_COUNTS = { restore: 3, merge: 10, automatic: 1, recovery: 1 };

const isIncluded = ({ name }) => !EXCLUDED_NAMES.includes(name);

const getDocumentFileName = (revision) => `${DOCUMENT_PREFIX}${revision}.json`;

/** Returns null for a manifest that a kill or a full disk left incomplete. */
function parseManifest(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createRestorePointStore({ files, crypto }, storageEngine) {
  let queue = Promise.resolve();

  /** Resolves to the manifests, newest first. */
  async function readManifests(readFile) {
    const fileNames = (await files.listDocuments()).filter((name) =>
      name.startsWith(MANIFEST_PREFIX),
    );
    const texts = await Promise.all(fileNames.map((name) => readFile(name)));
    return texts
      .map(parseManifest)
      .filter(Boolean)
      .sort((left, right) => right.createdAt - left.createdAt);
  }

  const listPoints = () => readManifests((name) => files.readDocument(name).catch(() => ''));

  /**
   * Deletes the points over each limit, and every file that no remaining point needs. A read error
   * may be transient, so it rejects before anything is deleted.
   */
  async function deleteUnusedFiles() {
    const counts = {};
    const keptPoints = (await readManifests(files.readDocument)).filter(({ reason }) => {
      counts[reason] = (counts[reason] ?? 0) + 1;
      return counts[reason] <= MAX_POINT_COUNTS[reason];
    });
    const usedNames = new Set(
      keptPoints.flatMap(({ fileName, revisions }) => [
        fileName,
        ...Object.values(revisions).map(getDocumentFileName),
      ]),
    );
    for (const name of await files.listDocuments()) {
      const isOwnFile = name.startsWith(MANIFEST_PREFIX) || name.startsWith(DOCUMENT_PREFIX);
      if (isOwnFile && !usedNames.has(name)) await files.deleteDocument(name);
    }
  }

  const writeManifest = (point) => files.writeDocument(point.fileName, JSON.stringify(point));

  const createManifestName = () => `${MANIFEST_PREFIX}${crypto.createId()}.json`;

  /** Resolves to the stored documents, with the `text` of those that `points` have no copy of. */
  async function readStoredDocuments(points) {
    // Only a manifest proves that a document's file is complete.
    const listedRevisions = new Set(points.flatMap((point) => Object.values(point.revisions)));
    const fileNames = new Set(await files.listDocuments());
    const isCopied = ({ revision }) =>
      listedRevisions.has(revision) && fileNames.has(getDocumentFileName(revision));
    return storageEngine.readSnapshot((document) => isIncluded(document) && !isCopied(document));
  }

  async function writePoint(fileName, { state, ...details }) {
    const points = await listPoints();
    const documents = state
      ? encodeStateChanges({}, state, crypto.createId)
      : await readStoredDocuments(points);
    const revisions = {};
    for (const { name, revision, text } of documents.filter(isIncluded)) {
      if (text) await files.writeDocument(getDocumentFileName(revision), text);
      revisions[name] = revision;
    }
    // A clock that was set back must not make the newest point the first to be deleted.
    const previousTime = points.find(({ reason }) => reason === details.reason)?.createdAt ?? 0;
    await writeManifest({
      ...details,
      fileName,
      createdAt: Math.max(Date.now(), previousTime + 1),
      revisions,
    });
  }

  async function runWithPoint(details, operation) {
    const fileName = createManifestName();
    try {
      await writePoint(fileName, details);
      await operation?.();
    } catch (error) {
      await files.deleteDocument(fileName);
      throw error;
    } finally {
      // The outcome is already decided, and the next point deletes whatever is left over.
      await deleteUnusedFiles().catch(() => {});
    }
  }

  return {
    listPoints,

    /**
     * Copies `details.state`, or else the stored state, and then runs `operation`. If either fails,
     * it rejects and leaves the points as they were. `details` is `{ reason, rowCounts, state? }`.
     */
    createPoint(details, operation) {
      const result = queue.then(() => runWithPoint(details, operation));
      queue = result.catch(() => {});
      return result;
    },

    /**
     * Keeps the daily refresh from replacing what may be the only copy of damaged documents. It writes
     * a new manifest, because a failed overwrite would leave the old one empty.
     */
    async preserveAutomaticPoint() {
      const point = (await listPoints()).find(({ reason }) => reason === 'automatic');
      if (!point) return;
      await writeManifest({ ...point, fileName: createManifestName(), reason: 'recovery' });
      await files.deleteDocument(point.fileName);
    },

    /** Resolves to a Map from each document's name to its text. */
    async readPoint({ revisions }) {
      const textsByName = new Map();
      for (const [name, revision] of Object.entries(revisions)) {
        textsByName.set(name, await files.readDocument(getDocumentFileName(revision)));
      }
      return textsByName;
    },
  };
}
