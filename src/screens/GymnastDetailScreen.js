import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  CardList,
  EventScores,
  HeaderAction,
  MeetRow,
  NoScoresYet,
  Panel,
  Screen,
  SectionTitle,
  StatRow,
  TotalScore,
  useDisplay,
} from '../components';
import {
  filterEntries,
  findBestValue,
  formatGymnastName,
  formatItemName,
  formatScore,
  formatTeamAndLevel,
  formatTeamName,
  joinDetails,
  listScoreColumns,
  listScoredEvents,
} from '../domain';
import { selectEvents, selectGymnast, selectGymnastHistory, settingsChanged } from '../redux';

/** Scores at different levels are not comparable, so these are the bests at her latest level. */
function PersonalBests({ history }) {
  const { tables, t } = useDisplay();
  const { levelId } = history[0];
  const levelHistory = filterEntries(history, { levelId });
  const events = listScoredEvents(levelHistory, useSelector(selectEvents));
  const stats = listScoreColumns(events, t).map(({ value, label }) => ({
    label,
    text: formatScore(findBestValue(levelHistory, value)),
  }));

  return (
    <View>
      <SectionTitle>
        {t('details.bests', { level: formatItemName(tables.levels[levelId], t) })}
      </SectionTitle>
      <Panel>
        <StatRow stats={stats} variant="scoreSmall" color="primary" />
      </Panel>
    </View>
  );
}

export default function GymnastDetailScreen({ navigation, route }) {
  const { tables, t } = useDisplay();
  const dispatch = useDispatch();
  const gymnast = useSelector((state) => selectGymnast(state, route.params.id));
  const history = useSelector((state) => selectGymnastHistory(state, gymnast.id));
  const hasScores = history.length > 0;

  function openProgress() {
    dispatch(settingsChanged({ progressGymnastId: gymnast.id }));
    navigation.navigate('GymnastProgress');
  }

  const openEmail = () =>
    navigation.navigate('EmailScores', {
      gymnastIds: [gymnast.id],
      meetIds: history.map((entry) => entry.meet.id),
    });

  const renderEntry = ({ meet, teamId, levelId, values, allAround }) => (
    <MeetRow
      meet={meet}
      details={[
        formatItemName(tables.levels[levelId], t),
        formatTeamName(tables.teams[teamId], tables),
      ]}
      trailing={<TotalScore {...allAround} />}
      onPress={() => navigation.navigate('ScoreEntry', { meetId: meet.id, gymnastId: gymnast.id })}
    >
      <EventScores values={values} />
    </MeetRow>
  );

  return (
    <Screen
      title={formatGymnastName(gymnast)}
      subtitle={joinDetails([
        formatTeamAndLevel(gymnast, tables, t),
        gymnast.birthYear && t('details.born', { year: gymnast.birthYear }),
      ])}
      actions={
        <HeaderAction
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('GymnastForm', { id: gymnast.id })}
        />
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
        sections={[{ id: 'meets', title: t('tables.meets'), items: history }]}
        header={hasScores && <PersonalBests history={history} />}
        empty={<NoScoresYet />}
        renderItem={renderEntry}
      />
    </Screen>
  );
}
