import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { AppIcon, ScoreField, useI18n } from '../../components';
import { formatGymnastName, formatScore, joinDetails } from '../../domain';
import { saveGymnastDrafts, selectDraftEntry, selectIsScoreStored } from '../../redux';

function GymnastField({ meetId, gymnast, eventId, ...fieldProps }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const isStored = useSelector((state) => selectIsScoreStored(state, meetId, gymnast.id, eventId));
  const { total, isPartial } = useSelector(
    (state) => selectDraftEntry(state, meetId, gymnast.id).allAround,
    shallowEqual,
  );
  const caption =
    total === null
      ? t('eventScoring.noScores')
      : joinDetails([
          `${t('scores.allAround')} ${formatScore(total)}`,
          isPartial && t('scores.partial'),
        ]);

  return (
    <ScoreField
      meetId={meetId}
      gymnast={gymnast}
      eventId={eventId}
      focusKey={gymnast.id}
      label={formatGymnastName(gymnast)}
      caption={caption}
      status={
        isStored && (
          <View accessible role="img" aria-label={t('eventScoring.saved')}>
            <AppIcon name="check-circle" color="success" size={20} />
          </View>
        )
      }
      onBlur={() => dispatch(saveGymnastDrafts(meetId, gymnast.id))}
      {...fieldProps}
    />
  );
}

// Saving one score re-renders the list, and this skips the other rows.
export default memo(GymnastField);
