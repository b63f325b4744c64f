import { StyleSheet } from 'react-native';
import { ActionButton, Caption, ListRow, TABLE_ICONS } from '../../components';
import {
  countUserRows,
  describeRow,
  formatRowCounts,
  groupChangedRows,
  listChangedValues,
  listRecordedValues,
} from '../../domain';
import { SPACING } from '../../theme';

/** An added, changed or removed row. `note` is a last line. */
export function ChangeRow({ change, display, note, action }) {
  const { title, context } = describeRow(change.tableName, change.row, display);
  const values = change.previousRow
    ? listChangedValues(change, display)
    : listRecordedValues(change, display);
  const lines = [...values, note].filter(Boolean);
  const description = (
    <>
      <Caption>{context}</Caption>
      {lines.map((line) => (
        <Caption key={line} color="onSurface">
          {line}
        </Caption>
      ))}
    </>
  );

  return (
    <ListRow
      icon={TABLE_ICONS[change.tableName] ?? TABLE_ICONS.scores}
      title={title}
      description={description}
      action={action}
    />
  );
}

export function RemovalRow({ removal, display, isKept, onToggle }) {
  const { t } = display;
  const counts = formatRowCounts(countUserRows(groupChangedRows(removal.dependents)), t);
  const label = t(isKept ? 'merge.kept' : 'merge.keep');
  const { title } = describeRow(removal.tableName, removal.row, display);

  return (
    <ChangeRow
      change={removal}
      display={display}
      note={counts && t('merge.withDependents', { counts })}
      action={
        <ActionButton
          compact
          emphasis={isKept ? 'tonal' : 'text'}
          icon={isKept ? 'check' : undefined}
          label={label}
          accessibilityLabel={`${label}, ${title}`}
          style={styles.keep}
          onPress={onToggle}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  keep: { minWidth: 72, marginHorizontal: SPACING.sm },
});
