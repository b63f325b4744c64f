import { StyleSheet } from 'react-native';
import { Caption } from '../../components';
import { joinDetails, listKeyItems, listTeamNotes } from '../../domain';
import { SPACING } from '../../theme';

export default function TableKey({ sheet, report, display }) {
  const lines = [joinDetails(listKeyItems(report, display)), ...listTeamNotes(sheet, display)];
  return (
    <Caption variant="bodySmall" style={styles.key}>
      {lines.join('\n')}
    </Caption>
  );
}

const styles = StyleSheet.create({
  key: { padding: SPACING.lg },
});
