import { useDispatch, useSelector } from 'react-redux';
import { selectIsFollowed, setFollowed, setHasLeft } from '../../redux';
import { useI18n } from '../ui';
import RowMenu from './RowMenu';

/** A RowMenu that also follows `gymnast`, and marks her as having left. */
export default function GymnastMenu({ gymnast, extraActions = [], isInHeader }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const isFollowed = useSelector((state) => selectIsFollowed(state, gymnast.id));
  const actions = [
    {
      icon: isFollowed ? 'star-off-outline' : 'star-outline',
      label: t(isFollowed ? 'season.unfollow' : 'season.follow'),
      onPress: () => dispatch(setFollowed(gymnast.id, !isFollowed)),
    },
    ...extraActions,
    {
      icon: gymnast.hasLeft ? 'account-arrow-left-outline' : 'account-arrow-right-outline',
      label: t(gymnast.hasLeft ? 'nextSeason.markReturned' : 'nextSeason.markLeft'),
      onPress: () => dispatch(setHasLeft([gymnast.id], !gymnast.hasLeft)),
    },
  ];
  return (
    <RowMenu tableName="gymnasts" row={gymnast} extraActions={actions} isInHeader={isInHeader} />
  );
}
