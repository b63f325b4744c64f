import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatRowName } from '../../domain';
import useDisplay from '../hooks/useDisplay';
import { FORM_ROUTES } from '../rowRoutes';
import DeleteDialog from './DeleteDialog';
import OverflowMenu from './OverflowMenu';

/**
 * The menu of a school, team, gymnast or meet: `extraActions`, then Edit and Delete. In a header,
 * deleting also closes the screen.
 */
export default function RowMenu({ tableName, row, extraActions = [], isInHeader = false }) {
  const { tables, t } = useDisplay();
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const name = formatRowName(tableName, row, tables);
  const actions = [
    ...extraActions,
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate(FORM_ROUTES[tableName], { id: row.id }),
    },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];

  return (
    <>
      <OverflowMenu title={name} actions={actions} color={isInHeader ? 'onHeader' : undefined} />
      {isDeleting && (
        <DeleteDialog
          tableName={tableName}
          id={row.id}
          name={name}
          onDeleted={isInHeader ? navigation.goBack : undefined}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
