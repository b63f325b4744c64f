import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';
import { RankBadge } from '../../components';
import {
  ALL_AROUND,
  formatRank,
  formatReportRow,
  formatScore,
  formatScoreNote,
  sumValues,
} from '../../domain';
import {
  createStyleHook,
  FONT_FAMILIES,
  MAX_COMPACT_FONT_SCALE,
  SPACING,
  TEXT_VARIANTS,
} from '../../theme';
import { NARROW_LINE_COUNT } from './nameLines';
import { LINE_HEIGHT, RANK_WIDTH } from './tableLayout';

// These return elements and are not components, because each component that a row mounts adds to
// the time that the report takes to open.

const renderText = (key, text, style) => (
  <Text
    key={key}
    numberOfLines={1}
    ellipsizeMode="middle"
    maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    style={style}
  >
    {text}
  </Text>
);

const renderNameLines = ({ table: { layout }, nameLines, captionLines }, styles) =>
  [...nameLines, ...captionLines].map((line, index) => {
    const isName = index < nameLines.length;
    const width = isName ? layout.nameWidth : layout.captionWidth;
    return renderText(index, line, [
      isName ? styles.name : styles.caption,
      index < NARROW_LINE_COUNT && { width },
    ]);
  });

/** Two lines for each of the layout's event lines: the scores, and below them their notes. */
function renderEventLines({ table: { section, layout }, row }, display, styles) {
  const getSize = (id) => ({ width: layout.eventWidths[id], minHeight: layout.lineHeight });
  const renderScore = ({ id }) =>
    renderText(id, formatScore(row.values[id]), [
      styles.score,
      id === section.rankColumnId && styles.rankedScore,
      getSize(id),
    ]);
  const renderNote = ({ id }) =>
    renderText(id, formatScoreNote(row, id, display), [
      styles.note,
      row.ranks[id]?.position === 1 && styles.firstNote,
      getSize(id),
    ]);

  return layout.eventLines
    .flatMap((events) => [events.map(renderScore), events.map(renderNote)])
    .map((texts, index) => (
      <View key={index} style={styles.line}>
        {texts}
      </View>
    ));
}

function renderAllAround({ table: { section }, row }, t, styles) {
  const isRanked = section.rankColumnId === ALL_AROUND;
  const note = [
    !isRanked && formatRank(row.ranks[ALL_AROUND]),
    row.allAround.isPartial && t('scores.partial'),
  ]
    .filter(Boolean)
    .join(' ');
  return [
    renderText('total', formatScore(row.allAround.total), [
      styles.total,
      isRanked && styles.rankedScore,
    ]),
    note !== '' && renderText('note', note, styles.note),
  ];
}

/** The position of the band that shades the ranked event of a table that is not stacked. */
function getBandPosition({
  section: { events, rankColumnId },
  layout: { eventWidths, totalWidth },
}) {
  const laterEvents = events.slice(events.findIndex((event) => event.id === rankColumnId) + 1);
  const laterWidth = sumValues(laterEvents.map((event) => eventWidths[event.id]));
  return { right: totalWidth + laterWidth, width: eventWidths[rankColumnId] };
}

function TableRow({ cell, display, onPress }) {
  const styles = useStyles();
  const { table, row, height } = cell;
  const { section, layout } = table;
  const { isStacked, totalWidth } = layout;
  const isTotalRanked = section.rankColumnId === ALL_AROUND;

  return (
    <Pressable
      role="button"
      aria-label={formatReportRow(row, section, display)}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        { height, paddingRight: totalWidth },
      ]}
      onPress={() => onPress(row.id)}
    >
      {!isStacked && !isTotalRanked && <View style={[styles.band, getBandPosition(table)]} />}
      <View style={[styles.rankCell, isStacked && styles.stackedCell]}>
        <RankBadge rank={row.ranks[section.rankColumnId]} />
      </View>
      {renderNameLines(cell, styles)}
      <View style={isStacked ? styles.stackedEvents : [styles.events, { right: totalWidth }]}>
        {renderEventLines(cell, display, styles)}
      </View>
      <View
        style={[
          styles.totalCell,
          isStacked ? styles.stackedCell : isTotalRanked && styles.band,
          { width: totalWidth },
        ]}
      >
        {renderAllAround(cell, display.t, styles)}
      </View>
    </Pressable>
  );
}

// FlatList re-renders every mounted row with each batch that it adds while scrolling.
export default memo(TableRow);

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0 };
const RIGHT_ALIGNED = { paddingRight: SPACING.xs, textAlign: 'right' };

const createTextStyle = (variant, color) => ({
  ...TEXT_VARIANTS[variant],
  lineHeight: LINE_HEIGHT,
  color,
});

const useStyles = createStyleHook((colors) => ({
  row: {
    paddingTop: SPACING.sm,
    paddingLeft: RANK_WIDTH,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  pressed: { backgroundColor: colors.background },
  band: { ...FULL_HEIGHT, backgroundColor: colors.primaryContainer },
  rankCell: {
    ...FULL_HEIGHT,
    left: 0,
    width: RANK_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  totalCell: { ...FULL_HEIGHT, right: 0, paddingRight: SPACING.xs, justifyContent: 'center' },
  stackedCell: { justifyContent: 'flex-start', paddingTop: SPACING.sm },
  events: { position: 'absolute', top: SPACING.sm },
  stackedEvents: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
  line: { flexDirection: 'row' },
  name: createTextStyle('titleSmall', colors.onSurface),
  caption: createTextStyle('bodySmall', colors.onSurfaceVariant),
  score: { ...createTextStyle('scoreCell', colors.onSurface), ...RIGHT_ALIGNED },
  total: { ...TEXT_VARIANTS.scoreSmall, ...RIGHT_ALIGNED, color: colors.onSurface },
  rankedScore: { fontFamily: FONT_FAMILIES.scoreBold, color: colors.onPrimaryContainer },
  note: { ...createTextStyle('bodySmall', colors.onSurfaceVariant), ...RIGHT_ALIGNED },
  firstNote: { fontFamily: FONT_FAMILIES.bold, color: colors.primary },
}));
