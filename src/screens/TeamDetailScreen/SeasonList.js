import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CardList,
  ChartPanel,
  MIN_CHART_POINT_COUNT,
  Row,
  SeasonFilter,
  Segments,
  SelectChip,
  Tag,
  TargetRow,
  useCompactFontScale,
  useI18n,
  useMeasuredWidth,
  useRow,
} from '../../components';
import {
  formatAchievers,
  formatItemName,
  joinDetails,
  SEASON_STATISTICS,
  summarizeSeries,
} from '../../domain';
import { SPACING } from '../../theme';
import { SeasonTableHeader, SeasonTableRow } from './SeasonTableRows';
import { computeTableLayout } from './tableLayout';
import TeamMeetRow from './TeamMeetRow';

const TABLE_HEADER_ITEM = { id: 'header' };

function SeasonControls({ season, onLayout }) {
  const { t } = useI18n();
  const { genders, updateSelection } = season;
  return (
    <Row wraps onLayout={onLayout}>
      <View style={styles.statistics}>
        <Segments
          label={t('common.show')}
          options={SEASON_STATISTICS.map((value) => ({
            value,
            label: t(`season.statistics.${value}`),
          }))}
          value={season.statistic}
          onChange={(statistic) => updateSelection({ statistic })}
        />
      </View>
      <SeasonFilter
        seasonYears={season.seasonYears}
        value={season.seasonYear}
        onChange={(seasonYear) => updateSelection({ seasonYear })}
      />
      {genders.length > 1 && (
        <SelectChip
          title={t('common.gender')}
          label={t(`genders.${season.gender}`)}
          getOptions={() => genders.map((value) => ({ value, label: t(`genders.${value}`) }))}
          value={season.gender}
          onChange={(gender) => updateSelection({ gender })}
        />
      )}
    </Row>
  );
}

function TeamTargetRow({ teamTarget: { target, achievers, candidateCount }, showsLevel }) {
  const { t } = useI18n();
  const level = useRow('levels', target.levelId);
  const isReached = achievers.length > 0;
  return (
    <TargetRow
      wraps
      target={target}
      isReached={isReached}
      description={joinDetails([
        showsLevel && formatItemName(level, t),
        formatAchievers(achievers, t),
      ])}
      trailing={
        <Tag
          tone={isReached ? 'success' : 'neutral'}
          label={t('targets.achieverCount', { achieverCount: achievers.length, candidateCount })}
        />
      }
    />
  );
}

/** The season table, targets, chart and meets of a team. `season` is the result of useTeamSeason. */
export default function SeasonList({ season }) {
  const { t } = useI18n();
  const [width, handleLayout] = useMeasuredWidth(2 * SPACING.lg);
  const fontScale = useCompactFontScale();
  const [chartType, setChartType] = useState('line');
  const { table, points } = season;
  const layout = computeTableLayout(width, table.events.length, fontScale);
  const hasChart = points.filter((point) => point.isComparable).length >= MIN_CHART_POINT_COUNT;

  const sections = [
    {
      id: 'table',
      items: table.rows.length > 0 ? [TABLE_HEADER_ITEM, ...table.rows] : [],
      renderItem: (row) =>
        row === TABLE_HEADER_ITEM ? (
          <SeasonTableHeader season={season} layout={layout} />
        ) : (
          <SeasonTableRow season={season} layout={layout} row={row} />
        ),
    },
    {
      id: 'targets',
      title: t('tables.targets'),
      items: season.targets,
      renderItem: (item) => <TeamTargetRow teamTarget={item} showsLevel={table.hasSeveralLevels} />,
    },
    {
      id: 'chart',
      items: hasChart ? [{ id: 'totals' }] : [],
      renderItem: () => (
        <ChartPanel
          title={t('teamResults.teamTotal')}
          points={points}
          formatSegment={(topN) => t('season.topN', { topN })}
          trendScope={t('progress.overMeets', { count: summarizeSeries(points).meetCount })}
          legend={t('season.teamLegend')}
          chartType={chartType}
          onChartTypeChange={setChartType}
        />
      ),
    },
    {
      id: 'meets',
      title: t('counts.meets', { count: season.teamMeets.length }),
      items: season.teamMeets,
      renderItem: (teamMeet) => <TeamMeetRow teamMeet={teamMeet} today={season.today} />,
    },
  ];

  return (
    <CardList
      initialNumToRender={5}
      sections={sections}
      header={<SeasonControls season={season} onLayout={handleLayout} />}
      renderItem={(item, section) => section.renderItem(item)}
    />
  );
}

const styles = StyleSheet.create({
  statistics: { flexGrow: 1, minWidth: 230 },
});
