import { View } from 'react-native';
import { SectionTitle, useI18n } from '../../components';
import {
  formatDistinctEventName,
  formatEventShortName,
  formatScore,
  groupBy,
  GYMNAST_GENDERS,
  joinDetails,
  listEventProgress,
} from '../../domain';
import TileGrid from './TileGrid';

function describeProgress({ scoredCount, expectedCount }, t) {
  const counts = t('meetDetail.eventProgress', { scoredCount, expectedCount });
  const isDone = scoredCount > 0 && scoredCount === expectedCount;
  return {
    caption: isDone ? t('common.done') : counts,
    spokenStatus: counts,
    progress: { scoredCount, expectedCount },
  };
}

function describeBest({ bestValue }, t) {
  const caption = t('meetDetail.best');
  const spokenStatus =
    bestValue === null ? t('meetDetail.statuses.unscored') : `${caption} ${formatScore(bestValue)}`;
  return { caption, spokenStatus, bestValue };
}

/**
 * One tile per event, with its progress or, if `showsBest`, its best score. A meet with women's and
 * men's events has a group for each gender.
 */
export default function EventTiles({ sheet, filters, showsBest, onSelect }) {
  const { t } = useI18n();

  const eventProgress = listEventProgress(sheet, filters);
  const events = eventProgress.map(({ event }) => event);
  const hasBothGenders = GYMNAST_GENDERS.every((gender) =>
    events.some((event) => event.gender === gender),
  );

  const tiles = eventProgress.map(({ event, ...progress }) => ({
    event,
    groupTitle: joinDetails([
      t('meetDetail.scoreByEvent'),
      hasBothGenders && t(`genders.${event.gender}`),
    ]),
    name: formatEventShortName(event, t),
    distinctName: formatDistinctEventName(event, events, t),
    ...(showsBest ? describeBest(progress, t) : describeProgress(progress, t)),
  }));

  return [...groupBy(tiles, (tile) => tile.groupTitle)].map(([title, groupTiles]) => (
    <View key={title}>
      <SectionTitle>{title}</SectionTitle>
      <TileGrid tiles={groupTiles} onSelect={onSelect} />
    </View>
  ));
}
