import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, Caption, RankBadge, ScoreText, useDisplay } from '../../components';
import {
  ALL_AROUND,
  formatGymnastName,
  formatItemCode,
  formatReportRow,
  formatTeamName,
  getEntryValue,
  joinDetails,
} from '../../domain';
import { createStyleHook } from '../../theme';
import TableLine from './TableLine';

export default function TableRow({ table, row, onPress }) {
  const display = useDisplay();
  const { tables, t } = display;
  const styles = useStyles();
  const { section } = table;

  const name = (
    <View style={styles.name}>
      <AppText isCompact variant="titleSmall" numberOfLines={2} style={styles.nameText}>
        {formatGymnastName(row.gymnast)}
      </AppText>
      <Caption isCompact variant="bodySmall" numberOfLines={1}>
        {joinDetails([
          section.hasMixedLevels && formatItemCode(tables.levels[row.levelId], t),
          formatTeamName(tables.teams[row.teamId], tables),
        ])}
      </Caption>
    </View>
  );

  function renderCell(columnId) {
    const value = getEntryValue(row, columnId);
    const color = columnId === section.rankColumnId ? 'onPrimaryContainer' : 'onSurface';
    if (columnId !== ALL_AROUND)
      return <ScoreText value={value} variant="scoreCell" color={color} style={styles.score} />;
    return (
      <View style={styles.total}>
        <ScoreText value={value} variant="scoreSmall" color={color} />
        {row.allAround.isPartial && (
          <AppText isCompact variant="labelSmall" color={color}>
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
      <TableLine table={table} rank={<RankBadge row={row} />} name={name} renderCell={renderCell} />
    </TouchableRipple>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  name: { paddingVertical: 8, paddingRight: 2 },
  nameText: { lineHeight: 18 },
  score: { paddingRight: 4, textAlign: 'right' },
  total: { alignItems: 'flex-end', paddingRight: 10 },
}));
