import { useNavigation } from '@react-navigation/native';
import { useAsyncAction, useDoubleTapGuard } from '../hooks';
import { ActionButton, AppDialog, useI18n } from '../ui';

/** The buttons under a file's preview. The screen closes once `onConfirm` has finished. */
export default function PreviewFooter({ confirmLabel, isDisabled = false, onConfirm, onCancel }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { isDoubleTap } = useDoubleTapGuard();
  const confirm = useAsyncAction(async () => {
    if (isDoubleTap()) return;
    // An edit on another screen meanwhile would be replaced by the data that is being written.
    const allowLeaving = navigation.addListener('beforeRemove', (event) => event.preventDefault());
    await onConfirm().finally(allowLeaving);
    navigation.goBack();
  });

  return (
    <>
      {confirm.errorMessage && (
        <AppDialog
          title={confirm.errorMessage}
          dismissLabel={t('common.close')}
          onDismiss={onCancel}
        />
      )}
      <ActionButton
        grows
        emphasis="tonal"
        label={t('common.cancel')}
        disabled={confirm.isRunning}
        onPress={onCancel}
      />
      <ActionButton
        grows
        label={confirmLabel}
        disabled={isDisabled}
        loading={confirm.isRunning}
        onPress={confirm.run}
      />
    </>
  );
}
