import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  CardGroup,
  EventScores,
  GymnastRow,
  RankPill,
  Row,
  ScoreText,
  Tag,
  TargetProgressRow,
  useGymnastResults,
  useI18n,
  useIsNarrow,
  useRow,
} from '../../components';
import {
  ALL_AROUND,
  filterTargets,
  formatItemName,
  isNewBestAllAround,
  joinDetails,
  listColumnEvents,
} from '../../domain';
import { keepFollowing, selectEvents, selectFollowedGymnasts, selectTargets } from '../../redux';
import { SPACING } from '../../theme';

function LatestResult({ results }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const [entry] = results;
  const level = useRow('levels', entry.levelId);
  const events = useSelector(selectEvents);

  const allAround = (
    <View style={styles.allAround}>
      <ScoreText value={entry.allAround.total} variant="scoreLarge" color="primary" />
      <Row style={styles.tags}>
        {entry.allAround.isPartial && <Tag label={t('scores.partial')} />}
        {isNewBestAllAround(entry, results) && (
          <Tag tone="success" label={t('scoreEntry.newBest')} />
        )}
        <RankPill rank={entry.ranks[ALL_AROUND]} />
      </Row>
    </View>
  );

  return (
    <GymnastRow
      role="link"
      gymnast={entry.gymnast}
      description={joinDetails([entry.meet.name, formatItemName(level, t)])}
      {...(isNarrow && { leading: null })}
      trailing={allAround}
      style={styles.heading}
      onPress={() => navigation.navigate('GymnastDetail', { id: entry.gymnast.id })}
    >
      <EventScores isLarge entry={entry} events={listColumnEvents([entry], events)} />
    </GymnastRow>
  );
}

function FollowedCard({ gymnast }) {
  const dispatch = useDispatch();
  const results = useGymnastResults(gymnast.id);
  const targets = useSelector(selectTargets);
  const hasResults = results.length > 0;

  useEffect(() => {
    if (hasResults) dispatch(keepFollowing(gymnast.id));
  }, [dispatch, gymnast.id, hasResults]);

  if (!hasResults) return null;
  return (
    <CardGroup>
      <LatestResult results={results} />
      {filterTargets(targets, gymnast).map((target) => (
        <TargetProgressRow key={target.id} target={target} history={results} />
      ))}
    </CardGroup>
  );
}

/** The latest result and the targets of each followed gymnast who has a score. */
export default function FollowedGymnasts() {
  const gymnasts = useSelector(selectFollowedGymnasts);
  return gymnasts.map((gymnast) => <FollowedCard key={gymnast.id} gymnast={gymnast} />);
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.md },
  allAround: { alignItems: 'flex-end' },
  tags: { gap: SPACING.xs },
});
