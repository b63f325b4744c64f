import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';
import { Column, InputScrollView, useScrollProps } from '../layout';
import { SectionTitle } from '../text';
import CardCell from './CardCell';
import { listCells, VIRTUALIZATION_PROPS } from './listCells';

const renderInputScrollView = (scrollViewProps) => <InputScrollView {...scrollViewProps} />;

/**
 * A virtualized screen body with one card per section. `sections` is `[{ id, title?, items }]`,
 * each item has an `id`, and `renderItem(item, section)` draws its row.
 */
export default function CardList({
  sections,
  renderItem,
  header,
  footer,
  empty,
  hasInputs = false,
  ...listProps
}) {
  const scrollProps = useScrollProps();

  const renderCell = ({ item: { section, item, isFirst, isLast } }) => (
    <>
      {isFirst && section.title && <SectionTitle>{section.title}</SectionTitle>}
      <CardCell isFirst={isFirst} isLast={isLast} style={isLast && styles.lastCell}>
        {renderItem(item, section)}
      </CardCell>
    </>
  );

  return (
    <FlatList
      {...scrollProps}
      {...VIRTUALIZATION_PROPS}
      data={listCells(sections)}
      renderItem={renderCell}
      renderScrollComponent={hasInputs ? renderInputScrollView : undefined}
      ListHeaderComponent={header && <Column style={styles.spaced}>{header}</Column>}
      ListFooterComponent={footer && <Column>{footer}</Column>}
      ListEmptyComponent={empty}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  lastCell: { marginBottom: SPACING.md },
  spaced: { paddingBottom: SPACING.md },
});
