import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components';
import { joinDetails, listKeyItems, listTeamNotes } from '../../domain';
import { SPACING } from '../../theme';

export default function TableKey({ sheet, report, display }) {
  // Finding the marks reads every routine, which must not delay the first rows.
  const deferredReport = useDeferredValue(report, null);
  if (!deferredReport) return null;

  const lines = [
    joinDetails(listKeyItems(deferredReport, display)),
    ...listTeamNotes(sheet, display),
  ];
  return (
    <Caption variant="bodySmall" style={styles.key}>
      {lines.join('\n')}
    </Caption>
  );
}

const styles = StyleSheet.create({
  key: { padding: SPACING.lg },
});
