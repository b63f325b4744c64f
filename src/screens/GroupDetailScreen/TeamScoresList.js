import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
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
import { selectMeetSheet } from '../../redux';

/** One card per meet of `participation`. The open one lists the scores of its gymnasts. */
export default function TeamScoresList({ participation, header }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [openMeetId, setOpenMeetId] = useState(participation[0]?.meet.id);
  const openSheet = useSelector((state) => openMeetId && selectMeetSheet(state, openMeetId));

  const sections = participation.map(({ meet, gymnasts }) => {
    const heading = { id: meet.id, meet, gymnastCount: gymnasts.length };
    if (meet.id !== openMeetId) return { id: meet.id, items: [heading] };
    const gymnastIds = new Set(gymnasts.map(({ id }) => id));
    return {
      id: meet.id,
      items: [heading, ...openSheet.entries.filter(({ id }) => gymnastIds.has(id))],
    };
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
      <EventScores values={entry.values} />
    </GymnastRow>
  );

  return (
    <CardList
      sections={sections}
      header={header}
      renderItem={(item) => (item.meet ? renderHeading(item) : renderEntry(item))}
      empty={<NoScoresYet />}
    />
  );
}
