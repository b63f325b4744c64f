import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  CardGroup,
  CardList,
  EventScores,
  GymnastMenu,
  HeaderAction,
  MeetRow,
  NoScoresYet,
  RankedTotal,
  Screen,
  TABLE_ICONS,
  TargetProgressRow,
  useAffiliationTables,
  useGymnastResults,
  useI18n,
} from '../../components';
import {
  ALL_AROUND,
  filterTargets,
  formatGymnastName,
  formatItemName,
  formatTeamAndLevel,
  formatTeamName,
  joinDetails,
  listColumnEvents,
} from '../../domain';
import { selectEvents, selectGymnast, selectTargets, settingsChanged } from '../../redux';
import MedalCount from './MedalCount';
import PersonalBests from './PersonalBests';

function ResultRow({ entry, events, onPress }) {
  const { t } = useI18n();
  const tables = useAffiliationTables(entry);
  return (
    <MeetRow
      meet={entry.meet}
      details={[
        formatItemName(tables.levels[entry.levelId], t),
        entry.teamId !== entry.gymnast.teamId && formatTeamName(tables.teams[entry.teamId], tables),
      ]}
      trailing={<RankedTotal rank={entry.ranks[ALL_AROUND]} {...entry.allAround} />}
      onPress={onPress}
    >
      <EventScores entry={entry} events={events} />
    </MeetRow>
  );
}

export default function GymnastDetailScreen({ navigation, route }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const gymnast = useSelector((state) => selectGymnast(state, route.params.id));
  const results = useGymnastResults(gymnast.id);
  const tables = useAffiliationTables(gymnast);
  const allTargets = useSelector(selectTargets);
  const allEvents = useSelector(selectEvents);
  const targets = filterTargets(allTargets, gymnast);
  const events = listColumnEvents(results, allEvents);
  const hasScores = results.length > 0;

  function openProgress() {
    dispatch(settingsChanged({ progressGymnastId: gymnast.id }));
    navigation.navigate('GymnastProgress');
  }

  const openEmail = () =>
    navigation.navigate('EmailScores', {
      gymnastIds: [gymnast.id],
      meetIds: results.map((entry) => entry.meet.id),
    });

  const menuActions = [
    hasScores && {
      icon: 'image-outline',
      label: t('picture.shareLatest'),
      onPress: () =>
        navigation.navigate('ScorePicture', { meetId: results[0].meet.id, gymnastId: gymnast.id }),
    },
    {
      icon: TABLE_ICONS.targets,
      label: t('add.targets'),
      onPress: () =>
        navigation.navigate('TargetForm', { levelId: gymnast.levelId, gender: gymnast.gender }),
    },
  ].filter(Boolean);

  const renderEntry = (entry) => (
    <ResultRow
      entry={entry}
      events={events}
      onPress={() =>
        navigation.navigate('ScoreEntry', { meetId: entry.meet.id, gymnastId: gymnast.id })
      }
    />
  );

  const header = (
    <>
      {hasScores && <PersonalBests history={results} />}
      {targets.length > 0 && (
        <CardGroup title={t('tables.targets')}>
          {targets.map((target) => (
            <TargetProgressRow key={target.id} target={target} history={results} />
          ))}
        </CardGroup>
      )}
    </>
  );

  return (
    <Screen
      title={formatGymnastName(gymnast)}
      subtitle={joinDetails([
        formatTeamAndLevel(gymnast, tables, t),
        gymnast.birthYear && t('details.born', { year: gymnast.birthYear }),
        gymnast.hasLeft && t('nextSeason.hasLeft'),
      ])}
      headerContent={<MedalCount results={results} />}
      actions={
        <>
          <HeaderAction
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('GymnastForm', { id: gymnast.id })}
          />
          <GymnastMenu isInHeader gymnast={gymnast} extraActions={menuActions} />
        </>
      }
      footer={
        hasScores && (
          <>
            <ActionButton
              grows
              emphasis="tonal"
              icon="chart-line"
              label={t('tabs.progress')}
              onPress={openProgress}
            />
            <ActionButton
              grows
              icon="email-outline"
              label={t('email.action')}
              onPress={openEmail}
            />
          </>
        )
      }
    >
      <CardList
        initialNumToRender={3}
        sections={[{ id: 'meets', title: t('tables.meets'), items: results }]}
        header={header}
        empty={<NoScoresYet />}
        renderItem={renderEntry}
      />
    </Screen>
  );
}
