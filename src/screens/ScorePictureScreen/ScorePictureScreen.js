import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  ActionButton,
  NoScoresYet,
  Screen,
  ScrollBody,
  useAsyncAction,
  useGymnastResults,
  useI18n,
  useMeasuredWidth,
} from '../../components';
import { isNewBestAllAround } from '../../domain';
import { shareScorePicture } from '../../redux';
import { CARD_RADIUS, SPACING } from '../../theme';
import ScoreCard from './ScoreCard';

// At two pixels per point, a wider card would add no detail to the picture.
const MAX_CARD_WIDTH = 540;

/** A multiple of 4, so that the 4:5 card has an integer height and is captured without a blank edge. */
const computeCardWidth = (availableWidth) =>
  Math.min(4 * Math.floor(availableWidth / 4), MAX_CARD_WIDTH);

export default function ScorePictureScreen({ route: { params } }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const cardRef = useRef(null);
  const [availableWidth, handleLayout] = useMeasuredWidth(2 * SPACING.lg);
  const results = useGymnastResults(params.gymnastId);
  const entry = results.find(({ meet }) => meet.id === params.meetId);
  const share = useAsyncAction(() => dispatch(shareScorePicture(cardRef, entry)));

  return (
    <Screen
      title={t('picture.title')}
      footer={
        entry && (
          <ActionButton
            grows
            icon="share-variant"
            label={t('picture.share')}
            loading={share.isRunning}
            onPress={share.run}
          />
        )
      }
    >
      <ScrollBody>
        {entry ? (
          <View onLayout={handleLayout}>
            <View style={styles.preview}>
              <ScoreCard
                ref={cardRef}
                entry={entry}
                isNewBest={isNewBestAllAround(entry, results)}
                width={computeCardWidth(availableWidth)}
              />
            </View>
          </View>
        ) : (
          <NoScoresYet meetId={params.meetId} />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: CARD_RADIUS },
});
