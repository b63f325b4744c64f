import { useMemo } from 'react';
import { listEntryTeams } from '../../domain';
import useDisplay from '../hooks/useDisplay';
import { buildTeamOptions } from './options';
import SelectChip from './SelectChip';

/** Offers the teams of `entries`, which are meet entries or gymnasts. A null `value` is all teams. */
export default function TeamFilter({ entries, value, onChange }) {
  const { tables, t } = useDisplay();
  const options = useMemo(() => {
    // The selected team stays listed after its last entry is gone.
    const teams = listEntryTeams(value ? [...entries, { teamId: value }] : entries, tables);
    return [{ value: null, label: t('filters.allTeams') }, ...buildTeamOptions(teams, tables)];
  }, [entries, value, tables, t]);
  return (
    <SelectChip title={t('filters.byTeam')} options={options} value={value} onChange={onChange} />
  );
}
