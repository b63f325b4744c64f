import { createImportSession } from '../roster';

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
      for (const { level, ...fields } of gymnasts) {
        const existingGymnast = session.findRow('gymnasts', { ...fields, teamId });
        if (existingGymnast && !updatesLevels) continue;
        const levelId = session.findOrCreateLevel(level).id;
        const { id } = session.findOrCreateGymnast({ ...fields, teamId, levelId });
        session.editRow('gymnasts', id, { levelId });
      }
    }
  }
  return session.getChanges();
}
