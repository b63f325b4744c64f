import { useDispatch } from 'react-redux';
import { RoutineMenu, useI18n } from '../../components';
import { moveInLineup, removeFromLineup } from '../../redux';

/** The routine's menu, led by the actions that reorder `lineup` if `gymnastId` is in it. */
export default function LineupMenu({ meetId, lineupKey, lineup, gymnastId, onDismiss }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const index = lineup.findIndex(({ id }) => id === gymnastId);
  const moveTo = (targetIndex) => dispatch(moveInLineup(meetId, lineupKey, gymnastId, targetIndex));

  const lineupActions = [
    index > 0 && { icon: 'arrow-up', label: t('lineup.moveUp'), onPress: () => moveTo(index - 1) },
    index < lineup.length - 1 && {
      icon: 'arrow-down',
      label: t('lineup.moveDown'),
      onPress: () => moveTo(index + 1),
    },
    {
      icon: 'playlist-remove',
      label: t('lineup.remove'),
      onPress: () => dispatch(removeFromLineup(meetId, lineupKey, gymnastId)),
    },
  ];

  return (
    <RoutineMenu
      routineKey={{ meetId, gymnastId, eventId: lineupKey.eventId }}
      extraActions={index >= 0 ? lineupActions : []}
      onDismiss={onDismiss}
    />
  );
}
