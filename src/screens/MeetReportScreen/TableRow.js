import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, RankBadge, ScoreText, TeamCaption, useDisplay } from '../../components';
import {
  ALL_AROUND,
  formatGymnastName,
  formatLevelCode,
  formatReportRow,
  getEntryValue,
} from '../../domain';
import { createStyleHook, FONT_FAMILIES } from '../../theme';
import TableLine from './TableLine';

const CAPTION_HEIGHT = 16;

export default function TableRow({ table, row, onPress }) {
  const display = useDisplay();
  const { tables, t } = display;
  const styles = useStyles();
  const { section } = table;

  const name = (
    <AppText isCompact variant="titleSmall" numberOfLines={2} style={styles.name}>
      {formatGymnastName(row.gymnast)}
    </AppText>
  );
  const caption = (
    <TeamCaption
      isCompact
      variant="bodySmall"
      teamId={row.teamId}
      detail={formatLevelCode(tables.levels[row.levelId], t)}
    />
  );

  function renderCell(columnId) {
    const value = getEntryValue(row, columnId);
    const isRanked = columnId === section.rankColumnId;
    const color = isRanked ? 'onPrimaryContainer' : 'onSurface';
    if (columnId !== ALL_AROUND)
      return (
        <ScoreText
          value={value}
          variant="scoreCell"
          color={color}
          style={[styles.score, isRanked && styles.rankedScore]}
        />
      );
    return (
      <View style={styles.total}>
        <ScoreText value={value} variant="scoreSmall" color={color} />
        {row.allAround.isPartial && (
          <AppText isCompact variant="labelSmall" color={color} style={styles.partial}>
            {t('scores.partial')}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <TouchableRipple
      role="button"
      aria-label={formatReportRow(row, section.events, display)}
      style={styles.row}
      onPress={() => onPress(row.id)}
    >
      <TableLine
        table={table}
        rank={<RankBadge row={row} />}
        name={name}
        caption={caption}
        renderCell={renderCell}
      />
    </TouchableRipple>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  name: { marginTop: 9, marginBottom: 9 + CAPTION_HEIGHT, marginRight: 2, lineHeight: 18 },
  score: { marginBottom: CAPTION_HEIGHT, paddingRight: 4, textAlign: 'right' },
  rankedScore: {
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.primaryContainer,
    fontFamily: FONT_FAMILIES.scoreSemiBold,
  },
  total: { alignItems: 'flex-end', paddingRight: 10, paddingBottom: CAPTION_HEIGHT },
  partial: { position: 'absolute', right: 10, bottom: 0 },
}));
