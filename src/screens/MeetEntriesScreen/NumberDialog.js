import { TextDialog, useI18n } from '../../components';
import { findEntryWithNumber, formatGymnastName, normalizeName } from '../../domain';
import { validateEntryText } from './entryValidation';

/** Edits the number of `entry`. A blank text removes it. */
export default function NumberDialog({ entry, entries, onAssign, onDismiss }) {
  const { t } = useI18n();

  function validateNumber(text) {
    const holder = findEntryWithNumber(
      entries.filter(({ id }) => id !== entry.id),
      text,
    );
    return holder
      ? t('entries.numberTaken', { name: formatGymnastName(holder.gymnast) })
      : validateEntryText('number', text, t);
  }

  return (
    <TextDialog
      title={formatGymnastName(entry.gymnast)}
      label={t('report.number')}
      inputMode="numeric"
      initialText={entry.number ?? ''}
      validateText={validateNumber}
      onSave={(text) => onAssign({ [entry.id]: { number: normalizeName(text) || null } })}
      onDismiss={onDismiss}
    />
  );
}
