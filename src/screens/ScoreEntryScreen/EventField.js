import { useSelector } from 'react-redux';
import { EventIcon, ScoreField, useI18n, useTables } from '../../components';
import {
  formatEventShortName,
  formatItemName,
  formatScore,
  formatTeamName,
  isForOtherTeam,
  joinDetails,
} from '../../domain';
import { selectFieldState } from '../../redux';
import { toFocusKey } from './focusKeys';
import RankInput, { useRankError } from './RankInput';

/** One `routine` of the stored `entry`. `bestValue` is her earlier best at `levelId`, or null. */
export default function EventField({
  meetId,
  entry,
  routine,
  levelId,
  bestValue,
  isCompact,
  showsRank,
  focusRegistry,
  onSubmit,
  onOpenMenu,
}) {
  const { event } = routine;
  const routineKey = { meetId, gymnastId: entry.id, eventId: event.id };
  const rankKey = { meetId, gymnastId: entry.id, columnId: event.id };
  const { t } = useI18n();
  const tables = useTables('teams', 'schools');
  const hasBest = bestValue !== null;
  const isNewBest = useSelector(
    (state) => hasBest && selectFieldState(state, routineKey).value > bestValue,
  );
  const rankError = useRankError(rankKey);
  const label = formatItemName(event, t);

  return (
    <ScoreField
      routineKey={routineKey}
      levelId={levelId}
      leading={!isCompact && <EventIcon event={event} />}
      label={label}
      labelLines={isCompact ? [formatEventShortName(event, t)] : undefined}
      summary={hasBest && !isNewBest && t('scoreEntry.best', { score: formatScore(bestValue) })}
      detail={joinDetails([
        !event.inAllAround && t('scores.outsideAllAround'),
        isForOtherTeam(routine, entry) &&
          t('marks.countsFor', { team: formatTeamName(tables.teams[routine.teamId], tables) }),
      ])}
      tags={isNewBest ? [{ tone: 'success', label: t('scoreEntry.newBest') }] : []}
      trailing={
        showsRank && (
          <RankInput
            rankKey={rankKey}
            columnName={label}
            focusRegistry={focusRegistry}
            onSubmit={onSubmit}
          />
        )
      }
      trailingError={rankError}
      focusKey={toFocusKey('score', event.id)}
      focusRegistry={focusRegistry}
      onSubmit={onSubmit}
      onOpenMenu={() => onOpenMenu(routineKey)}
    />
  );
}
