import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText, RankBadge, ScoreText, TeamCaption, useDisplay } from '../../components';
import {
  ALL_AROUND,
  formatGymnastName,
  formatItemCode,
  formatReportRow,
  getEntryValue,
} from '../../domain';
import { createStyleHook } from '../../theme';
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
      detail={formatItemCode(tables.levels[row.levelId], t)}
    />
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
  name: { paddingTop: 9, paddingBottom: 9 + CAPTION_HEIGHT, paddingRight: 2, lineHeight: 18 },
  score: { paddingBottom: CAPTION_HEIGHT, paddingRight: 4, textAlign: 'right' },
  total: { alignItems: 'flex-end', paddingRight: 10 },
}));
