import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  ActionButton,
  buildTeamOptions,
  ChipTabs,
  EmptyState,
  OptionDialog,
  Screen,
  useDoubleTapGuard,
  useI18n,
  useTables,
} from '../../components';
import { appendGender, formatEventShortName, joinDetails, listLineupEvents } from '../../domain';
import { selectMeetSheet, selectMeetTeamIds } from '../../redux';
import LineupList from './LineupList';

function buildEventOptions(lineupEvents, t) {
  const hasBothGenders = lineupEvents.some(({ gender }) => gender !== lineupEvents[0].gender);
  return lineupEvents.map(({ gender, event }) => {
    const name = formatEventShortName(event, t);
    return {
      value: `${gender}/${event.id}`,
      gender,
      event,
      label: hasBothGenders ? appendGender(name, gender, t) : name,
    };
  });
}

export default function LineupScreen({ navigation, route }) {
  const { meetId, teamId, eventId } = route.params;
  const { t } = useI18n();
  const { isDoubleTap } = useDoubleTapGuard();
  const tables = useTables('teams', 'schools');
  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  const teamIds = useSelector((state) => selectMeetTeamIds(state, meetId));
  const [selectedTab, setSelectedTab] = useState(null);
  const [isPickingTeam, setIsPickingTeam] = useState(false);

  const teamOptions = buildTeamOptions(
    teamIds.map((id) => tables.teams[id]),
    tables,
  );
  const teamOption =
    teamOptions.find(({ value }) => value === teamId) ??
    teamOptions.find(({ value }) => sheet.entries.some((entry) => entry.teamId === value)) ??
    teamOptions[0];
  const eventOptions = teamOption
    ? buildEventOptions(listLineupEvents(sheet, tables.teams[teamOption.value]), t)
    : [];
  const eventOption =
    eventOptions.find(({ value }) => value === selectedTab) ??
    eventOptions.find(({ event }) => event.id === eventId) ??
    eventOptions[0];

  function closeScreen() {
    if (!isDoubleTap()) navigation.goBack();
  }

  const footer = (
    <>
      {teamOptions.length > 1 && (
        <ActionButton
          grows
          emphasis="tonal"
          label={t('lineup.changeTeam')}
          onPress={() => setIsPickingTeam(true)}
        />
      )}
      <ActionButton grows label={t('common.done')} onPress={closeScreen} />
    </>
  );

  return (
    <Screen
      title={t('lineup.title')}
      // The team is last, because a long subtitle keeps its end.
      subtitle={joinDetails([sheet.meet.name, teamOption?.label])}
      footer={footer}
    >
      {eventOption ? (
        <LineupList
          sheet={sheet}
          teamId={teamOption.value}
          gender={eventOption.gender}
          event={eventOption.event}
          tabs={
            <ChipTabs options={eventOptions} value={eventOption.value} onChange={setSelectedTab} />
          }
        />
      ) : (
        <EmptyState
          icon="format-list-numbered"
          message={t('lineup.noTeams')}
          action={{
            emphasis: 'tonal',
            label: t('lineup.editMeet'),
            onPress: () => navigation.navigate('MeetForm', { id: meetId }),
          }}
        />
      )}
      {isPickingTeam && (
        <OptionDialog
          title={t('lineup.changeTeam')}
          options={teamOptions}
          value={teamOption.value}
          onChange={(id) => navigation.setParams({ teamId: id })}
          onDismiss={() => setIsPickingTeam(false)}
        />
      )}
    </Screen>
  );
}
