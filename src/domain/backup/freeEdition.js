import { buildMap, groupBy, mapValues } from '../collections';
import { createImportSession } from '../roster';
import { concatChanges, EMPTY_MEET_ROWS, getOwnedRows, listLiveRows } from '../rows';
import { buildEntryChanges, getEntry, getMeetEvents } from '../scoring';
import { createEventFinder } from '../spreadsheets';
import { toNameKey } from '../text';
import { createRowError } from './rowParser';

/**
 * Returns `resolveRow(tableName, sourceNames, findOrCreate)`. It gives the row that an earlier import
 * used for those names, however it has been edited since, and otherwise records the one that
 * `findOrCreate` returns.
 */
function createRowResolver(session, tables) {
  const rowsByImportKey = mapValues(tables, (rowsById) =>
    buildMap(listLiveRows(rowsById), (row) => row.importKey),
  );
  return function resolveRow(tableName, sourceNames, findOrCreate) {
    const importKey = toNameKey(sourceNames.join('/'));
    const row = rowsByImportKey[tableName].get(importKey) ?? findOrCreate();
    return row.builtIn || row.importKey ? row : session.editRow(tableName, row.id, { importKey });
  };
}

function importGymnast({ session, resolveRow }, source) {
  const { school, team, firstName, lastName, gender, level } = source;
  const levelId = resolveRow('levels', [level], () => session.findOrCreateLevel(level)).id;
  const resolveSchool = () =>
    resolveRow('schools', [school], () => session.findOrCreateRow('schools', { name: school }));
  const resolveTeam = () =>
    resolveRow('teams', [school, team], () =>
      session.findOrCreateRow('teams', { schoolId: resolveSchool().id, name: team, gender }),
    );
  const gymnast = resolveRow('gymnasts', [school, team, firstName, lastName, gender], () =>
    session.findOrCreateGymnast({ teamId: resolveTeam().id, firstName, lastName, gender, levelId }),
  );
  // Her entries record the level in the file, even if she has moved up since.
  return { ...gymnast, levelId };
}

function importMeet({ session, resolveRow }, { name, date, type, location }) {
  const resolveType = () =>
    resolveRow('meetTypes', [type], () => session.findOrCreateRow('meetTypes', { name: type }));
  return resolveRow(
    'meets',
    [date, name],
    () =>
      session.findRow('meets', { name, date }) ??
      session.findOrCreateRow('meets', { name, date, meetTypeId: resolveType().id, location }),
  );
}

/** An unknown event is created outside the All Around, so that it cannot distort a total. */
function importEvent({ session, resolveRow, eventFinder }, sourceName, gender) {
  const knownEvent = eventFinder.findByAlias(sourceName);
  const name = knownEvent?.genders.includes(gender) ? knownEvent.name : sourceName;
  return resolveRow(
    'events',
    [gender, name],
    () =>
      session.findRow('events', { name, gender: 'Both' }) ??
      session.findOrCreateRow('events', { name, gender, inAllAround: false }),
  );
}

/** Returns `{ [eventId]: value }` for the `sourceScores` of one gymnast in one meet. */
function collectValues(sourceScores) {
  const values = {};
  for (const { eventId, value, index } of sourceScores) {
    if (eventId in values && values[eventId] !== value) {
      throw createRowError('fileErrors.conflictingScore', 'scores', index, 'value');
    }
    values[eventId] = value;
  }
  return values;
}

function importEntry({ session, events, meetIndex, context }, sourceScores) {
  const [{ meetId, gymnast }] = sourceScores;
  const meet = session.tables.meets[meetId];
  const meetRows = meetIndex[meetId] ?? EMPTY_MEET_ROWS;
  const values = collectValues(sourceScores);
  // The import neither overwrites a score nor brings back one that was cleared.
  for (const { eventId } of getOwnedRows(meetRows, 'scores', gymnast.id)) delete values[eventId];

  const entry = getEntry(gymnast, meetRows, getMeetEvents(meet, events, meetRows));
  if (!entry.isStored && Object.keys(values).length > 0) {
    session.editRow('meets', meetId, { teamIds: [...meet.teamIds, entry.teamId] });
  }
  return buildEntryChanges({ meet, meetRows, events, entry }, { values }, context);
}

/** Returns the changes that add `file`, the result of readFreeEdition, to `data`. */
export function buildFreeEditionChanges(file, { tables, meetIndex }, context) {
  const session = createImportSession(tables, context);
  const importer = {
    session,
    resolveRow: createRowResolver(session, tables),
    eventFinder: createEventFinder(tables),
  };
  const gymnasts = new Map(
    file.gymnasts.map((source) => [source.id, importGymnast(importer, source)]),
  );
  const meetIds = new Map(file.meets.map((source) => [source.id, importMeet(importer, source).id]));
  const sourceScores = file.scores.map(({ meetId, gymnastId, event, value }, index) => {
    const gymnast = gymnasts.get(gymnastId);
    const eventId = importEvent(importer, event, gymnast.gender).id;
    return { meetId: meetIds.get(meetId), gymnast, eventId, value, index };
  });

  const events = listLiveRows(session.tables.events);
  const scoresByEntry = groupBy(sourceScores, ({ meetId, gymnast }) => `${meetId}/${gymnast.id}`);
  const entryChanges = [...scoresByEntry.values()].map((entryScores) =>
    importEntry({ session, events, meetIndex, context }, entryScores),
  );
  return concatChanges([session.getChanges(), ...entryChanges]);
}
