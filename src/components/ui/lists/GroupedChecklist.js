import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import CardList from './CardList';
import CheckRow from './CheckRow';

function getCheckState(items, selection) {
  const selectedCount = items.filter((item) => selection.has(item.id)).length;
  if (selectedCount === 0) return false;
  return selectedCount === items.length ? true : 'mixed';
}

/**
 * A multi-select screen body. `groups` is `[{ id, title, description?, items }]`, and each item is
 * `{ id, title, description?, isLocked? }`. A group's row toggles its items; a group without items
 * is selected by its own id. Other props go to CardList.
 */
export default function GroupedChecklist({ groups, selectedIds, onChange, ...listProps }) {
  const selection = new Set(selectedIds);

  function toggleItems(items) {
    const shouldSelect = getCheckState(items, selection) !== true;
    const nextSelection = new Set(selection);
    for (const { id, isLocked } of items) {
      if (shouldSelect) nextSelection.add(id);
      else if (!isLocked) nextSelection.delete(id);
    }
    onChange([...nextSelection]);
  }

  function renderRow(row) {
    const items = row.items?.length > 0 ? row.items : [row];
    return (
      <CheckRow
        isDense
        wraps={row.isLocked}
        title={row.title}
        description={row.description}
        isChecked={getCheckState(items, selection)}
        disabled={items.every((item) => item.isLocked)}
        style={!row.items && styles.indented}
        onPress={() => toggleItems(items)}
      />
    );
  }

  const sections = groups.map((group) => ({ id: group.id, items: [group, ...group.items] }));
  return <CardList sections={sections} renderItem={renderRow} {...listProps} />;
}

const styles = StyleSheet.create({
  indented: { paddingLeft: SPACING.xxl },
});
