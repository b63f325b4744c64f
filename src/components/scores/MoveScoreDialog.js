import { useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  findRoutine,
  formatItemName,
  formatScore,
  formatScoringName,
  formatTeamName,
  hasScore,
  joinDetails,
  listMoveTargetIds,
} from '../../domain';
import { moveScore, selectDraftEntry, selectIsOvertyped, selectMeetSheet } from '../../redux';
import { useRow, useTables } from '../hooks';
import { OptionDialog } from '../pickers';
import { Segments, useI18n } from '../ui';

/** Moves the score of the routine `source` to another gymnast, or to another of her events. */
export default function MoveScoreDialog({ source, onDismiss }) {
  const { meetId, gymnastId, eventId } = source;
  const { t } = useI18n();
  const dispatch = useDispatch();
  const tables = useTables('teams', 'schools');
  const meet = useRow('meets', meetId);
  const entry = useSelector((state) => selectDraftEntry(state, meetId, gymnastId));
  const isOvertyped = useSelector((state) => selectIsOvertyped(state, source));
  const otherEntries = useSelector(
    (state) =>
      listMoveTargetIds(selectMeetSheet(state, meetId), entry, eventId).map((id) =>
        selectDraftEntry(state, meetId, id),
      ),
    shallowEqual,
  );
  // The field of `source` that the move changes.
  const [changedField, setChangedField] = useState(
    otherEntries.length > 0 ? 'gymnastId' : 'eventId',
  );

  function formatEffect(routine) {
    if (!hasScore(routine)) return undefined;
    const score = formatScore(routine.value);
    return isOvertyped ? t('routineMenu.replaces', { score }) : t('routineMenu.swaps', { score });
  }

  const buildGymnastOption = (other) => ({
    value: other.id,
    label: formatScoringName(other, meet),
    description: joinDetails([
      formatTeamName(tables.teams[findRoutine(other, eventId).teamId], tables),
      formatEffect(findRoutine(other, eventId)),
    ]),
  });
  const buildEventOption = (routine) => ({
    value: routine.event.id,
    label: formatItemName(routine.event, t),
    description: formatEffect(routine),
  });
  const options =
    changedField === 'gymnastId'
      ? otherEntries.map(buildGymnastOption)
      : entry.routines.filter((routine) => routine.event.id !== eventId).map(buildEventOption);

  return (
    <OptionDialog
      // A new key drops the search text, which would otherwise filter the other list.
      key={changedField}
      title={t('routineMenu.moveTitle', { score: formatScore(entry.values[eventId]) })}
      options={options}
      onChange={(id) => dispatch(moveScore(source, { ...source, [changedField]: id }))}
      onDismiss={onDismiss}
    >
      {otherEntries.length > 0 && (
        <Segments
          label={t('routineMenu.move')}
          options={[
            { value: 'gymnastId', label: t('common.gymnast') },
            { value: 'eventId', label: t('routineMenu.event') },
          ]}
          value={changedField}
          onChange={setChangedField}
        />
      )}
    </OptionDialog>
  );
}
