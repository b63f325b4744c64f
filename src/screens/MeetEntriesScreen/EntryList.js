import { StyleSheet } from 'react-native';
import {
  CardList,
  CheckRow,
  NameText,
  OptionChip,
  Row,
  Tag,
  useAffiliationTables,
  useI18n,
  useTables,
} from '../../components';
import {
  formatEntryNumber,
  formatGroupName,
  formatGymnastName,
  formatTeamInLevel,
  joinDetails,
} from '../../domain';
import { SPACING, TOUCH_TARGET } from '../../theme';

function GroupRow({ group, ...rowProps }) {
  const { t } = useI18n();
  const tables = useTables('levels');
  return (
    <CheckRow
      color="primary"
      title={formatGroupName(group, { tables, t })}
      description={joinDetails([
        t(`genders.${group.gender}`),
        t('counts.gymnasts', { count: group.entries.length }),
      ])}
      {...rowProps}
    />
  );
}

function EntryRow({ entry, onNumberPress, ...rowProps }) {
  const { t } = useI18n();
  const tables = useAffiliationTables(entry);
  const name = formatGymnastName(entry.gymnast);
  const numberLabel = formatEntryNumber(entry) ?? '#';
  return (
    <CheckRow
      title={name}
      description={
        <>
          <NameText color="onSurfaceVariant">
            {joinDetails([entry.gymnast.birthYear, formatTeamInLevel(entry, tables, t)])}
          </NameText>
          {entry.isAbsent && (
            <Row>
              <Tag tone="warning" label={t('entries.absent')} />
            </Row>
          )}
        </>
      }
      action={
        <OptionChip
          role="button"
          label={numberLabel}
          aria-label={`${numberLabel}, ${t('entries.numberFor', { name })}`}
          style={styles.number}
          onPress={() => onNumberPress(entry)}
        />
      }
      {...rowProps}
    />
  );
}

/** One card per group, whose first row selects all of it. `selection` is a Set of gymnast ids. */
export default function EntryList({
  groups,
  selection,
  onSelectionChange,
  onNumberPress,
  ...listProps
}) {
  const isSelected = (entry) => selection.has(entry.id);
  const getCheckState = (entries) =>
    entries.every(isSelected) || (entries.some(isSelected) && 'mixed');

  function toggleEntries(entries) {
    const ids = new Set(entries.map((entry) => entry.id));
    const otherIds = [...selection].filter((id) => !ids.has(id));
    onSelectionChange(entries.every(isSelected) ? otherIds : [...otherIds, ...ids]);
  }

  const getRowProps = (entries) => ({
    isChecked: getCheckState(entries),
    onPress: () => toggleEntries(entries),
  });

  const renderItem = (item) =>
    item.entries ? (
      <GroupRow group={item} {...getRowProps(item.entries)} />
    ) : (
      <EntryRow entry={item} onNumberPress={onNumberPress} {...getRowProps([item])} />
    );

  const sections = groups.map((group) => ({
    id: group.key,
    items: [{ ...group, id: group.key }, ...group.entries],
  }));
  return (
    <CardList
      hasInputs
      initialNumToRender={6}
      sections={sections}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: TOUCH_TARGET, marginHorizontal: SPACING.sm },
});
