import { formatTeamName } from '../../domain';

/** The props of a Tag for each mark of `routine`. */
export const listRoutineTags = (routine, t) =>
  [routine.isScratched && t('marks.scratch'), routine.isExhibition && t('marks.exhibition')]
    .filter(Boolean)
    .map((label) => ({ label }));

/** "From JV", for a gymnast of `teamId` whom `borrowerId` has borrowed. Another school is named. */
export function formatOrigin(teamId, borrowerId, tables, t) {
  const team = tables.teams[teamId];
  const isSameSchool = team.schoolId === tables.teams[borrowerId].schoolId;
  return t('lineup.origin', { team: isSameSchool ? team.name : formatTeamName(team, tables) });
}
