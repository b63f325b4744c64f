import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Panel, SectionTitle, StatRow, useI18n, useRow } from '../../components';
import {
  filterEntries,
  findBestValue,
  formatItemName,
  formatScore,
  listColumnEvents,
  listScoreColumns,
} from '../../domain';
import { selectEvents } from '../../redux';

/** Scores at different levels are not comparable, so these are the bests at her latest level. */
export default function PersonalBests({ history }) {
  const { t } = useI18n();
  const { levelId } = history[0];
  const level = useRow('levels', levelId);
  const levelHistory = filterEntries(history, { levelId });
  const events = listColumnEvents(levelHistory, useSelector(selectEvents));
  const stats = listScoreColumns(events, t).map(({ value, label }) => ({
    label,
    text: formatScore(findBestValue(levelHistory, value)),
  }));

  return (
    <View>
      <SectionTitle>{t('details.bests', { level: formatItemName(level, t) })}</SectionTitle>
      <Panel>
        <StatRow stats={stats} variant="scoreSmall" color="primary" />
      </Panel>
    </View>
  );
}
