import { formatCsv } from '../files';

export const ROSTER_CSV_COLUMNS = [
  'school',
  'team',
  'team_gender',
  'first_name',
  'last_name',
  'gender',
  'level',
];

// An empty team or school is a row with its remaining fields blank, so that import restores it.
const padRow = (fields) => ROSTER_CSV_COLUMNS.map((_, index) => fields[index] ?? '');

function listTeamRows(school, team, levelsById) {
  const teamFields = [school.name, team.name, team.gender];
  if (team.gymnasts.length === 0) return [teamFields];
  return team.gymnasts.map((gymnast) => [
    ...teamFields,
    gymnast.firstName,
    gymnast.lastName,
    gymnast.gender,
    levelsById[gymnast.levelId].name,
  ]);
}

/** `schools` is a roster tree. An empty one gives the template. */
export function formatRosterCsv(schools, levelsById) {
  const rows = schools.flatMap((school) =>
    school.teams.length === 0
      ? [[school.name]]
      : school.teams.flatMap((team) => listTeamRows(school, team, levelsById)),
  );
  return formatCsv([ROSTER_CSV_COLUMNS, ...rows.map(padRow)]);
}
