import { ActionButton, LeaveGuard, Screen, useI18n } from '../../components';
import MergeRowsDialog from './MergeRowsDialog';

/** `form` comes from useRowForm. `secondaryAction` is the props of a button beside Save. */
export default function FormScreen({ form, onSave, secondaryAction, children }) {
  const { t } = useI18n();
  const footer = (
    <>
      {secondaryAction && <ActionButton grows emphasis="tonal" {...secondaryAction} />}
      <ActionButton grows label={t('common.save')} onPress={onSave ?? form.saveAndClose} />
    </>
  );
  return (
    <Screen title={form.title} footer={footer}>
      {children}
      {form.isOfferingMerge && <MergeRowsDialog form={form} />}
      <LeaveGuard
        title={t('leave.formTitle')}
        message={t('leave.formMessage')}
        shouldConfirm={form.hasUnsavedChanges}
      />
    </Screen>
  );
}
