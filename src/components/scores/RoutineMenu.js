import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatGymnastName, formatItemName, hasScore, joinDetails, listUnique } from '../../domain';
import {
  assignRoutineTeam,
  editRoutine,
  selectDraftRoutine,
  selectMeetTeamIds,
  selectRoutine,
} from '../../redux';
import { useRow, useTables } from '../hooks';
import { buildTeamOptions, OptionDialog } from '../pickers';
import { ActionSheet, useI18n } from '../ui';
import MoveScoreDialog from './MoveScoreDialog';
import useEntryActions from './useEntryActions';

/**
 * The menu of one routine, with its dialogs. It is visible while mounted. `extraActions` lead.
 * `onWithdrawn` is called after a scratch, an absence or her removal from the meet.
 */
export default function RoutineMenu({ routineKey, extraActions = [], onWithdrawn, onDismiss }) {
  const { meetId, gymnastId } = routineKey;
  const { t } = useI18n();
  const dispatch = useDispatch();
  const tables = useTables('teams', 'schools');
  const gymnast = useRow('gymnasts', gymnastId);
  const routine = useSelector((state) => selectDraftRoutine(state, routineKey));
  const storedRoutine = useSelector((state) => selectRoutine(state, routineKey));
  const meetTeamIds = useSelector((state) => selectMeetTeamIds(state, meetId));
  const entryActions = useEntryActions(meetId, gymnastId, {
    onAbsent: onWithdrawn,
    onRemoved: onWithdrawn,
  });
  const [dialogName, setDialogName] = useState(null);

  const teams = listUnique([
    routine.teamId,
    ...meetTeamIds.filter((id) => [gymnast.gender, 'Mixed'].includes(tables.teams[id].gender)),
  ]).map((id) => tables.teams[id]);

  function selectTeam(teamId) {
    if (teamId !== routine.teamId) dispatch(assignRoutineTeam(routineKey, teamId));
  }

  function toggleScratch() {
    dispatch(editRoutine(routineKey, { isScratched: !routine.isScratched }));
    if (!routine.isScratched) onWithdrawn?.();
  }

  if (dialogName === 'move') return <MoveScoreDialog source={routineKey} onDismiss={onDismiss} />;
  if (dialogName === 'team') {
    return (
      <OptionDialog
        title={t('routineMenu.countsFor')}
        options={buildTeamOptions(teams, tables)}
        value={routine.teamId}
        onChange={selectTeam}
        onDismiss={onDismiss}
      />
    );
  }

  const { isExhibition, isScratched } = routine;
  const routineActions = [
    {
      icon: isExhibition ? 'star-off-outline' : 'star-outline',
      label: isExhibition ? t('routineMenu.clearExhibition') : t('marks.exhibition'),
      onPress: () => dispatch(editRoutine(routineKey, { isExhibition: !isExhibition })),
    },
    !hasScore(routine) &&
      !hasScore(storedRoutine) && {
        icon: isScratched ? 'undo' : 'cancel',
        label: isScratched ? t('routineMenu.clearScratch') : t('marks.scratch'),
        onPress: toggleScratch,
      },
    teams.length > 1 && {
      icon: 'account-switch-outline',
      label: t('routineMenu.countsFor'),
      keepsOpen: true,
      onPress: () => setDialogName('team'),
    },
    hasScore(routine) && {
      icon: 'swap-horizontal',
      label: t('routineMenu.move'),
      keepsOpen: true,
      onPress: () => setDialogName('move'),
    },
  ];

  return (
    <ActionSheet
      title={joinDetails([formatGymnastName(gymnast), formatItemName(routine.event, t)])}
      actions={[...extraActions, ...routineActions, ...entryActions].filter(Boolean)}
      onDismiss={onDismiss}
    />
  );
}
