import { useDispatch, useSelector } from 'react-redux';
import { AppDialog, useI18n, useTables } from '../../components';
import { countPendingRoutines, formatTeamName, listAwaitedTeamIds } from '../../domain';
import { finishMeet, finishWithoutTeams, selectMeetSheet } from '../../redux';

/** It removes teams only once no routine is pending, because their totals are often typed last. */
export default function FinishDialog({ meetId, onDismiss }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const tables = useTables('teams', 'schools');
  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  const routineCount = countPendingRoutines(sheet);
  const teamIds = listAwaitedTeamIds(sheet);
  const names = teamIds.map((teamId) => formatTeamName(tables.teams[teamId], tables)).join(', ');
  const message =
    routineCount > 0
      ? t('meetDetail.finishMessage', { count: routineCount })
      : t('meetDetail.finishTeamsMessage', { count: teamIds.length, names });

  function confirmFinish() {
    onDismiss();
    dispatch(routineCount > 0 ? finishMeet(meetId) : finishWithoutTeams(meetId, teamIds));
  }

  return (
    <AppDialog
      title={t('meetDetail.finishTitle')}
      message={message}
      confirmAction={{ label: t('meetDetail.finish'), onPress: confirmFinish }}
      onDismiss={onDismiss}
    />
  );
}
