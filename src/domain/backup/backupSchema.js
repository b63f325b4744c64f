import {
  DEFAULT_TOP_N,
  EVENT_GENDERS,
  GYMNAST_GENDERS,
  MIN_BIRTH_YEAR,
  TEAM_GENDERS,
  TOP_N_RANGE,
} from '../rows';
import {
  BOOLEAN,
  createEnumType,
  createIntegerType,
  createNameType,
  DATE,
  ID,
  ID_LIST,
  INTEGER,
  makeOptional,
  POINTS,
  REFERENCE,
  TEXT,
  TIMESTAMP,
} from './fieldTypes';

const ROW_FIELDS = {
  id: ID,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  deleted: BOOLEAN,
  mergedInto: makeOptional(REFERENCE),
};

const LIST_ITEM_FIELDS = {
  ...ROW_FIELDS,
  createdAt: makeOptional(TIMESTAMP, 0),
  updatedAt: makeOptional(TIMESTAMP, 0),
  deleted: makeOptional(BOOLEAN, false),
  hidden: makeOptional(BOOLEAN, false),
};

export const BACKUP_SCHEMA = {
  levels: { ...LIST_ITEM_FIELDS, name: createNameType('levels'), sortOrder: INTEGER },
  events: {
    ...LIST_ITEM_FIELDS,
    name: createNameType('events'),
    gender: createEnumType(EVENT_GENDERS),
    sortOrder: INTEGER,
    inAllAround: BOOLEAN,
  },
  meetTypes: { ...LIST_ITEM_FIELDS, name: createNameType('meetTypes') },
  schools: { ...ROW_FIELDS, name: createNameType('schools') },
  teams: {
    ...ROW_FIELDS,
    schoolId: REFERENCE,
    name: createNameType('teams'),
    gender: createEnumType(TEAM_GENDERS),
  },
  gymnasts: {
    ...ROW_FIELDS,
    teamId: REFERENCE,
    firstName: createNameType('gymnasts'),
    lastName: createNameType('gymnasts'),
    gender: createEnumType(GYMNAST_GENDERS),
    levelId: REFERENCE,
    birthYear: makeOptional(createIntegerType({ min: MIN_BIRTH_YEAR, max: 9999 }), null),
  },
  meets: {
    ...ROW_FIELDS,
    name: createNameType('meets'),
    date: DATE,
    meetTypeId: REFERENCE,
    location: makeOptional(TEXT, ''),
    teamIds: ID_LIST,
    topN: makeOptional(createIntegerType(TOP_N_RANGE), DEFAULT_TOP_N),
  },
  scores: {
    id: ID,
    meetId: REFERENCE,
    gymnastId: REFERENCE,
    eventId: REFERENCE,
    teamId: makeOptional(REFERENCE),
    levelId: makeOptional(REFERENCE),
    value: POINTS,
    updatedAt: TIMESTAMP,
    deleted: BOOLEAN,
  },
};
