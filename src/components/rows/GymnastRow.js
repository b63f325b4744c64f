import { formatGymnastName, formatItemName } from '../../domain';
import { CircleBadge, ListRow, useDisplay } from '../ui';
import TeamCaption from './TeamCaption';

const getInitial = (name) => [...name][0].toUpperCase();

/** `affiliation` is the team and level to show, if not her current ones. */
export default function GymnastRow({ gymnast, affiliation = gymnast, ...rowProps }) {
  const { tables, t } = useDisplay();
  return (
    <ListRow
      leading={<CircleBadge label={getInitial(gymnast.firstName) + getInitial(gymnast.lastName)} />}
      title={formatGymnastName(gymnast)}
      description={
        <TeamCaption
          teamId={affiliation.teamId}
          detail={formatItemName(tables.levels[affiliation.levelId], t)}
        />
      }
      {...rowProps}
    />
  );
}
