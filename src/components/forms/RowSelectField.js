import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { listUnique } from '../../domain';
import { selectLiveRows } from '../../redux';
import { useNewRowListener, useTables } from '../hooks';
import { buildItemOptions, buildTeamOptions, SelectField } from '../pickers';
import { FORM_ROUTES } from '../rows';
import { useI18n } from '../ui';

/**
 * Picks a row of `tableName`, or creates one and then selects it. A hidden or deleted row
 * is listed only while it is the selected one.
 */
export default function RowSelectField({ tableName, value, onChange, ...fieldProps }) {
  const { t } = useI18n();
  const tables = useTables(tableName, 'schools');
  const navigation = useNavigation();
  const liveRows = useSelector((state) => selectLiveRows(state, tableName));

  useNewRowListener(tableName, (row) => onChange(row.id));

  const visibleRows = liveRows.filter((row) => !row.hidden);
  const rows = value ? listUnique([...visibleRows, tables[tableName][value]]) : visibleRows;
  const options =
    tableName === 'teams' ? buildTeamOptions(rows, tables) : buildItemOptions(rows, t);

  const addAction = {
    label: t(`add.${tableName}`),
    onPress: () => navigation.push(FORM_ROUTES[tableName], { tableName }),
  };
  return (
    <SelectField
      options={options}
      value={value}
      addAction={addAction}
      onChange={onChange}
      {...fieldProps}
    />
  );
}
