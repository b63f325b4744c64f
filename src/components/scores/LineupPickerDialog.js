import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  findTeamLevelId,
  formatGymnastName,
  formatScoringName,
  formatTeamName,
  listBorrowableGymnasts,
  splitTeamRoutines,
} from '../../domain';
import { selectGymnasts, selectMeetSheet } from '../../redux';
import { useNewRowListener, useTables } from '../hooks';
import { OptionDialog } from '../pickers';
import { ActionButton, Caption, useI18n } from '../ui';

/**
 * Picks a gymnast of another team for a line-up, or with `includesReserves` also one of its own.
 * A gymnast who is created from here is picked at once.
 */
export default function LineupPickerDialog({
  title,
  meetId,
  lineupKey,
  includesReserves = false,
  onChange,
  onDismiss,
}) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const tables = useTables('teams', 'schools');
  const sheet = useSelector((state) => selectMeetSheet(state, meetId));
  const gymnasts = useSelector(selectGymnasts);

  const isFocused = useIsFocused();
  useNewRowListener('gymnasts', ({ id, gender }) => {
    if (gender !== lineupKey.gender) return;
    onDismiss();
    onChange(id);
  });
  // The dialog stays mounted below the gymnast form, and must not cover it.
  if (!isFocused) return null;

  function addGymnast() {
    const { teamId, gender } = lineupKey;
    navigation.navigate('GymnastForm', {
      teamId,
      gender,
      levelId: findTeamLevelId(sheet, teamId, gender),
    });
  }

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
    <OptionDialog title={title} options={options} onChange={onChange} onDismiss={onDismiss}>
      {options.length === 0 && <Caption>{t('lineup.noCandidates')}</Caption>}
      <ActionButton emphasis="text" icon="plus" label={t('add.gymnasts')} onPress={addGymnast} />
    </OptionDialog>
  );
}
