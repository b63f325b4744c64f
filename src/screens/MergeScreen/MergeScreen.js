import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionButton, PreviewFooter, Screen, useI18n } from '../../components';
import { DEFAULT_MERGE_CHOICES, formatTimestamp, joinDetails } from '../../domain';
import { applyMergePlan } from '../../redux';
import MergePreview from './MergePreview';

/** Previews a merge plan and applies it. `successKey` is the snackbar message afterwards. */
export default function MergeScreen({ title, plan, confirmLabel, successKey, onCancel }) {
  const { t, locale } = useI18n();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  const [choices, setChoices] = useState(DEFAULT_MERGE_CHOICES);
  const fileDate =
    plan.exportedAt && t('merge.fileDate', { date: formatTimestamp(plan.exportedAt, locale) });

  const footer = plan.isIdentical ? (
    <ActionButton grows label={t('common.done')} onPress={navigation.goBack} />
  ) : (
    <PreviewFooter
      confirmLabel={confirmLabel}
      onConfirm={() =>
        dispatch(applyMergePlan(plan, { choices, notice: { messageKey: successKey } }))
      }
      onCancel={onCancel}
    />
  );

  return (
    <Screen title={title} subtitle={joinDetails([plan.meetName, fileDate])} footer={footer}>
      <MergePreview
        plan={plan}
        choices={choices}
        onChange={(changed) => setChoices({ ...choices, ...changed })}
      />
    </Screen>
  );
}
