import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { ActionButton, CardList, Screen, useI18n, useToday } from '../../components';
import {
  countPendingRoutines,
  formatDate,
  formatEventShortName,
  isInLineup,
  isMeetInProgress,
  joinDetails,
  listPendingRoutines,
} from '../../domain';
import { selectMeetSheet } from '../../redux';
import EntryFilters from './EntryFilters';
import { filterSheet, NO_FILTERS } from './entryList';
import EntryRow from './EntryRow';
import EventTiles from './EventTiles';
import LateEntryDialog from './LateEntryDialog';
import MeetMenu from './MeetMenu';
import MeetScore from './MeetScore';
import MeetTiles from './MeetTiles';
import NoEntries from './NoEntries';
import RosterlessTeams from './RosterlessTeams';

/** "Beam, Floor": the line-ups in which `entry` is still to go. */
const formatPendingLineups = (entry, sheet, t) =>
  listPendingRoutines(entry, sheet)
    .filter(isInLineup)
    .map(({ event }) => formatEventShortName(event, t))
    .join(', ');

export default function MeetDetailScreen({ navigation, route }) {
  const meetId = route.params.id;
  const { t, locale } = useI18n();
  const store = useStore();
  const today = useToday();
  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  const { meet } = sheet;
  const isPast = meet.date < today;
  const hasScores = sheet.scoredEntries.length > 0;
  // A finished meet is opened to read its results.
  const [filters, setFilters] = useState(() => ({
    ...NO_FILTERS,
    status: hasScores && !isMeetInProgress(sheet, today) ? 'all' : null,
  }));
  const [isAddingEntry, setIsAddingEntry] = useState(false);

  const { teamId, levelId } = filters;
  const { status, entriesByStatus, listedEntries } = filterSheet(sheet, filters);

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

  const header = (
    <>
      <EventTiles
        sheet={sheet}
        filters={{ teamId, levelId }}
        showsBest={isPast}
        onSelect={(eventId) =>
          navigation.navigate('EventScoring', { meetId, eventId, teamId, levelId })
        }
      />
      <MeetTiles meet={meet} entryCount={sheet.entries.length} />
      <RosterlessTeams sheet={sheet} />
      {sheet.entries.length > 1 && (
        <EntryFilters
          entries={sheet.entries}
          entriesByStatus={entriesByStatus}
          hasNumbers={Boolean(meet.isHosted) && sheet.entries.some((entry) => entry.number)}
          filters={{ ...filters, status }}
          onChange={(changed) => setFilters({ ...filters, ...changed })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={meet.name}
      subtitle={joinDetails([formatDate(meet.date, locale), meet.location])}
      actions={
        <MeetMenu
          meet={meet}
          pendingCount={hasScores && !isPast ? countPendingRoutines(sheet) : 0}
          lateEntryAction={lateEntryAction}
        />
      }
      // With the keyboard open, a small phone has no room for both the score and the matches.
      headerContent={filters.query === '' && <MeetScore meetId={meetId} teamId={teamId} />}
    >
      <CardList
        hasInputs
        initialNumToRender={4}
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
        renderItem={(entry) => (
          <EntryRow
            entry={entry}
            meet={meet}
            detail={formatPendingLineups(entry, sheet, t)}
            onPress={openScoreEntry}
          />
        )}
      />
      {isAddingEntry && (
        <LateEntryDialog sheet={sheet} isPast={isPast} onDismiss={() => setIsAddingEntry(false)} />
      )}
    </Screen>
  );
}
