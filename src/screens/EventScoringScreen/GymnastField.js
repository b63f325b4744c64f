import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  AppIcon,
  Caption,
  formatOrigin,
  ScoreField,
  useI18n,
  useIsNarrow,
  useRow,
  useTables,
} from '../../components';
import {
  findRoutine,
  formatScore,
  formatScoringName,
  formatTeamName,
  isForOtherTeam,
  joinDetails,
} from '../../domain';
import { selectDraftEntry, selectIsScoreStored } from '../../redux';
import { SPACING } from '../../theme';
import { toFocusKey } from './focusKeys';

// About what fits beside the input.
const MAX_LINE_LENGTHS = { narrow: 15, regular: 22 };

function StoredMark({ routineKey }) {
  const { t } = useI18n();
  const isStored = useSelector((state) => selectIsScoreStored(state, routineKey));
  if (!isStored) return null;
  return (
    <View accessible role="img" aria-label={t('eventScoring.saved')} style={styles.storedMark}>
      <AppIcon name="check-circle" color="success" size={18} />
    </View>
  );
}

/** A long `name` breaks before `lastName`, so that it never takes more than two lines. */
function splitName(name, lastName, isNarrow) {
  const maxLength = MAX_LINE_LENGTHS[isNarrow ? 'narrow' : 'regular'];
  return name.length > maxLength ? [name.slice(0, -lastName.length).trim(), lastName] : [name];
}

/** Omits an All Around that would only repeat the score of `routine`. */
function formatAllAround({ total, isPartial }, routine, isNarrow, t) {
  if (total === null || total === routine.value) return undefined;
  const label = isNarrow ? t('scores.allAroundCode') : t('scores.allAround');
  return joinDetails([`${label} ${formatScore(total)}`, isPartial && t('scores.partial')]);
}

/** `position` is hers in the line-up, if `hasLineup`. Other props go to ScoreField. */
export default function GymnastField({
  routineKey,
  position,
  hasLineup,
  showsTeam,
  ...fieldProps
}) {
  const { meetId, gymnastId, eventId } = routineKey;
  const { t } = useI18n();
  const isNarrow = useIsNarrow();
  const meet = useRow('meets', meetId);
  const tables = useTables('teams', 'schools');
  const entry = useSelector((state) => selectDraftEntry(state, meetId, gymnastId));
  const routine = findRoutine(entry, eventId);
  const name = formatScoringName(entry, meet);

  return (
    <ScoreField
      isByEvent
      routineKey={routineKey}
      levelId={entry.levelId}
      focusKey={toFocusKey(routineKey)}
      leading={
        hasLineup && (
          <Caption isCompact variant="titleSmall" style={styles.position}>
            {position}
          </Caption>
        )
      }
      label={name}
      labelLines={splitName(name, entry.gymnast.lastName, isNarrow)}
      summary={formatAllAround(entry.allAround, routine, isNarrow, t)}
      detail={joinDetails([
        meet.isHosted && entry.division,
        showsTeam && formatTeamName(tables.teams[routine.teamId], tables),
        isForOtherTeam(routine, entry) && formatOrigin(entry.teamId, routine.teamId, tables, t),
      ])}
      tags={entry.isAbsent ? [{ label: t('routineMenu.absent') }] : []}
      status={<StoredMark routineKey={routineKey} />}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  position: { minWidth: SPACING.lg, textAlign: 'center' },
  storedMark: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
});
