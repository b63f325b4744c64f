import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, Caption, CardGroup, useFocusRegistry, useI18n } from '../../components';
import {
  buildObject,
  buildTeamResult,
  computeTeamTotal,
  formatScore,
  getTeamRecord,
  listTeamEvents,
  mapValues,
  matchesFields,
  parseTeamTotal,
} from '../../domain';
import { removeTeamRows, saveTeamTotals, selectMeetSheet } from '../../redux';
import EventTotalField from './EventTotalField';
import TeamEditScreen from './TeamEditScreen';

/** Edits the typed event totals of the team that `route.params` (`{ meetId, teamId, gender }`) names. */
export default function TeamTotalsScreen({ route: { params: teamKey } }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const sheet = useSelector((state) => selectMeetSheet(state, teamKey.meetId));
  const [editedTexts, setEditedTexts] = useState({});
  const [showsErrors, setShowsErrors] = useState(false);

  const { topN } = sheet.meet;
  const record = getTeamRecord(sheet, teamKey);
  const hasStoredTotals = record.teamTotals.length > 0;
  const events = listTeamEvents([record], sheet);
  const eventIds = events.map((event) => event.id);
  const focusRegistry = useFocusRegistry(() => (hasStoredTotals ? null : eventIds[0]));
  const storedTexts = buildObject(eventIds, (eventId) =>
    formatScore(record.teamTotals.find((row) => row.eventId === eventId)?.value, ''),
  );
  const texts = { ...storedTexts, ...editedTexts };
  const parsedTotals = mapValues(texts, (text) => parseTeamTotal(text, topN));
  const values = mapValues(parsedTotals, ({ value }) => value);
  const typedTotals = eventIds
    .map((eventId) => ({ eventId, value: values[eventId] }))
    .filter(({ value }) => value !== null);
  const scoreColumns = buildTeamResult({ ...record, teamTotals: [] }, events, topN).columns;

  const focusNextField = () => focusRegistry.moveFocus(eventIds, 1);

  function saveTotals() {
    const invalidEventId = eventIds.find((eventId) => parsedTotals[eventId].errorKey);
    setShowsErrors(true);
    if (invalidEventId) focusRegistry.focusInput(invalidEventId);
    else dispatch(saveTeamTotals(teamKey, values));
    return !invalidEventId;
  }

  function renderField(event) {
    const { errorKey, errorParams } = parsedTotals[event.id];
    return (
      <EventTotalField
        key={event.id}
        event={event}
        text={texts[event.id]}
        scoreTotal={scoreColumns[event.id].total}
        error={showsErrors && errorKey && t(errorKey, errorParams)}

        focusRegistry={focusRegistry}
        onChangeText={(text) => setEditedTexts({ ...editedTexts, [event.id]: text })}
        onBlur={() => setShowsErrors(true)}
        onSubmitEditing={focusNextField}
      />
    );
  }

  const removeAction = hasStoredTotals && {
    label: t('teamTotals.remove'),
    onPress: () => dispatch(removeTeamRows('teamTotals', record.teamTotals, 'teamTotals.removed')),
  };

  return (
    <TeamEditScreen
      title={t('teamTotals.title')}
      teamId={teamKey.teamId}
      total={computeTeamTotal({ ...record, teamTotals: typedTotals }, sheet)}
      hasChanges={!matchesFields(storedTexts, texts)}
      removeAction={removeAction}
      footerControls={
        <ActionButton
          grows
          emphasis="tonal"
          label={t('eventScoring.next')}
          onPress={focusNextField}
        />
      }
      onSave={saveTotals}
    >
      <CardGroup>{events.map(renderField)}</CardGroup>
      <Caption>{t('teamTotals.hint')}</Caption>
    </TeamEditScreen>
  );
}
