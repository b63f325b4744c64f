import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconAction,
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
export default function EntryFilters({ entries, entriesByStatus, hasNumbers, filters, onChange }) {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const statusOptions = Object.entries(entriesByStatus).map(([status, { length }]) => ({
    value: status,
    label: `${t(`meetDetail.statuses.${status}`)} ${length}`,
  }));
  const isSearchable =
    entries.length >= MIN_SEARCHABLE_ENTRY_COUNT || hasNumbers || filters.query !== '';
  const hasChoice = entries.some(
    ({ teamId, levelId }) => teamId !== entries[0].teamId || levelId !== entries[0].levelId,
  );

  // Collapsing clears the filters, so that none applies unseen.
  function toggleFilters() {
    if (isExpanded) onChange({ teamId: null, levelId: null });
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      {isSearchable && (
        <SearchField
          label={t(hasNumbers ? 'entries.search' : 'filters.byName')}
          value={filters.query}
          onChange={(query) => onChange({ query })}
        />
      )}
      <Row style={styles.statusRow}>
        <View style={styles.segments}>
          <Segments
            label={t('common.show')}
            options={statusOptions}
            value={filters.status}
            onChange={(status) => onChange({ status })}
          />
        </View>
        {(hasChoice || isExpanded) && (
          <IconAction
            icon={isExpanded ? 'filter-variant-remove' : 'filter-variant'}
            color={isExpanded ? 'onPrimaryContainer' : 'primary'}
            isTonal={isExpanded}
            label={t(isExpanded ? 'filters.clear' : 'filters.show')}
            onPress={toggleFilters}
          />
        )}
      </Row>
      {isExpanded && (
        <Row style={styles.chips}>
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
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: { gap: SPACING.xs },
  segments: { flex: 1 },
  chips: { marginVertical: -SPACING.xs },
});
