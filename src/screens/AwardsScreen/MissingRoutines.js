import { AppIcon, AppText, Tile, useI18n } from '../../components';
import { formatMissingRoutines, listUnique } from '../../domain';
import { createStyleHook, SPACING } from '../../theme';

/** Warns that the ranks can still change. `onPress` receives the ids of the gymnasts concerned. */
export default function MissingRoutines({ missingRoutines, onPress }) {
  const { t } = useI18n();
  const styles = useStyles();
  if (missingRoutines.length === 0) return null;

  const message = formatMissingRoutines(missingRoutines, t);
  return (
    <Tile
      label={message}
      style={styles.tile}
      onPress={() => onPress(listUnique(missingRoutines.map(({ entry }) => entry.id)))}
    >
      <AppIcon name="alert-outline" color="warning" />
      <AppText variant="labelLarge" color="warning" style={styles.message}>
        {message}
      </AppText>
      <AppIcon name="chevron-right" color="warning" />
    </Tile>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    backgroundColor: colors.warningContainer,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  message: { flex: 1 },
}));
