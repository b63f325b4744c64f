import { ENTITY_TABLE_NAMES, FORMAT_VERSION } from '../../domain';
import { buildJournal, JOURNAL_NAME, listChangedKeys } from './journal';
import { encodeMeet } from './meetCodec';

/*
 * The state is stored as one document per entity table, one per meet, one for the journal and one
 * per other slice. Each is `{ version, revision, content }`. `revision` is a new UUID at every write,
 * by which restore points share the documents that have not changed.
 */

export const MEET_PREFIX = 'meet/';

function listMeetChanges(checkpoint = {}, meetIndex) {
  const journal = buildJournal(checkpoint, meetIndex);
  const meetIds = journal ? [] : listChangedKeys(checkpoint, meetIndex);
  return [
    ...meetIds.map((id) => ({
      name: MEET_PREFIX + id,
      content: meetIndex[id] && encodeMeet(meetIndex[id]),
    })),
    { name: JOURNAL_NAME, content: journal },
  ];
}

/** Returns `[{ name, content }]`. A document without content is to be deleted. */
function listSliceChanges(sliceName, storedState, next) {
  const previous = storedState[sliceName];
  if (previous === next) return [];
  if (sliceName === 'meetIndex') return listMeetChanges(storedState.checkpoint, next);
  if (sliceName !== 'tables') return [{ name: sliceName, content: next }];
  return ENTITY_TABLE_NAMES.filter((name) => previous?.[name] !== next[name]).map((name) => ({
    name,
    content: Object.values(next[name]),
  }));
}

/**
 * Returns `[{ name, revision, text }]` for the documents of `slices` whose objects differ from those
 * of `storedState`, which also has the journal's `checkpoint`. A null text deletes the document.
 */
export const encodeStateChanges = (storedState, slices, createId) =>
  Object.keys(slices)
    .flatMap((sliceName) => listSliceChanges(sliceName, storedState, slices[sliceName]))
    .map(({ name, content }) => {
      const revision = createId();
      const document = { version: FORMAT_VERSION, revision, content };
      return { name, revision, text: content === undefined ? null : JSON.stringify(document) };
    });
