import { ENTITY_TABLE_NAMES, FORMAT_VERSION, listUnique } from '../../domain';
import { encodeJournal, listChangedKeys } from './journal';
import { encodeMeet } from './meetCodec';

/*
 * The state is stored as one document per entity table, one per meet, one for the journal and one
 * per other slice. Each is `{ version, revision, content }`. `revision` is a new UUID at every write,
 * by which restore points share the documents that have not changed.
 */

export const MEET_PREFIX = 'meet/';

/** The meets that differ from their documents: those that changed, and those of the stored journal. */
function listCheckpointChanges({ journal = [], meetIndex: storedIndex = {} }, meetIndex) {
  const meetIds = listUnique([
    ...journal.map((record) => record.meetId),
    ...listChangedKeys(storedIndex, meetIndex),
  ]);
  return meetIds.map((id) => ({
    name: MEET_PREFIX + id,
    content: id in meetIndex ? JSON.stringify(encodeMeet(meetIndex[id])) : null,
  }));
}

function listSliceChanges(sliceName, storedState, slices) {
  const previous = storedState[sliceName];
  const next = slices[sliceName];
  if (previous === next) return [];
  switch (sliceName) {
    case 'meetIndex':
      return slices.journal?.length > 0 ? [] : listCheckpointChanges(storedState, next);
    case 'journal':
      return [{ name: sliceName, content: encodeJournal(next) }];
    case 'tables':
      return ENTITY_TABLE_NAMES.filter((name) => previous?.[name] !== next[name]).map((name) => ({
        name,
        content: JSON.stringify(Object.values(next[name])),
      }));
    default:
      return [{ name: sliceName, content: JSON.stringify(next) }];
  }
}

/**
 * Returns `[{ name, revision, text }]` for the documents of `slices` whose objects differ from those
 * of `storedState`. Both can include a `journal`. A null text deletes the document.
 */
export const encodeStateChanges = (storedState, slices, createId) =>
  Object.keys(slices)
    .flatMap((sliceName) => listSliceChanges(sliceName, storedState, slices))
    .map(({ name, content }) => {
      const revision = createId();
      const text =
        content && `{"version":${FORMAT_VERSION},"revision":"${revision}","content":${content}}`;
      return { name, revision, text };
    });
