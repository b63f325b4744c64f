import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { countUserRows, formatRowCounts } from '../../domain';
import { deleteRow, selectDependents, setHasLeft } from '../../redux';
import { SPACING } from '../../theme';
import { useRow } from '../hooks';
import { ActionButton, AppDialog, Caption, Column, useI18n } from '../ui';

function DepartureOffer({ gymnastId, onAccepted }) {
  const { t } = useI18n();
  const dispatch = useDispatch();

  function markAsLeft() {
    onAccepted();
    dispatch(setHasLeft([gymnastId], true));
  }

  return (
    <Column style={styles.offer}>
      <Caption variant="bodyLarge">{t('deletion.leaveInstead')}</Caption>
      <ActionButton label={t('nextSeason.markLeft')} onPress={markAsLeft} />
    </Column>
  );
}

export default function DeleteDialog({ tableName, id, name, onDeleted, onDismiss }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const row = useRow(tableName, id);
  const dependents = useSelector((state) => selectDependents(state, tableName, id));
  const rowCounts = countUserRows(dependents);
  const counts = formatRowCounts(rowCounts, t);
  // Deleting a gymnast's scores changes old team results, which marking her as left does not.
  const offersDeparture = tableName === 'gymnasts' && rowCounts.scores > 0 && !row.hasLeft;
  const deleteButtonProps = offersDeparture
    ? { emphasis: 'text', textColor: 'error' }
    : { buttonColor: 'error', textColor: 'onError' };

  function confirmDeletion() {
    onDismiss();
    dispatch(deleteRow(tableName, id, name));
    onDeleted?.();
  }

  return (
    <AppDialog
      title={t('deletion.title', { name })}
      message={counts ? t('deletion.cascade', { counts }) : t('deletion.nothingElse')}
      confirmAction={{ label: t('common.delete'), ...deleteButtonProps, onPress: confirmDeletion }}
      onDismiss={onDismiss}
    >
      {offersDeparture && <DepartureOffer gymnastId={id} onAccepted={onDismiss} />}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  offer: { paddingHorizontal: SPACING.lg },
});
