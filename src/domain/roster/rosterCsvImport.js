import { mapTables } from '../rows';
import { createImportSession } from './importSession';

// `schools` is the roster tree that readRosterCsv returns.

/** Returns the changes that create whatever `tables` lacks. Existing gymnasts are not modified. */
export function buildRosterImportChanges(schools, tables, context) {
  const session = createImportSession(tables, context);
  for (const school of schools) {
    const schoolId = session.findOrCreateRow('schools', { name: school.name }).id;
    for (const { name, gender, gymnasts } of school.teams) {
      const teamId = session.findOrCreateRow('teams', { schoolId, name, gender }).id;
      for (const gymnast of gymnasts) session.findOrCreateGymnast(teamId, gymnast);
    }
  }
  return session.getChanges();
}

/** Adds `isNew` to each school and team, and `existingCount` (of gymnasts) to each team. */
export function markExistingRows(schools, tables) {
  const { findRow } = createImportSession(tables);
  return schools.map((school) => {
    const schoolId = findRow('schools', school)?.id;
    const teams = school.teams.map((team) => {
      const teamId = findRow('teams', { schoolId, name: team.name })?.id;
      const existing = team.gymnasts.filter((gymnast) =>
        findRow('gymnasts', { ...gymnast, teamId }),
      );
      return { ...team, isNew: !teamId, existingCount: existing.length };
    });
    return { ...school, isNew: !schoolId, teams };
  });
}

/** Returns the rows, by table, that importing `schools` would create. Their ids are placeholders. */
export function previewRosterImport(schools, tables) {
  let idCount = 0;
  const context = { now: 0, createId: () => `:preview-${idCount++}` };
  return mapTables(buildRosterImportChanges(schools, tables, context), (rows, tableName) =>
    rows.filter((row) => !tables[tableName][row.id]),
  );
}
