/*
 * The domain passes data around in three shapes:
 *   tables    { [tableName]: { [id]: row } } for every table except scores
 *   dataset   { [tableName]: row[] } for every table, as in a backup file
 *   changes   a partial dataset that holds only the rows to write
 * All three include soft-deleted rows.
 */

export const LIST_TABLE_NAMES = ['events', 'levels', 'meetTypes'];
export const ENTITY_TABLE_NAMES = [...LIST_TABLE_NAMES, 'schools', 'teams', 'gymnasts', 'meets'];

/** Topological order: a table references only tables before it. */
export const TABLE_NAMES = [...ENTITY_TABLE_NAMES, 'scores'];

/** `{ [tableName]: { [foreignKey]: parentTableName } }`. A live row requires a live parent. */
export const PARENT_KEYS = {
  levels: {},
  events: {},
  meetTypes: {},
  schools: {},
  teams: { schoolId: 'schools' },
  gymnasts: { teamId: 'teams', levelId: 'levels' },
  meets: { meetTypeId: 'meetTypes' },
  scores: { meetId: 'meets', gymnastId: 'gymnasts', eventId: 'events', levelId: 'levels' },
};

/** Adds the historical references, which may point at a deleted team. */
export const FOREIGN_KEYS = {
  ...PARENT_KEYS,
  meets: { ...PARENT_KEYS.meets, teamIds: 'teams' },
  scores: { ...PARENT_KEYS.scores, teamId: 'teams' },
};

export const MAX_NAME_LENGTHS = {
  levels: 30,
  events: 30,
  meetTypes: 30,
  schools: 80,
  teams: 80,
  gymnasts: 40,
  meets: 80,
};

export const GYMNAST_GENDERS = ['F', 'M'];
export const TEAM_GENDERS = [...GYMNAST_GENDERS, 'Mixed'];
export const EVENT_GENDERS = [...GYMNAST_GENDERS, 'Both'];

export const MIN_BIRTH_YEAR = 1900;
export const TOP_N_RANGE = { min: 1, max: 10 };
export const DEFAULT_TOP_N = 3;
