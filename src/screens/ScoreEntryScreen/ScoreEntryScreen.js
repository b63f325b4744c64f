import { StyleSheet, View } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import {
  ActionButton,
  Caption,
  CardGroup,
  HeaderAction,
  IconAction,
  LeaveGuard,
  Screen,
  ScrollBody,
  useAffiliationTables,
  useAsyncAction,
  useDisplayReader,
  useDoubleTapGuard,
  useI18n,
  useScoreFields,
} from '../../components';
import {
  findBestValue,
  formatEntryText,
  formatGymnastName,
  formatMeetAndDate,
  formatTeamAndLevel,
} from '../../domain';
import { noticeShown, selectDraftEntry, shareText } from '../../redux';
import { SPACING } from '../../theme';
import AffiliationFields from './AffiliationFields';
import AllAroundPanel from './AllAroundPanel';
import EventField from './EventField';
import useScoreSheet from './useScoreSheet';

export default function ScoreEntryScreen({ navigation, route }) {
  const { meetId, gymnastId, gymnastIds = [] } = route.params;
  const { t, locale } = useI18n();
  const readDisplay = useDisplayReader();
  const store = useStore();
  const dispatch = useDispatch();
  const sheet = useScoreSheet(route.params);
  const { meet, gymnast, events, affiliation } = sheet;
  const tables = useAffiliationTables(affiliation);
  const fields = events.map((event) => ({ key: event.id, gymnastId, eventId: event.id }));
  const { focusRegistry, moveFocus, reportValidity } = useScoreFields({
    meetId,
    fields,
    pageKey: gymnastId,
  });
  const nextGymnastId = gymnastIds[gymnastIds.indexOf(gymnastId) + 1];
  const { recordTap, isDoubleTap } = useDoubleTapGuard();

  function saveAndClose() {
    if (isDoubleTap() || !reportValidity()) return;
    sheet.saveScores();
    navigation.goBack();
  }

  function saveAndAdvance() {
    if (isDoubleTap() || !reportValidity()) return;
    sheet.saveScores();
    recordTap();
    navigation.setParams({ gymnastId: nextGymnastId });
  }

  const share = useAsyncAction(async () => {
    if (!reportValidity()) return;
    const entry = selectDraftEntry(store.getState(), meetId, gymnastId);
    if (Object.keys(entry.values).length === 0) {
      dispatch(noticeShown({ messageKey: 'scoreEntry.nothingToShare' }));
    } else {
      await dispatch(shareText(meet.name, formatEntryText(entry, meet, events, readDisplay())));
    }
  });

  const footer = (
    <>
      <View style={styles.arrows}>
        <IconAction
          icon="chevron-up"
          color="primary"
          label={t('scores.previousField')}
          onPress={() => moveFocus(-1)}
        />
        <IconAction
          icon="chevron-down"
          color="primary"
          label={t('scores.nextField')}
          onPress={() => moveFocus(1)}
        />
      </View>
      {gymnastIds.length > 1 && (
        <ActionButton
          grows
          emphasis="tonal"
          label={t('scoreEntry.saveAndNext')}
          disabled={!nextGymnastId}
          onPress={saveAndAdvance}
        />
      )}
      <ActionButton grows label={t('common.save')} onPress={saveAndClose} />
    </>
  );

  return (
    <Screen
      title={formatGymnastName(gymnast)}
      subtitle={formatTeamAndLevel(affiliation, tables, t)}
      actions={
        <HeaderAction icon="share-variant" label={t('scoreEntry.share')} onPress={share.run} />
      }
      headerContent={<AllAroundPanel meetId={meetId} gymnastId={gymnastId} />}
      footer={footer}
    >
      <ScrollBody hasInputs>
        <CardGroup>
          {events.map((event) => (
            <EventField
              key={event.id}
              meetId={meetId}
              gymnast={gymnast}
              levelId={affiliation.levelId}
              event={event}
              bestValue={findBestValue(sheet.earlierEntries, event.id)}
              focusKey={event.id}
              focusRegistry={focusRegistry}
              onSubmit={() => moveFocus(1)}
            />
          ))}
        </CardGroup>
        <Caption style={styles.meet}>{formatMeetAndDate(meet, { locale })}</Caption>
        <AffiliationFields affiliation={affiliation} onChange={sheet.setAffiliation} />
      </ScrollBody>
      <LeaveGuard
        title={t('leave.scoresTitle')}
        message={t('leave.scoresMessage', { name: formatGymnastName(gymnast) })}
        shouldConfirm={sheet.hasUnsavedChanges}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', marginLeft: -SPACING.md, marginRight: -SPACING.sm },
  meet: { textAlign: 'center' },
});
