import { StyleSheet, View } from 'react-native';
import { AppText, Caption, EventIcon, Row, useAnnouncement, useI18n } from '../../components';
import ScoreInput from '../../components/scores/ScoreInput';
import { formatItemName, formatScore } from '../../domain';
import { SPACING } from '../../theme';

/** `scoreTotal` is what the team's own scores make on `event`, or null. A typed total replaces it. */
export default function EventTotalField({
  event,
  text,
  scoreTotal,
  error,
  autoFocus,
  focusRegistry,
  onChange,
  onBlur,
  onSubmit,
}) {
  const { t } = useI18n();
  useAnnouncement(error);
  const label = formatItemName(event, t);

  return (
    <View style={styles.field}>
      <Row style={styles.row}>
        <EventIcon event={event} />
        <View style={styles.texts}>
          <AppText isCompact variant="titleMedium">
            {label}
          </AppText>
          {scoreTotal !== null && (
            <Caption isCompact>
              {t(text === '' ? 'teamTotals.fromScores' : 'teamTotals.replacesScores', {
                total: formatScore(scoreTotal),
              })}
            </Caption>
          )}
        </View>
        <ScoreInput
          ref={(input) => focusRegistry.registerInput(event.id, input)}
          aria-label={label}
          autoFocus={autoFocus}
          value={text}
          hasError={Boolean(error)}
          onChangeText={onChange}
          onFocus={() => focusRegistry.setFocusedKey(event.id)}
          onBlur={onBlur}
          onSubmitEditing={() => onSubmit()}
        />
      </Row>
      {Boolean(error) && (
        <AppText role="alert" variant="labelMedium" color="error" style={styles.error}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { gap: SPACING.md },
  texts: { flex: 1 },
  error: { textAlign: 'right' },
});
