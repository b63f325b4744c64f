import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  formatGymnastName,
  formatScoringName,
  formatTeamName,
  listBorrowableGymnasts,
  splitTeamRoutines,
} from '../../domain';
import { selectGymnasts, selectMeetSheet } from '../../redux';
import { useTables } from '../hooks';
import { OptionDialog } from '../pickers';
import { Caption, useI18n } from '../ui';

/**
 * Picks a gymnast of another team for a line-up, or with `includesReserves` also one of its own.
 * Other props go to OptionDialog.
 */
export default function LineupPickerDialog({
  meetId,
  lineupKey,
  includesReserves = false,
  ...dialogProps
}) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const tables = useTables('teams', 'schools');
  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  const gymnasts = useSelector(selectGymnasts);

  const reserves = includesReserves ? splitTeamRoutines(sheet, lineupKey).reserves : [];
  const options = [
    ...reserves.map(({ id, entry }) => ({
      value: id,
      label: formatScoringName(entry, sheet.meet),
      description: entry.isAbsent ? t('routineMenu.absent') : undefined,
    })),
    ...listBorrowableGymnasts(sheet, lineupKey, gymnasts, tables.teams).map(
      ({ gymnast, teamId }) => ({
        value: gymnast.id,
        label: formatGymnastName(gymnast),
        description: formatTeamName(tables.teams[teamId], tables),
      }),
    ),
  ];

  return (
    <OptionDialog
      options={options}
      addAction={{
        label: t('add.gymnasts'),
        onPress: () => navigation.navigate('GymnastForm', { teamId: lineupKey.teamId }),
      }}
      {...dialogProps}
    >
      {options.length === 0 && <Caption>{t('lineup.noCandidates')}</Caption>}
    </OptionDialog>
  );
}
