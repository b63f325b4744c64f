import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { ScoreInput, useI18n } from '../../components';
import { editRankDraft, selectRankFieldState } from '../../redux';
import { toFocusKey } from './focusKeys';

/** The error of one rank field, which its row shows. */
export function useRankError(rankKey) {
  const { t } = useI18n();
  const errorKey = useSelector((state) => selectRankFieldState(state, rankKey).errorKey);
  return errorKey && t(errorKey);
}

/** Edits the draft of an official rank. `rankKey` is `{ meetId, gymnastId, columnId }`. */
export default function RankInput({ rankKey, columnName, focusRegistry, onSubmit }) {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const { text, errorKey } = useSelector(
    (state) => selectRankFieldState(state, rankKey),
    shallowEqual,
  );

  return (
    <ScoreInput
      isSmall
      inputMode="numeric"
      focusRegistry={focusRegistry}
      focusKey={toFocusKey('rank', rankKey.columnId)}
      aria-label={t('places.label', { name: columnName })}
      value={text}
      hasError={Boolean(errorKey)}
      onChangeText={(nextText) => dispatch(editRankDraft(rankKey, nextText))}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
