import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  AppText,
  Caption,
  CompletionBar,
  EventIcon,
  ScoreText,
  Tile,
  useI18n,
  useScreenPreloader,
  useStableNavigation,
} from '../../components';
import { formatEventShortName, formatScore } from '../../domain';
import { selectEventProgress } from '../../redux';
import { SPACING } from '../../theme';

const formatBest = (bestValue, t) =>
  bestValue === null
    ? t('meetDetail.statuses.unscored')
    : `${t('meetDetail.best')} ${formatScore(bestValue)}`;

/** Opens Score by event. It shows the event's progress or, if `showsBest`, its best score. */
export default function EventTile({ page, event, distinctName, showsBest }) {
  const eventPage = { ...page, eventId: event.id };
  const { t } = useI18n();
  const navigation = useStableNavigation();
  const preloadScreen = useScreenPreloader();
  const { scoredCount, expectedCount, bestValue } = useSelector(
    (state) => selectEventProgress(state, eventPage),
    shallowEqual,
  );
  const counts = t('meetDetail.eventProgress', { scoredCount, expectedCount });
  const isDone = scoredCount > 0 && scoredCount === expectedCount;

  return (
    <Tile
      label={`${distinctName}, ${showsBest ? formatBest(bestValue, t) : counts}`}
      style={styles.tile}
      onPreload={() => preloadScreen('EventScoring', eventPage)}
      onPress={() => navigation.navigate('EventScoring', eventPage)}
    >
      <EventIcon event={event} size={28} />
      <AppText isCompact variant="titleMedium" numberOfLines={1} style={styles.name}>
        {formatEventShortName(event, t)}
      </AppText>
      {showsBest ? (
        <>
          <Caption isCompact variant="bodySmall">
            {t('meetDetail.best')}
          </Caption>
          <ScoreText value={bestValue} variant="scoreSmall" color="primary" />
        </>
      ) : (
        <>
          <Caption isCompact>{isDone ? t('common.done') : counts}</Caption>
          <View style={styles.bar}>
            <CompletionBar scoredCount={scoredCount} expectedCount={expectedCount} />
          </View>
        </>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  // The texts may run closer to the right edge than the bar, so that four tiles fit a small phone.
  tile: { paddingLeft: SPACING.md, paddingRight: SPACING.xxs, paddingVertical: SPACING.md },
  name: { fontSize: 16, marginVertical: SPACING.xs },
  bar: { marginTop: SPACING.xs, marginRight: SPACING.md - SPACING.xxs },
});
