import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { createStyleHook, SPACING } from '../../theme';
import { Caption, ErrorMessage, useI18n } from '../ui';

const STEP_FRACTIONS = { reading: 0.15, checking: 0.45, comparing: 0.8 };

/** A banner with the progress or the error of `file`, which comes from useFilePreview. */
export default function FileStatus({ file: { step, errorMessage } }) {
  const { t } = useI18n();
  const styles = useStyles();
  if (!step) return <ErrorMessage isBanner message={errorMessage} />;

  const label = t(`fileSteps.${step}`);
  return (
    <View style={styles.banner}>
      <Caption>{label}</Caption>
      <View>
        <ProgressBar aria-label={label} progress={STEP_FRACTIONS[step]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: { gap: SPACING.sm, padding: SPACING.lg, backgroundColor: colors.surface },
}));
