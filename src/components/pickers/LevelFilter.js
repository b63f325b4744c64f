import { formatItemName, listEntryLevels } from '../../domain';
import { useTables } from '../hooks';
import { useI18n } from '../ui';
import { buildItemOptions } from './options';
import SelectChip from './SelectChip';

/** Offers the levels of `entries`. A null `value` is all levels. */
export default function LevelFilter({ entries, value, onChange }) {
  const { t } = useI18n();
  const tables = useTables('levels');
  const allLevels = { value: null, label: t('filters.allLevels') };
  return (
    <SelectChip
      title={t('filters.byLevel')}
      label={value ? formatItemName(tables.levels[value], t) : allLevels.label}
      getOptions={() => [allLevels, ...buildItemOptions(listEntryLevels(entries, tables), t)]}
      value={value}
      onChange={onChange}
    />
  );
}
