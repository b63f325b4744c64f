import { memo } from 'react';
import { AppIcon, GymnastRow, TotalScore } from '../../components';

function EntryRow({ entry, onPress }) {
  return (
    <GymnastRow
      gymnast={entry.gymnast}
      affiliation={entry}
      trailing={
        entry.hasScores ? (
          <TotalScore {...entry.allAround} />
        ) : (
          <AppIcon name="plus-circle-outline" />
        )
      }
      onPress={() => onPress(entry.id)}
    />
  );
}

// This list stays mounted behind both scoring screens, and each save changes only one row.
export default memo(EntryRow);
