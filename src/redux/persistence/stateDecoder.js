import {
  ENTITY_TABLE_NAMES,
  FORMAT_VERSION,
  indexDataset,
  indexRows,
  INITIAL_DATASET,
  parseDataset,
  TABLES,
} from '../../domain';
import { draftsSlice } from '../DraftsSlice';
import { lockoutSlice } from '../LockoutSlice';
import { settingsSlice } from '../SettingsSlice';
import { INITIAL_TABLES } from '../TablesSlice';
import { decodeJournal, replayJournal } from './journal';
import { decodeMeet } from './meetCodec';
import { MEET_PREFIX } from './stateEncoder';
import { decodeVersion1Scores, VERSION_1_SCORES_PREFIX } from './version1';

const OBJECT_SLICES = { settings: settingsSlice, lockout: lockoutSlice, drafts: draftsSlice };

/** The id of the meet whose rows the document `name` holds, if any. */
export function getDocumentMeetId(name) {
  const prefix = [MEET_PREFIX, VERSION_1_SCORES_PREFIX].find((candidate) =>
    name.startsWith(candidate),
  );
  return prefix && name.slice(prefix.length);
}

function parseDocument(text) {
  const value = JSON.parse(text);
  const document = value.revision ? value : { version: 1, content: value };
  if (document.version > FORMAT_VERSION) {
    throw new Error(
      `The document has version ${document.version}; expected at most ${FORMAT_VERSION}.`,
    );
  }
  return document;
}

/** A key that was added after the slice was stored gets its initial value. */
function decodeObjectSlice(name, content) {
  if (!content || typeof content !== 'object' || Array.isArray(content)) {
    throw new TypeError(`The document "${name}" does not hold an object.`);
  }
  return { ...OBJECT_SLICES[name].getInitialState(), ...content };
}

/** A field that was added after the rows were stored gets its default. */
function decodeTable(tableName, rows) {
  for (const [name, { isOptional, defaultValue }] of Object.entries(TABLES[tableName].columns)) {
    if (isOptional && defaultValue === undefined) continue;
    for (const row of rows.filter((candidate) => candidate[name] === undefined)) {
      if (!isOptional) throw new TypeError(`A row of "${tableName}" has no "${name}".`);
      row[name] = defaultValue;
    }
  }
  return indexRows(rows);
}

/**
 * Decodes whatever `textsByName` holds, and migrates it if it has an earlier version. Returns the
 * `state`, the `journal`, the `revisions` of the documents that are current, and the
 * `damagedNames` of those that could not be decoded or have a null text.
 */
export function decodeState(textsByName) {
  const state = { tables: { ...INITIAL_TABLES }, meetIndex: {} };
  let journal = [];
  const revisions = new Map();
  const damagedNames = [];
  const oldTables = {};
  const oldScoreLists = [];

  function decodeDocument(name, { version, revision, content }) {
    const meetId = getDocumentMeetId(name);
    const isTable = ENTITY_TABLE_NAMES.includes(name);
    if (name in OBJECT_SLICES) state[name] = decodeObjectSlice(name, content);
    else if (name === 'journal') journal = decodeJournal(content);
    else if (version === 1 && meetId) oldScoreLists.push(decodeVersion1Scores(meetId, content));
    else if (version === 1 && isTable) oldTables[name] = Object.values(decodeTable(name, content));
    else if (meetId) state.meetIndex[meetId] = decodeMeet(meetId, content);
    else if (isTable) state.tables[name] = decodeTable(name, content);
    if (revision) revisions.set(name, revision);
  }

  textsByName.forEach((text, name) => {
    // Version 1 kept its version number in a document of its own.
    if (name === 'version') return;
    try {
      decodeDocument(name, parseDocument(text));
    } catch {
      damagedNames.push(name);
    }
  });

  replayJournal(state.meetIndex, journal);
  if (Object.keys(oldTables).length + oldScoreLists.length > 0) {
    const sections = { ...INITIAL_DATASET, ...oldTables, scores: oldScoreLists.flat() };
    Object.assign(state, indexDataset(parseDataset(sections, 1)));
  }
  return { state, journal, revisions, damagedNames };
}
