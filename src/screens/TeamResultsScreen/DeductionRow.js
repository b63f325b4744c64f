import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppIcon, Caption, Touchable, useI18n } from '../../components';
import { formatScore, joinDetails } from '../../domain';
import { SPACING, TOUCH_TARGET } from '../../theme';

export default function DeductionRow({ deduction }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { meetId, teamId, gender, value, reason } = deduction;

  return (
    <Touchable
      role="button"
      style={styles.row}
      onPress={() => navigation.navigate('Deduction', { meetId, teamId, gender, deduction })}
    >
      <Caption style={styles.label}>{joinDetails([t('deductions.label'), reason])}</Caption>
      <Caption isCompact variant="scoreCell">
        {`−${formatScore(value)}`}
      </Caption>
      <View style={styles.icon}>
        <AppIcon name="pencil-outline" color="onSurfaceVariant" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
  },
  label: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  icon: { width: TOUCH_TARGET, alignItems: 'center' },
});
