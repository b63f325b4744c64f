import { StyleSheet, View } from 'react-native';
import { TOP_N_RANGE } from '../../domain';
import { SPACING } from '../../theme';
import { AppText, Caption, CardGroup, IconAction, ListRow, Row, useI18n, useIsNarrow } from '../ui';

export default function TopNStepper({ hint, value, onChange }) {
  const { t } = useI18n();
  const isNarrow = useIsNarrow();
  const buttonProps = { isTonal: true, color: 'onPrimaryContainer' };
  const stepper = (
    <Row style={styles.stepper}>
      <IconAction
        {...buttonProps}
        icon="minus"
        label={t('teamResults.countFewer')}
        disabled={value === TOP_N_RANGE.min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        isCompact
        role="status"
        accessibilityLiveRegion="polite"
        variant="scoreLarge"
        style={styles.value}
      >
        {value}
      </AppText>
      <IconAction
        {...buttonProps}
        icon="plus"
        label={t('teamResults.countMore')}
        disabled={value === TOP_N_RANGE.max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );

  return (
    <CardGroup>
      <View>
        <ListRow
          wraps
          title={t('teamResults.topScores')}
          description={!isNarrow && hint}
          action={stepper}
        />
        {isNarrow && <Caption style={styles.hint}>{hint}</Caption>}
      </View>
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, paddingHorizontal: SPACING.xs },
  hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  value: { minWidth: 36, textAlign: 'center' },
});
