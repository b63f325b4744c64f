import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import {
  ActionButton,
  Column,
  NoScoresScreen,
  Screen,
  SegmentsField,
  SendButtons,
  useDisplayReader,
  useI18n,
  useMessageSharing,
} from '../../components';
import {
  buildGymnastReports,
  buildReportEmail,
  pickParticipation,
  REPORT_FORMATS,
} from '../../domain';
import { selectData, selectEvents, selectGymnasts, selectParticipation } from '../../redux';
import { SPACING } from '../../theme';
import GymnastPicker from './GymnastPicker';
import MeetPicker from './MeetPicker';
import SelectionSummary from './SelectionSummary';
import useGymnastSelection from './useGymnastSelection';

/** `params` can preselect `gymnastIds` and `meetIds`, and limit the scores to those earned for `teamIds`. */
export default function EmailScoresScreen({ route: { params = {} } }) {
  const { t } = useI18n();

  const store = useStore();
  const participation = useSelector(selectParticipation);
  const readDisplay = useDisplayReader();
  const selection = useGymnastSelection(params.gymnastIds ?? []);
  const [meetIds, setMeetIds] = useState(
    params.meetIds ?? participation.slice(0, 1).map(({ meet }) => meet.id),
  );
  const [format, setFormat] = useState(REPORT_FORMATS[0]);
  const [picker, setPicker] = useState(params.gymnastIds ? 'meets' : 'gymnasts');

  const results = pickParticipation(participation, {
    gymnastIds: selection.ids,
    meetIds,
    teamIds: params.teamIds,
  });

  function buildMessage() {
    const state = store.getState();
    const reports = buildGymnastReports(results, {
      ...selectData(state),
      gymnasts: selectGymnasts(state),
      events: selectEvents(state),
    });
    return buildReportEmail(reports, [format], readDisplay());
  }

  const sharing = useMessageSharing(buildMessage, selection.markSent);

  if (participation.length === 0) {
    return <NoScoresScreen title={t('emailScores.title')} />;
  }

  const formatOptions = REPORT_FORMATS.map((value) => ({
    value,
    label: t(`email.formats.${value}`),
  }));
  const pickerOptions = [
    { value: 'gymnasts', label: `${t('tables.gymnasts')} ${selection.ids.length}` },
    { value: 'meets', label: `${t('tables.meets')} ${meetIds.length}` },
  ];
  const header = (
    <>
      <SegmentsField
        label={t('emailScores.format')}
        options={formatOptions}
        value={format}
        onChange={setFormat}
      />
      <SegmentsField
        label={t('emailScores.include')}
        options={pickerOptions}
        value={picker}
        onChange={setPicker}
      />
    </>
  );

  const footer = (
    <Column style={styles.footer}>
      <SelectionSummary
        results={results}
        gymnastIds={selection.ids}
        hasMeets={meetIds.length > 0}
        isSent={selection.isSent}
      />
      <SendButtons sharing={sharing} disabled={results.length === 0} />
    </Column>
  );

  return (
    <Screen
      title={t('emailScores.title')}
      actions={
        picker === 'gymnasts' &&
        selection.ids.length > 0 && (
          <ActionButton
            emphasis="text"
            textColor="onHeader"
            label={t('emailScores.clearGymnasts')}
            onPress={() => selection.changeIds([])}
          />
        )
      }
      footer={footer}
    >
      {picker === 'gymnasts' ? (
        <GymnastPicker header={header} selectedIds={selection.ids} onChange={selection.changeIds} />
      ) : (
        <MeetPicker header={header} selectedIds={meetIds} onChange={setMeetIds} />
      )}
      {sharing.filesDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.sm },
});
