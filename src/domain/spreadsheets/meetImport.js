import { groupBy, listUnique } from '../collections';
import { toIsoDate } from '../dates';
import {
  DEFAULT_MEET_TYPE_ID,
  EMPTY_MEET_ROWS,
  listLiveRows,
  listMeetRows,
  updateMeetIndex,
} from '../rows';
import {
  buildExpectedEventRows,
  findEntryRow,
  findNearestLevelId,
  getEntry,
  getMeetEvents,
  listNearbyMeets,
} from '../scoring';
import { isEventForGender } from '../tables';
import { hasAllLevelsRank } from './columnDetection';
import { hasField } from './columnRoles';
import { importEntry } from './entryImport';

/** A new All Around event is hidden, or every later meet on this phone would expect it. */
const importEvent = ({ name, gender, inAllAround }, gymnast, session) =>
  session.findRow('events', { name, gender: gymnast.gender }) ??
  session.findRow('events', { name, gender: 'Both' }) ??
  session.findOrCreateRow('events', {
    name,
    gender: gender === 'Both' ? gender : gymnast.gender,
    inAllAround,
    hidden: inAllAround,
  });

function importTeam({ schoolName, teamName }, { gender }, session) {
  const schoolId = session.findOrCreateRow('schools', { name: schoolName }).id;
  return session.findOrCreateRow('teams', { schoolId, name: teamName, gender });
}

/** Joins the rows of each gymnast in one meet, and gives her routines their `eventId`. */
const listSourceEntries = (importedRows, session) =>
  [...groupBy(importedRows, ({ gymnast }) => gymnast.id).values()].map((gymnastRows) => {
    const [{ row, gymnast, teamId }] = gymnastRows;
    const routines = gymnastRows
      .flatMap((gymnastRow) => gymnastRow.row.routines)
      .map(({ event, team, value, rank, order, isScratched, isExhibition }) => ({
        eventId: importEvent(event, gymnast, session).id,
        teamId: team && importTeam(team, gymnast, session).id,
        value,
        rank,
        order,
        isScratched,
        isExhibition,
      }));
    return { row, gymnast, teamId, routines };
  });

/** An event that a complete All Around of a report lacks was not contested. */
function listUncontestedEventIds(sources, events) {
  const completeSources = sources.filter(({ row }) => row.allAround && !row.partial);
  const lacksEvent = ({ gymnast, routines }, event) =>
    isEventForGender(event, gymnast.gender) &&
    !routines.some(({ eventId }) => eventId === event.id);
  return events
    .filter((event) => event.inAllAround && !event.hidden)
    .filter((event) => completeSources.some((source) => lacksEvent(source, event)))
    .map((event) => event.id);
}

function importMeet({ name, date, stored }, sources, events, { session, settings, layout }) {
  const teamIds = listUnique(
    sources.flatMap(({ teamId, routines }) => [
      teamId,
      ...routines.map((routine) => routine.teamId),
    ]),
  ).filter(Boolean);
  const { isHosted } = settings.newMeet;
  if (stored) {
    return session.editRow('meets', stored.id, {
      teamIds: [...stored.teamIds, ...teamIds],
      isHosted: stored.isHosted || isHosted,
    });
  }
  // Release 1.0, which wrote no event ranks, ranked the levels of every meet together.
  const ranksLevelsTogether =
    hasField(layout.roles, 'eventRank') &&
    hasAllLevelsRank(layout.columns.map(({ header }) => header));
  return session.findOrCreateRow('meets', {
    name,
    date,
    teamIds,
    isHosted,
    ranksLevelsTogether,
    meetTypeId: DEFAULT_MEET_TYPE_ID,
    topN: settings.topN,
    excludedEventIds: layout.isReport ? listUncontestedEventIds(sources, events) : [],
  });
}

/** Fixes the events of `meet` once, instead of with each entry. Returns the rows and the result. */
function addExpectedEvents(meet, sources, events, storedMeetRows = EMPTY_MEET_ROWS) {
  const scoredEventIds = listUnique(
    sources
      .flatMap((source) => source.routines)
      .filter((routine) => routine.value !== undefined)
      .map((routine) => routine.eventId),
  );
  const storedRows = listMeetRows(storedMeetRows, 'expectedEvents');
  const expectedEvents =
    scoredEventIds.length > 0
      ? buildExpectedEventRows({ meet, events, storedRows, scoredEventIds })
      : [];
  const meetRows = updateMeetIndex({ [meet.id]: storedMeetRows }, { expectedEvents })[meet.id];
  return { expectedEvents, meetRows };
}

/**
 * Creates the meets and events of `importedRows`, the result of importRoster. Returns
 * `{ meet, sources }` for each meet, with one source per gymnast.
 */
export function importMeets(importedRows, importer) {
  const { session, getMeet } = importer;
  const rowsByMeet = groupBy(importedRows, ({ row }) => getMeet(row));
  rowsByMeet.delete(undefined);
  const sourceMeets = [...rowsByMeet].map(([sourceMeet, rows]) => ({
    sourceMeet,
    sources: listSourceEntries(rows, session),
  }));
  const events = listLiveRows(session.tables.events);
  return sourceMeets.map(({ sourceMeet, sources }) => ({
    meet: importMeet(sourceMeet, sources, events, importer),
    sources,
  }));
}

/**
 * Returns the change sets that record the entries of `importedMeets`. A rank is stored only if
 * `isOfficial(meetId, gymnastId, columnId)`.
 */
export function importEntries(importedMeets, { session, settings, context }, data, isOfficial) {
  const events = listLiveRows(session.tables.events);
  const storedMeets = listLiveRows(data.tables.meets);

  return importedMeets.flatMap(({ meet, sources }) => {
    const { expectedEvents, meetRows } = addExpectedEvents(
      meet,
      sources,
      events,
      data.meetIndex[meet.id],
    );
    const meetEvents = getMeetEvents(meet, events, meetRows);
    const nearbyMeets = sources.every(({ row }) => row.level)
      ? []
      : listNearbyMeets(meet, storedMeets, toIsoDate(context.now));

    const entryChanges = sources.map((source) => {
      const entry = getEntry(
        source.gymnast,
        meetRows,
        meetEvents,
        (gymnast) =>
          settings.resultLevelId ?? findNearestLevelId(gymnast, nearbyMeets, data.meetIndex),
      );
      return importEntry(
        source,
        { meet, meetRows, events, entry },
        { session, context, isOfficial: (columnId) => isOfficial(meet.id, entry.id, columnId) },
      );
    });
    return [{ expectedEvents }, ...entryChanges];
  });
}

/** The new entry rows of `importedData`, in past meets, of stored gymnasts whom the file gives no level. */
export function listAssumedEntries(importedMeets, data, importedData, today) {
  const findEntry = ({ meetIndex }, meet, gymnast) =>
    findEntryRow(meetIndex[meet.id] ?? EMPTY_MEET_ROWS, gymnast.id);
  return importedMeets
    .filter(({ meet }) => meet.date < today)
    .flatMap(({ meet, sources }) =>
      sources
        .filter(({ row, gymnast }) => !row.level && gymnast.id in data.tables.gymnasts)
        .filter(({ gymnast }) => !findEntry(data, meet, gymnast))
        .map(({ gymnast }) => findEntry(importedData, meet, gymnast)),
    );
}
