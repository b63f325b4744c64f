import { memo } from 'react';
import { AppIcon, GymnastRow, TotalScore } from '../../components';

function EntryRow({ gymnast, teamId, levelId, hasScores, total, isPartial, onPress }) {
  return (
    <GymnastRow
      gymnast={gymnast}
      affiliation={{ teamId, levelId }}
      trailing={
        hasScores ? (
          <TotalScore total={total} isPartial={isPartial} />
        ) : (
          <AppIcon name="plus-circle-outline" />
        )
      }
      onPress={() => onPress(gymnast.id)}
    />
  );
}

// This list stays mounted behind both scoring screens, and each save changes only one row.
export default memo(EntryRow);
