import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  GroupedChecklist,
  NoMatches,
  Row,
  SearchField,
  TeamFilter,
  useI18n,
  useTables,
} from '../../components';
import {
  filterByQuery,
  filterEntries,
  formatGymnastName,
  formatTeamAndLevel,
  listParticipantIds,
} from '../../domain';
import { selectGymnasts, selectParticipation } from '../../redux';

const NO_FILTERS = { teamId: null, query: '' };

function buildGymnastItems(gymnasts, participation, tables, t) {
  const participantIds = new Set(listParticipantIds(participation));
  return gymnasts
    .filter((gymnast) => participantIds.has(gymnast.id))
    .map((gymnast) => ({
      id: gymnast.id,
      teamId: gymnast.teamId,
      title: formatGymnastName(gymnast),
      description: formatTeamAndLevel(gymnast, tables, t),
    }));
}

/** Lists the gymnasts who have a score in any meet. `onChange` also receives the listed ids. */
export default function GymnastPicker({ header, onChange, ...checklistProps }) {
  const { t } = useI18n();
  const tables = useTables('teams', 'schools', 'levels');
  const allGymnasts = useSelector(selectGymnasts);
  const participation = useSelector(selectParticipation);
  const [filters, setFilters] = useState(NO_FILTERS);

  const gymnasts = buildGymnastItems(allGymnasts, participation, tables, t);
  const items = filterByQuery(
    filterEntries(gymnasts, filters),
    filters.query,
    (item) => item.title,
  );

  return (
    <GroupedChecklist
      {...checklistProps}
      hasInputs
      onChange={(ids) =>
        onChange(
          ids,
          items.map((item) => item.id),
        )
      }
      groups={items.length > 0 ? [{ id: ':all', title: t('common.selectAll'), items }] : []}
      header={
        <>
          {header}
          <Row>
            <View style={styles.search}>
              <SearchField
                label={t('search.title')}
                value={filters.query}
                onChange={(query) => setFilters({ ...filters, query })}
              />
            </View>
            <TeamFilter
              entries={gymnasts}
              value={filters.teamId}
              onChange={(teamId) => setFilters({ ...filters, teamId })}
            />
          </Row>
        </>
      }
      empty={<NoMatches onShowAll={() => setFilters(NO_FILTERS)} />}
    />
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, minWidth: 150 },
});
