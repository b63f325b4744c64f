import { formatGymnastName, formatTeamAndLevel } from '../../domain';
import { useAffiliationTables } from '../hooks';
import { CircleBadge, ListRow, useI18n } from '../ui';

const getInitial = (name) => [...name][0].toUpperCase();

/** `affiliation` is the team and level to show, if not her current ones. */
export default function GymnastRow({ gymnast, affiliation, ...rowProps }) {
  const { t } = useI18n();
  const shownAffiliation = affiliation ?? gymnast;
  const tables = useAffiliationTables(shownAffiliation);
  return (
    <ListRow
      leading={<CircleBadge label={getInitial(gymnast.firstName) + getInitial(gymnast.lastName)} />}
      title={formatGymnastName(gymnast)}
      description={formatTeamAndLevel(shownAffiliation, tables, t)}
      {...rowProps}
    />
  );
}
