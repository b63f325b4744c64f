import { useSelector } from 'react-redux';
import { AppDialog, DeleteDialog, useI18n } from '../../components';
import { selectReferenceCount } from '../../redux';

/**
 * Confirms the deletion of a custom item, or offers `hideAction` if it is in use. Counting its uses
 * reads every score, so the list's rows leave that to this dialog.
 */
export default function DeleteItemDialog({ tableName, item, hideAction, onDismiss }) {
  const { t } = useI18n();
  const referenceCount = useSelector((state) => selectReferenceCount(state, tableName, item.id));

  if (referenceCount === 0) {
    return (
      <DeleteDialog tableName={tableName} id={item.id} name={item.name} onDismiss={onDismiss} />
    );
  }
  return (
    <AppDialog
      title={t('lists.inUse', { count: referenceCount })}
      message={t('lists.cannotDelete', { name: item.name })}
      dismissLabel={t('common.close')}
      confirmAction={hideAction}
      onDismiss={onDismiss}
    />
  );
}
