import {
  createEnumField,
  createTextField,
  DATE,
  GYMNAST_GENDERS,
  makeOptional,
  TABLES,
} from '../tables';
import { FREE_EDITION_TYPE, parseEnvelope } from './envelope';
import { assertReferences, parseSections } from './rowParser';

// No real file of the free edition was available, so this schema is an assumption.

const allowIntegers = (field) => ({
  isValid: (value) => Number.isSafeInteger(value) || (value !== '' && field.isValid(value)),
  normalize: (value) => field.normalize(String(value)),
});

const LOCAL_ID = allowIntegers(createTextField(100));

const SCHEMA = {
  gymnasts: {
    id: LOCAL_ID,
    firstName: TABLES.gymnasts.fields.firstName,
    lastName: TABLES.gymnasts.fields.lastName,
    gender: createEnumField(GYMNAST_GENDERS),
    level: allowIntegers(TABLES.levels.fields.name),
    team: makeOptional(TABLES.teams.fields.name, 'Team'),
    school: makeOptional(TABLES.schools.fields.name, 'My Gym'),
  },
  meets: {
    id: LOCAL_ID,
    name: TABLES.meets.fields.name,
    date: DATE,
    type: makeOptional(TABLES.meetTypes.fields.name, 'Invitational'),
    location: TABLES.meets.fields.location,
  },
  scores: {
    meetId: { ...LOCAL_ID, target: 'meets' },
    gymnastId: { ...LOCAL_ID, target: 'gymnasts' },
    event: TABLES.events.fields.name,
    value: TABLES.scores.fields.value,
  },
};

/** Returns the `gymnasts`, `meets` and `scores` of the file, or throws a UserFacingError. */
export function readFreeEdition(text) {
  const sections = parseSections(parseEnvelope(text, [FREE_EDITION_TYPE]), SCHEMA);
  assertReferences(sections, SCHEMA);
  return sections;
}
