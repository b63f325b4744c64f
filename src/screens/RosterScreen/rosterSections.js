import { sortByMembership } from '../../domain';

function listTeamItems(team, isExpanded) {
  const teamItem = { id: team.id, type: 'team', row: team, isExpanded: isExpanded(team) };
  if (!teamItem.isExpanded) return [teamItem];
  return [
    teamItem,
    ...sortByMembership(team.gymnasts).map((gymnast) => ({
      id: gymnast.id,
      type: 'gymnast',
      row: gymnast,
    })),
    { id: `add/${team.id}`, type: 'addGymnast', row: team },
  ];
}

function listSchoolItems(school, isExpanded) {
  const schoolItem = { id: school.id, type: 'school', row: school, isExpanded: isExpanded(school) };
  if (!schoolItem.isExpanded) return [schoolItem];
  return [
    schoolItem,
    ...school.teams.flatMap((team) => listTeamItems(team, isExpanded)),
    { id: `add/${school.id}`, type: 'addTeam', row: school },
  ];
}

/** Flattens the visible part of the roster tree into one CardList section per school. */
export function buildRosterSections(schools, expandedIds) {
  const isExpanded = (row) => expandedIds.includes(row.id);
  return schools.map((school) => ({ id: school.id, items: listSchoolItems(school, isExpanded) }));
}
