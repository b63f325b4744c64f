import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  AppDialog,
  CardGroup,
  GenderField,
  NameField,
  ScrollBody,
  SwitchRow,
  useI18n,
  useRow,
  useRowForm,
} from '../components';
import { EVENT_GENDERS } from '../domain';
import { selectReferenceCount } from '../redux';
import FormScreen from './FormScreen/FormScreen';

const EVENT_DEFAULTS = { name: '', gender: 'Both', inAllAround: false };

export default function ListItemFormScreen({ route }) {
  const { tableName, id } = route.params;
  const { t } = useI18n();
  const storedItem = useRow(tableName, id);
  const isEvent = tableName === 'events';
  const form = useRowForm(tableName, id, isEvent ? EVENT_DEFAULTS : { name: '' });
  const scoreCount = useSelector((state) =>
    isEvent && id ? selectReferenceCount(state, tableName, id) : 0,
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function saveOrConfirm() {
    const changesPastTotals = scoreCount > 0 && form.values.inAllAround !== storedItem.inAllAround;
    if (!changesPastTotals) form.saveAndClose();
    else if (form.reportValidity()) setIsConfirming(true);
  }

  function confirmChange() {
    setIsConfirming(false);
    form.saveAndClose();
  }

  const { value: inAllAround, onChange: setInAllAround } = form.getFieldProps('inAllAround');
  return (
    <FormScreen form={form} onSave={saveOrConfirm}>
      <ScrollBody hasInputs>
        <NameField form={form} onSubmit={isEvent ? undefined : form.saveAndClose} />
        {isEvent && (
          <>
            <GenderField genders={EVENT_GENDERS} {...form.getFieldProps('gender')} />
            <CardGroup>
              <SwitchRow
                title={t('lists.countsInAllAround')}
                description={t('lists.countsHint')}
                value={inAllAround}
                onChange={setInAllAround}
              />
            </CardGroup>
          </>
        )}
      </ScrollBody>
      {isConfirming && (
        <AppDialog
          title={t('lists.changeTotalsTitle')}
          message={t('lists.changeTotalsMessage', { count: scoreCount })}
          confirmAction={{ label: t('lists.changeTotals'), onPress: confirmChange }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}
