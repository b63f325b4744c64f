import { useState } from 'react';
import { Segments, SelectChip, useI18n, useTables } from '../../components';
import {
  ALL_AROUND,
  createSort,
  formatColumnName,
  formatDistinctEventName,
  listReportEvents,
  NAME_COLUMN,
} from '../../domain';

export default function SortChip({ report, sort, onChange }) {
  const { t } = useI18n();
  const tables = useTables('events');
  const [directedSort, setDirectedSort] = useState(null);
  const events = listReportEvents(report);
  const options = [
    ...[ALL_AROUND, NAME_COLUMN].map((value) => ({
      value,
      label: formatColumnName(value, { tables, t }),
    })),
    ...events.map((event) => ({
      value: event.id,
      label: formatDistinctEventName(event, events, t),
    })),
  ];
  const directionOptions = [
    { value: true, label: t('report.descending') },
    { value: false, label: t('report.ascending') },
  ];
  // A filter can remove the sorted event, in which case the report falls back to All Around.
  const { value: columnId, label } =
    options.find(({ value }) => value === sort.columnId) ?? options[0];

  function changeDirection(isDescending) {
    const nextSort = { columnId, isDescending };
    setDirectedSort(nextSort);
    onChange(nextSort);
  }

  // A direction that the user has just picked beats the new column's usual one.
  function changeColumn(value) {
    const keepsDirection = sort === directedSort || value === sort.columnId;
    onChange(keepsDirection ? { ...sort, columnId: value } : createSort(value));
  }

  return (
    <SelectChip
      title={t('report.sortBy')}
      icon={sort.isDescending ? 'sort-variant' : 'sort-reverse-variant'}
      label={label}
      getOptions={() => options}
      value={columnId}
      onChange={changeColumn}
    >
      <Segments
        label={t('report.direction')}
        options={directionOptions}
        value={sort.isDescending}
        onChange={changeDirection}
      />
    </SelectChip>
  );
}
