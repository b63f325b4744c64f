import { createImportSession } from './importSession';

/**
 * Returns the changes that create whatever `tables` lacks of `schools`, the roster tree from
 * readRosterCsv. An existing gymnast takes the file's level only if `updatesLevels`.
 */
export function buildRosterImportChanges(schools, tables, context, updatesLevels = false) {
  const session = createImportSession(tables, context);
  for (const school of schools) {
    const schoolId = session.findOrCreateRow('schools', { name: school.name }).id;
    for (const { name, gender, gymnasts } of school.teams) {
      const teamId = session.findOrCreateRow('teams', { schoolId, name, gender }).id;
      for (const source of gymnasts) {
        const gymnast = session.findOrCreateGymnast(teamId, source);
        if (updatesLevels) {
          session.editRow('gymnasts', gymnast, {
            levelId: session.findOrCreateLevel(source.level).id,
          });
        }
      }
    }
  }
  return session.getChanges();
}
