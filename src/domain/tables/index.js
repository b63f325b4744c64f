export * from './fields';
export * from './genders';
export * from './levelOrder';
export { DEFAULT_TOP_N, MIN_BIRTH_YEAR, TOP_N_RANGE } from './rosterTables';
export * from './schema';
