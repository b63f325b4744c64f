import { View } from 'react-native';
import { AppText, Caption, useCompactFontScale, useI18n, useTables } from '../../components';
import {
  buildEventCodes,
  formatEventShortName,
  formatGymnastName,
  formatItemName,
  formatScore,
  hasScore,
  joinDetails,
  listRoutineMarks,
} from '../../domain';
import { createStyleHook, FONT_FAMILIES, SPACING } from '../../theme';

const MIN_CELL_WIDTH = 42;
const PREFERRED_CELL_WIDTH = 52;

/** If the cells do not fit beside the name, they move to a line of their own. */
function ScoreLine({ name, events, note, renderCell, ...viewProps }) {
  const styles = useStyles();
  const fontScale = useCompactFontScale();
  return (
    <View accessible style={styles.line} {...viewProps}>
      <View style={styles.name}>{name}</View>
      <View style={[styles.cells, { flexBasis: events.length * PREFERRED_CELL_WIDTH * fontScale }]}>
        {events.map((event) => (
          <View key={event.id} style={[styles.cell, { flexBasis: MIN_CELL_WIDTH * fontScale }]}>
            {renderCell(event)}
          </View>
        ))}
      </View>
      {Boolean(note) && (
        <Caption variant="bodySmall" style={styles.note}>
          {note}
        </Caption>
      )}
    </View>
  );
}

export function CountedScoresHeader({ events }) {
  const { t } = useI18n();
  const eventCodes = buildEventCodes(events, t);
  return (
    <ScoreLine
      name={
        <Caption isCompact variant="bodySmall">
          {t('teamResults.countedLegend')}
        </Caption>
      }
      events={events}
      renderCell={(event) => (
        <Caption isCompact variant="labelSmall" numberOfLines={1}>
          {eventCodes[event.id]}
        </Caption>
      )}
    />
  );
}

/** "Bars: Exhibition" for each mark of `routines`, which belong to `entry`. */
const listMarkNotes = (routines, entry, display) =>
  routines.flatMap((routine) =>
    listRoutineMarks(routine, entry, display).map(
      (mark) => `${formatEventShortName(routine.event, display.t)}: ${mark.label}`,
    ),
  );

/**
 * One gymnast's scores and marks, with the scores that count for `team` highlighted. A borrowed
 * gymnast shows only her routines for `team`.
 */
export function CountedScores({ entry, team, events }) {
  const { t } = useI18n();
  const tables = useTables('teams', 'schools');
  const styles = useStyles();
  const name = formatGymnastName(entry.gymnast);
  const routines = entry.routines.filter(
    (routine) =>
      events.includes(routine.event) && [entry.teamId, routine.teamId].includes(team.teamId),
  );
  const note = joinDetails(listMarkNotes(routines, entry, { tables, t }));
  const isInTotal = (event) => team.columns[event.id].countedIds.includes(entry.id);
  const spokenScores = routines.filter(hasScore).map(({ event, value }) =>
    t(isInTotal(event) ? 'teamResults.counted' : 'teamResults.notCounted', {
      event: formatItemName(event, t),
      score: formatScore(value),
    }),
  );

  function renderScore(event) {
    const routine = routines.find((candidate) => candidate.event === event);
    return (
      <AppText
        isCompact
        variant="scoreCell"
        color={isInTotal(event) ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        style={[styles.score, isInTotal(event) && styles.counted]}
      >
        {routine?.isScratched ? t('marks.scratchCode') : formatScore(routine?.value)}
      </AppText>
    );
  }

  return (
    <ScoreLine
      role="group"
      aria-label={joinDetails([name, ...spokenScores, note])}
      name={
        <AppText isCompact variant="labelLarge">
          {name}
        </AppText>
      }
      events={events}
      note={note}
      renderCell={renderScore}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  name: { flexGrow: 100, flexBasis: 110, minWidth: 0, paddingLeft: SPACING.xs },
  note: { width: '100%', paddingLeft: SPACING.xs },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    rowGap: SPACING.xxs,
  },
  cell: { flexGrow: 1, maxWidth: 72, alignItems: 'center', paddingHorizontal: 1 },
  score: {
    width: '100%',
    maxWidth: 60,
    fontSize: 14,
    paddingVertical: SPACING.xxs,
    textAlign: 'center',
  },
  counted: {
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.primaryContainer,
    fontFamily: FONT_FAMILIES.scoreBold,
  },
}));
