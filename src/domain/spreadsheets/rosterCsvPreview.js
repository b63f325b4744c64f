import { mapValues } from '../collections';
import { formatGymnastName } from '../labels';
import { createImportSession } from '../roster';
import { listLiveRows } from '../rows';
import { toNameKey } from '../text';
import { buildRosterImportChanges } from './rosterCsvImport';

// `schools` is the roster tree from readRosterCsv.

const getNamesakeKey = (schoolId, gymnast) =>
  `${schoolId}/${toNameKey(formatGymnastName(gymnast))}`;

/**
 * Adds `isNew` to each school, team and gymnast. A gymnast also gets `hasOtherLevel` if she exists
 * at another level, and `hasNamesake` if she is new but another team of her school has that name.
 */
export function markExistingRows(schools, tables) {
  const { findRow, findLevel } = createImportSession(tables);
  const namesakeKeys = new Set(
    listLiveRows(tables.gymnasts).map((row) =>
      getNamesakeKey(tables.teams[row.teamId].schoolId, row),
    ),
  );

  function markGymnast(gymnast, teamId, schoolId) {
    const row = findRow('gymnasts', { ...gymnast, teamId });
    if (row) return { ...gymnast, hasOtherLevel: row.levelId !== findLevel(gymnast.level)?.id };
    return {
      ...gymnast,
      isNew: true,
      hasNamesake: namesakeKeys.has(getNamesakeKey(schoolId, gymnast)),
    };
  }

  function markTeam(team, schoolId) {
    const teamId = findRow('teams', { schoolId, name: team.name })?.id;
    return {
      ...team,
      isNew: !teamId,
      gymnasts: team.gymnasts.map((gymnast) => markGymnast(gymnast, teamId, schoolId)),
    };
  }

  return schools.map((school) => {
    const schoolId = findRow('schools', school)?.id;
    return {
      ...school,
      isNew: !schoolId,
      teams: school.teams.map((team) => markTeam(team, schoolId)),
    };
  });
}

/** Keeps the rows of `changes` that `tables` lacks, leaving out edits. */
export const filterNewRows = (changes, tables) =>
  mapValues(changes, (rows, tableName) => rows.filter((row) => !tables[tableName][row.id]));

/** Returns the rows, by table, that the import would create. Their ids are placeholders. */
export function previewRosterImport(schools, tables, updatesLevels) {
  let idCount = 0;
  const context = { now: 0, createId: () => `:preview-${idCount++}` };
  return filterNewRows(buildRosterImportChanges(schools, tables, context, updatesLevels), tables);
}
