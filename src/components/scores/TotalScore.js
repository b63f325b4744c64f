import { StyleSheet, View } from 'react-native';
import { Tag, useI18n } from '../ui';
import ScoreText from './ScoreText';

/** The score at the end of a list row. */
export default function TotalScore({ total, isPartial }) {
  const { t } = useI18n();
  return (
    <View style={styles.container}>
      <ScoreText value={total} />
      {isPartial && <Tag label={t('scores.partial')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end' },
});
