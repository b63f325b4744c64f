import { memo } from 'react';
import { useSelector } from 'react-redux';
import {
  AppIcon,
  GymnastRow,
  Tag,
  TotalScore,
  useAffiliationTables,
  useI18n,
} from '../../components';
import {
  formatEventShortName,
  formatScoringName,
  formatTeamAndLevel,
  isInLineup,
  joinDetails,
  listPendingRoutines,
} from '../../domain';
import { selectEntry, selectMeetSheet } from '../../redux';
import { selectTeamLabels } from './entryList';

/** "Beam, Floor": the line-ups in which `entry` is still to go. */
const formatPendingLineups = (entry, sheet, t) =>
  listPendingRoutines(entry, sheet)
    .filter(isInLineup)
    .map(({ event }) => formatEventShortName(event, t))
    .join(', ');

function EntryStatus({ entry }) {
  const { t } = useI18n();
  if (entry.hasScores) return <TotalScore {...entry.allAround} />;
  if (entry.isAbsent) return <Tag label={t('entries.absent')} />;
  return <AppIcon name="plus-circle-outline" />;
}

/** A hosted meet also shows her number and division. */
function EntryRow({ meet, gymnastId, onPress }) {
  const { t } = useI18n();
  const entry = useSelector((state) => selectEntry(state, meet.id, gymnastId));
  const pendingLineups = useSelector((state) =>
    formatPendingLineups(entry, selectMeetSheet(state, meet.id), t),
  );
  const teamLabel = useSelector((state) => selectTeamLabels(state, meet.id)?.get(entry.teamId));
  const tables = useAffiliationTables(entry);
  return (
    <GymnastRow
      gymnast={entry.gymnast}
      affiliation={entry}
      title={formatScoringName(entry, meet)}
      description={joinDetails([
        teamLabel ?? formatTeamAndLevel(entry, tables, t),
        meet.isHosted && entry.division,
        pendingLineups,
      ])}
      trailing={<EntryStatus entry={entry} />}
      onPress={() => onPress(entry.id)}
    />
  );
}

// The list renders every mounted cell when a save takes a gymnast off it.
export default memo(EntryRow);
