import { TextDialog, useI18n } from '../../components';
import { isValidRandomInterval, RANDOM_INTERVAL_RANGE } from '../../domain';

export default function IntervalDialog({ minutes, onChange, onDismiss }) {
  const { t } = useI18n();
  const rangeMessage = t('settings.intervalRange', RANDOM_INTERVAL_RANGE);

  return (
    <TextDialog
      selectTextOnFocus
      inputMode="numeric"
      title={t('settings.interval')}
      label={t('settings.minutes')}
      hint={rangeMessage}
      initialText={String(minutes)}
      validateText={(text) => !isValidRandomInterval(Number(text)) && rangeMessage}
      onSave={(text) => onChange(Number(text))}
      onDismiss={onDismiss}
    />
  );
}
