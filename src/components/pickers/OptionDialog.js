import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { filterByQuery } from '../../domain';
import { SPACING } from '../../theme';
import { AddRow, AppDialog, CheckRow, NoMatches, SearchField, useI18n } from '../ui';

const MIN_SEARCHABLE_OPTION_COUNT = 20;

// The query lives inside the portal, which updates a frame after its parent and would drop keys.
function OptionList({ options, value, isSearchable, onSelect }) {
  const { t } = useI18n();
  const [query, setQuery] = useState('');
  return (
    <>
      {isSearchable && (
        <View style={styles.control}>
          <SearchField label={t('search.title')} value={query} onChange={setQuery} />
        </View>
      )}
      <Dialog.ScrollArea style={styles.scrollArea}>
        <FlatList
          persistentScrollbar
          data={filterByQuery(options, query, (option) => option.label)}
          keyExtractor={(option) => String(option.value)}
          initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          ListEmptyComponent={query !== '' && <NoMatches query={query} hasIcon={false} />}
          renderItem={({ item }) => (
            <CheckRow
              isDense
              wraps
              role="radio"
              title={item.label}
              description={item.description}
              isChecked={item.value === value}
              onPress={() => onSelect(item.value)}
            />
          )}
        />
      </Dialog.ScrollArea>
    </>
  );
}

/** Picks one of `options`. `addAction` (`{ label, onPress }`) offers to create a missing one. */
export default function OptionDialog({
  title,
  options,
  value,
  isSearchable,
  addAction,
  closesOnChange = true,
  onChange,
  onDismiss,
  children,
}) {
  const { t } = useI18n();

  function selectOption(selectedValue) {
    if (closesOnChange) onDismiss();
    onChange(selectedValue);
  }

  function addOption() {
    onDismiss();
    addAction.onPress();
  }

  const list = (
    <>
      <OptionList
        options={options}
        value={value}
        isSearchable={isSearchable ?? options.length >= MIN_SEARCHABLE_OPTION_COUNT}
        onSelect={selectOption}
      />
      {addAction && <AddRow label={addAction.label} onPress={addOption} />}
    </>
  );

  return (
    <AppDialog title={title} list={list} dismissLabel={t('common.close')} onDismiss={onDismiss}>
      {children && <View style={styles.control}>{children}</View>}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  scrollArea: { flexGrow: 0, marginBottom: 0, paddingHorizontal: 0 },
  list: { flexGrow: 0 },
});
