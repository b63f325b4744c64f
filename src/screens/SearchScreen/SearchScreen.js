import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  CardList,
  EmptyState,
  ListRow,
  NoMatches,
  Screen,
  SearchField,
  useI18n,
} from '../../components';
import { querySearchIndex } from '../../domain';
import { selectSearchIndex } from '../../redux';
import { SPACING } from '../../theme';
import SearchResult from './SearchResult';

const DEBOUNCE_MS = 150;
// A common name would otherwise push the later groups out of sight.
const COLLAPSED_RESULT_COUNT = 6;

export default function SearchScreen() {
  const { t } = useI18n();
  const searchIndex = useSelector(selectSearchIndex);
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const [expandedTableName, setExpandedTableName] = useState(null);
  const [setQueryDebounced] = useState(() => debounce(setQuery, DEBOUNCE_MS));
  useEffect(() => setQueryDebounced.cancel, [setQueryDebounced]);

  function changeText(nextText) {
    setText(nextText);
    setExpandedTableName(null);
    setQueryDebounced(nextText.trim());
  }

  const resultsByTable = query ? querySearchIndex(searchIndex, query) : {};
  const sections = Object.entries(resultsByTable).map(([tableName, results]) => {
    const isCollapsed =
      results.length > COLLAPSED_RESULT_COUNT + 1 && tableName !== expandedTableName;
    return {
      id: tableName,
      title: t(`tables.${tableName}`),
      items: isCollapsed
        ? [...results.slice(0, COLLAPSED_RESULT_COUNT), { id: ':more', totalCount: results.length }]
        : results,
    };
  });

  const renderItem = (item, { id: tableName }) =>
    item.row ? (
      <SearchResult tableName={tableName} result={item} query={query} />
    ) : (
      <ListRow
        isDense
        icon="chevron-down"
        color="primary"
        title={t('search.showAll', { totalCount: item.totalCount })}
        onPress={() => setExpandedTableName(tableName)}
      />
    );

  const searchField = (
    <View style={styles.field}>
      <SearchField autoFocus label={t('search.placeholder')} value={text} onChange={changeText} />
    </View>
  );

  return (
    <Screen title={t('search.title')} headerContent={searchField}>
      <CardList
        hasInputs
        sections={sections}
        renderItem={renderItem}
        empty={
          query ? (
            <NoMatches query={query} />
          ) : (
            <EmptyState icon="magnify" message={t('search.prompt')} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
