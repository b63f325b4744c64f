import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import {
  AppDialog,
  HeaderAction,
  OverflowMenu,
  TABLE_ICONS,
  useAsyncAction,
  useDisplayReader,
  useEntryActions,
  useI18n,
} from '../../components';
import { formatEntryText, formatGymnastName } from '../../domain';
import {
  noticeShown,
  rankFieldsToggled,
  selectDraftEntry,
  selectSharedEntry,
  shareText,
} from '../../redux';

/** "Share score" and the gymnast's menu. `sheet` is the result of useScoreSheet. */
export default function SheetActions({ sheet, reportValidity }) {
  const { meet, entry } = sheet;
  const { t } = useI18n();
  const readDisplay = useDisplayReader();
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const entryActions = useEntryActions(meet.id, entry.id, { onRemoved: () => navigation.goBack() });
  const [isAskingToSave, setIsAskingToSave] = useState(false);

  /** Returns false, and shows why, if the sheet is invalid or empty. */
  function reportShareability() {
    if (!reportValidity()) return false;
    const { hasScores } = selectDraftEntry(store.getState(), meet.id, entry.id);
    if (!hasScores) dispatch(noticeShown({ messageKey: 'scoreEntry.nothingToShare' }));
    return hasScores;
  }

  const share = useAsyncAction(async () => {
    if (!reportShareability()) return;
    const events = entry.routines.map((routine) => routine.event);
    await dispatch(
      shareText(
        meet.name,
        formatEntryText(
          selectSharedEntry(store.getState(), meet.id, entry.id),
          meet,
          events,
          readDisplay(),
        ),
      ),
    );
  });

  const openPicture = () =>
    navigation.navigate('ScorePicture', { meetId: meet.id, gymnastId: entry.id });

  function sharePicture() {
    if (!reportShareability()) return;
    if (sheet.hasUnsavedChanges()) setIsAskingToSave(true);
    else openPicture();
  }

  function saveAndOpenPicture() {
    setIsAskingToSave(false);
    sheet.saveScores();
    openPicture();
  }

  const actions = [
    { icon: 'image-outline', label: t('scoreEntry.sharePicture'), onPress: sharePicture },
    sheet.showsRanks &&
      !sheet.hasRanks && {
        icon: 'medal-outline',
        label: t('places.hide'),
        onPress: () => dispatch(rankFieldsToggled()),
      },
    {
      icon: TABLE_ICONS.meets,
      label: t('scoreEntry.openMeet'),
      onPress: () => navigation.popTo('MeetDetail', { id: meet.id }),
    },
    ...entryActions,
  ].filter(Boolean);

  return (
    <>
      <HeaderAction icon="share-variant" label={t('scoreEntry.share')} onPress={share.run} />
      <OverflowMenu title={formatGymnastName(entry.gymnast)} color="onHeader" actions={actions} />
      {isAskingToSave && (
        <AppDialog
          title={t('scoreEntry.saveFirstTitle')}
          message={t('scoreEntry.saveFirstMessage')}
          confirmAction={{ label: t('common.save'), onPress: saveAndOpenPicture }}
          onDismiss={() => setIsAskingToSave(false)}
        />
      )}
    </>
  );
}
