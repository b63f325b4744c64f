import { listEntryLevels } from '../../domain';
import useDisplay from '../hooks/useDisplay';
import { buildItemOptions } from './options';
import SelectChip from './SelectChip';

/** Offers the levels of `entries`. A null `value` is all levels. */
export default function LevelFilter({ entries, value, onChange }) {
  const { tables, t } = useDisplay();
  // The selected level stays listed after its last entry is gone.
  const levels = listEntryLevels(value ? [...entries, { levelId: value }] : entries, tables);
  const options = [{ value: null, label: t('filters.allLevels') }, ...buildItemOptions(levels, t)];
  return (
    <SelectChip title={t('filters.byLevel')} options={options} value={value} onChange={onChange} />
  );
}
