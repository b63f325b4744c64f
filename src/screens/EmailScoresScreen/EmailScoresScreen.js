import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector, useStore } from 'react-redux';
import {
  ActionButton,
  AppText,
  Caption,
  NoScoresYet,
  Screen,
  ScrollBody,
  SegmentsField,
  SendButtons,
  useDisplayReader,
  useI18n,
  useMessageSharing,
} from '../../components';
import {
  buildGymnastReport,
  buildReportEmail,
  filterParticipation,
  formatGymnastName,
  formatNameList,
  REPORT_FORMATS,
  sumValues,
} from '../../domain';
import { selectMeetSheet, selectParticipation, selectTables } from '../../redux';
import GymnastPicker from './GymnastPicker';
import MeetPicker from './MeetPicker';

export default function EmailScoresScreen({ route: { params = {} } }) {
  const { t } = useI18n();
  const tables = useSelector(selectTables);
  const { colors } = useTheme();
  const store = useStore();
  const participation = useSelector(selectParticipation);
  const [gymnastIds, setGymnastIds] = useState(params.gymnastIds ?? []);
  const [meetIds, setMeetIds] = useState(
    params.meetIds ?? participation.slice(0, 1).map(({ meet }) => meet.id),
  );
  const [format, setFormat] = useState(REPORT_FORMATS[0]);
  const [picker, setPicker] = useState(params.gymnastIds ? 'meets' : 'gymnasts');

  const gymnastIdSet = new Set(gymnastIds);
  const selectedMeets = participation.filter(({ meet }) => meetIds.includes(meet.id));
  const results = filterParticipation(selectedMeets, ({ id }) => gymnastIdSet.has(id));
  const resultCount = sumValues(results.map(({ gymnasts }) => gymnasts.length));

  const readDisplay = useDisplayReader();
  const sharing = useMessageSharing(
    () =>
      buildReportEmail(
        results.map(({ meet }) =>
          buildGymnastReport(selectMeetSheet(store.getState(), meet.id), tables, gymnastIdSet),
        ),
        [format],
        readDisplay(),
      ),
    () => !params.gymnastIds && setGymnastIds([]),
  );

  if (participation.length === 0) {
    return (
      <Screen title={t('emailScores.title')}>
        <ScrollBody>
          <NoScoresYet />
        </ScrollBody>
      </Screen>
    );
  }

  const formatOptions = REPORT_FORMATS.map((value) => ({
    value,
    label: t(`email.formats.${value}`),
  }));
  const pickerOptions = [
    { value: 'gymnasts', label: `${t('tables.gymnasts')} ${gymnastIds.length}` },
    { value: 'meets', label: `${t('tables.meets')} ${selectedMeets.length}` },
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

  // A filter can hide selected gymnasts, so the footer names whose scores will go.
  const footer = (
    <>
      <View accessible role="status" aria-live="polite" style={styles.summary}>
        <AppText isCompact variant="titleMedium">
          {t('emailScores.resultCount', { count: resultCount })}
        </AppText>
        <Caption isCompact variant="bodySmall" numberOfLines={2}>
          {resultCount > 0
            ? formatNameList(
                gymnastIds.map((id) => formatGymnastName(tables.gymnasts[id])),
                1,
                t,
              )
            : t('emailScores.nothingSelected')}
        </Caption>
      </View>
      <SendButtons sharing={sharing} disabled={resultCount === 0} />
    </>
  );

  return (
    <Screen
      title={t('emailScores.title')}
      actions={
        picker === 'gymnasts' &&
        gymnastIds.length > 0 && (
          <ActionButton
            emphasis="text"
            textColor={colors.onHeader}
            label={t('emailScores.clearGymnasts')}
            onPress={() => setGymnastIds([])}
          />
        )
      }
      footer={footer}
    >
      {picker === 'gymnasts' ? (
        <GymnastPicker header={header} selectedIds={gymnastIds} onChange={setGymnastIds} />
      ) : (
        <MeetPicker header={header} selectedIds={meetIds} onChange={setMeetIds} />
      )}
      {sharing.filesDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
