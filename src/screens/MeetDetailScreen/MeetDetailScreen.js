import { useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import {
  ActionButton,
  CardList,
  Screen,
  useI18n,
  useIsNarrow,
  useRow,
  useToday,
} from '../../components';
import { formatDate, joinDetails } from '../../domain';
import { selectMeetSheet } from '../../redux';
import EntryFilters from './EntryFilters';
import { getInitialFilters, NO_FILTERS, selectListedGymnasts } from './entryList';
import EntryRow from './EntryRow';
import EventTiles from './EventTiles';
import LateEntryDialog from './LateEntryDialog';
import MeetMenu from './MeetMenu';
import MeetScore from './MeetScore';
import MeetTiles from './MeetTiles';
import NoEntries from './NoEntries';
import RosterlessTeams from './RosterlessTeams';
import useTilePrefetch from './useTilePrefetch';

/** Each part subscribes to what it shows, so that a save renders only what it changed. */
export default function MeetDetailScreen({ navigation, route }) {
  const meetId = route.params.id;
  const { t, locale } = useI18n();
  const store = useStore();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const meet = useRow('meets', meetId);
  const [filters, setFilters] = useState(() =>
    getInitialFilters(selectMeetSheet(store.getState(), meetId), today),
  );
  const gymnasts = useSelector(
    (state) => selectListedGymnasts(state, meetId, filters),
    shallowEqual,
  );
  const [isAddingEntry, setIsAddingEntry] = useState(false);
  const { teamId, levelId } = filters;
  const page = { meetId, teamId, levelId };
  const isPast = meet.date < today;
  useTilePrefetch(page);

  // A handler whose identity changed would re-render every row.
  const openScoreEntry = useLatestCallback((gymnastId) =>
    navigation.navigate('ScoreEntry', {
      meetId,
      gymnastId,
      gymnastIds: gymnasts.map(({ id }) => id),
    }),
  );

  const lateEntryAction = {
    icon: 'account-plus-outline',
    label: t('meetDetail.addLateEntry'),
    onPress: () => setIsAddingEntry(true),
  };

  const header = (
    <>
      {isNarrow && <MeetScore isInList meetId={meetId} teamId={teamId} />}
      <EventTiles page={page} showsBest={isPast} />
      <MeetTiles meet={meet} />
      <RosterlessTeams meetId={meetId} />
      <EntryFilters
        meet={meet}
        filters={filters}
        onChange={(changed) => setFilters({ ...filters, ...changed })}
      />
    </>
  );

  return (
    <Screen
      title={meet.name}
      subtitle={joinDetails([formatDate(meet.date, locale), meet.location])}
      actions={<MeetMenu meet={meet} isPast={isPast} lateEntryAction={lateEntryAction} />}
      // A fixed score leaves too little room on a narrow screen, or above the keyboard.
      headerContent={
        !isNarrow && filters.query === '' && <MeetScore meetId={meetId} teamId={teamId} />
      }
    >
      <CardList
        hasInputs
        initialNumToRender={4}
        // Every mounted row adds to the time that returning from a save takes.
        windowSize={2}
        sections={[{ id: 'entries', items: gymnasts }]}
        header={header}
        footer={<ActionButton emphasis="text" {...lateEntryAction} />}
        empty={
          <NoEntries meetId={meetId} filters={filters} onShowAll={() => setFilters(NO_FILTERS)} />
        }
        renderItem={(gymnast) => (
          <EntryRow meet={meet} gymnastId={gymnast.id} onPress={openScoreEntry} />
        )}
      />
      {isAddingEntry && (
        <LateEntryDialog
          meetId={meetId}
          isPast={isPast}
          onDismiss={() => setIsAddingEntry(false)}
        />
      )}
    </Screen>
  );
}
