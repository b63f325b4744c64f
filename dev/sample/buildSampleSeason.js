import { DateTime } from 'luxon';
import {
  buildEntryChanges,
  concatChanges,
  createImportSession,
  EMPTY_MEET_ROWS,
  getEntry,
  getMeetEvents,
  indexTables,
  INITIAL_DATASET,
  mapValues,
  mergeDatasets,
  parseRank,
  toThousandths,
} from '../../src/domain';
import { createRandom } from './random';
import { FOLLOWED_GYMNAST, SAMPLE_MEETS } from './sampleMeets';
import { SAMPLE_TEAMS } from './sampleTeams';

const SCORE_STEP = 25;
const FIRST_NUMBER = 101;
const LINEUP_SIZE = 5;

// How many of each line-up have a score today, by event.
const TODAY_SCORED_COUNTS = [5, 5, 3, 0];

const { events } = INITIAL_DATASET;

/** `{ [eventId]: getValue(eventIndex) }` for the events of `gymnast`. */
const mapEvents = (gymnast, getValue) =>
  Object.fromEntries(
    events
      .filter(({ gender }) => gender === gymnast.gender)
      .map(({ id }, index) => [id, getValue(index)]),
  );

function addTeam(session, { school, name, gender, gymnasts }) {
  const schoolId = session.findOrCreateRow('schools', { name: school }).id;
  const { id } = session.findOrCreateRow('teams', { schoolId, name, gender });
  return {
    id,
    gymnasts: gymnasts.map(([firstName, lastName, level, ownGender = gender]) =>
      session.findOrCreateGymnast({
        teamId: id,
        firstName,
        lastName,
        gender: ownGender,
        levelId: `level-${level}`,
      }),
    ),
  };
}

const addMeet = (
  session,
  { name, location, isHosted, daysAgo, type = 'invitational' },
  teamIds,
  { now },
) =>
  session.findOrCreateRow('meets', {
    name,
    location,
    isHosted,
    teamIds,
    date: DateTime.fromMillis(now).minus({ days: daysAgo }).toISODate(),
    meetTypeId: `meet-type-${type}`,
  });

function buildChanges(meet, gymnast, edit, context) {
  const meetRows = EMPTY_MEET_ROWS;
  const entry = getEntry(gymnast, meetRows, getMeetEvents(meet, events, meetRows));
  return buildEntryChanges({ meet, meetRows, events, entry }, edit, context);
}

function buildLineupEdit(gymnast, index, generateValue) {
  if (index >= LINEUP_SIZE) return {};
  return {
    routineFields: mapEvents(gymnast, () => ({ order: index + 1 })),
    values: mapEvents(gymnast, (eventIndex) =>
      index < TODAY_SCORED_COUNTS[eventIndex] ? generateValue() : null,
    ),
  };
}

function addTeamMeets(session, teams, context) {
  const getRandomFraction = createRandom(2027);
  const gymnasts = Object.values(teams).flatMap((team) => team.gymnasts);
  const abilities = new Map(gymnasts.map(({ id }) => [id, getRandomFraction()]));

  function buildEdit({ daysAgo, isHosted }, meetIndex, gymnast, index) {
    function generateValue() {
      const [base, spread] = gymnast.gender === 'F' ? [8250, 450] : [10800, 1100];
      const value =
        base + spread * (abilities.get(gymnast.id) + getRandomFraction() + meetIndex / 4.5);
      return Math.round(value / SCORE_STEP) * SCORE_STEP;
    }

    if (daysAgo === 0) return buildLineupEdit(gymnast, index, generateValue);
    const hostedFields = {
      division: index % 2 === 0 ? 'Junior' : 'Senior',
      number: String(FIRST_NUMBER + gymnasts.indexOf(gymnast)),
    };
    return { values: mapEvents(gymnast, generateValue), fields: isHosted ? hostedFields : {} };
  }

  return SAMPLE_MEETS.flatMap((source, meetIndex) => {
    const meet = addMeet(
      session,
      source,
      source.teams.map((key) => teams[key].id),
      context,
    );
    return source.teams.flatMap((key) =>
      teams[key].gymnasts.map((gymnast, index) =>
        buildChanges(meet, gymnast, buildEdit(source, meetIndex, gymnast, index), context),
      ),
    );
  });
}

function addFollowedGymnastMeets(session, context) {
  const gymnast = Object.values(session.tables.gymnasts).find(
    ({ lastName }) => lastName === FOLLOWED_GYMNAST.lastName,
  );
  for (const target of FOLLOWED_GYMNAST.targets) {
    session.findOrCreateRow('targets', {
      ...target,
      levelId: gymnast.levelId,
      gender: gymnast.gender,
    });
  }
  return FOLLOWED_GYMNAST.meets.map((source) => {
    const ranks = source.ranks.split(' ').map(parseRank);
    const edit = {
      fields: { levelId: `level-${source.level}`, officialRank: ranks.at(-1) },
      values: mapEvents(gymnast, (index) => toThousandths(source.points[index])),
      scoreFields: mapEvents(gymnast, (index) => ({ officialRank: ranks[index] })),
    };
    return buildChanges(
      addMeet(session, source, [gymnast.teamId], context),
      gymnast,
      edit,
      context,
    );
  });
}

/** Returns a dataset dated back from today. `context` is `{ now, createId }`. */
export function buildSampleSeason(context) {
  const session = createImportSession(indexTables(INITIAL_DATASET), context);
  const teams = mapValues(SAMPLE_TEAMS, (team) => addTeam(session, team));
  const entryChanges = [
    ...addTeamMeets(session, teams, context),
    ...addFollowedGymnastMeets(session, context),
  ];
  return mergeDatasets(INITIAL_DATASET, concatChanges([session.getChanges(), ...entryChanges]));
}
