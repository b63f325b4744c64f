import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import {
  AppIcon,
  CardList,
  EventScores,
  GymnastRow,
  MeetRow,
  NoScoresYet,
  TotalScore,
  useI18n,
} from '../../components';
import { filterEntries, listColumnEvents, sortRows } from '../../domain';
import { selectEntry, selectEvents, selectGymnast } from '../../redux';

const selectEntries = (state, { meet, gymnasts }) =>
  sortRows(
    'gymnasts',
    gymnasts.map(({ id }) => selectGymnast(state, id)),
  ).map(({ id }) => selectEntry(state, meet.id, id));

/** One card per meet of `participation`. The open one lists the scores of its gymnasts. */
export default function TeamScoresList({ participation }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [openMeetId, setOpenMeetId] = useState(participation[0]?.meet.id);
  const events = useSelector(selectEvents);
  const openItem = participation.find(({ meet }) => meet.id === openMeetId);
  const openEntries = useSelector(
    (state) => (openItem ? selectEntries(state, openItem) : []),
    shallowEqual,
  );

  const sections = participation.map(({ meet, gymnasts }) => {
    const heading = { id: meet.id, meet, gymnastCount: gymnasts.length };
    return { id: meet.id, items: meet.id === openMeetId ? [heading, ...openEntries] : [heading] };
  });

  function renderHeading({ meet, gymnastCount }) {
    const isOpen = meet.id === openMeetId;
    return (
      <MeetRow
        meet={meet}
        details={[t('counts.gymnasts', { count: gymnastCount })]}
        aria-expanded={isOpen}
        trailing={
          <AppIcon name={isOpen ? 'chevron-up' : 'chevron-down'} color="onSurfaceVariant" />
        }
        onPress={() => setOpenMeetId(isOpen ? null : meet.id)}
      />
    );
  }

  const renderEntry = (entry) => (
    <GymnastRow
      gymnast={entry.gymnast}
      affiliation={entry}
      leading={null}
      trailing={<TotalScore {...entry.allAround} />}
      onPress={() => navigation.navigate('ScoreEntry', { meetId: openMeetId, gymnastId: entry.id })}
    >
      <EventScores
        entry={entry}
        events={listColumnEvents(
          filterEntries(openEntries, { gender: entry.gymnast.gender }),
          events,
        )}
      />
    </GymnastRow>
  );

  return (
    <CardList
      sections={sections}

      renderItem={(item) => (item.meet ? renderHeading(item) : renderEntry(item))}
      empty={<NoScoresYet />}
    />
  );
}
