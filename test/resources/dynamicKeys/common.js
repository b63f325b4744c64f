import { ENTITY_TABLE_NAMES, EVENT_GENDERS, TABLE_NAMES, TEAM_GENDERS } from '../../../src/domain';

export default {
  add: ENTITY_TABLE_NAMES.filter((tableName) => tableName !== 'meets'),
  counts: TABLE_NAMES,
  genders: [...TEAM_GENDERS, ...EVENT_GENDERS],
  tables: ENTITY_TABLE_NAMES,
};
