import { buildObject, ENTITY_TABLE_NAMES } from '../../domain';
import { createTableState } from '../TableSlice';
import { decodeMeetScores, encodeMeetScores } from './scoreCodec';

// The state is stored as one document per slice, one per meet's scores and one for the version.

const VERSION_DOCUMENT = 'version';
const SCORES_PREFIX = 'scores/';

const TABLE_CODEC = {
  encode: ({ ids, entities }) => JSON.stringify(ids.map((id) => entities[id])),
  decode: (text) => createTableState(JSON.parse(text)),
};

const OBJECT_CODEC = {
  encode: JSON.stringify,
  decode(text) {
    const value = JSON.parse(text);
    if (!text.startsWith('{')) throw new TypeError(`Expected a stored object, got ${text}.`);
    return value;
  },
};

const SLICE_CODECS = {
  ...buildObject(ENTITY_TABLE_NAMES, () => TABLE_CODEC),
  settings: OBJECT_CODEC,
  lockout: OBJECT_CODEC,
};

export const PERSISTED_SLICE_NAMES = [...Object.keys(SLICE_CODECS), 'scores'];

function encodeScoreChanges(previousIndex, nextIndex) {
  if (previousIndex === nextIndex) return [];
  const changedIds = Object.keys(nextIndex).filter((id) => nextIndex[id] !== previousIndex[id]);
  const removedIds = Object.keys(previousIndex).filter((id) => !nextIndex[id]);
  return [
    ...changedIds.map((id) => ({
      name: SCORES_PREFIX + id,
      text: encodeMeetScores(nextIndex[id]),
    })),
    ...removedIds.map((id) => ({ name: SCORES_PREFIX + id, text: null })),
  ];
}

/** Returns `[{ name, text }]` for the documents whose objects differ between the two states. */
export function encodeStateChanges(previousState, nextState) {
  const changes = Object.entries(SLICE_CODECS)
    .filter(([name]) => previousState[name] !== nextState[name])
    .map(([name, codec]) => ({ name, text: codec.encode(nextState[name]) }));
  const { version } = nextState._persist;
  if (previousState._persist?.version !== version) {
    changes.push({ name: VERSION_DOCUMENT, text: String(version) });
  }
  return [...changes, ...encodeScoreChanges(previousState.scores ?? {}, nextState.scores)];
}

export function decodeState(textsByName) {
  const state = { _persist: { version: Number(textsByName.get(VERSION_DOCUMENT)) }, scores: {} };
  for (const [name, codec] of Object.entries(SLICE_CODECS)) {
    state[name] = codec.decode(textsByName.get(name));
  }
  for (const [name, text] of textsByName) {
    if (!name.startsWith(SCORES_PREFIX)) continue;
    const meetId = name.slice(SCORES_PREFIX.length);
    state.scores[meetId] = decodeMeetScores(meetId, text);
  }
  return state;
}
