import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { countUserRows, formatRowCounts } from '../../domain';
import { deleteRow, selectDependents } from '../../redux';
import { AppDialog, useI18n } from '../ui';

export default function DeleteDialog({ tableName, id, name, onDeleted, onDismiss }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const dependents = useSelector((state) => selectDependents(state, tableName, id));
  const counts = formatRowCounts(countUserRows(dependents), t);

  function confirmDeletion() {
    onDismiss();
    dispatch(deleteRow(tableName, id, name));
    onDeleted?.();
  }

  return (
    <AppDialog
      title={t('deletion.title', { name })}
      message={counts ? t('deletion.cascade', { counts }) : t('deletion.nothingElse')}
      confirmAction={{
        label: t('common.delete'),
        buttonColor: colors.error,
        textColor: colors.onError,
        onPress: confirmDeletion,
      }}
      onDismiss={onDismiss}
    />
  );
}
