import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, EventIcon, RankPill, Row, useAffiliationTables, useI18n } from '../../components';
import {
  ALL_AROUND,
  formatEventShortName,
  formatGymnastName,
  formatItemName,
  formatMeetAndDate,
  formatOrdinal,
  formatOwnMark,
  formatScore,
  joinDetails,
  listColumnEvents,
} from '../../domain';
import { selectEvents } from '../../redux';
import { createStyleHook, SPACING } from '../../theme';

/** In points. The layout is fixed, so that every phone makes the same picture. */
export const CARD_SIZE = { width: 360, height: 450 };

const MAX_SINGLE_LINE_EVENT_COUNT = 4;
const MAX_LARGE_NAME_LENGTH = 22;

function CardText(textProps) {
  const styles = useStyles();
  return (
    <AppText
      allowFontScaling={false}
      color="onHeader"
      numberOfLines={1}
      {...textProps}
      style={[styles.centered, textProps.style]}
    />
  );
}

/** `isDense` puts the icon beside the name and the rank beside the score. */
function EventCell({ entry, event, isDense }) {
  const { t } = useI18n();
  const styles = useStyles();
  const mark = formatOwnMark(entry, event.id, t);
  const pairStyle = isDense ? styles.densePair : styles.pair;
  return (
    <View style={isDense ? styles.denseCell : styles.cell}>
      <View style={pairStyle}>
        <EventIcon event={event} color="onHeader" size={isDense ? 20 : 30} />
        <CardText color="onHeaderMuted">{formatEventShortName(event, t)}</CardText>
      </View>
      <View style={pairStyle}>
        <CardText variant={isDense ? 'scoreMedium' : 'scoreLarge'}>
          {formatScore(entry.values[event.id])}
        </CardText>
        <RankPill rank={entry.ranks[event.id]} color="onHeader" allowFontScaling={false} />
      </View>
      {mark && (
        <CardText variant="labelSmall" color="onHeaderMuted">
          {mark}
        </CardText>
      )}
    </View>
  );
}

/** `entry` is an item of useGymnastResults. `ref` receives the view to capture. */
export default function ScoreCard({ entry, isNewBest, ref }) {
  const { t, locale } = useI18n();
  const styles = useStyles();
  const tables = useAffiliationTables(entry);
  const allEvents = useSelector(selectEvents);
  const events = listColumnEvents([entry], allEvents);
  const name = formatGymnastName(entry.gymnast);
  const school = tables.schools[tables.teams[entry.teamId].schoolId];
  const { total, isPartial } = entry.allAround;
  const rank = entry.ranks[ALL_AROUND];

  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <View>
        <CardText
          variant="headlineMedium"
          numberOfLines={2}
          style={name.length <= MAX_LARGE_NAME_LENGTH && styles.largeName}
        >
          {name}
        </CardText>
        <CardText variant="bodyLarge" color="onHeaderMuted" numberOfLines={2}>
          {joinDetails([school.name, formatItemName(tables.levels[entry.levelId], t)])}
        </CardText>
      </View>
      {total !== null && (
        <View>
          <CardText color="onHeaderMuted">
            {joinDetails([t('scores.allAround'), isPartial && t('scores.partial')])}
          </CardText>
          <CardText variant="scoreDisplay" color="accent" style={styles.total}>
            {formatScore(total)}
          </CardText>
          <Row style={styles.tags}>
            {rank && (
              <RankPill rank={rank} color="onHeader" variant="titleSmall" allowFontScaling={false}>
                {t(rank.isTied ? 'outcomes.tiedFor' : 'outcomes.rank', {
                  ordinal: formatOrdinal(rank.position, t),
                })}
              </RankPill>
            )}
            {isNewBest && (
              <View style={styles.newBest}>
                <CardText variant="titleSmall" color="success">
                  {t('scoreEntry.newBest')}
                </CardText>
              </View>
            )}
          </Row>
        </View>
      )}
      <View style={styles.events}>
        {events.map((event) => (
          <EventCell
            key={event.id}
            entry={entry}
            event={event}
            isDense={events.length > MAX_SINGLE_LINE_EVENT_COUNT}
          />
        ))}
      </View>
      <Row style={styles.footer}>
        <CardText color="onHeaderMuted" numberOfLines={2} style={styles.meet}>
          {formatMeetAndDate(entry.meet, { locale })}
        </CardText>
        <CardText variant="titleSmall">{t('common.appName')}</CardText>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    ...CARD_SIZE,
    justifyContent: 'space-between',
    padding: SPACING.lg,
    paddingTop: SPACING.xl,
    backgroundColor: colors.header,
  },
  centered: { flexShrink: 1, textAlign: 'center' },
  largeName: { fontSize: 30, lineHeight: 36 },
  total: { fontSize: 76, lineHeight: 82 },
  tags: { justifyContent: 'center' },
  newBest: {
    borderRadius: 10,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    backgroundColor: colors.successContainer,
  },
  events: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.md },
  cell: { width: '25%' },
  denseCell: { width: '33%' },
  pair: { alignItems: 'center', gap: SPACING.xxs },
  densePair: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  footer: { alignItems: 'flex-end', paddingHorizontal: SPACING.xs },
  meet: { flex: 1, textAlign: 'left' },
}));
