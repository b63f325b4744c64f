import { View } from 'react-native';
import { AppText, Caption, ScoreText, useCompactFontScale, useI18n } from '../../components';
import {
  formatEventCode,
  formatGymnastName,
  formatItemName,
  formatScore,
  joinDetails,
} from '../../domain';
import { createStyleHook, FONT_FAMILIES, SPACING } from '../../theme';

const MIN_CELL_WIDTH = 43;
const PREFERRED_CELL_WIDTH = 52;

/** If the cells do not fit beside the name, they move to a line of their own. */
function ScoreLine({ name, events, renderCell, ...viewProps }) {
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
    </View>
  );
}

export function CountedScoresHeader({ events }) {
  const { t } = useI18n();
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
          {formatEventCode(event, t)}
        </Caption>
      )}
    />
  );
}

/** One gymnast's scores, with those that count for `team` highlighted. */
export function CountedScores({ entry, team, events }) {
  const { t } = useI18n();
  const styles = useStyles();
  const name = formatGymnastName(entry.gymnast);
  const isCounted = (event) => team.columns[event.id].countedIds.includes(entry.id);
  const spokenScores = events
    .filter((event) => event.id in entry.values)
    .map((event) =>
      t(isCounted(event) ? 'teamResults.counted' : 'teamResults.notCounted', {
        event: formatItemName(event, t),
        score: formatScore(entry.values[event.id]),
      }),
    );

  return (
    <ScoreLine
      role="group"
      aria-label={joinDetails([name, ...spokenScores])}
      name={
        <AppText isCompact variant="labelLarge">
          {name}
        </AppText>
      }
      events={events}
      renderCell={(event) => (
        <ScoreText
          value={entry.values[event.id]}
          variant="scoreCell"
          color={isCounted(event) ? 'onPrimaryContainer' : 'onSurfaceVariant'}
          style={[styles.score, isCounted(event) && styles.counted]}
        />
      )}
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
