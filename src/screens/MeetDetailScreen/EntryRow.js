import { memo } from 'react';
import {
  AppIcon,
  GymnastRow,
  Tag,
  TotalScore,
  useAffiliationTables,
  useI18n,
} from '../../components';
import { formatScoringName, formatTeamAndLevel, joinDetails } from '../../domain';

function EntryStatus({ entry }) {
  const { t } = useI18n();
  if (entry.hasScores) return <TotalScore {...entry.allAround} />;
  if (entry.isAbsent) return <Tag label={t('entries.absent')} />;
  return <AppIcon name="plus-circle-outline" />;
}

/** A hosted meet also shows her number and division. */
function EntryRow({ entry, meet, detail, onPress }) {
  const { t } = useI18n();
  const tables = useAffiliationTables(entry);
  return (
    <GymnastRow
      gymnast={entry.gymnast}
      affiliation={entry}
      title={formatScoringName(entry, meet)}
      description={joinDetails([
        formatTeamAndLevel(entry, tables, t),
        meet.isHosted && entry.division,
        detail,
      ])}
      trailing={<EntryStatus entry={entry} />}
      onPress={() => onPress(entry.id)}
    />
  );
}

// A save usually changes only one row of the list.
export default memo(EntryRow);
