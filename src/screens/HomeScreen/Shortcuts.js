import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppIcon, AppText, Tile, useI18n } from '../../components';
import { SPACING } from '../../theme';

const SHORTCUTS = [
  { routeName: 'MeetForm', icon: 'calendar-plus', labelKey: 'forms.new.meets' },
  { routeName: 'GymnastForm', icon: 'account-plus', labelKey: 'forms.new.gymnasts' },
  { routeName: 'Search', icon: 'magnify', labelKey: 'search.title' },
];

export default function Shortcuts() {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
        <Tile
          key={routeName}
          label={t(labelKey)}
          style={styles.tile}
          contentStyle={styles.content}
          onPress={() => navigation.navigate(routeName)}
        >
          <AppIcon name={icon} />
          <AppText isCompact variant="titleSmall" style={styles.label}>
            {t(labelKey)}
          </AppText>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1 },
  content: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.md,
  },
  label: { textAlign: 'center' },
});
