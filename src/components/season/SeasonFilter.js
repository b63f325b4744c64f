import { useSelector } from 'react-redux';
import { formatSeason } from '../../domain';
import { selectSeasonStartMonth } from '../../redux';
import { SelectChip } from '../pickers';
import { useI18n } from '../ui';

/** Picks one of `seasonYears` or, with `offersAll`, null. It is not shown for a single season. */
export default function SeasonFilter({ seasonYears, offersAll = false, value, onChange }) {
  const { t } = useI18n();
  const startMonth = useSelector(selectSeasonStartMonth);
  const formatLabel = (year) => (year === null ? t('season.all') : formatSeason(year, startMonth));
  const years = offersAll ? [null, ...seasonYears] : seasonYears;
  if (seasonYears.length < 2) return null;
  return (
    <SelectChip
      title={t('season.choose')}
      label={formatLabel(value)}
      getOptions={() => years.map((year) => ({ value: year, label: formatLabel(year) }))}
      value={value}
      onChange={onChange}
    />
  );
}
