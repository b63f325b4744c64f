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

const getDocumentFileName = (revision) => `${DOCUMENT_PREFIX}${revision}.json`;

export function createRestorePointStore({ files, crypto }, storageEngine) {
  let queue = Promise.resolve();

  /** Resolves to the manifests, newest first. One that a kill left incomplete is skipped. */
  async function listPoints() {
    const fileNames = (await files.listDocuments()).filter((name) =>
      name.startsWith(MANIFEST_PREFIX),
    );
    const readManifest = (name) =>
      files
        .readDocument(name)
        .then(JSON.parse)
        .catch(() => null);
    const points = await Promise.all(fileNames.map(readManifest));
    return points.filter(Boolean).sort((left, right) => right.createdAt - left.createdAt);
  }

  /** Deletes the points over each limit, and every file that no remaining point needs. */
  async function deleteUnusedFiles() {
    const counts = {};
    const keptPoints = (await listPoints()).filter(({ reason }) => {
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

  async function writePoint(fileName, details) {
    const points = await listPoints();
    // Only a manifest proves that a document's file is complete.
    const copiedRevisions = new Set(points.flatMap((point) => Object.values(point.revisions)));
    const isIncluded = ({ name }) => !EXCLUDED_NAMES.includes(name);
    const documents = await storageEngine.readSnapshot(
      (document) => isIncluded(document) && !copiedRevisions.has(document.revision),
    );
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
    const fileName = `${MANIFEST_PREFIX}${crypto.createId()}.json`;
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
     * Copies the stored state with `details` (`{ reason, rowCounts }`), and then runs `operation`. If
     * either fails, it rejects and leaves the points as they were.
     */
    createPoint(details, operation) {
      const result = queue.then(() => runWithPoint(details, operation));
      queue = result.catch(() => {});
      return result;
    },

    changeReason: (point, reason) => writeManifest({ ...point, reason }),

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
