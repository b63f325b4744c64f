import { useNavigation } from '@react-navigation/native';
import { AppDialog, ErrorMessage, useAsyncAction, useI18n } from '../../components';

/** Joins two rows that were entered under different names, typically on two devices. */
export default function MergeRowsDialog({ form }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const merge = useAsyncAction(async () => {
    await form.mergeWithDuplicate();
    // The screens below may show the row that no longer exists.
    navigation.popToTop();
  });

  return (
    <AppDialog
      title={t('forms.mergeTitle')}
      message={t('forms.mergeMessage')}
      confirmAction={{ label: t('forms.merge'), loading: merge.isRunning, onPress: merge.run }}
      onDismiss={form.declineMerge}
    >
      <ErrorMessage message={merge.errorMessage} />
    </AppDialog>
  );
}
