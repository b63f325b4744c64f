import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ActionButton, PreviewFooter, Screen, useI18n } from '../../components';
import { formatTimestamp } from '../../domain';
import { applyMergePlan } from '../../redux';
import MergePreview from './MergePreview';

/** Previews a merge plan and applies it. `successKey` is the snackbar message afterwards. */
export default function MergeScreen({ title, plan, confirmLabel, successKey, onCancel }) {
  const { t, locale } = useI18n();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const footer = plan.diff.isIdentical ? (
    <ActionButton grows label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <PreviewFooter
      confirmLabel={confirmLabel}
      onConfirm={() => dispatch(applyMergePlan(plan, successKey))}
      onCancel={onCancel}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={
        plan.exportedAt && t('merge.fileDate', { date: formatTimestamp(plan.exportedAt, locale) })
      }
      footer={footer}
    >
      <MergePreview plan={plan} />
    </Screen>
  );
}
