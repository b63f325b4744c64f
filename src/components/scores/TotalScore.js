import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Tag from '../text/Tag';
import ScoreText from './ScoreText';

/** The score at the end of a list row. */
export default function TotalScore({ total, isPartial }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ScoreText value={total} />
      {isPartial && <Tag tone="warning" label={t('scores.partial')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end' },
});
