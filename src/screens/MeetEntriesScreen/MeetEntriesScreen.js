import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  Caption,
  EmptyState,
  HeaderAction,
  NoMatches,
  Row,
  Screen,
  ScrollBody,
  SearchField,
  useI18n,
  useTables,
} from '../../components';
import {
  filterByQuery,
  formatGymnastName,
  groupEntriesByDivision,
  joinDetails,
} from '../../domain';
import { assignEntryFields, selectMeetSheet } from '../../redux';
import EntryList from './EntryList';
import NumberDialog from './NumberDialog';
import NumberEveryoneDialog from './NumberEveryoneDialog';
import SelectionActions from './SelectionActions';
import SplitLevelDialog from './SplitLevelDialog';

const getSearchText = (entry) => joinDetails([entry.number, formatGymnastName(entry.gymnast)]);

export default function MeetEntriesScreen({ navigation, route }) {
  const { meetId } = route.params;
  const { t } = useI18n();
  const dispatch = useDispatch();
  const tables = useTables('levels');
  const { meet, entries } = useSelector((state) => selectMeetSheet(state, meetId));
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const [openDialog, setOpenDialog] = useState(null);
  const [numberedEntry, setNumberedEntry] = useState(null);

  const importAction = {
    label: t('csv.importTitle'),
    onPress: () => navigation.navigate('ImportCsv', { meetId }),
  };
  if (entries.length === 0) {
    return (
      <Screen title={t('entries.title')} subtitle={meet.name}>
        <ScrollBody>
          <EmptyState
            icon="account-group-outline"
            message={t('entries.empty')}
            action={importAction}
          />
        </ScrollBody>
      </Screen>
    );
  }

  const selection = new Set(selectedIds);
  const selectedEntries = entries.filter((entry) => selection.has(entry.id));
  const hasSelection = selectedEntries.length > 0;

  function assignFields(fieldsByGymnastId) {
    dispatch(assignEntryFields(meetId, fieldsByGymnastId));
  }

  function assignToSelection(fieldsByGymnastId) {
    assignFields(fieldsByGymnastId);
    setSelectedIds([]);
  }

  const dialogProps = { entries, onAssign: assignFields, onDismiss: () => setOpenDialog(null) };
  const header = (
    <>
      <Row wraps>
        <ActionButton
          grows
          emphasis="tonal"
          label={t('entries.split')}
          onPress={() => setOpenDialog('split')}
        />
        <ActionButton
          grows
          emphasis="tonal"
          label={t('entries.numberEveryone')}
          onPress={() => setOpenDialog('numbers')}
        />
      </Row>
      <SearchField label={t('entries.search')} value={query} onChange={setQuery} />
      <Caption>{t('entries.selectHint')}</Caption>
    </>
  );

  return (
    <Screen
      title={
        hasSelection
          ? t('entries.selectedCount', { count: selectedEntries.length })
          : t('entries.title')
      }
      subtitle={meet.name}
      actions={
        hasSelection ? (
          <HeaderAction
            icon="close"
            label={t('common.selectNone')}
            onPress={() => setSelectedIds([])}
          />
        ) : (
          <HeaderAction icon="file-import-outline" {...importAction} />
        )
      }
      footer={
        hasSelection && (
          <SelectionActions
            entries={entries}
            selectedEntries={selectedEntries}
            onAssign={assignToSelection}
          />
        )
      }
    >
      <EntryList
        groups={groupEntriesByDivision(filterByQuery(entries, query, getSearchText), tables)}
        selection={selection}
        header={header}
        empty={<NoMatches query={query} />}
        onSelectionChange={setSelectedIds}
        onNumberPress={setNumberedEntry}
      />
      {openDialog === 'split' && <SplitLevelDialog {...dialogProps} />}
      {openDialog === 'numbers' && <NumberEveryoneDialog {...dialogProps} />}
      {numberedEntry && (
        <NumberDialog
          {...dialogProps}
          entry={numberedEntry}
          onDismiss={() => setNumberedEntry(null)}
        />
      )}
    </Screen>
  );
}
