import { joinDetails, listEntryTeams } from '../../domain';
import { useTables } from '../hooks';
import { useI18n } from '../ui';
import { buildTeamOptions } from './options';
import SelectChip from './SelectChip';

/**
 * Offers the teams of `entries`, which are meet entries or gymnasts. A null `value` is all teams.
 */
export default function TeamFilter({ entries, value, onChange }) {
  const { t } = useI18n();
  const tables = useTables('teams', 'schools');
  const allTeams = { value: null, label: t('filters.allTeams') };
  const team = tables.teams[value];
  if (value === null && entries.every((entry) => entry.teamId === entries[0].teamId)) return null;

  return (
    <SelectChip
      title={t('filters.byTeam')}
      // The team comes first, because a chip cuts off the end of its label.
      label={team ? joinDetails([team.name, tables.schools[team.schoolId].name]) : allTeams.label}
      getOptions={() => [allTeams, ...buildTeamOptions(listEntryTeams(entries, tables), tables)]}
      value={value}
      onChange={onChange}
    />
  );
}
