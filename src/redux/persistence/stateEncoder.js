import { ENTITY_TABLE_NAMES, FORMAT_VERSION } from '../../domain';
import { encodeMeet } from './meetCodec';

/*
 * The state is stored as one document per entity table, one per meet and one per other slice. Each
 * is `{ version, revision, content }`. `revision` is a new UUID at every write, by which restore
 * points share the documents that have not changed.
 */

export const MEET_PREFIX = 'meet/';

const encodeRows = (rowsById) => JSON.stringify(Object.values(rowsById));

function listMeetChanges(previousIndex = {}, nextIndex) {
  const changedIds = Object.keys(nextIndex).filter((id) => nextIndex[id] !== previousIndex[id]);
  const removedIds = Object.keys(previousIndex).filter((id) => !nextIndex[id]);
  return [
    ...changedIds.map((id) => ({ name: MEET_PREFIX + id, content: encodeMeet(nextIndex[id]) })),
    ...removedIds.map((id) => ({ name: MEET_PREFIX + id, content: null })),
  ];
}

function listSliceChanges(sliceName, previous, next) {
  if (previous === next) return [];
  if (sliceName === 'meetIndex') return listMeetChanges(previous, next);
  if (sliceName !== 'tables') return [{ name: sliceName, content: JSON.stringify(next) }];
  return ENTITY_TABLE_NAMES.filter((name) => previous?.[name] !== next[name]).map((name) => ({
    name,
    content: encodeRows(next[name]),
  }));
}

/**
 * Returns `[{ name, revision, text }]` for the documents of `slices` whose objects differ from those
 * of `previousState`. A null text deletes the document.
 */
export const encodeStateChanges = (previousState, slices, createId) =>
  Object.keys(slices)
    .flatMap((sliceName) =>
      listSliceChanges(sliceName, previousState[sliceName], slices[sliceName]),
    )
    .map(({ name, content }) => {
      const revision = createId();
      const text =
        content && `{"version":${FORMAT_VERSION},"revision":"${revision}","content":${content}}`;
      return { name, revision, text };
    });
