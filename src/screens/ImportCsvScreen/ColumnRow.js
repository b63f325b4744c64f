import { useI18n } from '../../components';
import { createEventFinder, createEventReference, getRoleKey } from '../../domain';
import { buildRoleOptions, formatRole } from './roleOptions';
import SelectRow from './SelectRow';
import { createTextOption } from './textOption';

/** One column of the file, with its first value and its `role`, which is one of `roles`. */
export default function ColumnRow({ column, role, roles, tables, onChange }) {
  const { t } = useI18n();
  const getOptions = () => buildRoleOptions(roles, tables, t);

  function addEvent(name) {
    const event = createEventFinder(tables).findByName(name) ?? createEventReference(name);
    onChange({ field: 'eventScore', event });
  }

  return (
    <SelectRow
      title={column.header}
      description={column.example}
      label={formatRole(role, t)}
      isActive={role !== null}
      value={getRoleKey(role)}
      getOptions={getOptions}
      textOption={{ ...createTextOption('events', addEvent, t), initialText: column.header }}
      onChange={(value) => onChange(getOptions().find((option) => option.value === value).role)}
    />
  );
}
