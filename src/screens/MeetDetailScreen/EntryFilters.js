import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import {
  IconAction,
  LevelFilter,
  Row,
  SearchField,
  Segments,
  TeamFilter,
  useI18n,
} from '../../components';
import { mapValues } from '../../domain';
import { selectMeetSheet } from '../../redux';
import { SPACING } from '../../theme';
import { selectFilteredEntries } from './entryList';

const MIN_SEARCHABLE_ENTRY_COUNT = 16;

function StatusSegments({ meetId, filters, onChange }) {
  const { t } = useI18n();
  const status = useSelector((state) => selectFilteredEntries(state, meetId, filters).status);
  const counts = useSelector(
    (state) =>
      mapValues(
        selectFilteredEntries(state, meetId, filters).entriesByStatus,
        ({ length }) => length,
      ),
    shallowEqual,
  );
  const options = Object.entries(counts).map(([value, count]) => ({
    value,
    label: `${t(`meetDetail.statuses.${value}`)} ${count}`,
  }));
  return <Segments label={t('common.show')} options={options} value={status} onChange={onChange} />;
}

/** `filters` is `{ status, teamId, levelId, query }`. `onChange` receives the changed fields. */
export default function EntryFilters({ meet, filters, onChange }) {
  const { t } = useI18n();
  const { entries } = useSelector((state) => selectMeetSheet(state, meet.id));
  const [isExpanded, setIsExpanded] = useState(false);
  if (entries.length < 2) return null;

  const hasNumbers = Boolean(meet.isHosted) && entries.some((entry) => entry.number);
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
          <StatusSegments
            meetId={meet.id}
            filters={filters}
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
