import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHasWriteFailed } from '../../redux';
import { createStyleHook, SPACING } from '../../theme';
import { AppText, ErrorMessage, useAnnouncement, useI18n } from '../ui';

// Aligns the warning with the message, which follows an icon.
const WARNING_INDENT = SPACING.lg + SPACING.xl + SPACING.md;

/** Stays until a retry succeeds, since a snackbar could be missed between two routines. */
export default function SaveFailureBanner() {
  const { t } = useI18n();
  const styles = useStyles();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  useAnnouncement(hasWriteFailed && t('drafts.lossWarning'), { isLive: true });

  if (!hasWriteFailed) return null;
  return (
    <View style={styles.banner}>
      <ErrorMessage isBanner message={t('errors.saveFailed')} />
      <AppText isCompact aria-live="polite" color="onErrorContainer" style={styles.warning}>
        {t('drafts.lossWarning')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: { paddingBottom: SPACING.sm, backgroundColor: colors.errorContainer },
  warning: { marginTop: -SPACING.sm, marginLeft: WARNING_INDENT, marginRight: SPACING.lg },
}));
