import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { AppDialog, RowMenu, useAsyncAction, useI18n } from '../../components';
import { countPendingRoutines } from '../../domain';
import { finishMeet, selectMeetSheet, shareMeetFile } from '../../redux';

/** "Finish meet" is offered while a meet that has started has routines that it would drop. */
export default function MeetMenu({ meet, isPast, lateEntryAction }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const pendingCount = useSelector((state) => {
    const sheet = selectMeetSheet(state, meet.id);
    return sheet.scoredEntries.length > 0 && !isPast ? countPendingRoutines(sheet) : 0;
  });
  const [isFinishing, setIsFinishing] = useState(false);
  const sendMeet = useAsyncAction(() => dispatch(shareMeetFile(meet.id)));

  function confirmFinish() {
    setIsFinishing(false);
    dispatch(finishMeet(meet.id));
  }

  const actions = [
    pendingCount > 0 && {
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
      {isFinishing && (
        <AppDialog
          title={t('meetDetail.finishTitle')}
          message={t('meetDetail.finishMessage', { count: pendingCount })}
          confirmAction={{ label: t('meetDetail.finish'), onPress: confirmFinish }}
          onDismiss={() => setIsFinishing(false)}
        />
      )}
    </>
  );
}
