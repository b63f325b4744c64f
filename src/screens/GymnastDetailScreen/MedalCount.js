import { StyleSheet } from 'react-native';
import { AppIcon, AppText, Row, useI18n } from '../../components';
import { countMedals } from '../../domain';
import { SPACING } from '../../theme';

/** Extends the header with the medals in `results`. Without any, it renders nothing. */
export default function MedalCount({ results }) {
  const { t } = useI18n();
  const medalCounts = Object.entries(countMedals(results)).filter(([, count]) => count > 0);
  if (medalCounts.length === 0) return null;
  return (
    <Row wraps accessible style={styles.row}>
      {medalCounts.map(([medal, medalCount]) => (
        <Row key={medal} style={styles.medal}>
          <AppIcon name="medal" color={medal} />
          <AppText isCompact variant="titleSmall" color="onHeader">
            {t(`season.medals.${medal}`, { medalCount })}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  medal: { gap: SPACING.xs },
});
