import { groupBy, listUnique, sumValues } from '../collections';
import { listLiveRows } from '../rows';

export const listCurrentMembers = (gymnasts) => gymnasts.filter((gymnast) => !gymnast.hasLeft);

/**
 * Nests rows as `[{ ...school, memberCount, teams: [{ ...team, memberCount, gymnasts }] }]`, in input
 * order. `memberCount` excludes gymnasts with `hasLeft`, and `gymnasts` includes them.
 */
export function buildRosterTree(schools, teams, gymnasts) {
  const gymnastsByTeam = groupBy(gymnasts, (gymnast) => gymnast.teamId);
  const teamNodes = teams.map((team) => {
    const teamGymnasts = gymnastsByTeam.get(team.id) ?? [];
    return {
      ...team,
      gymnasts: teamGymnasts,
      memberCount: listCurrentMembers(teamGymnasts).length,
    };
  });
  const teamsBySchool = groupBy(teamNodes, (team) => team.schoolId);
  return schools.map((school) => {
    const schoolTeams = teamsBySchool.get(school.id) ?? [];
    const memberCount = sumValues(schoolTeams.map((team) => team.memberCount));
    return { ...school, teams: schoolTeams, memberCount };
  });
}

export const listTeamGymnasts = (teamId, tables) =>
  listLiveRows(tables.gymnasts).filter((gymnast) => gymnast.teamId === teamId);

/** Keeps `declaredGender` if it admits all `gymnasts`, and follows their genders otherwise. */
export function resolveTeamGender(declaredGender, gymnasts) {
  const genders = listUnique(gymnasts.map((gymnast) => gymnast.gender));
  if (declaredGender === 'Mixed' || genders.length > 1) return 'Mixed';
  return genders[0] ?? declaredGender ?? 'Mixed';
}

/** The gender that the team of `gymnast` has once she is saved. */
export function predictTeamGender(gymnast, tables) {
  const teammates = listTeamGymnasts(gymnast.teamId, tables).filter(({ id }) => id !== gymnast.id);
  return resolveTeamGender(tables.teams[gymnast.teamId].gender, [...teammates, gymnast]);
}

/**
 * Keeps the teams in `selectedIds`, and the schools that have such a team or are in it themselves.
 */
export function filterRosterTree(schools, selectedIds) {
  const selection = new Set(selectedIds);
  return schools
    .map((school) => ({ ...school, teams: school.teams.filter((team) => selection.has(team.id)) }))
    .filter((school) => school.teams.length > 0 || selection.has(school.id));
}

export const listRosterGymnasts = (schools) =>
  schools.flatMap((school) => school.teams.flatMap((team) => team.gymnasts));
