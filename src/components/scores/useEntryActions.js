import { useDispatch, useSelector } from 'react-redux';
import { editEntry, removeEntry, selectDraftEntry, selectEntry, selectMeet } from '../../redux';
import { useI18n } from '../ui';

/** The menu actions of one gymnast in one meet. There are none once she has a score. */
export default function useEntryActions(meetId, gymnastId, { onAbsent, onRemoved } = {}) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const selectShownEntry = (state) => selectDraftEntry(state, meetId, gymnastId);
  const hasScores = useSelector(
    (state) => selectShownEntry(state).hasScores || selectEntry(state, meetId, gymnastId).hasScores,
  );
  const isAbsent = useSelector((state) => selectShownEntry(state).isAbsent);
  const isLateEntry = useSelector((state) => {
    const { gymnast } = selectShownEntry(state);
    return gymnast.hasLeft || !selectMeet(state, meetId).teamIds.includes(gymnast.teamId);
  });

  function toggleAbsence() {
    dispatch(editEntry(meetId, gymnastId, { fields: { isAbsent: !isAbsent } }));
    if (!isAbsent) onAbsent?.();
  }

  function removeFromMeet() {
    dispatch(removeEntry(meetId, gymnastId));
    onRemoved?.();
  }

  if (hasScores) return [];
  return [
    {
      icon: isAbsent ? 'account-check-outline' : 'account-off-outline',
      label: isAbsent ? t('routineMenu.clearAbsent') : t('routineMenu.absent'),
      onPress: toggleAbsence,
    },
    isLateEntry && {
      icon: 'account-remove-outline',
      label: t('routineMenu.removeEntry'),
      isDestructive: true,
      onPress: removeFromMeet,
    },
  ].filter(Boolean);
}
