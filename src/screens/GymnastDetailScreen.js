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
  useAffiliationTables,
  useI18n,
  useRow,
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
  const { t } = useI18n();
  const { levelId } = history[0];
  const level = useRow('levels', levelId);
  const levelHistory = filterEntries(history, { levelId });
  const events = listScoredEvents(levelHistory, useSelector(selectEvents));
  const stats = listScoreColumns(events, t).map(({ value, label }) => ({
    label,
    text: formatScore(findBestValue(levelHistory, value)),
  }));

  return (
    <View>
      <SectionTitle>{t('details.bests', { level: formatItemName(level, t) })}</SectionTitle>
      <Panel>
        <StatRow stats={stats} variant="scoreSmall" color="primary" />
      </Panel>
    </View>
  );
}

function HistoryRow({ entry, onPress }) {
  const { t } = useI18n();
  const tables = useAffiliationTables(entry);
  return (
    <MeetRow
      meet={entry.meet}
      details={[
        formatItemName(tables.levels[entry.levelId], t),
        formatTeamName(tables.teams[entry.teamId], tables),
      ]}
      trailing={<TotalScore {...entry.allAround} />}
      onPress={onPress}
    >
      <EventScores values={entry.values} />
    </MeetRow>
  );
}

export default function GymnastDetailScreen({ navigation, route }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const gymnast = useSelector((state) => selectGymnast(state, route.params.id));
  const history = useSelector((state) => selectGymnastHistory(state, gymnast.id));
  const tables = useAffiliationTables(gymnast);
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

  const renderEntry = (entry) => (
    <HistoryRow
      entry={entry}
      onPress={() =>
        navigation.navigate('ScoreEntry', { meetId: entry.meet.id, gymnastId: gymnast.id })
      }
    />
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
