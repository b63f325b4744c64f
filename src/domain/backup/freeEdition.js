import { groupBy } from '../collections';
import { createImportSession } from '../roster';
import { GYMNAST_GENDERS, toNameKey } from '../rows';
import { buildScoreChanges } from '../scoring';
import { FREE_EDITION_TYPE, parseEnvelope } from './envelope';
import { createEnumType, createNameType, DATE, makeOptional, POINTS, TEXT } from './fieldTypes';
import { createRowError, parseSections } from './rowParser';

// No real file of the free edition was available, so this schema is an assumption.

const allowIntegers = (type) => ({
  isValid: (value) => Number.isSafeInteger(value) || (value !== '' && type.isValid(value)),
  convert: (value) => type.convert(String(value)),
});

const LOCAL_ID = allowIntegers(TEXT);

const SCHEMA = {
  gymnasts: {
    id: LOCAL_ID,
    firstName: createNameType('gymnasts'),
    lastName: createNameType('gymnasts'),
    gender: createEnumType(GYMNAST_GENDERS),
    level: allowIntegers(createNameType('levels')),
    team: makeOptional(createNameType('teams'), 'Team'),
    school: makeOptional(createNameType('schools'), 'My Gym'),
  },
  meets: {
    id: LOCAL_ID,
    name: createNameType('meets'),
    date: DATE,
    type: makeOptional(createNameType('meetTypes'), 'Invitational'),
    location: makeOptional(TEXT, ''),
  },
  scores: { meetId: LOCAL_ID, gymnastId: LOCAL_ID, event: createNameType('events'), value: POINTS },
};

const FOREIGN_KEYS = { scores: { meetId: 'meets', gymnastId: 'gymnasts' } };

const EVENT_ALIASES = new Map([
  ['F/bars', 'Uneven Bars'],
  ['F/beam', 'Balance Beam'],
  ['F/floor exercise', 'Floor'],
  ['M/floor exercise', 'Floor'],
  ['M/pommel', 'Pommel Horse'],
  ['M/still rings', 'Rings'],
  ['M/horizontal bar', 'High Bar'],
]);

export const readFreeEdition = (bytes) =>
  parseSections(parseEnvelope(bytes, FREE_EDITION_TYPE), SCHEMA, FOREIGN_KEYS);

function importGymnast(session, source) {
  const schoolId = session.findOrCreateRow('schools', { name: source.school }).id;
  const team = session.findOrCreateRow('teams', {
    schoolId,
    name: source.team,
    gender: source.gender,
  });
  const gymnast = session.findOrCreateGymnast(team.id, source);
  // Imported scores record the level in the file, even if she has moved up since.
  return { ...gymnast, levelId: session.findOrCreateLevel(source.level).id };
}

function importMeet(session, { name, date, type, location }) {
  const existingMeet = session.findRow('meets', { name, date });
  if (existingMeet) return existingMeet;
  const meetTypeId = session.findOrCreateRow('meetTypes', { name: type }).id;
  return session.findOrCreateRow('meets', { name, date, meetTypeId, location });
}

/** An unknown event is created outside the All Around, so that it cannot distort a total. */
function importEvent(session, sourceName, gender) {
  const name = EVENT_ALIASES.get(`${gender}/${toNameKey(sourceName)}`) ?? sourceName;
  return (
    session.findRow('events', { name, gender: 'Both' }) ??
    session.findOrCreateRow('events', { name, gender, inAllAround: false })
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

/** Returns changes to pass to mergeDatasets, which adds the scored teams to each meet. */
export function buildFreeEditionChanges(file, tables, scoreIndex, context) {
  const session = createImportSession(tables, context);
  const gymnasts = new Map(
    file.gymnasts.map((source) => [source.id, importGymnast(session, source)]),
  );
  const meets = new Map(file.meets.map((source) => [source.id, importMeet(session, source)]));
  const sourceScores = file.scores.map(({ meetId, gymnastId, event, value }, index) => {
    const gymnast = gymnasts.get(gymnastId);
    const eventId = importEvent(session, event, gymnast.gender).id;
    return { meet: meets.get(meetId), gymnast, eventId, value, index };
  });

  const entries = groupBy(sourceScores, ({ meet, gymnast }) => `${meet.id}/${gymnast.id}`);
  const newScores = [...entries.values()].flatMap((entryScores) => {
    const { meet, gymnast } = entryScores[0];
    const scores = scoreIndex[meet.id]?.[gymnast.id] ?? [];
    const values = collectValues(entryScores);
    // The import neither overwrites a score nor brings back one that was cleared.
    for (const { eventId } of scores) delete values[eventId];
    return buildScoreChanges({ meet, gymnast, scores, values }, context).scores;
  });
  return { ...session.getChanges(), scores: newScores };
}
