import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppDialog, DeleteDialog, IconAction, ListRow, OverflowMenu } from '../../components';
import { formatItemName, joinDetails } from '../../domain';
import { selectReferenceCount, updateFields } from '../../redux';

/** `onMoveUp` and `onMoveDown` are false at either end of the list. */
export default function ListItemRow({ tableName, item, onMoveUp, onMoveDown }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const referenceCount = useSelector((state) =>
    item.builtIn ? 0 : selectReferenceCount(state, tableName, item.id),
  );
  const name = formatItemName(item, t);
  const usage = referenceCount > 0 && t('lists.inUse', { count: referenceCount });

  function setHidden(hidden) {
    setIsDeleting(false);
    dispatch(updateFields(tableName, item.id, { hidden }));
  }

  const visibilityAction = item.hidden
    ? { icon: 'eye-outline', label: t('common.show'), onPress: () => setHidden(false) }
    : { icon: 'eye-off-outline', label: t('lists.hide'), onPress: () => setHidden(true) };
  const customActions = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('ListItemForm', { tableName, id: item.id }),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];

  const controls = (
    <>
      {'sortOrder' in item && (
        <>
          <IconAction
            icon="arrow-up"
            size={20}
            label={t('lists.moveUp', { name })}
            disabled={!onMoveUp}
            onPress={onMoveUp}
          />
          <IconAction
            icon="arrow-down"
            size={20}
            label={t('lists.moveDown', { name })}
            disabled={!onMoveDown}
            onPress={onMoveDown}
          />
        </>
      )}
      <OverflowMenu
        title={name}
        actions={item.builtIn ? [visibilityAction] : [visibilityAction, ...customActions]}
      />
    </>
  );

  return (
    <>
      <ListRow
        isDense
        wraps
        title={name}
        color={item.hidden ? 'onSurfaceVariant' : undefined}
        description={joinDetails([
          item.hidden && t('lists.hidden'),
          !item.builtIn && t('lists.custom'),
          item.inAllAround === false && t('scores.outsideAllAround'),
          usage,
        ])}
        action={controls}
      />
      {isDeleting && !usage && (
        <DeleteDialog
          tableName={tableName}
          id={item.id}
          name={name}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
      {isDeleting && usage && (
        <AppDialog
          title={usage}
          message={t('lists.cannotDelete', { name })}
          dismissLabel={t('common.close')}
          confirmAction={!item.hidden && visibilityAction}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
