import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import {
  ActionButton,
  CardList,
  Row,
  RowMenu,
  Screen,
  useAsyncAction,
  useI18n,
  useToday,
} from '../../components';
import {
  filterByQuery,
  filterEntries,
  formatDate,
  formatGymnastName,
  groupEntriesByStatus,
  joinDetails,
} from '../../domain';
import { selectMeetSheet, shareMeetFile } from '../../redux';
import EntryFilters from './EntryFilters';
import EntryRow from './EntryRow';
import EventTiles from './EventTiles';
import LateEntryDialog from './LateEntryDialog';
import NoEntries from './NoEntries';

const NO_FILTERS = { status: 'all', teamId: null, levelId: null, query: '' };

function filterSheet(sheet, filters) {
  const scoredCount = sheet.scoredEntries.length;
  const isEveryoneScored = scoredCount > 0 && scoredCount === sheet.entries.length;
  const status = filters.status ?? (isEveryoneScored ? 'all' : 'unscored');
  const filteredEntries = filterEntries(sheet.entries, filters);
  const entriesByStatus = groupEntriesByStatus(
    sheet,
    filterByQuery(filteredEntries, filters.query, (entry) => formatGymnastName(entry.gymnast)),
  );
  return { status, filteredEntries, entriesByStatus, listedEntries: entriesByStatus[status] };
}

export default function MeetDetailScreen({ navigation, route }) {
  const { t, locale } = useI18n();
  const store = useStore();
  const today = useToday();
  const dispatch = useDispatch();
  const meetId = route.params.id;
  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  const { meet } = sheet;
  const hasScores = sheet.scoredEntries.length > 0;
  // A past meet is opened to read its results. Otherwise the status is null until one is chosen.
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    status: hasScores && meet.date < today ? 'all' : null,
  });
  const [isAddingEntry, setIsAddingEntry] = useState(false);

  const { teamId, levelId } = filters;
  const { status, filteredEntries, entriesByStatus, listedEntries } = filterSheet(sheet, filters);

  // Reads the store, because a handler that depended on `sheet` would re-render every row on a save.
  function openScoreEntry(gymnastId) {
    const entries = filterSheet(selectMeetSheet(store.getState(), meetId), filters).listedEntries;
    navigation.navigate('ScoreEntry', {
      meetId,
      gymnastId,
      gymnastIds: entries.map(({ id }) => id),
    });
  }

  const lateEntryAction = {
    icon: 'account-plus-outline',
    label: t('meetDetail.addLateEntry'),
    onPress: () => setIsAddingEntry(true),
  };
  const emailAction = {
    icon: 'email-outline',
    label: t('emailScores.title'),
    onPress: () => navigation.navigate('EmailScores', { meetIds: [meetId] }),
  };

  const sendMeet = useAsyncAction(() => dispatch(shareMeetFile(meetId)));
  const fileActions = [
    { icon: 'send-outline', label: t('sync.sendMeet'), onPress: sendMeet.run },
    {
      icon: 'sync',
      label: t('sync.mergeScores'),
      onPress: () => navigation.navigate('Sync', { picksFile: true }),
    },
  ];

  const header = (
    <>
      <Row wraps>
        <ActionButton
          grows
          emphasis="tonal"
          icon="table"
          label={t('report.title')}
          onPress={() => navigation.navigate('MeetReport', { meetId })}
        />
        <ActionButton
          grows
          emphasis="tonal"
          icon="trophy-outline"
          label={t('teamResults.title')}
          onPress={() => navigation.navigate('TeamResults', { meetId })}
        />
      </Row>
      <EventTiles
        sheet={sheet}
        entries={filteredEntries}
        onSelect={(eventId) =>
          navigation.navigate('EventScoring', { meetId, eventId, teamId, levelId })
        }
      />
      <EntryFilters
        entries={sheet.entries}
        entriesByStatus={entriesByStatus}
        filters={{ ...filters, status }}
        onChange={(changed) => setFilters({ ...filters, ...changed })}
      />
    </>
  );

  return (
    <Screen
      title={meet.name}
      subtitle={joinDetails([formatDate(meet.date, locale), meet.location])}
      actions={
        <RowMenu
          isInHeader
          tableName="meets"
          row={meet}
          extraActions={[lateEntryAction, emailAction, ...fileActions]}
        />
      }
    >
      <CardList
        hasInputs
        initialNumToRender={6}
        windowSize={3}
        sections={[{ id: 'entries', items: listedEntries }]}
        header={header}
        footer={<ActionButton emphasis="text" {...lateEntryAction} />}
        empty={
          <NoEntries
            entryCount={sheet.entries.length}
            matchCount={entriesByStatus.all.length}
            status={status}
            onShowAll={() => setFilters(NO_FILTERS)}
          />
        }
        renderItem={(entry) => <EntryRow entry={entry} onPress={openScoreEntry} />}
      />
      {isAddingEntry && <LateEntryDialog sheet={sheet} onDismiss={() => setIsAddingEntry(false)} />}
    </Screen>
  );
}
