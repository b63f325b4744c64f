import { View } from 'react-native';
import { SectionTitle, useI18n } from '../../components';
import {
  formatDistinctEventName,
  formatEventShortName,
  groupBy,
  GYMNAST_GENDERS,
  joinDetails,
  listEventProgress,
} from '../../domain';
import TileGrid from './TileGrid';

/** One tile per event. A meet with women's and men's events has a group for each gender. */
export default function EventTiles({ sheet, entries, onSelect }) {
  const { t } = useI18n();

  const eventProgress = listEventProgress(sheet, entries);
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
    counts: t('meetDetail.eventProgress', progress),
    progress,
  }));

  return [...groupBy(tiles, (tile) => tile.groupTitle)].map(([title, groupTiles]) => (
    <View key={title}>
      <SectionTitle>{title}</SectionTitle>
      <TileGrid tiles={groupTiles} onSelect={onSelect} />
    </View>
  ));
}
