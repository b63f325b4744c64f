import useRow from './useRow';

const indexRow = (row) => ({ [row.id]: row });

/** Like useTables, with only the team, school and level of one gymnast or meet entry. */
export default function useAffiliationTables({ teamId, levelId }) {
  const team = useRow('teams', teamId);
  const school = useRow('schools', team.schoolId);
  const level = useRow('levels', levelId);
  return { teams: indexRow(team), schools: indexRow(school), levels: indexRow(level) };
}
