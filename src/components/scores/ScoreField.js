import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { formatCalculation, formatScore } from '../../domain';
import {
  draftEdited,
  draftFinalized,
  selectDraftRoutine,
  selectFieldState,
  selectIsScoreSuspect,
} from '../../redux';
import { useAnnouncement, useI18n } from '../ui';
import InputRow from './InputRow';
import { listRoutineTags } from './routineLabels';
import ScoreInput from './ScoreInput';

function formatTypingNote({ isShorthand, value, replacedValue }, t) {
  if (isShorthand) return t('scores.readsAs', { score: formatScore(value) });
  return (
    typeof replacedValue === 'number' && t('scores.was', { score: formatScore(replacedValue) })
  );
}

/**
 * The row that both scoring screens use for one routine. It edits that score's draft; storing it is
 * up to the screen. `label` is also the input's accessible name. A calculation replaces `summary`,
 * and `detail` stays. `status` and `trailing` flank the input. Other props go to InputRow.
 */
export default function ScoreField({
  routineKey,
  levelId,
  isByEvent = false,
  label,
  detail,
  summary,
  tags = [],
  trailingError,
  status,
  trailing,
  focusKey,
  focusRegistry,
  onSubmit,
  ...rowProps
}) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const field = useSelector((state) => selectFieldState(state, routineKey), shallowEqual);
  const routine = useSelector((state) => selectDraftRoutine(state, routineKey), shallowEqual);
  const isSuspect = useSelector((state) =>
    selectIsScoreSuspect(state, routineKey, levelId, field.value),
  );
  useAnnouncement(isSuspect && t('scores.overTen'));

  function editDraft(text) {
    const { meetId, gymnastId, eventId } = routineKey;
    dispatch(
      draftEdited({
        meetId,
        gymnastId,
        kind: 'scores',
        columnId: eventId,
        draft: { text, isByEvent },
      }),
    );
  }

  return (
    <InputRow
      label={label}
      notes={[
        { text: routine.calculation ? formatCalculation(routine.calculation, t) : summary },
        { text: detail },
        { tags: [...listRoutineTags(routine, t), ...tags] },
        { text: formatTypingNote(field, t), color: 'primary' },
        { text: isSuspect && t('scores.overTen'), color: 'warning' },
      ]}
      error={field.errorKey ? t(field.errorKey) : trailingError}
      isFixedHeight={isByEvent}
      {...rowProps}
    >
      {status}
      <ScoreInput
        focusRegistry={focusRegistry}
        focusKey={focusKey}
        aria-label={label}
        value={field.text}
        isUnfinished={field.isUnfinished}
        hasError={Boolean(field.errorKey)}
        onChangeText={editDraft}
        onBlur={() => dispatch(draftFinalized(routineKey))}
        onSubmitEditing={() => onSubmit()}
      />
      {trailing}
    </InputRow>
  );
}
