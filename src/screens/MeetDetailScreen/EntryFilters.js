import { StyleSheet } from 'react-native';
import {
  Caption,
  LevelFilter,
  Row,
  SearchField,
  Segments,
  TeamFilter,
  useI18n,
} from '../../components';
import { SPACING } from '../../theme';

const MIN_SEARCHABLE_ENTRY_COUNT = 16;

/** `filters` is `{ status, teamId, levelId, query }`. `onChange` receives the changed fields. */
export default function EntryFilters({ entries, entriesByStatus, filters, onChange }) {
  const { t } = useI18n();
  const statusOptions = Object.entries(entriesByStatus).map(([status, { length }]) => ({
    value: status,
    label: `${t(`meetDetail.statuses.${status}`)} ${length}`,
  }));

  return (
    <>
      <Row style={styles.chips}>
        <Caption role="heading" variant="titleSmall" numberOfLines={1} style={styles.title}>
          {t('tables.gymnasts')}
        </Caption>
        <TeamFilter
          entries={entries}
          value={filters.teamId}
          onChange={(teamId) => onChange({ teamId })}
        />
        <LevelFilter
          entries={entries}
          value={filters.levelId}
          onChange={(levelId) => onChange({ levelId })}
        />
      </Row>
      {(entries.length >= MIN_SEARCHABLE_ENTRY_COUNT || filters.query !== '') && (
        <SearchField
          label={t('filters.byName')}
          value={filters.query}
          onChange={(query) => onChange({ query })}
        />
      )}
      <Segments
        label={t('common.show')}
        options={statusOptions}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginVertical: -SPACING.xs, gap: SPACING.xs },
  title: { flexGrow: 1, flexShrink: 0, paddingLeft: SPACING.xs },
});
