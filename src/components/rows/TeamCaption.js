import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain';
import { SPACING } from '../../theme';
import { useRow } from '../hooks';
import { Caption } from '../ui';

/**
 * "School Team · detail" on one line, for rows of a fixed height. The school shortens first, as the
 * rest tells teams apart.
 */
export default function TeamCaption({ teamId, detail, ...textProps }) {
  const team = useRow('teams', teamId);
  const school = useRow('schools', team.schoolId);
  return (
    <View style={styles.line}>
      <Caption numberOfLines={1} ellipsizeMode="middle" style={styles.school} {...textProps}>
        {school.name}
      </Caption>
      <Caption numberOfLines={1} ellipsizeMode="middle" style={styles.team} {...textProps}>
        {joinDetails([team.name, detail !== team.name && detail])}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.xs },
  school: { flexShrink: 1 },
  team: { flexShrink: 0, maxWidth: '72%' },
});
