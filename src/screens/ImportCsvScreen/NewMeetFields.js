import { CardGroup, DateField, SwitchRow, TextField, useI18n } from '../../components';
import { getMaxLength } from '../../domain';

/** `onChange` receives the changed fields of `newMeet`. */
export default function NewMeetFields({ newMeet, asksName, asksDate, nameError, onChange }) {
  const { t } = useI18n();
  return (
    <>
      {asksName && (
        <TextField
          label={t('csv.meetName')}
          value={newMeet.name}
          error={nameError}
          maxLength={getMaxLength('meets', 'name')}
          onChange={(name) => onChange({ name })}
        />
      )}
      {asksDate && <DateField value={newMeet.date} onChange={(date) => onChange({ date })} />}
      {asksName && (
        <CardGroup>
          <SwitchRow
            title={t('meetForm.isHosted')}
            description={t('meetForm.isHostedHint')}
            value={newMeet.isHosted}
            onChange={(isHosted) => onChange({ isHosted })}
          />
        </CardGroup>
      )}
    </>
  );
}
