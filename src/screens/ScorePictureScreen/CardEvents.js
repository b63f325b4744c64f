import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { EventIcon, useI18n } from '../../components';
import { formatEventShortName, formatOwnMark, formatScore, listColumnEvents } from '../../domain';
import { selectEvents } from '../../redux';
import { SPACING } from '../../theme';
import { CardRank, CardScaleContext, CardText } from './CardText';

const MAX_SINGLE_LINE_EVENT_COUNT = 4;
const MIN_DENSE_COLUMN_COUNT = 3;

/** `isDense` puts the icon beside the name, and the rank beside the score. */
function EventCell({ entry, event, isDense, width }) {
  const { t } = useI18n();
  const scale = useContext(CardScaleContext);
  const mark = formatOwnMark(entry, event.id, t);
  const pairStyle = isDense ? styles.densePair : styles.pair;
  return (
    <View style={{ width }}>
      <View style={pairStyle}>
        <EventIcon event={event} color="onHeader" size={scale * (isDense ? 20 : 30)} />
        <CardText color="onHeaderMuted">{formatEventShortName(event, t)}</CardText>
      </View>
      <View style={pairStyle}>
        <CardText variant={isDense ? 'scoreMedium' : 'scoreLarge'} style={styles.score}>
          {formatScore(entry.values[event.id])}
        </CardText>
        <CardRank rank={entry.ranks[event.id]} />
      </View>
      {mark && (
        <CardText variant="labelSmall" color="onHeaderMuted">
          {mark}
        </CardText>
      )}
    </View>
  );
}

/** Four events take one line, and more take two. Beyond six, they shrink to fit. */
export default function CardEvents({ entry }) {
  const allEvents = useSelector(selectEvents);
  const scale = useContext(CardScaleContext);
  const events = listColumnEvents([entry], allEvents);
  const isDense = events.length > MAX_SINGLE_LINE_EVENT_COUNT;
  const columnCount = isDense ? Math.ceil(events.length / 2) : MAX_SINGLE_LINE_EVENT_COUNT;
  return (
    <CardScaleContext value={isDense ? (scale * MIN_DENSE_COLUMN_COUNT) / columnCount : scale}>
      <View style={[styles.events, { rowGap: scale * SPACING.md }]}>
        {events.map((event) => (
          <EventCell
            key={event.id}
            entry={entry}
            event={event}
            isDense={isDense}
            width={`${Math.floor(100 / columnCount)}%`}
          />
        ))}
      </View>
    </CardScaleContext>
  );
}

const styles = StyleSheet.create({
  events: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  pair: { alignItems: 'center', gap: SPACING.xxs },
  densePair: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  score: { flexShrink: 0 },
});
