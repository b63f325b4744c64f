import { memo } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import {
  AppText,
  RankBadge,
  ScoreText,
  TeamCaption,
  useAffiliationTables,
  useI18n,
} from '../../components';
import {
  ALL_AROUND,
  formatLevelCode,
  formatRank,
  formatReportRow,
  joinDetails,
} from '../../domain';
import { createStyleHook, FONT_FAMILIES, SPACING } from '../../theme';
import { RANK_WIDTH } from './tableLayout';
import TableLine from './TableLine';

const CAPTION_HEIGHT = 16;

/** Without a `rank` it is a blank line, so that the scores of a row stay level. */
function SmallRank({ rank, style }) {
  const isFirst = rank?.position === 1;
  return (
    <AppText
      isCompact
      variant={isFirst ? 'labelSmall' : 'bodySmall'}
      color={isFirst ? 'primary' : 'onSurfaceVariant'}
      style={style}
    >
      {formatRank(rank) || '\u00A0'}
    </AppText>
  );
}

function TableRow({ table, row, onPress }) {
  const { t } = useI18n();
  const tables = useAffiliationTables(row);
  const styles = useStyles();
  const { section, layout } = table;
  const isRanked = (columnId) => columnId === section.rankColumnId;
  const getColor = (columnId) => (isRanked(columnId) ? 'onPrimaryContainer' : 'onSurface');

  const { gymnast } = row;

  const leading = (
    <>
      <View style={styles.rank}>
        <RankBadge rank={row.ranks[section.rankColumnId]} />
      </View>
      <View style={styles.name}>
        {[gymnast.firstName, gymnast.lastName].map((text, index) => (
          <AppText
            key={index}
            isCompact
            variant="titleSmall"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.nameLine}
          >
            {text}
          </AppText>
        ))}
      </View>
      <View style={[styles.caption, { right: layout.totalWidth }]}>
        <TeamCaption
          isCompact
          variant="bodySmall"
          teamId={row.teamId}
          detail={joinDetails([formatLevelCode(tables.levels[row.levelId], t), row.division])}
        />
      </View>
    </>
  );

  const eventCells = section.events.map(({ id }) => (
    <View key={id} style={[styles.event, { width: layout.eventWidth }]}>
      <ScoreText
        value={row.values[id]}
        variant="scoreCell"
        color={getColor(id)}
        style={[styles.score, isRanked(id) && styles.rankedScore]}
      />
      <SmallRank rank={row.ranks[id]} style={styles.score} />
    </View>
  ));

  const trailing = (
    <View
      style={[
        styles.total,
        isRanked(ALL_AROUND) && styles.rankedTotal,
        { width: layout.totalWidth },
      ]}
    >
      <ScoreText value={row.allAround.total} variant="scoreSmall" color={getColor(ALL_AROUND)} />
      <SmallRank rank={isRanked(ALL_AROUND) ? undefined : row.ranks[ALL_AROUND]} />
      {row.allAround.isPartial && (
        <AppText isCompact variant="labelSmall" color={getColor(ALL_AROUND)} style={styles.partial}>
          {t('scores.partial')}
        </AppText>
      )}
    </View>
  );

  return (
    <TouchableRipple
      role="button"
      aria-label={formatReportRow(row, section, { tables, t })}
      style={[styles.row, { height: layout.rowHeight }]}
      onPress={() => onPress(row.id)}
    >
      <TableLine table={table} leading={leading} eventCells={eventCells} trailing={trailing} />
    </TouchableRipple>
  );
}

// FlatList re-renders every mounted row with each batch that it adds while scrolling.
export default memo(TableRow);

const useStyles = createStyleHook((colors) => ({
  row: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  rank: { width: RANK_WIDTH, alignItems: 'center' },
  name: { flex: 1, marginBottom: CAPTION_HEIGHT, marginRight: SPACING.xxs },
  nameLine: { lineHeight: 18 },
  // Runs on under the event scores, because the name column alone would cut off the team.
  caption: { position: 'absolute', left: RANK_WIDTH, bottom: 7, paddingRight: SPACING.xs },
  event: { marginBottom: CAPTION_HEIGHT },
  score: { paddingRight: SPACING.xs, textAlign: 'right' },
  rankedScore: {
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.primaryContainer,
    fontFamily: FONT_FAMILIES.scoreSemiBold,
  },
  total: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.sm,
    paddingBottom: CAPTION_HEIGHT,
  },
  rankedTotal: { backgroundColor: colors.primaryContainer },
  partial: { position: 'absolute', right: SPACING.sm, bottom: 7 },
}));
