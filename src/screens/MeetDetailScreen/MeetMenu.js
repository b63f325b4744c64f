import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { RowMenu, useAsyncAction, useI18n } from '../../components';
import { countPendingRoutines, listAwaitedTeamIds } from '../../domain';
import { selectMeetSheet, shareMeetFile } from '../../redux';
import FinishDialog from './FinishDialog';

/** "Finish meet" is offered while a meet that has started has routines or teams that it would drop. */
export default function MeetMenu({ meet, isPast, lateEntryAction }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canFinish = useSelector((state) => {
    const sheet = selectMeetSheet(state, meet.id);
    if (isPast || sheet.scoredEntries.length === 0) return false;
    return countPendingRoutines(sheet) > 0 || listAwaitedTeamIds(sheet).length > 0;
  });
  const [isFinishing, setIsFinishing] = useState(false);
  const sendMeet = useAsyncAction(() => dispatch(shareMeetFile(meet.id)));

  const actions = [
    canFinish && {
      icon: 'flag-checkered',
      label: t('meetDetail.finish'),
      onPress: () => setIsFinishing(true),
    },
    lateEntryAction,
    {
      icon: 'email-outline',
      label: t('emailScores.title'),
      onPress: () => navigation.navigate('EmailScores', { meetIds: [meet.id] }),
    },
    {
      icon: 'file-import-outline',
      label: t('csv.importTitle'),
      onPress: () => navigation.navigate('ImportCsv', { meetId: meet.id }),
    },
    { icon: 'send-outline', label: t('sync.sendMeet'), onPress: sendMeet.run },
    {
      icon: 'sync',
      label: t('sync.mergeScores'),
      onPress: () => navigation.navigate('Sync', { picksFile: true }),
    },
  ].filter(Boolean);

  return (
    <>
      <RowMenu isInHeader tableName="meets" row={meet} extraActions={actions} />
      {isFinishing && <FinishDialog meetId={meet.id} onDismiss={() => setIsFinishing(false)} />}
    </>
  );
}
