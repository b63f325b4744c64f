import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { SectionTitle, useI18n, useIsExtraNarrow } from '../../components';
import { formatDistinctEventName, groupBy, GYMNAST_GENDERS, joinDetails } from '../../domain';
import { selectPageEvents } from '../../redux';
import { SPACING } from '../../theme';
import EventTile from './EventTile';

/** Spreads the tiles evenly over the fewest rows. A tile with a long text widens and may wrap. */
function getMinWidth(tileCount, maxColumnCount) {
  const rowCount = Math.ceil(tileCount / maxColumnCount);
  return `${Math.floor(99 / Math.ceil(tileCount / rowCount))}%`;
}

/**
 * One tile per event of `page` (`{ meetId, teamId, levelId }`). A meet with women's and men's events
 * has a group for each gender.
 */
export default function EventTiles({ page, showsBest }) {
  const { t } = useI18n();
  const events = useSelector((state) => selectPageEvents(state, page), shallowEqual);
  const maxColumnCount = useIsExtraNarrow() ? 2 : 4;
  const hasBothGenders = GYMNAST_GENDERS.every((gender) =>
    events.some((event) => event.gender === gender),
  );
  const eventsByTitle = groupBy(events, ({ gender }) =>
    joinDetails([t('meetDetail.scoreByEvent'), hasBothGenders && t(`genders.${gender}`)]),
  );

  return [...eventsByTitle].map(([title, groupEvents]) => (
    <View key={title}>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.grid}>
        {groupEvents.map((event) => (
          <View
            key={event.id}
            style={[styles.cell, { minWidth: getMinWidth(groupEvents.length, maxColumnCount) }]}
          >
            <EventTile
              page={page}
              event={event}
              distinctName={formatDistinctEventName(event, events, t)}
              showsBest={showsBest}
            />
          </View>
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
});
