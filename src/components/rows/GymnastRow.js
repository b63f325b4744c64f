import { formatGymnastName, formatItemName } from '../../domain';
import { useRow } from '../hooks';
import { CircleBadge, ListRow, useI18n } from '../ui';
import TeamCaption from './TeamCaption';

const getInitial = (name) => [...name][0].toUpperCase();

/** `affiliation` is the team and level to show, if not her current ones. */
export default function GymnastRow({ gymnast, affiliation, ...rowProps }) {
  const { t } = useI18n();
  const { teamId, levelId } = affiliation ?? gymnast;
  const level = useRow('levels', levelId);
  return (
    <ListRow
      leading={<CircleBadge label={getInitial(gymnast.firstName) + getInitial(gymnast.lastName)} />}
      title={formatGymnastName(gymnast)}
      description={<TeamCaption teamId={teamId} detail={formatItemName(level, t)} />}
      {...rowProps}
    />
  );
}
