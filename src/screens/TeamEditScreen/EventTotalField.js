import { EventIcon, InputRow, ScoreInput, useI18n } from '../../components';
import { formatItemName, formatScore } from '../../domain';

/**
 * `scoreTotal` is what the team's own scores make on `event`, or null. A typed total replaces it.
 * Other props go to ScoreInput.
 */
export default function EventTotalField({ event, text, scoreTotal, error, ...inputProps }) {
  const { t } = useI18n();
  const label = formatItemName(event, t);
  const noteKey = text === '' ? 'teamTotals.fromScores' : 'teamTotals.replacesScores';

  return (
    <InputRow
      leading={<EventIcon event={event} />}
      label={label}
      notes={[{ text: scoreTotal !== null && t(noteKey, { total: formatScore(scoreTotal) }) }]}
      error={error}
    >
      <ScoreInput
        aria-label={label}
        focusKey={event.id}
        value={text}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </InputRow>
  );
}
