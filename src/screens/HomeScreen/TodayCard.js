import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActionButton,
  Caption,
  CompletionBar,
  NameText,
  Panel,
  Row,
  Tag,
  useI18n,
  useRow,
} from '../../components';
import { formatItemName, joinDetails } from '../../domain';
import { selectMeetProgress } from '../../redux';
import { SPACING } from '../../theme';

function getActionKey({ scoredCount, expectedCount }) {
  if (scoredCount === 0) return 'home.startScoring';
  return scoredCount < expectedCount ? 'home.continueScoring' : 'home.openMeet';
}

export default function TodayCard({ meet, isPrimary, onPress }) {
  const { t } = useI18n();
  const meetType = useRow('meetTypes', meet.meetTypeId);
  const progress = useSelector((state) => selectMeetProgress(state, meet.id));

  return (
    <Panel style={styles.panel}>
      <Row>
        <Tag tone="success" label={t('home.today')} />
      </Row>
      <View>
        <NameText role="heading" variant="headlineMedium">
          {meet.name}
        </NameText>
        <Caption numberOfLines={1}>
          {joinDetails([formatItemName(meetType, t), meet.location])}
        </Caption>
      </View>
      <CompletionBar {...progress} />
      <Caption>{t('home.routinesScored', { ...progress })}</Caption>
      <ActionButton
        emphasis={isPrimary ? 'filled' : 'tonal'}
        icon="pencil"
        label={t(getActionKey(progress))}
        onPress={onPress}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
});
