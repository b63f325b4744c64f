import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { IconAction, ListRow, OverflowMenu, useI18n, useRowActions } from '../../components';
import { formatItemName, joinDetails } from '../../domain';
import { updateFields } from '../../redux';
import DeleteItemDialog from './DeleteItemDialog';

/** `onMove` receives -1 for up and 1 for down. */
export default function ListItemRow({ tableName, item, isFirst, isLast, onMove }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const [isDeleting, setIsDeleting] = useState(false);
  const name = formatItemName(item, t);

  function setHidden(hidden) {
    setIsDeleting(false);
    dispatch(updateFields(tableName, item.id, { hidden }));
  }

  const visibilityAction = item.hidden
    ? { icon: 'eye-outline', label: t('common.show'), onPress: () => setHidden(false) }
    : { icon: 'eye-off-outline', label: t('lists.hide'), onPress: () => setHidden(true) };
  const customActions = useRowActions(tableName, item.id, () => setIsDeleting(true));

  const controls = (
    <>
      {'sortOrder' in item && (
        <>
          <IconAction
            icon="arrow-up"
            size={20}
            label={t('lists.moveUp', { name })}
            disabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconAction
            icon="arrow-down"
            size={20}
            label={t('lists.moveDown', { name })}
            disabled={isLast}
            onPress={() => onMove(1)}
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
        ])}
        action={controls}
      />
      {isDeleting && (
        <DeleteItemDialog
          tableName={tableName}
          item={item}
          hideAction={!item.hidden && visibilityAction}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
