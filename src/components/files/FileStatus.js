import { View } from 'react-native';
import { createStyleHook, SPACING } from '../../theme';
import { Caption, ErrorMessage, useI18n } from '../ui';

const STEP_PERCENTAGES = { reading: 15, checking: 45, comparing: 80 };

/** A banner with the progress or the error of `file`, which comes from useFilePreview. */
export default function FileStatus({ file: { step, errorMessage } }) {
  const { t } = useI18n();
  const styles = useStyles();
  if (!step) return <ErrorMessage isBanner message={errorMessage} />;

  const label = t(`fileSteps.${step}`);
  // Paper's ProgressBar fades in, and a step blocks the JavaScript thread before it is visible.
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.banner}>
      <Caption>{label}</Caption>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${STEP_PERCENTAGES[step]}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: { gap: SPACING.sm, padding: SPACING.lg, backgroundColor: colors.surface },
  track: { backgroundColor: colors.secondaryContainer },
  bar: { height: 4, backgroundColor: colors.primary },
}));
