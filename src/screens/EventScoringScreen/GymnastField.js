import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import {
  AppIcon,
  Caption,
  formatOrigin,
  ScoreField,
  useCompactFontScale,
  useI18n,
  useIsNarrow,
  useRow,
  useScoreInputWidth,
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
import { CENTERED_COLUMN, SPACING } from '../../theme';
import { toFocusKey } from './focusKeys';

// What a row takes besides the name and the input, and the mean width of a name's character.
const ROW_INSET_WIDTH = 110;
const CHARACTER_WIDTH = 8;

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

/** A `name` that may not fit beside the input breaks before `lastName`, into two lines at most. */
function useNameLines(name, lastName) {
  const { width } = useSafeAreaFrame();
  const inputWidth = useScoreInputWidth();
  const fontScale = useCompactFontScale();
  const lineWidth = Math.min(width, CENTERED_COLUMN.maxWidth) - ROW_INSET_WIDTH - inputWidth;
  if (name.length * CHARACTER_WIDTH * fontScale <= lineWidth) return [name];
  return [name.slice(0, -lastName.length).trim(), lastName];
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
  const nameLines = useNameLines(name, entry.gymnast.lastName);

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
      labelLines={nameLines}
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
