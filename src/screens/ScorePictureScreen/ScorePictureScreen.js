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
import ScoreCard, { CARD_SIZE } from './ScoreCard';

export default function ScorePictureScreen({ route: { params } }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const cardRef = useRef(null);
  const [availableWidth, handleLayout] = useMeasuredWidth(2 * SPACING.lg);
  const results = useGymnastResults(params.gymnastId);
  const entry = results.find(({ meet }) => meet.id === params.meetId);
  const share = useAsyncAction(() => dispatch(shareScorePicture(cardRef, entry)));
  // A parent of the card scales the preview, which leaves the captured view at its full size.
  const scale = Math.min(1, availableWidth / CARD_SIZE.width);
  const previewSize = { width: scale * CARD_SIZE.width, height: scale * CARD_SIZE.height };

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
            <View style={[styles.preview, previewSize]}>
              <View style={{ transform: [{ scale }] }}>
                <ScoreCard
                  ref={cardRef}
                  entry={entry}
                  isNewBest={isNewBestAllAround(entry, results)}
                />
              </View>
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
  preview: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
  },
});
