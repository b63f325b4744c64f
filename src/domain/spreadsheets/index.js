export {
  ASSIGNABLE_FIELDS,
  findRepeatedRole,
  getRoleKey,
  hasAnyField,
  hasField,
  SCORE_FIELDS,
} from './columnRoles';
export { DATE_ORDERS } from './dateText';
export { createEventFinder, createEventReference, listEventReferences } from './eventNames';
export { planSpreadsheet } from './importPlan';
export * from './importQuestions';
export { assignRole, createImportSettings } from './importSettings';
export { NEW_MEET } from './meetMatching';
export * from './rosterCsvExport';
export { LEVEL_PER_TEAM, TEAM_PER_GENDER, TEAM_PER_LEVEL } from './sourceGymnasts';
export * from './spreadsheetReader';
