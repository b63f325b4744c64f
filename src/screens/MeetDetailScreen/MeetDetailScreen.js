import { useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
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
  const isPast = meet.date < today;

  // Reads the store, because a handler that depended on `gymnasts` would re-render every row.
  function openScoreEntry(gymnastId) {
    const gymnastIds = selectListedGymnasts(store.getState(), meetId, filters).map(({ id }) => id);
    navigation.navigate('ScoreEntry', { meetId, gymnastId, gymnastIds });
  }

  const lateEntryAction = {
    icon: 'account-plus-outline',
    label: t('meetDetail.addLateEntry'),
    onPress: () => setIsAddingEntry(true),
  };

  const header = (
    <>
      {isNarrow && <MeetScore isInList meetId={meetId} teamId={teamId} />}
      <EventTiles page={{ meetId, teamId, levelId }} showsBest={isPast} />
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
        windowSize={3}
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
