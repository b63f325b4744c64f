import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { TextField, useI18n } from '../../components';
import {
  computeTeamTotal,
  formatScore,
  getMaxLength,
  getTeamRecord,
  matchesFields,
  parseTeamDeduction,
  validateTextLength,
} from '../../domain';
import { addDeduction, editDeduction, removeTeamRows, selectMeetSheet } from '../../redux';
import TeamEditScreen from './TeamEditScreen';

/** Adds a deduction to a team, or edits the stored row `route.params.deduction`. */
export default function DeductionScreen({ route }) {
  const { deduction, ...teamKey } = route.params;
  const { t } = useI18n();
  const dispatch = useDispatch();
  const sheet = useSelector((state) => selectMeetSheet(state, teamKey.meetId));
  // Read once, or the saved deduction would be subtracted twice while the screen closes.
  const [initialTotal] = useState(() => computeTeamTotal(getTeamRecord(sheet, teamKey), sheet));
  const [initialTexts] = useState({
    amount: formatScore(deduction?.value, ''),
    reason: deduction?.reason ?? '',
  });
  const [texts, setTexts] = useState(initialTexts);
  const [showsErrors, setShowsErrors] = useState(false);

  const { value, errorKey: amountErrorKey } = parseTeamDeduction(texts.amount);
  const reasonErrorKey = validateTextLength('deductions', 'reason', texts.reason);
  const totalChange = (deduction?.value ?? 0) - (value ?? 0);

  function saveDeduction() {
    setShowsErrors(true);
    if (amountErrorKey || reasonErrorKey) return false;
    const fields = { value, reason: texts.reason };
    dispatch(
      deduction ? editDeduction(deduction, fields) : addDeduction({ ...teamKey, ...fields }),
    );
    return true;
  }

  const removeAction = deduction && {
    label: t('deductions.remove'),
    onPress: () => dispatch(removeTeamRows('deductions', [deduction], 'deductions.removed')),
  };

  return (
    <TeamEditScreen
      title={t(deduction ? 'deductions.edit' : 'deductions.add')}
      teamId={teamKey.teamId}
      total={initialTotal === null ? null : initialTotal + totalChange}
      hasChanges={!matchesFields(initialTexts, texts)}
      removeAction={removeAction}
      onSave={saveDeduction}
    >
      <TextField
        autoFocus={!deduction}
        inputMode="decimal"
        label={t('deductions.amount')}
        hint={t('deductions.amountHint')}
        value={texts.amount}
        error={showsErrors && amountErrorKey && t(amountErrorKey)}
        onChange={(amount) => setTexts({ ...texts, amount })}
      />
      <TextField
        autoCapitalize="sentences"
        label={t('deductions.reason')}
        value={texts.reason}
        error={
          reasonErrorKey && t(reasonErrorKey, { maxLength: getMaxLength('deductions', 'reason') })
        }
        onChange={(reason) => setTexts({ ...texts, reason })}
      />
    </TeamEditScreen>
  );
}
