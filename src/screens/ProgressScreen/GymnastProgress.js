import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  CardGroup,
  CardList,
  ChartPanel,
  ChipTabs,
  LevelFilter,
  MeetRow,
  MIN_CHART_POINT_COUNT,
  NoScoresYet,
  RankedTotal,
  Row,
  SeasonFilter,
  TargetProgressRow,
  useGymnastResults,
  useI18n,
  useTables,
} from '../../components';
import {
  ALL_AROUND,
  buildSeries,
  filterBySeason,
  filterEntries,
  filterTargets,
  formatColumnName,
  formatItemName,
  formatOwnMark,
  getTargetColumnId,
  isEventForGender,
  listScoreColumns,
  listSeasonYears,
  listUnique,
} from '../../domain';
import { selectEvents, selectSeasonStartMonth, selectTargets } from '../../redux';
import { SPACING } from '../../theme';
import GymnastSelector from './GymnastSelector';

/** `view` is `{ columnId, chartType }`. */
export default function GymnastProgress({ gymnast, view, onViewChange }) {
  const { t } = useI18n();
  const tables = useTables('events', 'levels');
  const navigation = useNavigation();
  const history = useGymnastResults(gymnast.id);
  const allEvents = useSelector(selectEvents);
  const allTargets = useSelector(selectTargets);
  const startMonth = useSelector(selectSeasonStartMonth);
  const [filter, setFilter] = useState({ seasonYear: null, levelId: null });

  const events = allEvents.filter(
    (event) =>
      (!event.hidden && isEventForGender(event, gymnast.gender)) ||
      history.some((entry) => event.id in entry.values),
  );
  const columns = listScoreColumns(events, t);
  const seasonYears = listSeasonYears(
    history.map((entry) => entry.meet),
    startMonth,
  );
  // A selection that no longer applies falls back to the default.
  const columnId = columns.some(({ value }) => value === view.columnId)
    ? view.columnId
    : ALL_AROUND;
  const seasonYear = seasonYears.includes(filter.seasonYear) ? filter.seasonYear : null;
  const seasonHistory = filterBySeason(history, seasonYear, startMonth);
  const levelId = seasonHistory.some((entry) => entry.levelId === filter.levelId)
    ? filter.levelId
    : null;
  const points = buildSeries(filterEntries(seasonHistory, { levelId }), columnId);
  const chartLevelId = points.at(-1)?.entry.levelId ?? gymnast.levelId;
  const chartTargets = filterTargets(allTargets, { ...gymnast, levelId: chartLevelId });
  // After a move up, her current level has targets before it has any scores.
  const isFiltered = seasonYear !== null || levelId !== null;
  const targets = isFiltered
    ? chartTargets
    : listUnique([...filterTargets(allTargets, gymnast), ...chartTargets]);
  const formatLevel = (id) => formatItemName(tables.levels[id], t);

  const header = (
    <>
      <GymnastSelector gymnast={gymnast} />
      <View style={styles.chips}>
        <ChipTabs
          options={[columns.at(-1), ...columns.slice(0, -1)]}
          value={columnId}
          onChange={(value) => onViewChange({ ...view, columnId: value })}
        />
        <Row wraps>
          <SeasonFilter
            offersAll
            seasonYears={seasonYears}
            value={seasonYear}
            onChange={(value) => setFilter({ seasonYear: value, levelId: null })}
          />
          <LevelFilter
            entries={seasonHistory}
            value={levelId}
            onChange={(value) => setFilter({ seasonYear, levelId: value })}
          />
        </Row>
      </View>
      {points.length < MIN_CHART_POINT_COUNT ? (
        <NoScoresYet icon="chart-line" message={t('progress.tooFewScores')} />
      ) : (
        <ChartPanel
          title={formatColumnName(columnId, { tables, t })}
          points={points}
          targets={chartTargets.filter((target) => getTargetColumnId(target) === columnId)}
          formatSegment={formatLevel}
          trendScope={t('progress.atLevel', { level: formatLevel(chartLevelId) })}
          legend={t(columnId === ALL_AROUND ? 'progress.allAroundLegend' : 'progress.zeroLegend')}
          chartType={view.chartType}
          onChartTypeChange={(chartType) => onViewChange({ ...view, chartType })}
        />
      )}
      {targets.length > 0 && (
        <CardGroup>
          {targets.map((target) => (
            <TargetProgressRow
              key={target.id}
              target={target}
              history={seasonHistory}
              levelName={target.levelId !== chartLevelId && formatLevel(target.levelId)}
            />
          ))}
        </CardGroup>
      )}
    </>
  );

  const renderPoint = ({ meet, entry, value }) => (
    <MeetRow
      meet={meet}
      details={[formatLevel(entry.levelId), formatOwnMark(entry, columnId, t)]}
      trailing={
        <RankedTotal
          rank={entry.ranks[columnId]}
          total={value}
          isPartial={columnId === ALL_AROUND && entry.allAround.isPartial}
        />
      }
      onPress={() => navigation.navigate('ScoreEntry', { meetId: meet.id, gymnastId: gymnast.id })}
    />
  );

  return (
    <CardList
      initialNumToRender={3}
      sections={[{ id: 'meets', items: [...points].reverse() }]}
      header={header}
      renderItem={renderPoint}
    />
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -SPACING.xs },
});
