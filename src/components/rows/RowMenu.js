import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatRowName } from '../../domain';
import { useTables } from '../hooks';
import { OverflowMenu } from '../ui';
import DeleteDialog from './DeleteDialog';
import useRowActions from './useRowActions';

/**
 * The menu of a school, team, gymnast or meet: `extraActions`, then Edit and Delete. In a header,
 * deleting also closes the screen.
 */
export default function RowMenu({ tableName, row, extraActions = [], isInHeader = false }) {
  const tables = useTables('schools');
  const navigation = useNavigation();
  const [isDeleting, setIsDeleting] = useState(false);
  const name = formatRowName(tableName, row, tables);
  const actions = [...extraActions, ...useRowActions(tableName, row.id, () => setIsDeleting(true))];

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
