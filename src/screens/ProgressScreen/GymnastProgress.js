import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  CardList,
  ChipTabs,
  LevelFilter,
  MeetRow,
  NoScoresYet,
  Row,
  TotalScore,
  useI18n,
  useTables,
} from '../../components';
import {
  ALL_AROUND,
  buildSeries,
  filterEntries,
  formatColumnName,
  formatItemName,
  isEventForGender,
  listEntryLevels,
  listScoreColumns,
} from '../../domain';
import { selectEvents, selectGymnastHistory } from '../../redux';
import { SPACING } from '../../theme';
import ChartPanel from './ChartPanel';
import GymnastSelector from './GymnastSelector';

const MIN_CHART_POINT_COUNT = 2;

export default function GymnastProgress({ gymnast }) {
  const { t } = useI18n();
  const tables = useTables('events', 'levels');
  const navigation = useNavigation();
  const history = useSelector((state) => selectGymnastHistory(state, gymnast.id));
  const allEvents = useSelector(selectEvents);
  const [selection, setSelection] = useState({
    columnId: ALL_AROUND,
    levelId: null,
    chartType: 'line',
  });
  const updateSelection = (changed) => setSelection({ ...selection, ...changed });

  const scoredValues = history.reduce((values, entry) => Object.assign(values, entry.values), {});
  const events = allEvents.filter(
    (event) =>
      event.id in scoredValues || (!event.hidden && isEventForGender(event, gymnast.gender)),
  );
  const columns = listScoreColumns(events, t);
  const levels = listEntryLevels(history, tables);
  // A selection that does not apply to this gymnast falls back to the default.
  const columnId = columns.some(({ value }) => value === selection.columnId)
    ? selection.columnId
    : ALL_AROUND;
  const levelId = levels.some(({ id }) => id === selection.levelId) ? selection.levelId : null;
  const points = buildSeries(filterEntries(history, { levelId }), columnId);

  const header = (
    <>
      <GymnastSelector gymnast={gymnast} />
      <View style={styles.chips}>
        <ChipTabs
          options={[columns.at(-1), ...columns.slice(0, -1)]}
          value={columnId}
          onChange={(value) => updateSelection({ columnId: value })}
        />
        {levels.length > 1 && (
          <Row>
            <LevelFilter
              entries={history}
              value={levelId}
              onChange={(value) => updateSelection({ levelId: value })}
            />
          </Row>
        )}
      </View>
      {points.length < MIN_CHART_POINT_COUNT ? (
        <NoScoresYet icon="chart-line" message={t('progress.tooFewScores')} />
      ) : (
        <ChartPanel
          title={formatColumnName(columnId, { tables, t })}
          points={points}
          chartType={selection.chartType}
          onChartTypeChange={(chartType) => updateSelection({ chartType })}
        />
      )}
    </>
  );

  return (
    <CardList
      initialNumToRender={3}
      sections={[{ id: 'meets', items: [...points].reverse() }]}
      header={header}
      renderItem={(point) => (
        <MeetRow
          meet={point.meet}
          details={[formatItemName(tables.levels[point.levelId], t)]}
          trailing={<TotalScore total={point.value} isPartial={point.isPartial} />}
          onPress={() =>
            navigation.navigate('ScoreEntry', { meetId: point.meet.id, gymnastId: gymnast.id })
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -SPACING.xs },
});
