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
} from '../../src/domain';
import { createRandom } from './random';
import { SAMPLE_MEETS, SAMPLE_TEAMS } from './sampleRoster';

const SCORE_STEP = 25;
// How many of today's gymnasts have a score on each event.
const TODAY_SCORED_COUNTS = [10, 10, 6, 4];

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

/** Returns a dataset dated back from today. `context` is `{ now, createId }`. */
export function buildSampleSeason(context) {
  const getRandomFraction = createRandom(2027);
  const session = createImportSession(indexTables(INITIAL_DATASET), context);
  const teams = mapValues(SAMPLE_TEAMS, (team) => addTeam(session, team));
  const abilities = new Map(
    Object.values(teams).flatMap((team) =>
      team.gymnasts.map(({ id }) => [id, getRandomFraction()]),
    ),
  );

  function generateValue(gymnast, meetIndex) {
    const [base, spread] = gymnast.gender === 'F' ? [8250, 450] : [10800, 1100];
    const value =
      base + spread * (abilities.get(gymnast.id) + getRandomFraction() + meetIndex / 4.5);
    return Math.round(value / SCORE_STEP) * SCORE_STEP;
  }

  const { events } = INITIAL_DATASET;
  const entryChanges = SAMPLE_MEETS.flatMap(
    ({ name, daysAgo, type, location, teams: teamKeys }, meetIndex) => {
      const meet = session.findOrCreateRow('meets', {
        name,
        location,
        date: DateTime.fromMillis(context.now).minus({ days: daysAgo }).toISODate(),
        meetTypeId: `meet-type-${type}`,
        teamIds: teamKeys.map((key) => teams[key].id),
      });
      return teamKeys
        .flatMap((key) => teams[key].gymnasts)
        .flatMap((gymnast, gymnastIndex) => {
          const values = Object.fromEntries(
            events
              .filter((event) => event.gender === gymnast.gender)
              .filter((event) => daysAgo > 0 || gymnastIndex < TODAY_SCORED_COUNTS[event.sortOrder])
              .map((event) => [event.id, generateValue(gymnast, meetIndex)]),
          );
          const meetRows = EMPTY_MEET_ROWS;
          const entry = getEntry(gymnast, meetRows, getMeetEvents(meet, events, meetRows));
          return buildEntryChanges({ meet, meetRows, events, entry }, { values }, context);
        });
    },
  );

  return mergeDatasets(INITIAL_DATASET, concatChanges([session.getChanges(), ...entryChanges]));
}
