import { EACH_GROUP, formatItemName, hasMixedLevels, listEntryLevels } from '../../domain';
import { useTables } from '../hooks';
import { useI18n } from '../ui';
import { buildItemOptions } from './options';
import SelectChip from './SelectChip';

/**
 * Offers the levels of `entries`, and with `offersEachGroup` also EACH_GROUP. A null `value` is all
 * levels. It is not shown if there is nothing to choose.
 */
export default function LevelFilter({ entries, offersEachGroup = false, value, onChange }) {
  const { t } = useI18n();
  const tables = useTables('levels');
  const allLevels = { value: null, label: t('filters.allLevels') };
  const fixedOptions = offersEachGroup
    ? [allLevels, { value: EACH_GROUP, label: t('filters.eachGroup') }]
    : [allLevels];
  const hasChoice =
    hasMixedLevels(entries) || (offersEachGroup && entries.some((entry) => entry.division));
  if (!hasChoice && (value === null || value === EACH_GROUP)) return null;

  return (
    <SelectChip
      title={t('filters.byLevel')}
      label={
        fixedOptions.find((option) => option.value === value)?.label ??
        formatItemName(tables.levels[value], t)
      }
      getOptions={() => [...fixedOptions, ...buildItemOptions(listEntryLevels(entries, tables), t)]}
      value={value}
      onChange={onChange}
    />
  );
}
