import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppIcon,
  Caption,
  CircleBadge,
  formatOrigin,
  IconAction,
  listRoutineTags,
  ListRow,
  Row,
  ScoreText,
  Tag,
  useI18n,
  useTables,
} from '../../components';
import {
  formatEventShortName,
  formatScore,
  formatScoringName,
  hasScore,
  isForOtherTeam,
  isInLineup,
  joinDetails,
} from '../../domain';
import { selectEarlierAverage } from '../../redux';

/** A gymnast at `position` in the line-up, or a reserve, whom a tap adds to it. */
export default function LineupRow({ meet, entry, routine, position, onAdd, onOpenMenu }) {
  const { t } = useI18n();
  const tables = useTables('teams', 'schools');
  const average = useSelector((state) =>
    selectEarlierAverage(state, {
      meetId: meet.id,
      gymnastId: entry.id,
      eventId: routine.event.id,
    }),
  );

  const name = formatScoringName(entry, meet);
  const caption = joinDetails([
    average === null
      ? t('lineup.noAverage', { event: formatEventShortName(routine.event, t) })
      : t('lineup.average', { score: formatScore(average) }),
    isForOtherTeam(routine, entry) && formatOrigin(entry.teamId, routine.teamId, tables, t),
  ]);

  return (
    <ListRow
      leading={
        isInLineup(routine) ? <CircleBadge label={String(position)} /> : <AppIcon name="plus" />
      }
      title={name}
      description={
        <Row wraps style={styles.description}>
          <Caption style={styles.caption}>{caption}</Caption>
          {entry.isAbsent && <Tag label={t('routineMenu.absent')} />}
          {listRoutineTags(routine, t).map(({ label }) => (
            <Tag key={label} label={label} />
          ))}
        </Row>
      }
      trailing={hasScore(routine) && <ScoreText value={routine.value} />}
      action={
        <IconAction
          icon="dots-vertical"
          label={t('common.optionsFor', { name })}
          onPress={() => onOpenMenu(entry.id)}
        />
      }
      aria-label={t('lineup.add', { name, caption })}
      onPress={isInLineup(routine) ? undefined : () => onAdd(entry.id)}
    />
  );
}

const styles = StyleSheet.create({
  description: { rowGap: 0 },
  caption: { flexShrink: 1 },
});
