import { TextDialog, useI18n, useTables } from '../../components';
import {
  assignNumbers,
  groupEntriesByDivision,
  parseEntryNumber,
  suggestFirstNumber,
} from '../../domain';

/** Numbers the entries that have no number or, if all have one, numbers all of them again. */
export default function NumberEveryoneDialog({ entries, onAssign, onDismiss }) {
  const { t } = useI18n();
  const tables = useTables('levels');
  const unnumberedCount = entries.filter((entry) => !entry.number).length;
  const keepsExisting = unnumberedCount > 0;

  function numberEntries(text) {
    const orderedEntries = groupEntriesByDivision(entries, tables).flatMap(
      (group) => group.entries,
    );
    onAssign(assignNumbers(orderedEntries, parseEntryNumber(text), keepsExisting));
  }

  return (
    <TextDialog
      title={t('entries.numberEveryone')}
      label={t('entries.firstNumber')}
      hint={
        keepsExisting
          ? t('entries.numberingHint', { count: unnumberedCount })
          : t('entries.renumberingHint')
      }
      inputMode="numeric"
      initialText={String(suggestFirstNumber(keepsExisting ? entries : []))}
      validateText={(text) => parseEntryNumber(text) === null && t('entries.invalidNumber')}
      onSave={numberEntries}
      onDismiss={onDismiss}
    />
  );
}
