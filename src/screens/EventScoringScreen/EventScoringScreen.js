import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  Caption,
  ChipTabs,
  IconAction,
  LeaveGuard,
  Screen,
  useAppStateListener,
  useDoubleTapGuard,
  useI18n,
  useScoreFields,
} from '../../components';
import { filterEntries, formatDistinctEventName, formatItemName, joinDetails } from '../../domain';
import { draftsDiscarded, saveAllDrafts, selectMeetSheet } from '../../redux';
import { CENTERED_COLUMN, SPACING } from '../../theme';
import ScoringList from './ScoringList';
import useEventPage from './useEventPage';

export default function EventScoringScreen({ navigation, route }) {
  const { meetId, eventId, teamId, levelId } = route.params;
  const { t } = useI18n();
  const dispatch = useDispatch();
  const { recordTap, isDoubleTap } = useDoubleTapGuard();
  const listRef = useRef(null);
  const [isOnLastField, setIsOnLastField] = useState(false);

  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  // The rows are fixed on opening, so that clearing a score cannot remove the row being edited.
  const [entries] = useState(() => filterEntries(sheet.entries, { teamId, levelId }));
  const { event, events, nextEvent, cells, fields } = useEventPage(sheet, entries, eventId);
  const { focusRegistry, initialField, moveFocus, reportValidity, reportFocusedValidity } =
    useScoreFields({
      meetId,
      fields,
      pageKey: eventId,
      scrollToField: ({ index }) => listRef.current.scrollToIndex({ index, animated: false }),
    });

  /** Saves every valid draft. Returns false, and focuses the field, if an invalid one remains. */
  function saveDrafts() {
    dispatch(saveAllDrafts(meetId));
    return reportValidity();
  }

  function switchEvent(nextEventId) {
    if (!saveDrafts()) return;
    dispatch(draftsDiscarded());
    recordTap();
    setIsOnLastField(false);
    navigation.setParams({ eventId: nextEventId });
  }

  const advanceFocus = () => {
    if (isDoubleTap() || !reportFocusedValidity()) return;
    if (fields.length > 1 && moveFocus(1)) return;
    if (nextEvent) switchEvent(nextEvent.id);
    else if (saveDrafts()) navigation.goBack();
  };

  const handleFocus = (key) => setIsOnLastField(key === fields.at(-1).key);

  useAppStateListener((appState) => {
    if (appState !== 'active') dispatch(saveAllDrafts(meetId));
  });

  const listedIds = new Set(fields.map((field) => field.gymnastId));
  const scoredCount = sheet.entries.filter(
    (entry) => listedIds.has(entry.id) && eventId in entry.values,
  ).length;
  const finalLabel = nextEvent ? t('eventScoring.nextEvent') : t('common.done');

  const footer = (
    <>
      <View style={styles.previous}>
        <IconAction
          icon="chevron-up"
          color="primary"
          label={t('scores.previousField')}
          onPress={() => moveFocus(-1)}
        />
      </View>
      <Caption isCompact numberOfLines={2} style={styles.hint}>
        {t('eventScoring.autoSave')}
      </Caption>
      <ActionButton
        compact
        label={isOnLastField || fields.length === 1 ? finalLabel : t('eventScoring.next')}
        style={styles.next}
        onPress={advanceFocus}
      />
    </>
  );

  return (
    <Screen
      title={formatItemName(event, t)}
      subtitle={joinDetails([
        t('eventScoring.progress', { scoredCount, expectedCount: fields.length }),
        sheet.meet.name,
      ])}
      footer={footer}
    >
      <View style={styles.tabs}>
        <ChipTabs
          options={events.map((option) => ({
            value: option.id,
            event: option,
            label: formatDistinctEventName(option, events, t),
          }))}
          value={eventId}
          onChange={switchEvent}
        />
      </View>
      <ScoringList
        ref={listRef}
        meet={sheet.meet}
        eventId={eventId}
        cells={cells}
        initialIndex={initialField?.eventId === eventId ? initialField.index : 0}
        focusRegistry={focusRegistry}
        onFocus={handleFocus}
        onSubmit={advanceFocus}
      />
      <LeaveGuard
        title={t('leave.invalidTitle')}
        message={t('leave.invalidMessage')}
        shouldConfirm={() => !saveDrafts()}
        onStay={reportValidity}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { ...CENTERED_COLUMN, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  previous: { marginLeft: -SPACING.md, marginRight: -SPACING.xs },
  hint: { flex: 1 },
  next: { minWidth: 152 },
});
