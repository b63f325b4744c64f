import {
  COUNTED_TABLE_NAMES,
  ENTITY_TABLE_NAMES,
  EVENT_GENDERS,
  TEAM_GENDERS,
} from '../../../src/domain';

export default {
  add: ENTITY_TABLE_NAMES.filter((tableName) => tableName !== 'meets'),
  counts: COUNTED_TABLE_NAMES,
  genders: [...TEAM_GENDERS, ...EVENT_GENDERS],
  tables: ENTITY_TABLE_NAMES,
};
